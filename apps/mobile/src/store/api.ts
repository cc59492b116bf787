import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { RequestError, Services } from '../services/index.ts';

/** Features add their endpoints with `injectEndpoints`, and reach the backend through the services. */
export const api = createApi({
  baseQuery: fakeBaseQuery<RequestError>(),
  endpoints: () => ({}),
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
});

/** RTK Query types the store's extra argument as `unknown`. */
export function getServices(queryApi: { extra: unknown }): Services {
  return queryApi.extra as Services;
}

export function isErrorKind(error: unknown, kind: RequestError['kind']): boolean {
  return typeof error === 'object' && error !== null && 'kind' in error && error.kind === kind;
}
