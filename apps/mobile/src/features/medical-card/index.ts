import { medicalDetails } from './records.ts';

export { MedicalCardScreen } from './medical-card-screen.tsx';
export { MedicalDetailsScreen } from './medical-details-screen.tsx';
export { medicalDetails };
export { useMedicalDetails } from './records.ts';
export { useHistoryLines, useMedicationLines } from './use-medical-card.ts';

export const medicalCardCollections = [medicalDetails.collection];
