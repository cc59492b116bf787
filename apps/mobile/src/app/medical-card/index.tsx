export { MedicalCardScreen as default } from '../../features/medical-card/index.ts';
