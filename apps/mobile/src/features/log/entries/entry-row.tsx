import { getMealBucket, type LogEntry } from '@alpha-gal/domain';
import { format } from 'date-fns';
import { router } from 'expo-router';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, EmojiTile, ListRow, useColors, VerdictChip } from '../../../ui/index.ts';
import { describeEntry } from './describe-entry.ts';
import { getEntryEmoji } from './entry-emoji.ts';

/** On a narrower screen, or with larger text, the verdict goes under the name and not beside it. */
const MIN_SIDE_BY_SIDE_WIDTH = 350;

type EntryRowProps = {
  entry: LogEntry;
  /** Replaces the time of day. */
  timeLabel?: string;
  /** Replaces opening the entry. */
  onRepeat?: () => void;
  children?: ReactNode;
};

export function EntryRow({
  entry,
  timeLabel = format(entry.time, 'p'),
  onRepeat,
  children,
}: EntryRowProps): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const { title, details, href } = describeEntry(entry);
  const verdictChip = entry.kind === 'meal' && (
    <VerdictChip bucket={getMealBucket(entry.record)} subject="food" />
  );
  const isStacked = verdictChip && width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <ListRow
      leading={<EmojiTile source={getEntryEmoji(entry)} />}
      title={title}
      subtitle={[timeLabel, ...details].join(' · ')}
      trailing={isStacked ? onRepeat && <PlusCircleIcon size={24} color={colors.brand} /> : verdictChip}
      onPress={onRepeat ?? (() => router.push(href))}
    >
      {isStacked ? (
        <Column gap="xs" style={{ alignItems: 'flex-start', maxWidth: '100%' }}>
          {verdictChip}
          {children}
        </Column>
      ) : (
        children
      )}
    </ListRow>
  );
}
