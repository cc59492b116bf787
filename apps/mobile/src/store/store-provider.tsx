import { setupListeners } from '@reduxjs/toolkit/query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../services/index.ts';
import { api } from './api.ts';
import type { CollectionDefinition } from './record-storage.ts';
import { createStore } from './store.ts';

type StoreProviderProps = { collections: CollectionDefinition[]; children: ReactNode };

export function StoreProvider({ collections, children }: StoreProviderProps): ReactElement {
  const services = useServices();
  const { connectivity } = services;
  const [store] = useState(() => createStore(services, collections));

  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) =>
        connectivity.subscribe(() => dispatch(connectivity.isOnline() ? onOnline() : onOffline())),
      ),
    [store, connectivity],
  );

  // Cancels the cache's expiry timers, which would otherwise outlive the store.
  useEffect(() => () => void store.dispatch(api.util.resetApiState()), [store]);

  return <Provider store={store}>{children}</Provider>;
}
