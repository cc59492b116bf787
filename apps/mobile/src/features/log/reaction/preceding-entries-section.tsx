import { findPrecedingEntries, LOOKBACK_HOURS, TYPICAL_DELAY_HOURS } from '@alpha-gal/domain';
import { format, isSameDay } from 'date-fns';
import { upperFirst } from 'es-toolkit';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { type ReactElement, useMemo } from 'react';

import { useAppSelector } from '../../../store/index.ts';
import { Badge, Card, Footnote, ListCard, Section, Text } from '../../../ui/index.ts';
import { formatDelay } from '../entries/describe-entry.ts';
import { EntryRow } from '../entries/entry-row.tsx';
import { selectLogRecords } from '../records.ts';

const TYPICAL_DELAY_LABEL = `${TYPICAL_DELAY_HOURS.min}–${TYPICAL_DELAY_HOURS.max} hours`;

export function PrecedingEntriesSection({ onsetAt }: { onsetAt: string }): ReactElement {
  const records = useAppSelector(selectLogRecords);
  const precedingEntries = useMemo(
    () => findPrecedingEntries(records, Date.parse(onsetAt)),
    [records, onsetAt],
  );
  const title = `The ${LOOKBACK_HOURS} hours before`;
  if (precedingEntries.length === 0) {
    return (
      <Section title={title}>
        <Card>
          <Text color="secondaryText">
            Nothing is logged in that time. If you log a meal later with the time you ate it, it shows here.
          </Text>
        </Card>
      </Section>
    );
  }
  return (
    <Section title={title}>
      <ListCard>
        {precedingEntries.map(({ entry, delayMs, isTypicalDelay }) => (
          <EntryRow
            key={entry.record.id}
            entry={entry}
            timeLabel={format(entry.time, isSameDay(entry.time, onsetAt) ? 'p' : 'EEE p')}
          >
            {isTypicalDelay ? (
              <Badge icon={ClockCounterClockwiseIcon} label={formatDelay(delayMs)} />
            ) : (
              <Text variant="detail" color="secondaryText">
                {upperFirst(formatDelay(delayMs))}
              </Text>
            )}
          </EntryRow>
        ))}
      </ListCard>
      <Footnote
        message={`Highlighted: ${TYPICAL_DELAY_LABEL} before, the usual delay after food. An injection can act at once. Timing alone doesn’t show the cause.`}
      />
    </Section>
  );
}
