import { formatCount, formatDayInterval, type TimeInterval, type Trends } from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { Button, Card, Column, ListCard, ListRow, Text } from '../../../ui/index.ts';
import type { TrendCount } from './trend-counts.ts';
import { WeeklyChart } from './weekly-chart.tsx';

const COLLAPSED_WEEK_COUNT = 2;

type WeeklySectionProps = {
  interval: TimeInterval;
  trends: Trends;
  counts: TrendCount[];
  onOpen: (count: TrendCount) => void;
};

/** A year's bars are too narrow to press, so each week with a reaction also has a row. */
export function WeeklySection({ interval, trends, counts, onOpen }: WeeklySectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCounts = isExpanded ? counts : counts.slice(0, COLLAPSED_WEEK_COUNT);
  const reactionCount = trends.reactions.length;
  return (
    <Column gap="md">
      <Card>
        <Column>
          <Text role="heading" variant="title">
            {reactionCount > 0 ? formatCount(reactionCount, 'reaction') : 'No reactions'}
          </Text>
          <Text variant="detail" color="secondaryText">
            Logged {formatDayInterval(interval)}
          </Text>
        </Column>
        <WeeklyChart weeks={trends.weeks} />
        <Text variant="caption" color="secondaryText">
          Per week. A gap means nothing was logged.
        </Text>
      </Card>
      {counts.length > 0 && (
        <ListCard>
          {visibleCounts.map((count) => (
            <ListRow
              key={count.id}
              title={count.title}
              subtitle={count.description}
              onPress={() => onOpen(count)}
            />
          ))}
          {counts.length > COLLAPSED_WEEK_COUNT && (
            <Button
              variant="plain"
              label={isExpanded ? 'Show fewer weeks' : `Show all ${counts.length} weeks`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </ListCard>
      )}
    </Column>
  );
}
