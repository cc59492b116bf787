import { type Finding, formatIngredientName, type Ingredient } from '@alpha-gal/domain';
import herbEmoji from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import candyEmoji from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import baconEmoji from '@lobehub/fluent-emoji-3d/assets/1f953.webp';
import meatEmoji from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import cheeseEmoji from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import testTubeEmoji from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import { groupBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  type EmojiSource,
  EmojiTile,
  getCauseLabel,
  ListCard,
  ListRow,
  VerdictChip,
} from '../../../ui/index.ts';

const MAX_TITLE_NAME_COUNT = 2;

/** By ingredient key, or else by group. */
const INGREDIENT_EMOJI: Record<string, EmojiSource> = {
  pork: baconEmoji,
  'mammal-meat': meatEmoji,
  dairy: cheeseEmoji,
  gelatin: candyEmoji,
  carrageenan: herbEmoji,
};

function getIngredientEmoji({ key, group }: Ingredient): EmojiSource {
  return INGREDIENT_EMOJI[key] ?? INGREDIENT_EMOJI[group] ?? testTubeEmoji;
}

type FindingRowsProps = { findings: Finding[]; onSelect: (finding: Finding) => void };

/** One row for each kind of ingredient, so that five cheeses do not push the meat off the screen. */
export function FindingRows({ findings, onSelect }: FindingRowsProps): ReactElement {
  const groups = Object.values(groupBy(findings, ({ key }) => key));
  return (
    <ListCard>
      {groups.map((group) => {
        const [finding] = group;
        if (!finding) return null;
        const isFlagged = finding.bucket !== 'safe';
        return (
          <ListRow
            key={finding.key}
            title={formatNames(group)}
            subtitle={describeFinding(finding)}
            leading={
              <EmojiTile source={isFlagged ? getIngredientEmoji(finding.ingredient) : testTubeEmoji} />
            }
            status={isFlagged && <VerdictChip bucket={finding.bucket} subject="food" />}
            onPress={() => onSelect(finding)}
          />
        );
      })}
    </ListCard>
  );
}

function formatNames(findings: Finding[]): string {
  const names = uniq(findings.map(({ name }) => name.toLowerCase().replaceAll(/\s+/g, ' ')));
  const title = formatIngredientName(names.slice(0, MAX_TITLE_NAME_COUNT).join(', '));
  const otherCount = names.length - MAX_TITLE_NAME_COUNT;
  return otherCount > 0 ? `${title} and ${otherCount} more` : title;
}

function describeFinding(finding: Finding): string {
  if (finding.role === 'implied') return 'Not listed, but implied by the kind of product';
  return finding.cause === 'possible' ? `Flagged from level ${finding.minLevelFlag}` : getCauseLabel(finding);
}
