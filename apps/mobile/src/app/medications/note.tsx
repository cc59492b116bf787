export { PharmacistNoteScreen as default } from '../../features/medications/index.ts';
