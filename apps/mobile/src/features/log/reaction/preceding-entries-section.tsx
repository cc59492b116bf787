import { LOOKBACK_HOURS, TYPICAL_DELAY_HOURS } from '@alpha-gal/domain';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { upperFirst } from 'es-toolkit';
import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactElement } from 'react';

import { Badge, Footnote, IconTile, ListCard, ListRow, Section, Text } from '../../../ui/index.ts';
import { formatDelay } from '../entries/describe-entry.ts';
import { EntryRow } from '../entries/entry-row.tsx';
import { usePrecedingEntries } from '../use-log-records.ts';

const TYPICAL_DELAY_LABEL = `${TYPICAL_DELAY_HOURS.min}–${TYPICAL_DELAY_HOURS.max} hours`;

export function PrecedingEntriesSection({ onsetAt }: { onsetAt: string }): ReactElement {
  const precedingEntries = usePrecedingEntries(Date.parse(onsetAt));
  return (
    <Section title={`The ${LOOKBACK_HOURS} hours before`}>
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
        <ListRow
          leading={<IconTile icon={PlusCircleIcon} />}
          title="Add an earlier meal"
          subtitle={precedingEntries.length === 0 ? 'Nothing is logged in that time' : undefined}
          onPress={() => router.push({ pathname: '/log/meal', params: { eatenBefore: onsetAt } })}
        />
      </ListCard>
      {precedingEntries.length > 0 && (
        <Footnote
          message={`Highlighted: ${TYPICAL_DELAY_LABEL} before, the usual delay after food. An injection can act at once. Timing alone doesn’t show the cause.`}
        />
      )}
    </Section>
  );
}
