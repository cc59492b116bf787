import { getMealBucket, getWorstBucket, type LogEntry, type PrecedingEntry } from '@alpha-gal/domain';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Collection } from '../../../store/index.ts';
import { Badge, spacing, useIsSingleColumn } from '../../../ui/index.ts';
import { SyncStatus } from '../../account/index.ts';
import { describeEntry, formatRoundedDelay } from '../entries/describe-entry.ts';
import { EntryRow } from '../entries/entry-row.tsx';
import { exposures, meals, reactions } from '../records.ts';
import { usePrecedingEntries } from '../use-log-records.ts';

const COLLECTIONS: Record<LogEntry['kind'], Collection> = {
  meal: meals,
  reaction: reactions,
  exposure: exposures,
};

export function TimelineRow({ entry }: { entry: LogEntry }): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  // The status is outside the row, because a screen reader cannot reach a link inside a button.
  return (
    <>
      <EntryRow entry={entry}>
        {entry.kind === 'reaction' && <PrecedingEntryBadge onsetTime={entry.time} />}
      </EntryRow>
      <View style={[styles.syncStatus, !isSingleColumn && styles.indented]}>
        <SyncStatus collection={COLLECTIONS[entry.kind]} id={entry.record.id} />
      </View>
    </>
  );
}

function PrecedingEntryBadge({ onsetTime }: { onsetTime: number }): ReactElement | null {
  const precedingEntries = usePrecedingEntries(onsetTime);
  const featured = findFeaturedEntry(precedingEntries);
  if (!featured) return null;
  const remainder = precedingEntries.length > 1 ? `, and ${precedingEntries.length - 1}\u00a0more` : '';
  const label = `${describeEntry(featured.entry).title}, ${formatRoundedDelay(featured.delayMs)}${remainder}`;
  return <Badge icon={ClockCounterClockwiseIcon} label={label} />;
}

/** The entry with the worst bucket, so that a later salad does not hide a steak. Typical delays take precedence. */
function findFeaturedEntry(precedingEntries: PrecedingEntry[]): PrecedingEntry | undefined {
  const typicalEntries = precedingEntries.filter(({ isTypicalDelay }) => isTypicalDelay);
  const candidates = typicalEntries.length > 0 ? typicalEntries : precedingEntries;
  const buckets = candidates.map(({ entry }) =>
    entry.kind === 'meal' ? getMealBucket(entry.record) : 'unknown',
  );
  return candidates[buckets.indexOf(getWorstBucket(buckets))];
}

const styles = StyleSheet.create({
  // The vertical margins cancel out for a guest, who has no status.
  syncStatus: { marginTop: -spacing.md, marginBottom: spacing.md },
  // Lines up with the row's text.
  indented: { marginLeft: 60 },
});
