export { AnaphylaxisScreen as default } from '../../features/sensitivity/index.ts';
