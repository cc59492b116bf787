export { ReactionFormScreen as default } from '../../features/log/index.ts';
