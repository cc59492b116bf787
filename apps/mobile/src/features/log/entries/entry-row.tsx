import { getMealBucket, type LogEntry } from '@alpha-gal/domain';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { EmojiTile, ListRow, VerdictChip } from '../../../ui/index.ts';
import { describeEntry } from './describe-entry.ts';
import { getEntryEmoji } from './entry-emoji.ts';

type EntryRowProps = {
  entry: LogEntry;
  /** Replaces the time of day. */
  timeLabel?: string;
  /** Replaces opening the entry. */
  onPress?: () => void;
  children?: ReactNode;
};

export function EntryRow({
  entry,
  timeLabel = format(entry.time, 'p'),
  onPress,
  children,
}: EntryRowProps): ReactElement {
  const { title, details, href } = describeEntry(entry);
  return (
    <ListRow
      leading={<EmojiTile source={getEntryEmoji(entry)} />}
      title={title}
      subtitle={[timeLabel, ...details].join(' · ')}
      status={entry.kind === 'meal' && <VerdictChip bucket={getMealBucket(entry.record)} subject="food" />}
      onPress={onPress ?? (() => router.push(href))}
    >
      {children}
    </ListRow>
  );
}
