import { AxiosError, type AxiosInstance } from 'axios';

import type { Connectivity } from '../../apps/mobile/src/services/connectivity.ts';
import { createListeners } from './listeners.ts';

export type FakeConnectivity = Connectivity & { setOnline(isOnline: boolean): void };

/** While it is offline, every request through `http` fails as in airplane mode. */
export function createFakeConnectivity(http: AxiosInstance): FakeConnectivity {
  const { subscribe, notify } = createListeners();
  let isOnline = true;
  http.interceptors.request.use((config) => {
    if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });
  return {
    subscribe,
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      notify();
    },
  };
}
