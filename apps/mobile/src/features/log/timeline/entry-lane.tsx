import {
  getIntervalFraction,
  getTypicalDelayInterval,
  type LogEntry,
  type Timeline,
} from '@alpha-gal/domain';
import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Emoji, radii, Row, spacing, Text } from '../../../ui/index.ts';
import { formatEntryCount } from '../entries/describe-entry.ts';
import { getEntryEmoji } from '../entries/entry-emoji.ts';

const LANE_HEIGHT = 28;
const TICK_LABEL_WIDTH = 60;
const LEGEND: { kind: LogEntry['kind']; label: string }[] = [
  { kind: 'meal', label: 'Meal' },
  { kind: 'reaction', label: 'Reaction' },
  { kind: 'exposure', label: 'Exposure' },
];

/** The entries on the time axis that the vitals share. A screen reader gets their counts. */
export const EntryLane = memo(function EntryLane({
  timeline,
  width,
}: {
  timeline: Timeline;
  width: number;
}): ReactElement {
  const styles = useStyles();
  const { interval, markers, ticks, dayCount } = timeline;
  const getX = (time: number): number => clamp(getIntervalFraction(time, interval), 0, 1) * width;
  const isSingleDay = dayCount === 1;
  const reactionMarkers = markers.filter(({ kind }) => kind === 'reaction');
  const otherMarkers = markers.filter(({ kind }) => kind !== 'reaction');
  const counts = LEGEND.map(({ kind }) => formatEntryCount(timeline.entries, kind));
  return (
    <View accessible role="img" aria-label={`Timeline of ${counts.join(', ')}, listed below.`}>
      <View style={[styles.lane, { width }]}>
        <View style={styles.track} />
        {isSingleDay &&
          reactionMarkers.map(({ time }) => {
            const { startTime, endTime } = getTypicalDelayInterval(time);
            return (
              <View
                key={time}
                style={[styles.band, { left: getX(startTime), right: width - getX(endTime) }]}
              />
            );
          })}
        {[...otherMarkers, ...reactionMarkers].map((entry) => (
          <View key={entry.record.id} style={[styles.marker, { left: getX(entry.time) - LANE_HEIGHT / 2 }]}>
            {isSingleDay ? (
              <Emoji source={getEntryEmoji(entry)} size={24} />
            ) : (
              <View style={styles[entry.kind]} />
            )}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {ticks.map(({ time, label }) => (
          <Text
            key={time}
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.1}
            style={[
              styles.tick,
              time === interval.startTime ? styles.firstTick : { left: getX(time) - TICK_LABEL_WIDTH / 2 },
            ]}
          >
            {label}
          </Text>
        ))}
      </View>
      {!isSingleDay && (
        <Row gap="md" isWrapping style={styles.legend}>
          {LEGEND.map(({ kind, label }) => (
            <Row key={kind}>
              <View style={styles[kind]} />
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  lane: { height: LANE_HEIGHT, justifyContent: 'center' },
  track: { height: 2, backgroundColor: colors.border },
  band: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
  marker: {
    position: 'absolute',
    width: LANE_HEIGHT,
    height: LANE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  meal: { width: 2, height: 10, borderRadius: 1, backgroundColor: colors.secondaryText, opacity: 0.7 },
  reaction: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
  exposure: {
    width: 10,
    height: 10,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  axis: { height: spacing.xl, marginTop: spacing.xs },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH, textAlign: 'center' },
  firstTick: { left: -spacing.sm, textAlign: 'left' },
  legend: { marginTop: spacing.sm },
}));
