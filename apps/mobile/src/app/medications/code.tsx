export { CodeScreen as default } from '../../features/medications/index.ts';
