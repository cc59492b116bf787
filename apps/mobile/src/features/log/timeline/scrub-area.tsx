import type { TimeInterval } from '@alpha-gal/domain';
import { range } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-wagmi-charts';

import { useColors } from '../../../ui/index.ts';

/** Ten-minute steps across a day. */
const POSITION_COUNT = 144;
/** Leaves a quick swipe to the list's scrolling. */
const ACTIVATION_DELAY_MS = 150;

type ScrubAreaProps = {
  interval: TimeInterval;
  plotWidth: number;
  /** Receives null when the finger lifts. */
  onScrub: (time: number | null) => void;
  children: ReactNode;
};

/** One cursor across all of `children`. The library's cursor belongs to one chart, so an empty chart covers them. */
export function ScrubArea({
  interval: { startTime, endTime },
  plotWidth,
  onScrub,
  children,
}: ScrubAreaProps): ReactElement {
  const colors = useColors();
  const [height, setHeight] = useState(0);
  const positions = useMemo(
    () =>
      range(POSITION_COUNT + 1).map((index) => ({
        timestamp: Math.min(startTime + ((endTime - startTime) * index) / POSITION_COUNT, endTime - 1),
        value: 0,
      })),
    [startTime, endTime],
  );
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
      {height > 0 && (
        <LineChart.Provider
          data={positions}
          onCurrentIndexChange={(index) => onScrub(positions[index]?.timestamp ?? null)}
        >
          <LineChart
            absolute
            aria-hidden
            width={plotWidth}
            height={height}
            style={{ width: plotWidth, height }}
          >
            <LineChart.CursorLine
              color={colors.secondaryText}
              showLabel={false}
              minDurationMs={ACTIVATION_DELAY_MS}
            />
          </LineChart>
        </LineChart.Provider>
      )}
    </View>
  );
}
