import { type Post, saveReviewRequestSchema } from '@alpha-gal/api';
import { isEqual } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  Field,
  FilterChip,
  Footnote,
  ListSkeleton,
  PageTitle,
  Row,
  Screen,
  SegmentedControl,
  StackHeader,
  TextField,
} from '../../../ui/index.ts';
import { useSignedInUser } from '../../account/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { ComposerFrame } from '../composer/composer-frame.tsx';
import { type ReviewDraft, reviewDrafts } from '../composer/drafts.ts';
import { type FieldErrors, getFieldErrors } from '../composer/field-errors.ts';
import { useDraft } from '../composer/use-draft.ts';
import { usePublisher } from '../composer/use-publisher.ts';
import { RequestFailure } from '../request-failure.tsx';
import { StarPicker } from './stars.tsx';
import { useOwnReview } from './use-own-review.ts';

const REACTION_OPTIONS = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
  { value: null, label: 'Don’t say' },
];

type ReviewTarget = { restaurantId: string; restaurantName: string };

export function ReviewFormScreen(): ReactElement {
  const { restaurantId, restaurantName } = useLocalSearchParams<ReviewTarget>();
  const isSignedIn = useSignedInUser() !== null;
  const { posts, isLoaded, error, refresh } = useOwnReview(restaurantId);
  // Once shown, the form stays: signing in again reloads the list, and must not discard what was typed.
  const [initialValue, setInitialValue] = useState<{ post?: Post } | null>(null);
  if (!initialValue && (isLoaded || !isSignedIn)) setInitialValue({ post: posts[0] });

  if (initialValue)
    return (
      <ReviewForm restaurantId={restaurantId} restaurantName={restaurantName} post={initialValue.post} />
    );
  return (
    <Screen header={<StackHeader isClose />}>
      {error ? (
        <RequestFailure error={error} onRetry={refresh} />
      ) : (
        <ListSkeleton label="Loading your review" rowCount={3} />
      )}
    </Screen>
  );
}

function ReviewForm({ restaurantId, restaurantName, post }: ReviewTarget & { post?: Post }): ReactElement {
  const { sensitivityLevel } = useSensitivityProfile();
  const initialDraft: ReviewDraft = {
    stars: post?.review?.stars ?? null,
    body: post?.body ?? '',
    dish: post?.review?.dish ?? '',
    hadReaction: post?.review?.hadReaction ?? null,
    sensitivityLevel: post?.review?.sensitivityLevel ?? null,
  };
  const { draft, updateDraft, removeStoredDraft, ...draftStatus } = useDraft({
    collection: reviewDrafts,
    subjectId: restaurantId,
    initialDraft,
    hasChanges: (newDraft) => !isEqual(newDraft, initialDraft),
  });
  const publisher = usePublisher(removeStoredDraft);
  const [errors, setErrors] = useState<FieldErrors>({});

  function updateFields(changes: Partial<ReviewDraft>): void {
    updateDraft(changes);
    setErrors({});
  }

  function submitReview(): void {
    const { data, error } = saveReviewRequestSchema.safeParse({
      ...draft,
      restaurantId,
      dish: draft.dish.trim() || null,
    });
    setErrors(getFieldErrors(error));
    if (data) publisher.publish('/reviews', data);
  }

  return (
    <ComposerFrame
      title={post ? 'Edit your review' : 'Write a review'}
      submitLabel={post ? 'Save review' : 'Post review'}
      draftStatus={draftStatus}
      errors={errors}
      publisher={publisher}
      onSubmit={submitReview}
    >
      <PageTitle title={restaurantName} />
      <Field label="Your rating" error={errors.stars}>
        <StarPicker value={draft.stars} onChange={(stars) => updateFields({ stars })} />
      </Field>
      <TextField
        label="How did it go?"
        placeholder="How did the staff handle your allergy?"
        multiline
        value={draft.body}
        error={errors.body}
        onChangeText={(body) => updateFields({ body })}
      />
      <TextField
        label="What did you eat? (optional)"
        value={draft.dish}
        error={errors.dish}
        onChangeText={(dish) => updateFields({ dish })}
      />
      <Field label="Did a reaction follow?">
        <SegmentedControl
          label="Did a reaction follow?"
          options={REACTION_OPTIONS}
          value={draft.hadReaction}
          onChange={(hadReaction) => updateFields({ hadReaction })}
        />
        <Footnote message="Reactions can take hours. You can edit this later." />
      </Field>
      <Field label="Your level stays private unless you share it">
        <Row>
          <FilterChip
            label={`Share that I’m at level ${draft.sensitivityLevel ?? sensitivityLevel}`}
            isSelected={draft.sensitivityLevel !== null}
            onPress={() =>
              updateFields({ sensitivityLevel: draft.sensitivityLevel ? null : sensitivityLevel })
            }
          />
        </Row>
      </Field>
    </ComposerFrame>
  );
}
