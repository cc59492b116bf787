export { MedicationSearchScreen as default } from '../../features/medications/index.ts';
