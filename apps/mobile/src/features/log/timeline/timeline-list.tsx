import type { LogDay, LogEntry } from '@alpha-gal/domain';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useCurrentDate } from '../../../services/index.ts';
import { ListCardItem, SCREEN_MARGIN, spacing, Text } from '../../../ui/index.ts';
import { formatDayTitle } from './format-day-title.ts';
import { TimelineRow } from './timeline-row.tsx';

type ListItem = { entry: LogEntry; isFirst: boolean; isLast: boolean };

type TimelineListProps = {
  days: LogDay[];
  hasDayTitles: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  footer: ReactElement;
};

export function TimelineList({
  days,
  hasDayTitles,
  header,
  emptyState,
  footer,
}: TimelineListProps): ReactElement {
  const currentDate = useCurrentDate();
  const items = useMemo(
    () =>
      days.flatMap(({ entries }) =>
        entries.map((entry, index): ListItem => ({
          entry,
          isFirst: index === 0,
          isLast: index === entries.length - 1,
        })),
      ),
    [days],
  );
  return (
    <FlatList
      data={items}
      keyExtractor={({ entry }) => `${entry.kind}/${entry.record.id}`}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: { entry, isFirst, isLast } }) => (
        <>
          {isFirst && hasDayTitles && (
            <Text role="heading" variant="section" style={styles.dayTitle}>
              {formatDayTitle(entry.time, currentDate)}
            </Text>
          )}
          <ListCardItem isFirst={isFirst} isLast={isLast}>
            <TimelineRow entry={entry} />
          </ListCardItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
  dayTitle: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
