import type { Restaurant } from '@alpha-gal/domain';
import speechEmoji from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, EmptyState, FilterChip, FilterChipBar, Footnote } from '../../../ui/index.ts';
import { useRunSignedIn } from '../actions/use-run-signed-in.ts';
import { PostList } from '../feed/post-list.tsx';
import { openReviewForm } from '../navigation.ts';
import { useOwnReview } from './use-own-review.ts';

type RestaurantReviewsProps = {
  restaurant: Restaurant;
  /** Scrolls above the reviews. */
  children: ReactNode;
};

export function RestaurantReviews({
  restaurant: { id, name },
  children,
}: RestaurantReviewsProps): ReactElement {
  const [scope, setScope] = useState<'location' | 'chain'>('location');
  const hasOwnReview = useOwnReview(id).posts.length > 0;
  const runSignedIn = useRunSignedIn();
  return (
    <PostList
      query={{ url: '/reviews', params: { restaurantId: id, scope } }}
      emptyState={
        <EmptyState
          emoji={speechEmoji}
          title={scope === 'location' ? 'No reviews here yet' : 'No reviews of other locations'}
          message="Eaten here? Tell others how the staff handled your allergy."
        />
      }
    >
      {children}
      <Button
        label={hasOwnReview ? 'Edit your review' : 'Write review'}
        icon={PencilSimpleIcon}
        variant="secondary"
        onPress={() => runSignedIn(() => openReviewForm(id, name))}
      />
      <FilterChipBar>
        <FilterChip
          label="This location"
          isSelected={scope === 'location'}
          onPress={() => setScope('location')}
        />
        <FilterChip
          label="Other locations"
          isSelected={scope === 'chain'}
          onPress={() => setScope('chain')}
        />
      </FilterChipBar>
      <Footnote
        message={
          scope === 'location'
            ? 'Reviews are members’ own experiences. They never change a dish’s verdict.'
            : 'Kitchens differ, so these don’t count toward this location’s stars.'
        }
      />
    </PostList>
  );
}
