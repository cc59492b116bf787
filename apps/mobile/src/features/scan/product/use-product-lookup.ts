import { productRecordSchema } from '@alpha-gal/api';
import type { ProductRecord } from '@alpha-gal/domain';
import { skipToken } from '@reduxjs/toolkit/query';

import { api, type Cached, fetchWithCache, getServices, isErrorKind } from '../../../store/index.ts';

export type ProductLookup =
  | { status: 'idle' | 'loading' | 'not-found' }
  | { status: 'offline' | 'failed'; retry: () => void }
  | { status: 'found'; product: ProductRecord; cachedAt: string | null };

const { useGetProductQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getProduct: build.query<Cached<ProductRecord>, string>({
      queryFn(gtin, queryApi) {
        const services = getServices(queryApi);
        return fetchWithCache(services, {
          key: `product/${gtin}`,
          schema: productRecordSchema,
          request: async () => productRecordSchema.parse((await services.http.get(`/products/${gtin}`)).data),
        });
      },
    }),
  }),
});

/** @param gtin A key from `parseGtin`; without one the status is `idle`. */
export function useProductLookup(gtin: string | null | undefined): ProductLookup {
  const { currentData, error, isFetching, refetch } = useGetProductQuery(gtin ?? skipToken);
  if (!gtin) return { status: 'idle' };
  if (currentData) return { status: 'found', product: currentData.value, cachedAt: currentData.cachedAt };
  if (!error || isFetching) return { status: 'loading' };
  if (isErrorKind(error, 'not-found')) return { status: 'not-found' };
  return { status: isErrorKind(error, 'offline') ? 'offline' : 'failed', retry: () => void refetch() };
}
