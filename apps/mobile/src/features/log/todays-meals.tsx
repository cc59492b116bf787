import { getDayInterval, getLogEntries } from '@alpha-gal/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../services/index.ts';
import { EmojiTile, formatRelativeTime, ListCard, ListRow } from '../../ui/index.ts';
import { MEAL_EMOJI } from './entries/entry-emoji.ts';
import { EntryRow } from './entries/entry-row.tsx';
import { useLogRecords } from './use-log-records.ts';

export function TodaysMeals(): ReactElement {
  const currentDate = useCurrentDate();
  const interval = getDayInterval(currentDate, 1);
  const entries = getLogEntries(useLogRecords(interval), interval).filter(({ kind }) => kind === 'meal');
  return (
    <ListCard>
      {entries.map((entry) => (
        <EntryRow
          key={entry.record.id}
          entry={entry}
          timeLabel={formatRelativeTime(new Date(entry.time), currentDate)}
        />
      ))}
      {entries.length === 0 && (
        <ListRow
          leading={<EmojiTile source={MEAL_EMOJI} />}
          title="Nothing logged today"
          subtitle="Add your first meal of the day"
          onPress={() => router.push('/log/meal')}
        />
      )}
    </ListCard>
  );
}
