import { createTrends, getDayInterval, type TimeInterval, type Trends } from '@alpha-gal/domain';
import { useMemo } from 'react';

import { useCurrentDate, useServices } from '../../../services/index.ts';
import { useLogRecords } from '../../log/index.ts';
import { createTrendCounts, type TrendCounts } from './trend-counts.ts';

export function useTrends(dayCount: number): { interval: TimeInterval; trends: Trends; counts: TrendCounts } {
  const { clock } = useServices();
  const { startTime, endTime } = getDayInterval(useCurrentDate(), dayCount);
  const records = useLogRecords({ startTime, endTime });
  // Counted again when the log or the day changes, and not on each minute's tick.
  return useMemo(() => {
    const interval = { startTime, endTime };
    const trends = createTrends(records, interval, clock.getCurrentDate());
    return { interval, trends, counts: createTrendCounts(trends) };
  }, [records, startTime, endTime, clock]);
}
