import { createTrends, getDayInterval, type TimeInterval, type Trends } from '@alpha-gal/domain';
import { useMemo } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { useAppSelector } from '../../../store/index.ts';
import { selectLogRecords } from '../../log/index.ts';
import { createTrendCounts, type TrendCounts } from './trend-counts.ts';

export function useTrends(dayCount: number): { interval: TimeInterval; trends: Trends; counts: TrendCounts } {
  const records = useAppSelector(selectLogRecords);
  const currentDate = useCurrentDate();
  return useMemo(() => {
    const interval = getDayInterval(currentDate, dayCount);
    const trends = createTrends(records, interval, currentDate);
    return { interval, trends, counts: createTrendCounts(trends) };
  }, [records, currentDate, dayCount]);
}
