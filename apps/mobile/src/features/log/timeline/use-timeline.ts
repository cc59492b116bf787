import {
  countEntriesBefore,
  createTimeline,
  FREE_HISTORY_DAYS,
  getDayInterval,
  getHistoryInterval,
  PREMIUM_HISTORY_DAYS,
  type Timeline,
  type TimelineDayCount,
} from '@alpha-gal/domain';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useMemo, useState } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { useAppSelector } from '../../../store/index.ts';
import { useIsPremium } from '../../premium/index.ts';
import { narrowLogRecords } from '../narrow-log-records.ts';
import { selectLogRecords } from '../records.ts';

export type TimelineState = {
  timeline: Timeline;
  isLogEmpty: boolean;
  /** Entries that are stored, and older than the user's tier shows. */
  hiddenCount: number;
  setDayCount(dayCount: TimelineDayCount): void;
  /** Each is undefined at its end of the history. */
  showPreviousDay?: () => void;
  showNextDay?: () => void;
};

export function useTimeline(): TimelineState {
  const isPremium = useIsPremium();
  const records = useAppSelector(selectLogRecords);
  const currentDate = useCurrentDate();
  const [selection, setSelection] = useState<{ dayCount: TimelineDayCount; daysAgo: number }>({
    dayCount: 1,
    daysAgo: 0,
  });

  // Premium can expire while an older range is selected.
  const historyDays = isPremium ? PREMIUM_HISTORY_DAYS : FREE_HISTORY_DAYS;
  const dayCount = selection.dayCount > historyDays ? historyDays : selection.dayCount;
  const daysAgo = Math.min(selection.daysAgo, historyDays - 1);

  const lastDayTime = startOfDay(subDays(currentDate, daysAgo)).getTime();
  const historyStartTime = getHistoryInterval(currentDate, isPremium).startTime;
  const timeline = useMemo(() => {
    const lastDate = new Date(lastDayTime);
    return createTimeline(narrowLogRecords(records, getDayInterval(lastDate, dayCount)), lastDate, dayCount);
  }, [records, lastDayTime, dayCount]);
  const hiddenCount = useMemo(
    () => countEntriesBefore(records, historyStartTime),
    [records, historyStartTime],
  );

  return {
    timeline,
    hiddenCount,
    isLogEmpty: Object.values(records).every(({ length }) => length === 0),
    setDayCount: (newDayCount) => setSelection({ dayCount: newDayCount, daysAgo: 0 }),
    showPreviousDay:
      daysAgo < historyDays - 1 ? () => setSelection({ dayCount, daysAgo: daysAgo + 1 }) : undefined,
    showNextDay: daysAgo > 0 ? () => setSelection({ dayCount, daysAgo: daysAgo - 1 }) : undefined,
  };
}
