import { storeRecord, storeSetting } from '../../../dev/fakes/stored-records.ts';
import { createOnboardedServices } from './render-app.tsx';

/** A curated ibuprofen 200 mg gelatin capsule. */
export const CAPSULE_ID = 'd4569486-e581-4671-b32c-1903abfa726e:1';
export const CAPSULE_NDC = '0363-0003-20';
export const CAPSULE_URL = `/medications/${encodeURIComponent(CAPSULE_ID)}`;

export function exhaustQuota(services) {
  services.clock.setCurrentDate(new Date(2027, 0, 10, 12));
  storeSetting(services.storage, 'search-quota', { date: '2027-01-10', medicationIds: [...'abcde'] });
}

export async function createServicesWithSavedCapsule() {
  const services = createOnboardedServices();
  const { record, ingredientList } = await services.medicationSource.getIngredients(CAPSULE_ID);
  const acknowledgedNames = [...record.activeIngredientNames, ...record.inactiveIngredientNames];
  storeRecord(services.storage, 'saved-medications', {
    id: CAPSULE_ID,
    record,
    ingredientList,
    acknowledgedNames,
    isDelisted: false,
  });
  return services;
}

/** Edits the body of each response from `url`, as a catalog update would. */
export function editResponses(services, url, editBody) {
  services.http.interceptors.response.use((response) => {
    if (response.config.url === url) editBody(response.data);
    return response;
  });
}
