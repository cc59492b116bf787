export { MyMedicationsScreen as default } from '../../features/medications/index.ts';
