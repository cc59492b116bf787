export { CommunityRulesScreen as default } from '../features/community/index.ts';
