import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../services/connectivity.ts';

export function createConnectivity(): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  function handleState(state: NetworkState): void {
    isOnline = state.isConnected !== false;
    for (const listener of listeners) listener();
  }
  addNetworkStateListener(handleState);
  void getNetworkStateAsync().then(handleState);

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
