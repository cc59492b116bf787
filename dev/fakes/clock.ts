import type { Clock } from '../../apps/mobile/src/services/clock.ts';
import { createListeners } from './listeners.ts';

export type FakeClock = Clock & {
  /** Stops the clock at `date`; until then it follows the real time. */
  setCurrentDate(date: Date): void;
  tick(): void;
};

export function createFakeClock(): FakeClock {
  const { subscribe, notify } = createListeners();
  let fixedDate: Date | null = null;
  return {
    subscribe,
    tick: notify,
    getCurrentDate: () => fixedDate ?? new Date(),
    setCurrentDate(date) {
      fixedDate = date;
      notify();
    },
  };
}
