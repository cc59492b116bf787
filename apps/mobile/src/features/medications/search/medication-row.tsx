import type { MedicationSearchResult } from '@alpha-gal/api';
import {
  formatIngredientName,
  formatMedicationTitle,
  isEmergencyProduct,
  type MedicationRecord,
  rateIngredients,
  type Rating,
} from '@alpha-gal/domain';
import type { Icon } from 'phosphor-react-native';
import { BandaidsIcon } from 'phosphor-react-native/src/icons/Bandaids';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { JarIcon } from 'phosphor-react-native/src/icons/Jar';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { SprayBottleIcon } from 'phosphor-react-native/src/icons/SprayBottle';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement } from 'react';

import { Badge, describeMedicationOrigin, IconTile, ListRow, VerdictChip } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';

const FORM_ICONS: [RegExp, Icon][] = [
  [/tablet|capsule|lozenge|pill/i, PillIcon],
  [/inject/i, SyringeIcon],
  [/spray|aerosol|inhal/i, SprayBottleIcon],
  [/solution|suspension|liquid|syrup|drops|elixir/i, DropIcon],
  [/patch|sponge|dressing|suture/i, BandaidsIcon],
];

type MedicationRowProps = { result: MedicationSearchResult; onPress: () => void };

export function MedicationRow({
  result: { record, ingredientList, labelerCount },
  onPress,
}: MedicationRowProps): ReactElement {
  const rating = rateIngredients(ingredientList, useSensitivityProfile());
  const otherLabelers = labelerCount > 1 ? ` and ${labelerCount - 1} more` : '';
  return (
    <ListRow
      leading={<IconTile icon={getFormIcon(record)} />}
      title={formatMedicationTitle(record)}
      subtitle={describeMedicationOrigin(record) + otherLabelers}
      onPress={onPress}
    >
      {isEmergencyProduct(record) ? (
        <Badge icon={FirstAidIcon} label="Emergency use · always free" />
      ) : (
        <VerdictChip bucket={rating.bucket} subject="medication" detail={getChipDetail(rating)} />
      )}
    </ListRow>
  );
}

function getChipDetail({ bucket, findings: [worstFinding] }: Rating): string | undefined {
  if (!worstFinding || bucket === 'unknown') return undefined;
  return bucket === 'safe' ? 'at your level' : formatIngredientName(worstFinding.name).toLowerCase();
}

function getFormIcon({ form }: MedicationRecord): Icon {
  return FORM_ICONS.find(([pattern]) => pattern.test(form ?? ''))?.[1] ?? JarIcon;
}
