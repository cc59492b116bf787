export { MemberPostsScreen as default } from '../../features/community/index.ts';
