import { menuResponseSchema } from '@alpha-gal/api';
import { toLocalDay } from '@alpha-gal/domain';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../database/connection.ts';
import { findMenu } from './queries.ts';

const MAX_CACHE_BYTES = 32_000_000;

type MenuCache = { findMenuJson(chainKey: string, currentDate: Date): Promise<Buffer | undefined> };

/** Keeps serialized menus, the largest replies. An import or a new day changes the key, so none is ever stale. */
export function createMenuCache(database: Database): MenuCache {
  const cache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (json) => json.length,
  });
  return {
    async findMenuJson(chainKey, currentDate) {
      const summary = await database
        .selectFrom('chainSummaries')
        .select('revision')
        .where('chainKey', '=', chainKey)
        .executeTakeFirst();
      if (!summary) return undefined;

      const cacheKey = `${summary.revision}/${toLocalDay(currentDate)}`;
      const cachedJson = cache.get(cacheKey);
      if (cachedJson) return cachedJson;

      const menu = await findMenu(database, chainKey, currentDate);
      const json = menu && Buffer.from(JSON.stringify(menuResponseSchema.parse(menu)));
      cache.set(cacheKey, json);
      return json;
    },
  };
}
