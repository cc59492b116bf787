import { searchQuota } from './quota/quota.ts';
import { savedMedications, typedMedications } from './saved/records.ts';

export { AlternativesScreen } from './alternatives/alternatives-screen.tsx';
export { CodeScreen } from './code/code-screen.tsx';
export { ScanBottleScreen } from './code/scan-bottle-screen.tsx';
export { MedicationDetailScreen } from './detail/medication-detail-screen.tsx';
export { DocumentSectionCard, LargeText } from './document/document-section-card.tsx';
export { type DocumentSection, formatAsHtml, type SharedDocument } from './document/format-document.ts';
export { PharmacistNoteScreen } from './note/pharmacist-note-screen.tsx';
export { MyMedicationsRow } from './saved/my-medications-row.tsx';
export { MyMedicationsScreen } from './saved/my-medications-screen.tsx';
export { RefillScreen } from './saved/refill-screen.tsx';
export { TypedMedicationScreen } from './saved/typed-medication-screen.tsx';
export { MedicationSearchButton } from './search/medication-search-button.tsx';
export { MedicationSearchScreen } from './search/medication-search-screen.tsx';
export { useMedicationRefresh } from './use-medication-refresh.ts';
export { savedMedications, typedMedications };

export const medicationCollections = [searchQuota.collection, savedMedications, typedMedications];
