import { chainListSchema, menuResponseSchema } from '@alpha-gal/api';
import { toLocalDay } from '@alpha-gal/domain';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../database/connection.ts';
import { type EncodedJson, encodeJson } from '../../http/encoded-json.ts';
import { getMenu, listChains } from './queries.ts';

const MAX_CACHE_BYTES = 32_000_000;

type ResponseCache = {
  getChainListJson(): Promise<EncodedJson>;
  findMenuJson(chainKey: string, currentDate: Date): Promise<EncodedJson | undefined>;
};

/** Keeps the largest responses encoded. An import or a new day changes the key, so none is ever stale. */
export function createResponseCache(database: Database): ResponseCache {
  const cache = new LRUCache<string, EncodedJson>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
  });
  const revisions = database.selectFrom('chainSummaries').select('revision');

  async function getJson(cacheKey: string, loadBody: () => Promise<object>): Promise<EncodedJson> {
    const json = cache.get(cacheKey) ?? (await encodeJson(await loadBody()));
    cache.set(cacheKey, json);
    return json;
  }

  return {
    async getChainListJson() {
      // An import renews the revision of every chain, so any one of them identifies the list.
      const summary = await revisions.orderBy('chainKey').limit(1).executeTakeFirst();
      return getJson(`chains/${summary?.revision}`, async () =>
        chainListSchema.parse({ chains: await listChains(database) }),
      );
    },

    async findMenuJson(chainKey, currentDate) {
      const summary = await revisions.where('chainKey', '=', chainKey).executeTakeFirst();
      if (!summary) return undefined;
      return getJson(`menus/${summary.revision}/${toLocalDay(currentDate)}`, async () =>
        menuResponseSchema.parse(await getMenu(database, chainKey, currentDate)),
      );
    },
  };
}
