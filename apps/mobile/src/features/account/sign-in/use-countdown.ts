import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';

import { useServices } from '../../../services/index.ts';

type Countdown = { remainingSeconds: number; restartCountdown(): void };

/** Counts by the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices();
  const [startDate, setStartDate] = useState(() => clock.getCurrentDate());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(differenceInSeconds(clock.getCurrentDate(), startDate)),
      1000,
    );
    return () => clearInterval(timer);
  }, [clock, startDate]);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown() {
      setStartDate(clock.getCurrentDate());
      setElapsedSeconds(0);
    },
  };
}
