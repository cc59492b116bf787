import {
  formatForm,
  formatLabeler,
  formatName,
  formatStrength,
  type MedicationRecord,
} from '@alpha-gal/domain';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { type ReactElement, useState } from 'react';

import { ListCard } from './card.tsx';
import { formatMonth } from './format-date.ts';
import { Row } from './layout.tsx';
import { ListRow } from './list-row.tsx';
import { Section } from './section.tsx';
import { Text } from './text.tsx';
import { TextLink } from './text-link.tsx';
import { useColors } from './theme.ts';
import { spacing } from './tokens.ts';
import { useIsNarrow } from './use-text-width.ts';

const DAILYMED_LABEL_URL = 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=';
const COLLAPSED_NDC_COUNT = 12;

/** "Capsule · Haleon", without the parts that the record lacks. */
export function describeMedicationOrigin({
  form,
  labeler,
}: Pick<MedicationRecord, 'form' | 'labeler'>): string {
  return [form && formatForm(form), labeler && formatLabeler(labeler)].filter(Boolean).join(' · ');
}

type MedicationFactsProps = { record: MedicationRecord; onOpenUrl: (url: string) => void };

export function MedicationFacts({ record, onOpenUrl }: MedicationFactsProps): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const source = record.setId
    ? {
        title: 'DailyMed, US National Library of Medicine',
        url: DAILYMED_LABEL_URL + encodeURIComponent(record.setId),
      }
    : record.source;
  const facts = [
    { label: 'Labeler', value: record.labeler && formatName(record.labeler) },
    { label: 'Strength', value: record.strength && formatStrength(record.strength) },
    { label: 'Route', value: record.route && formatName(record.route) },
    { label: 'Data from', value: formatMonth(record.sourceDate) },
  ];
  return (
    <Section title="This product">
      <ListCard>
        {facts.map(({ label, value }) => (
          <ListRow
            key={label}
            isPlain
            title={label}
            status={
              <Text selectable color="secondaryText" style={!isNarrow && { textAlign: 'right' }}>
                {value || 'Not stated'}
              </Text>
            }
          />
        ))}
        <PackageNdcRow ndcs={record.packageNdcs} />
        {source && (
          <ListRow
            title={record.setId ? 'Read the full label' : 'Read the source'}
            subtitle={source.title}
            trailing={<ArrowSquareOutIcon size={22} color={colors.brand} />}
            onPress={() => onOpenUrl(source.url)}
          />
        )}
      </ListCard>
    </Section>
  );
}

function PackageNdcRow({ ndcs }: { ndcs: string[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNdcs = isExpanded ? ndcs : ndcs.slice(0, COLLAPSED_NDC_COUNT);
  return (
    <ListRow isPlain title="Package NDCs" subtitle={ndcs.length === 0 ? 'Not stated' : undefined}>
      <Row gap="xs" isWrapping style={{ columnGap: spacing.lg }}>
        {visibleNdcs.map((ndc) => (
          <Text key={ndc} selectable color="secondaryText">
            {ndc}
          </Text>
        ))}
        {visibleNdcs.length < ndcs.length && (
          <TextLink label={`Show all ${ndcs.length}`} onPress={() => setIsExpanded(true)} />
        )}
      </Row>
    </ListRow>
  );
}
