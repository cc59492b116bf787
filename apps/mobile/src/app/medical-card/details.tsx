export { MedicalDetailsScreen as default } from '../../features/medical-card/index.ts';
