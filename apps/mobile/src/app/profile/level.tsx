export { LevelScreen as default } from '../../features/sensitivity/index.ts';
