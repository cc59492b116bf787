import { AppState } from 'react-native';

import type { Clock } from '../services/clock.ts';

const MINUTE_MS = 60_000;

export const clock: Clock = {
  getCurrentDate: () => new Date(),
  subscribe(listener) {
    let timer = scheduleTick();
    function scheduleTick(): ReturnType<typeof setTimeout> {
      return setTimeout(
        () => {
          timer = scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    // Timers do not run while the app is suspended.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
