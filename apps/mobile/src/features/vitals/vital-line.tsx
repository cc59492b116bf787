import {
  getIntervalFraction,
  splitAtGaps,
  type TimeInterval,
  type ValueAxis,
  type VitalAggregate,
} from '@alpha-gal/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart, type TLineChartPoint } from 'react-native-wagmi-charts';

/** The library subtracts this from the height that it is given, for cursor labels that are not used here. */
const LIBRARY_LABEL_HEIGHT = 40;
const DOT_SIZE = 5;

type VitalLineProps = {
  aggregates: VitalAggregate[];
  interval: TimeInterval;
  axis: ValueAxis;
  width: number;
  height: number;
  color: string;
  isFilled?: boolean;
};

/** The library cannot leave a gap in a line, so each run of readings is its own chart, and a lone one is a dot. */
export const VitalLine = memo(function VitalLine({
  aggregates,
  interval,
  axis,
  width,
  height,
  color,
  isFilled,
}: VitalLineProps): ReactElement {
  function renderDot({ timestamp, value }: TLineChartPoint): ReactElement {
    return (
      <View
        key={timestamp}
        style={{
          position: 'absolute',
          left: getIntervalFraction(timestamp, interval) * width - DOT_SIZE / 2,
          top: ((axis.max - value) / (axis.max - axis.min)) * height - DOT_SIZE / 2,
          width: DOT_SIZE,
          height: DOT_SIZE,
          borderRadius: DOT_SIZE,
          backgroundColor: color,
        }}
      />
    );
  }

  function renderLine(points: TLineChartPoint[]): ReactElement {
    return (
      <LineChart.Provider
        key={points[0]?.timestamp}
        data={points}
        xDomain={[interval.startTime, interval.endTime]}
        yRange={axis}
      >
        <LineChart absolute width={width} height={height + LIBRARY_LABEL_HEIGHT} yGutter={0}>
          <LineChart.Path color={color} width={2} pathProps={{ isTransitionEnabled: false }}>
            {isFilled && <LineChart.Gradient fill={color} fillOpacity={0.12} />}
          </LineChart.Path>
        </LineChart>
      </LineChart.Provider>
    );
  }

  return (
    <View aria-hidden style={{ width, height, overflow: 'hidden', pointerEvents: 'none' }}>
      {splitAtGaps(aggregates).map((segment) => {
        const points = segment.map(createPoint);
        return points.length > 1 ? renderLine(points) : points.map(renderDot);
      })}
    </View>
  );
});

function createPoint({ startTime, endTime, average }: VitalAggregate): TLineChartPoint {
  return { timestamp: (startTime + endTime) / 2, value: average };
}
