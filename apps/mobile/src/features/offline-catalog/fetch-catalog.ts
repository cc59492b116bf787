import { withTimeout } from 'es-toolkit';
import type { z } from 'zod';

import { type RequestError, type Services, toRequestError } from '../../services/index.ts';
import { type Cached, fetchWithCache, getServices, type RootState } from '../../store/index.ts';
import { selectIsPremium } from '../premium/index.ts';
import { type CatalogSources, createOfflineSources } from './database/offline-sources.ts';
import { selectReadableSnapshot } from './records.ts';

/** How long the server has to answer before the offline database does. */
const FALLBACK_TIMEOUT_MS = 1200;

type CatalogResult<Value> = { data: Cached<Value> } | { error: RequestError };

type CatalogRequest<Value> = {
  request: (sources: CatalogSources) => Promise<Value>;
  /** Absent for a response that the persisted cache should not hold. */
  cache?: { key: string; schema: z.ZodType<Value> };
};

/**
 * A `queryFn` body: the server's answer, or, when the server is slow, failing or unreachable, the newer of
 * the cached response and the offline database. `cachedAt` then gives the age of the data.
 */
export async function fetchCatalog<Value>(
  queryApi: { extra: unknown; getState(): unknown },
  { request, cache }: CatalogRequest<Value>,
): Promise<CatalogResult<Value>> {
  const services = getServices(queryApi);
  const state = queryApi.getState() as RootState;
  const serverResponse = request(services);
  const snapshot =
    selectIsPremium(state, services.clock.getCurrentDate()) && selectReadableSnapshot(state, services.sqlite);
  if (!snapshot) return awaitResponse(services, serverResponse, cache);

  const earlyResponse = withTimeout(() => serverResponse, FALLBACK_TIMEOUT_MS);
  const result = await awaitResponse(services, earlyResponse, cache);
  if (outranksSnapshot(result, snapshot.builtAt)) return result;
  try {
    const value = await request(createOfflineSources(services, snapshot));
    return { data: { value, cachedAt: snapshot.builtAt } };
  } catch {
    // The record may be newer than the snapshot, so only the server can report that it does not exist.
    return awaitResponse(services, serverResponse, cache);
  }
}

function awaitResponse<Value>(
  services: Services,
  response: Promise<Value>,
  cache: CatalogRequest<Value>['cache'],
): Promise<CatalogResult<Value>> {
  if (cache) return fetchWithCache(services, { ...cache, request: () => response });
  return response.then(
    (value) => ({ data: { value, cachedAt: null } }),
    (cause: unknown) => ({ error: toRequestError(cause) }),
  );
}

function outranksSnapshot(result: CatalogResult<unknown>, builtAt: string): boolean {
  if ('error' in result) return result.error.kind === 'not-found';
  return result.data.cachedAt === null || result.data.cachedAt > builtAt;
}
