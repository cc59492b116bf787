export { ComposerScreen as default } from '../../features/community/index.ts';
