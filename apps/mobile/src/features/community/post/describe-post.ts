import type { Post, PostKind } from '@alpha-gal/api';

const MAX_SUMMARY_LENGTH = 70;

export const POST_KIND_LABELS: Record<PostKind, string> = {
  text: 'Post',
  photo: 'Photo',
  video: 'Video',
  recipe: 'Recipe',
  review: 'Review',
};

/** One line that stands for the post. */
export function describePost({ recipe, review, body }: Post): string {
  const characters = Array.from(recipe?.title ?? review?.restaurantName ?? body.replaceAll(/\s+/g, ' '));
  const summary = characters.slice(0, MAX_SUMMARY_LENGTH).join('');
  return characters.length > MAX_SUMMARY_LENGTH ? `${summary}…` : summary || 'No caption';
}
