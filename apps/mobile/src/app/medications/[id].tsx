export { MedicationDetailScreen as default } from '../../features/medications/index.ts';
