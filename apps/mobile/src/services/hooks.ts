import { useEffect, useState, useSyncExternalStore } from 'react';

import { useShowToast } from '../ui/index.ts';
import { useServices } from './services.ts';

/** The current date, updated each minute. Use `clock.getCurrentDate()` to stamp a record. */
export function useCurrentDate(): Date {
  const { clock } = useServices();
  const [currentDate, setCurrentDate] = useState(() => clock.getCurrentDate());
  useEffect(() => clock.subscribe(() => setCurrentDate(clock.getCurrentDate())), [clock]);
  return currentDate;
}

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

export function useOpenUrl(): (url: string) => void {
  const { linkOpener } = useServices();
  const showToast = useShowToast();
  return (url) => {
    linkOpener.openUrl(url).catch(() => showToast({ message: 'This phone couldn’t open the link.' }));
  };
}
