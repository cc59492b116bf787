export { ToleranceScreen as default } from '../../features/sensitivity/index.ts';
