import { findPrecedingEntries, type LogEntry } from '@alpha-gal/domain';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Collection, useAppSelector } from '../../../store/index.ts';
import { Badge, spacing } from '../../../ui/index.ts';
import { SyncStatus } from '../../account/index.ts';
import { describeEntry, formatRoundedDelay } from '../entries/describe-entry.ts';
import { EntryRow } from '../entries/entry-row.tsx';
import { exposures, meals, reactions, selectLogRecords } from '../records.ts';

const COLLECTIONS: Record<LogEntry['kind'], Collection> = {
  meal: meals,
  reaction: reactions,
  exposure: exposures,
};

export function TimelineRow({ entry }: { entry: LogEntry }): ReactElement {
  const records = useAppSelector(selectLogRecords);
  const summary = useMemo(() => {
    if (entry.kind !== 'reaction') return null;
    const precedingEntries = findPrecedingEntries(records, entry.time);
    const first = precedingEntries.find(({ isTypicalDelay }) => isTypicalDelay) ?? precedingEntries[0];
    if (!first) return null;
    const remainder = precedingEntries.length > 1 ? `, and ${precedingEntries.length - 1} more` : '';
    return `${describeEntry(first.entry).title}, ${formatRoundedDelay(first.delayMs)}${remainder}`;
  }, [records, entry]);
  // The status is outside the row, because a screen reader cannot reach a link inside a button.
  return (
    <>
      <EntryRow entry={entry}>
        {summary && <Badge icon={ClockCounterClockwiseIcon} label={summary} />}
      </EntryRow>
      <View style={styles.syncStatus}>
        <SyncStatus collection={COLLECTIONS[entry.kind]} id={entry.record.id} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Lines up with the row's text. The vertical margins cancel out for a guest, who has no status.
  syncStatus: { marginLeft: 60, marginTop: -spacing.md, marginBottom: spacing.md },
});
