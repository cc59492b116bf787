import {
  AGGREGATION_STEPS,
  type TimeInterval,
  type ValueAxis,
  type VitalAggregate,
  type VitalType,
} from '@alpha-gal/domain';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subHours } from 'date-fns/subHours';
import { router } from 'expo-router';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PulseIcon } from 'phosphor-react-native/src/icons/Pulse';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate, useServices } from '../../services/index.ts';
import {
  Card,
  Column,
  formatRelativeTime,
  radii,
  Row,
  Skeleton,
  spacing,
  Text,
  Touchable,
  useColors,
  useIsSingleColumn,
} from '../../ui/index.ts';
import { describeRange } from './describe-vitals.ts';
import { MissingVitals } from './missing-vitals.tsx';
import { useVitals, type VitalSeries } from './use-vitals.ts';
import { getVitalLabel, VITAL_TYPES, VITAL_UNITS } from './vital-labels.ts';
import { VitalLine } from './vital-line.tsx';

const ICONS = { heartRate: HeartIcon, hrv: PulseIcon };
const SPARKLINE_HOURS = 24;
const SPARKLINE_HEIGHT = 28;
const REFRESH_MINUTES = 5;
const CARD_HEIGHT = 144;

export function LatestVitals(): ReactElement {
  const endDate = roundToNearestMinutes(useCurrentDate(), {
    nearestTo: REFRESH_MINUTES,
    roundingMethod: 'ceil',
  });
  const interval = { startTime: subHours(endDate, SPARKLINE_HOURS).getTime(), endTime: endDate.getTime() };
  const { vitals, reloadVitals } = useVitals(interval, AGGREGATION_STEPS[1]);
  const isSingleColumn = useIsSingleColumn();
  if (vitals.status === 'missing') return <MissingVitals cause={vitals.cause} onRetry={reloadVitals} />;
  return (
    <Column gap="md" style={!isSingleColumn && styles.sideBySide}>
      {VITAL_TYPES.map((type) => (
        <Column key={type} isFlexible={!isSingleColumn}>
          {vitals.status === 'ready' ? (
            <VitalCard type={type} series={vitals.series[type]} interval={interval} />
          ) : (
            <Skeleton height={CARD_HEIGHT} radius={radii.card} />
          )}
        </Column>
      ))}
    </Column>
  );
}

type VitalCardProps = { type: VitalType; series: VitalSeries; interval: TimeInterval };

function VitalCard({ type, series: { latestSample, aggregates }, interval }: VitalCardProps): ReactElement {
  const { health } = useServices();
  const colors = useColors();
  const currentDate = useCurrentDate();
  const [sparklineWidth, setSparklineWidth] = useState(0);
  const VitalIcon = ICONS[type];
  return (
    <Touchable
      accessibilityHint={`Last ${SPARKLINE_HOURS} hours: ${describeRange(aggregates, VITAL_UNITS[type])}. Opens the log.`}
      onPress={() => router.navigate('/log')}
      style={styles.fill}
    >
      <Card style={[styles.fill, styles.card]}>
        <Row gap="xs">
          <VitalIcon size={16} color={colors[type]} weight="fill" />
          <Text variant="detailStrong" color={type}>
            {getVitalLabel(type, health)}
          </Text>
        </Row>
        <Column>
          <Text variant="title">
            {latestSample ? Math.round(latestSample.value) : '–'}
            <Text variant="detail" color="secondaryText">{` ${VITAL_UNITS[type]}`}</Text>
          </Text>
          <Text variant="caption" color="secondaryText">
            {latestSample ? formatRelativeTime(new Date(latestSample.time), currentDate) : 'No readings'}
          </Text>
        </Column>
        <View
          style={styles.sparkline}
          onLayout={({ nativeEvent }) => setSparklineWidth(nativeEvent.layout.width)}
        >
          {sparklineWidth > 0 && aggregates.length > 0 && (
            <VitalLine
              aggregates={aggregates}
              interval={interval}
              axis={getSparklineAxis(aggregates)}
              width={sparklineWidth}
              height={SPARKLINE_HEIGHT}
              color={colors[type]}
            />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

/** The margin keeps the stroke inside the plot. */
function getSparklineAxis(aggregates: VitalAggregate[]): ValueAxis {
  const margin = 4;
  const averages = aggregates.map(({ average }) => average);
  return { min: Math.min(...averages) - margin, max: Math.max(...averages) + margin };
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  fill: { flexGrow: 1 },
  card: { gap: spacing.xs, paddingHorizontal: spacing.md },
  sparkline: { height: SPARKLINE_HEIGHT },
});
