import type { Collection } from '../../store/index.ts';

export { ComposerScreen } from './composer/composer-screen.tsx';
export { FeedScreen } from './feed/feed-screen.tsx';
export { MemberPostsScreen } from './members/member-posts-screen.tsx';
export { COMMUNITY_TAG } from './queries.ts';
export { RecipeScreen } from './recipes/recipe-screen.tsx';
export { RestaurantReviews } from './reviews/restaurant-reviews.tsx';
export { ReviewFormScreen } from './reviews/review-form-screen.tsx';
export { CommunityRulesScreen } from './rules/community-rules-screen.tsx';

export const communityCollections: Collection[] = [];
