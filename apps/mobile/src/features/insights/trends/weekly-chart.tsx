import { formatCount, type WeekCount } from '@alpha-gal/domain';
import { format } from 'date-fns/format';
import { compact, maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Row, spacing, Text, typography } from '../../../ui/index.ts';

const PLOT_HEIGHT = 104;
const ZERO_BAR_HEIGHT = 3;
const VALUE_AXIS_WIDTH = 20;
const MAX_LABEL_SCALE = 1.3;

export function WeeklyChart({ weeks }: { weeks: WeekCount[] }): ReactElement {
  const styles = useStyles();
  const highestCount = Math.max(...weeks.map(({ reactions }) => reactions.length));
  // An even maximum keeps the middle label a whole number.
  const axisMax = Math.max(2, Math.ceil(highestCount / 2) * 2);
  const axisValues = [axisMax, axisMax / 2, 0];
  const tickWeeks = [weeks[0], weeks[Math.floor(weeks.length / 2)]].filter((week) => week !== undefined);
  return (
    <Column accessible role="img" aria-label={describeWeeks(weeks)} gap="sm" style={styles.chart}>
      <Row gap="xs">
        <View style={styles.plot}>
          <View style={styles.grid}>
            {axisValues.map((value) => (
              <View key={value} style={styles.gridLine} />
            ))}
          </View>
          {weeks.map(({ interval, hasEntries, reactions }) => (
            <View key={interval.startTime} style={styles.week}>
              {hasEntries && (
                <View
                  style={[
                    styles.bar,
                    reactions.length > 0
                      ? { height: (reactions.length / axisMax) * PLOT_HEIGHT }
                      : styles.zeroBar,
                  ]}
                />
              )}
            </View>
          ))}
        </View>
        <View style={styles.valueAxis}>
          {axisValues.map((value) => (
            <AxisLabel key={value} text={String(value)} />
          ))}
        </View>
      </Row>
      <Row isSpaced style={styles.timeAxis}>
        {tickWeeks.map(({ interval }) => (
          <AxisLabel key={interval.startTime} text={format(interval.startTime, 'MMM d')} />
        ))}
        <AxisLabel text="Today" />
      </Row>
    </Column>
  );
}

function describeWeeks(weeks: WeekCount[]): string {
  const reactionWeeks = weeks.filter(({ reactions }) => reactions.length > 0);
  const highestWeek = maxBy(reactionWeeks, ({ reactions }) => reactions.length);
  const gapCount = weeks.filter(({ hasEntries }) => !hasEntries).length;
  return compact([
    `Chart of reactions per week. ${reactionWeeks.length} of ${weeks.length} weeks had a reaction.`,
    highestWeek &&
      `The most was ${highestWeek.reactions.length}, in the week of ${format(highestWeek.interval.startTime, 'MMMM d')}.`,
    gapCount > 0 && `Nothing was logged in ${formatCount(gapCount, 'week')}.`,
  ]).join(' ');
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { paddingTop: spacing.md },
  plot: { flex: 1, height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  grid: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.border },
  week: { flex: 1, alignItems: 'center' },
  bar: { width: '68%', borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.brand },
  zeroBar: { height: ZERO_BAR_HEIGHT, backgroundColor: colors.secondaryText, opacity: 0.5 },
  // Each label is centered on its grid line.
  valueAxis: {
    width: VALUE_AXIS_WIDTH,
    height: PLOT_HEIGHT + typography.caption.lineHeight,
    marginVertical: -typography.caption.lineHeight / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  timeAxis: { marginRight: VALUE_AXIS_WIDTH + spacing.xs },
}));
