import { productRecordSchema } from '@alpha-gal/api';
import { CURATED_PRODUCTS } from '@alpha-gal/catalog/products';
import type { ProductRecord } from '@alpha-gal/domain';
import { skipToken } from '@reduxjs/toolkit/query';

import {
  api,
  type Cached,
  fetchWithCache,
  getServices,
  isErrorKind,
  type RootState,
} from '../../../store/index.ts';
import { foodChecks } from '../records.ts';

export type ProductLookup =
  | { status: 'idle' | 'loading' | 'not-found' }
  | { status: 'offline' | 'failed'; retry: () => void }
  | { status: 'found'; product: ProductRecord; cachedAt: string | null };

const { useGetProductQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getProduct: build.query<Cached<ProductRecord>, string>({
      async queryFn(gtin, queryApi) {
        const bundledProduct = CURATED_PRODUCTS.find((product) => product.gtin === gtin);
        if (bundledProduct) return { data: { value: bundledProduct, cachedAt: null } };

        const services = getServices(queryApi);
        const result = await fetchWithCache(services, {
          key: `product/${gtin}`,
          schema: productRecordSchema,
          request: async () => productRecordSchema.parse((await services.http.get(`/products/${gtin}`)).data),
        });
        if ('data' in result || result.error.kind === 'not-found') return result;

        // A recent check can outlive its cache entry. RTK Query types only its own part of the state.
        const check = foodChecks.selectById(queryApi.getState() as RootState, gtin);
        return check?.product ? { data: { value: check.product, cachedAt: check.readAt } } : result;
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
