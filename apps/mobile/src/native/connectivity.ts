import { noop } from 'es-toolkit';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../services/connectivity.ts';

export function createConnectivity(): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  function handleState(state: NetworkState): void {
    const isConnected = state.isConnected !== false;
    // Android also reports each change of signal strength, and a listener refetches and syncs.
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    for (const listener of listeners) listener();
  }
  addNetworkStateListener(handleState);
  // While the state is unknown the app counts as online, so that requests are still tried.
  getNetworkStateAsync().then(handleState, noop);

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
