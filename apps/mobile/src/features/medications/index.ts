import { searchQuota } from './quota/quota.ts';

export { MedicationDetailScreen } from './detail/medication-detail-screen.tsx';
export { MedicationSearchButton } from './search/medication-search-button.tsx';
export { MedicationSearchScreen } from './search/medication-search-screen.tsx';

export const medicationCollections = [searchQuota.collection];
