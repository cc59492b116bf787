import { findIngredient, findTriggers, isTrigger, type MealItem } from '@alpha-gal/domain';
import { compact, lowerFirst, uniq } from 'es-toolkit';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';

import { IconButton, ListRow, VerdictChip } from '../../../ui/index.ts';

/** `onRemove` is absent for an item that is edited through its text. */
export function MealItemRow({ item, onRemove }: { item: MealItem; onRemove?: () => void }): ReactElement {
  const verdictChip = <VerdictChip bucket={item.bucketShown} subject="food" />;
  return (
    <ListRow
      title={item.name}
      subtitle={compact([item.restaurantName, describeFindings(item)]).join('\n')}
      status={!onRemove && verdictChip}
      trailing={onRemove && <IconButton icon={XIcon} label={`Remove ${item.name}`} onPress={onRemove} />}
    >
      {onRemove && verdictChip}
    </ListRow>
  );
}

function describeFindings({ name, bucketShown, ingredientKeys }: MealItem): string | null {
  const triggerNames = listTriggerNames(ingredientKeys);
  if (triggerNames) {
    return bucketShown === 'safe'
      ? `At your level. May come from mammals: ${triggerNames}`
      : `Found: ${triggerNames}`;
  }
  // The watch does not rate, so its items arrive as Unknown with no findings.
  const mentionedNames =
    bucketShown === 'unknown' && listTriggerNames(findTriggers(name).map(({ key }) => key));
  return mentionedNames ? `The name mentions ${mentionedNames}` : null;
}

function listTriggerNames(ingredientKeys: string[]): string {
  return compact(uniq(ingredientKeys).map((key) => findIngredient(key)))
    .filter(isTrigger)
    .map(({ name }) => lowerFirst(name))
    .join(', ');
}
