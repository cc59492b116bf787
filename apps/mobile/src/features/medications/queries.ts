import {
  medicationAlternativesSchema,
  medicationCodeLookupSchema,
  medicationDetailSchema,
  medicationSearchResponseSchema,
} from '@alpha-gal/api';
import type {
  Alternative,
  CodeLookup,
  MedicationDetail,
  MedicationMatchList,
  MedicationSearchPage,
} from '@alpha-gal/domain';
import { attempt } from 'es-toolkit';

import { api, type Cached, type RootState } from '../../store/index.ts';
import { fetchCatalog } from '../offline-catalog/index.ts';
import { selectBundledSource, selectIsBundled, selectLocalSource } from './bundled-medications.ts';
import { markSavedMedicationDelisted, selectNewestCopy, updateSavedMedication } from './saved/records.ts';

/** `isBundledOnly` marks a page found without the server, among the bundled products alone. */
export type SearchPage = Cached<MedicationSearchPage> & { isBundledOnly?: boolean };

/** `isLocalOnly` marks products found without the server, so that the code may also belong to others. */
export type CodeLookupResult = Cached<CodeLookup> & { isLocalOnly?: boolean };

export const medicationApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchMedications: build.infiniteQuery<SearchPage, string, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage) => lastPage.value.nextOffset,
      },
      async queryFn({ queryArg: term, pageParam: offset }, queryApi) {
        const result = await fetchCatalog(queryApi, {
          cache: { key: `medication-search/${offset}/${term}`, schema: medicationSearchResponseSchema },
          request: ({ medicationSource }) => medicationSource.searchMedications(term, offset),
        });
        if ('data' in result || offset > 0) return result;

        const value = await selectBundledSource(queryApi.getState() as RootState).searchMedications(term);
        // A correction among so few products would turn any other drug into a look-alike.
        const hasMatch = value.results.length > 0 && value.correctedTerm === null;
        return hasMatch
          ? { data: { value: { ...value, nextOffset: null }, cachedAt: null, isBundledOnly: true } }
          : result;
      },
    }),

    // Too large for the persisted cache.
    listMedicationMatches: build.query<Cached<MedicationMatchList>, string>({
      queryFn: (term, queryApi) =>
        fetchCatalog(queryApi, { request: ({ medicationSource }) => medicationSource.listMatches(term) }),
    }),

    getMedication: build.query<Cached<MedicationDetail>, string>({
      async queryFn(id, queryApi) {
        const state = queryApi.getState() as RootState;
        const result = selectIsBundled(state, id)
          ? { data: { value: await selectBundledSource(state).getIngredients(id), cachedAt: null } }
          : await fetchCatalog(queryApi, {
              cache: { key: `medication/${id}`, schema: medicationDetailSchema },
              request: ({ medicationSource }) => medicationSource.getIngredients(id),
            });
        // A full disk must not fail a successful request.
        attempt(() => {
          if ('data' in result && result.data.cachedAt === null)
            queryApi.dispatch(updateSavedMedication(result.data.value));
          if ('error' in result && result.error.kind === 'not-found')
            queryApi.dispatch(markSavedMedicationDelisted(id));
        });
        return 'data' in result ? { data: selectNewestCopy(state, result.data) } : result;
      },
    }),

    listAlternatives: build.query<Cached<Alternative[]>, string>({
      queryFn: (id, queryApi) =>
        fetchCatalog(queryApi, {
          cache: { key: `medication-alternatives/${id}`, schema: medicationAlternativesSchema },
          request: ({ medicationSource }) => medicationSource.listAlternatives(id),
        }),
    }),

    lookUpMedicationCode: build.query<CodeLookupResult, string>({
      async queryFn(identifier, queryApi) {
        const result = await fetchCatalog(queryApi, {
          cache: { key: `medication-code/${identifier}`, schema: medicationCodeLookupSchema },
          request: ({ medicationSource }) => medicationSource.lookUpCode(identifier),
        });
        if ('data' in result) return result;

        const value = await selectLocalSource(queryApi.getState() as RootState).lookUpCode(identifier);
        return value.isExact ? { data: { value, cachedAt: null, isLocalOnly: true } } : result;
      },
    }),
  }),
});

export const {
  useGetMedicationQuery,
  useListAlternativesQuery,
  useListMedicationMatchesQuery,
  useLookUpMedicationCodeQuery,
  useSearchMedicationsInfiniteQuery,
} = medicationApi;
