import type { Member } from '@alpha-gal/api';
import { router } from 'expo-router';

export function openComposer(): void {
  router.push('/posts/new');
}

export function openRecipe(postId: string): void {
  router.push({ pathname: '/posts/[id]', params: { id: postId } });
}

export function openMemberPosts({ id }: Member): void {
  router.push({ pathname: '/members/[id]', params: { id } });
}

export function openReviewForm(restaurantId: string, restaurantName: string): void {
  router.push({ pathname: '/review', params: { restaurantId, restaurantName } });
}

export function openCommunityRules(): void {
  router.push('/community-rules');
}
