export { ReactionDetailScreen as default } from '../../../features/log/index.ts';
