import { useSignedInUser } from '../../account/index.ts';
import { usePosts } from '../feed/use-posts.ts';

/** A list that holds the signed-in user's review of the restaurant, if they wrote one. */
export function useOwnReview(restaurantId: string): ReturnType<typeof usePosts> {
  const isSignedIn = useSignedInUser() !== null;
  return usePosts(isSignedIn ? { url: '/reviews', params: { restaurantId, scope: 'own' } } : null);
}
