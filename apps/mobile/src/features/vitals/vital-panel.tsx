import { getValueAxis, type TimeInterval, type VitalAggregate, type VitalType } from '@alpha-gal/domain';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useServices } from '../../services/index.ts';
import { Column, createThemedStyles, Row, Text, typography, useColors } from '../../ui/index.ts';
import { describeLine, describeRange, describeValueAt } from './describe-vitals.ts';
import { getVitalLabel, VITAL_UNITS } from './vital-labels.ts';
import { VitalLine } from './vital-line.tsx';

export const VALUE_AXIS_WIDTH = 34;
const PLOT_HEIGHT = 60;

type VitalPanelProps = {
  type: VitalType;
  aggregates: VitalAggregate[];
  interval: TimeInterval;
  plotWidth: number;
  /** The time under the scrub cursor, or null. */
  cursorTime: number | null;
};

export function VitalPanel({
  type,
  aggregates,
  interval,
  plotWidth,
  cursorTime,
}: VitalPanelProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { health } = useServices();
  const axis = useMemo(() => (aggregates.length > 0 ? getValueAxis(aggregates) : null), [aggregates]);
  const label = getVitalLabel(type, health);
  const unit = VITAL_UNITS[type];
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label} chart. ${describeLine(aggregates, unit, interval)}`}
      gap="md"
    >
      <Row isSpaced isWrapping>
        <Text variant="detailStrong" color={type}>
          {label}
        </Text>
        <Text variant="detail" color={cursorTime === null ? 'secondaryText' : 'text'}>
          {cursorTime === null
            ? describeRange(aggregates, unit)
            : describeValueAt(aggregates, unit, cursorTime)}
        </Text>
      </Row>
      <View aria-hidden style={styles.plot}>
        {[0, 0.5, 1].map((fraction) => (
          <View key={fraction} style={[styles.gridRow, { top: fraction * PLOT_HEIGHT }]}>
            <View style={[styles.gridLine, { width: plotWidth }]} />
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
              {axis && axis.max - fraction * (axis.max - axis.min)}
            </Text>
          </View>
        ))}
        {axis && (
          <VitalLine
            isFilled
            aggregates={aggregates}
            interval={interval}
            axis={axis}
            width={plotWidth}
            height={PLOT_HEIGHT}
            color={colors[type]}
          />
        )}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { height: PLOT_HEIGHT },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: typography.caption.lineHeight,
    marginTop: -typography.caption.lineHeight / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: colors.border },
}));
