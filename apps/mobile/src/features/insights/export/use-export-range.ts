import { createExportRange, type ExportRange, getDayInterval } from '@alpha-gal/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { parseDayCount } from '../day-ranges.ts';

export type RangeChoice = number | 'custom';
type CustomDates = { firstDate: Date; lastDate: Date };

export type ExportRangeState = ExportRange & {
  isValid: boolean;
  choice: RangeChoice;
  /** Null unless `choice` is `custom`. */
  customDates: CustomDates | null;
  setChoice: (choice: RangeChoice) => void;
  setCustomDates: (dates: CustomDates) => void;
};

export function useExportRange(): ExportRangeState {
  const currentDate = useCurrentDate();
  const params = useLocalSearchParams<{ dayCount?: string }>();
  const [dayCount, setDayCount] = useState(parseDayCount(params.dayCount));
  const [customDates, setCustomDates] = useState<CustomDates | null>(null);
  const range: ExportRange = customDates
    ? createExportRange(customDates.firstDate, customDates.lastDate, currentDate)
    : { interval: getDayInterval(currentDate, dayCount) };

  function setChoice(choice: RangeChoice): void {
    if (choice === 'custom') {
      setCustomDates(customDates ?? { firstDate: new Date(range.interval.startTime), lastDate: currentDate });
    } else {
      setDayCount(choice);
      setCustomDates(null);
    }
  }

  return {
    ...range,
    isValid: !range.firstDayError && !range.lastDayError,
    choice: customDates ? 'custom' : dayCount,
    customDates,
    setChoice,
    setCustomDates,
  };
}
