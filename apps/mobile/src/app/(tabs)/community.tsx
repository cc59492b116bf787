export { FeedScreen as default } from '../../features/community/index.ts';
