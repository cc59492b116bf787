import type { Timeline } from '@alpha-gal/domain';
import { format } from 'date-fns/format';
import { compact, minBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCurrentDate } from '../../../services/index.ts';
import {
  Card,
  Column,
  formatRelativeTime,
  SCREEN_MARGIN,
  Skeleton,
  spacing,
  Text,
} from '../../../ui/index.ts';
import { VALUE_AXIS_WIDTH, VITAL_TYPES, VitalPanel, type Vitals } from '../../vitals/index.ts';
import { describeEntry } from '../entries/describe-entry.ts';
import { EntryLane } from './entry-lane.tsx';
import { ScrubArea } from './scrub-area.tsx';

const CARD_INSET = SCREEN_MARGIN + spacing.lg + 1;
const PANEL_HEIGHT = 92;
/** The caption keeps to one line, so that the chart does not move under the cursor. */
const MAX_CAPTION_SCALE = 1.2;
/** The cursor names an entry that is within this share of the axis. */
const ENTRY_PROXIMITY = 0.03;

export function TimelineChart({ timeline, vitals }: { timeline: Timeline; vitals: Vitals }): ReactElement {
  const currentDate = useCurrentDate();
  const plotWidth = useWindowDimensions().width - 2 * CARD_INSET - VALUE_AXIS_WIDTH;
  const [cursorTime, setCursorTime] = useState<number | null>(null);
  return (
    <Card>
      <Text
        variant="caption"
        color={cursorTime === null ? 'secondaryText' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {cursorTime === null ? describeDataAge(vitals, currentDate) : describeCursor(timeline, cursorTime)}
      </Text>
      <ScrubArea interval={timeline.interval} plotWidth={plotWidth} onScrub={setCursorTime}>
        <Column gap="md">
          {vitals.status === 'loading' &&
            VITAL_TYPES.map((type) => <Skeleton key={type} height={PANEL_HEIGHT} />)}
          {vitals.status === 'ready' &&
            VITAL_TYPES.map((type) => (
              <VitalPanel
                key={type}
                type={type}
                aggregates={vitals.series[type].aggregates}
                interval={timeline.interval}
                plotWidth={plotWidth}
                cursorTime={cursorTime}
              />
            ))}
          <EntryLane timeline={timeline} width={plotWidth} />
        </Column>
      </ScrubArea>
    </Card>
  );
}

function describeDataAge(vitals: Vitals, currentDate: Date): string {
  const samples =
    vitals.status === 'ready' ? compact(VITAL_TYPES.map((type) => vitals.series[type].latestSample)) : [];
  if (samples.length === 0) return 'Touch and hold to explore';
  const latestDate = new Date(Math.max(...samples.map(({ time }) => time)));
  return `Averages · last reading ${formatRelativeTime(latestDate, currentDate)}`;
}

function describeCursor({ dayCount, interval, entries }: Timeline, cursorTime: number): string {
  const pattern = { 1: 'p', 7: 'EEE p', 30: 'MMM d', 365: 'PP' }[dayCount];
  const maxDistance = (interval.endTime - interval.startTime) * ENTRY_PROXIMITY;
  const nearestEntry = minBy(entries, ({ time }) => Math.abs(time - cursorTime));
  const isNear = nearestEntry !== undefined && Math.abs(nearestEntry.time - cursorTime) <= maxDistance;
  return isNear
    ? `${format(nearestEntry.time, pattern)} · ${describeEntry(nearestEntry).title}`
    : format(cursorTime, pattern);
}
