import { medicalDetails } from './records.ts';

export { MedicalCardScreen } from './medical-card-screen.tsx';
export { MedicalDetailsScreen } from './medical-details-screen.tsx';
export { medicalDetails };

export const medicalCardCollections = [medicalDetails.collection];
