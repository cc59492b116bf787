import {
  formatIngredientName,
  formatMedicationTitle,
  type MedicationSummary,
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
import type { ReactElement, ReactNode } from 'react';

import { Badge, Column, describeMedicationOrigin, IconTile, ListRow, VerdictChip } from '../../ui/index.ts';

const FORM_ICONS: [RegExp, Icon][] = [
  [/tablet|capsule|lozenge|pill/i, PillIcon],
  [/inject/i, SyringeIcon],
  [/spray|aerosol|inhal/i, SprayBottleIcon],
  [/solution|suspension|liquid|syrup|drops|elixir/i, DropIcon],
  [/patch|sponge|dressing|suture/i, BandaidsIcon],
];

type MedicationRowProps = {
  summary: MedicationSummary & { labelerCount?: number };
  /** Null for an emergency product. */
  rating: Rating | null;
  /** Replaces the form and labeler. */
  subtitle?: string;
  /** Shown under the verdict. */
  children?: ReactNode;
  onPress?: () => void;
};

export function MedicationRow({
  summary,
  rating,
  subtitle,
  children,
  onPress,
}: MedicationRowProps): ReactElement {
  const { labelerCount = 1 } = summary;
  // One maker often sells several formulations under one name, and only the NDC tells them apart.
  const origin =
    labelerCount > 1
      ? `${describeMedicationOrigin(summary)} and ${labelerCount - 1} more`
      : describeWithNdc(summary);
  return (
    <ListRow
      leading={<IconTile icon={getFormIcon(summary)} />}
      title={formatMedicationTitle(summary)}
      subtitle={subtitle ?? origin}
      onPress={onPress}
    >
      <Column gap="xs" style={{ alignItems: 'flex-start', maxWidth: '100%' }}>
        {rating ? (
          <VerdictChip bucket={rating.bucket} subject="medication" detail={getChipDetail(rating)} />
        ) : (
          <Badge icon={FirstAidIcon} label="Emergency use · always free" />
        )}
        {children}
      </Column>
    </ListRow>
  );
}

function getChipDetail({ bucket, findings: [worstFinding] }: Rating): string | undefined {
  if (!worstFinding || bucket === 'unknown') return undefined;
  return bucket === 'safe' ? 'at your level' : formatIngredientName(worstFinding.name).toLowerCase();
}

function getFormIcon({ form }: MedicationSummary): Icon {
  return FORM_ICONS.find(([pattern]) => pattern.test(form ?? ''))?.[1] ?? JarIcon;
}

/** The form and labeler, with the NDC on a line of its own. */
function describeWithNdc(summary: MedicationSummary): string {
  return [describeMedicationOrigin(summary), summary.productNdc && `NDC ${summary.productNdc}`]
    .filter(Boolean)
    .join('\n');
}
