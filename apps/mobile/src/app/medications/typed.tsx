export { TypedMedicationScreen as default } from '../../features/medications/index.ts';
