import { getMealBucket, type LogEntry } from '@alpha-gal/domain';
import { format } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { EmojiTile, ListRow, VerdictChip } from '../../../ui/index.ts';
import { describeEntry } from './describe-entry.ts';
import { getEntryEmoji } from './entry-emoji.ts';

type EntryRowProps = {
  entry: LogEntry;
  /** Replaces the time of day. */
  timeLabel?: string;
  children?: ReactNode;
};

export function EntryRow({
  entry,
  timeLabel = format(entry.time, 'p'),
  children,
}: EntryRowProps): ReactElement {
  const { title, details, href } = describeEntry(entry);
  return (
    <ListRow
      leading={<EmojiTile source={getEntryEmoji(entry)} />}
      title={title}
      subtitle={[timeLabel, ...details].join(' · ')}
      trailing={entry.kind === 'meal' && <VerdictChip bucket={getMealBucket(entry.record)} subject="food" />}
      onPress={() => router.push(href)}
    >
      {children}
    </ListRow>
  );
}
