import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/index.ts';
import { api } from './api.ts';
import { type CollectionDefinition, loadRecords } from './record-storage.ts';
import { recordsSlice } from './records-slice.ts';

const rootReducer = combineSlices(recordsSlice, api);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services, collections: CollectionDefinition[]): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { records: { ...loadRecords(services.storage, collections), changesByCollection: {} } },
    // The two development checks walk the whole state on every action, and it holds years of records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });
}
