import {
  findPrecedingEntries,
  type LogRecords,
  type PrecedingEntry,
  type TimeInterval,
} from '@alpha-gal/domain';
import { useMemo } from 'react';

import { useAppSelector } from '../../store/index.ts';
import { narrowLogRecords } from './narrow-log-records.ts';
import { selectLogRecords } from './records.ts';

/** The records in and around `interval`. The result keeps its identity until the log or a limit changes. */
export function useLogRecords({ startTime, endTime }: TimeInterval): LogRecords {
  const records = useAppSelector(selectLogRecords);
  return useMemo(() => narrowLogRecords(records, { startTime, endTime }), [records, startTime, endTime]);
}

export function usePrecedingEntries(onsetTime: number): PrecedingEntry[] {
  const records = useLogRecords({ startTime: onsetTime, endTime: onsetTime });
  return useMemo(() => findPrecedingEntries(records, onsetTime), [records, onsetTime]);
}
