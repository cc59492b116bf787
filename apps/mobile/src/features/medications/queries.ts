import {
  type MedicationDetail,
  medicationDetailSchema,
  type MedicationSearchResponse,
  medicationSearchResponseSchema,
} from '@alpha-gal/api';

import { api, type Cached, fetchWithCache, getServices } from '../../store/index.ts';
import { bundledMedicationSource, isBundledMedication } from './bundled-medications.ts';

/** `isBundledOnly` marks a page found without the server, among the bundled products alone. */
export type SearchPage = Cached<MedicationSearchResponse> & { isBundledOnly?: boolean };

export const { useSearchMedicationsInfiniteQuery, useGetMedicationQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchMedications: build.infiniteQuery<SearchPage, string, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage) => lastPage.value.nextOffset,
      },
      async queryFn({ queryArg: term, pageParam: offset }, queryApi) {
        const services = getServices(queryApi);
        const result = await fetchWithCache(services, {
          key: `medication-search/${offset}/${term}`,
          schema: medicationSearchResponseSchema,
          request: () => services.medicationSource.searchMedications(term, offset),
        });
        if ('data' in result || offset > 0) return result;

        const value = await bundledMedicationSource.searchMedications(term);
        // A correction among so few products would turn any other drug into a look-alike.
        const hasMatch = value.results.length > 0 && value.correctedTerm === null;
        return hasMatch ? { data: { value, cachedAt: null, isBundledOnly: true } } : result;
      },
    }),

    getMedication: build.query<Cached<MedicationDetail>, string>({
      async queryFn(id, queryApi) {
        if (isBundledMedication(id)) {
          return { data: { value: await bundledMedicationSource.getIngredients(id), cachedAt: null } };
        }
        const services = getServices(queryApi);
        return fetchWithCache(services, {
          key: `medication/${id}`,
          schema: medicationDetailSchema,
          request: () => services.medicationSource.getIngredients(id),
        });
      },
    }),
  }),
});
