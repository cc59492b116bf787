export { AlternativesScreen as default } from '../../features/medications/index.ts';
