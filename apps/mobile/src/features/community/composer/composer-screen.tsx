import { createPostRequestSchema } from '@alpha-gal/api';
import plateEmoji from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import { omit } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { Button, EmptyState, SegmentedControl, TextField } from '../../../ui/index.ts';
import { AttachmentField } from './attachment-field.tsx';
import { ComposerFrame } from './composer-frame.tsx';
import { type PostDraft, postDrafts } from './drafts.ts';
import { type FieldErrors, getFieldErrors } from './field-errors.ts';
import { RecipeFields, toRecipe } from './recipe-fields.tsx';
import { useDraft } from './use-draft.ts';
import { usePublisher } from './use-publisher.ts';

const MODES = [
  { value: 'post', label: 'Post' },
  { value: 'recipe', label: 'Recipe' },
  { value: 'review', label: 'Review' },
] as const;

const EMPTY_DRAFT: PostDraft = {
  mode: 'post',
  body: '',
  attachment: null,
  recipe: { title: '', ingredients: '', steps: '' },
  recipePhoto: null,
};

export function ComposerScreen(): ReactElement {
  const { idGenerator } = useServices();
  const { draft, updateDraft, removeStoredDraft, ...draftStatus } = useDraft({
    collection: postDrafts,
    subjectId: 'new',
    initialDraft: EMPTY_DRAFT,
    hasChanges: hasContent,
  });
  const publisher = usePublisher(removeStoredDraft);
  const [errors, setErrors] = useState<FieldErrors>({});
  const { mode, body, attachment, recipe, recipePhoto } = draft;

  // A changed draft needs a new `postId`, or the server would keep the text of an earlier attempt.
  function updateFields(changes: Partial<PostDraft>): void {
    updateDraft({ ...changes, postId: idGenerator.createId() });
    setErrors({});
  }

  function submitPost(): void {
    const id = draft.postId;
    const request =
      mode === 'recipe'
        ? { id, kind: 'recipe', recipe: toRecipe(recipe) }
        : { id, kind: attachment?.kind ?? 'text', body };
    // `mediaId` exists only after the upload.
    const fieldErrors = omit(getFieldErrors(createPostRequestSchema.safeParse(request).error), ['mediaId']);
    setErrors(fieldErrors);
    if (Object.keys(fieldErrors).length === 0)
      publisher.publish('/posts', request, mode === 'recipe' ? recipePhoto : attachment);
  }

  return (
    <ComposerFrame
      title="New post"
      submitLabel="Post"
      draftStatus={draftStatus}
      errors={errors}
      publisher={publisher}
      onSubmit={mode === 'review' ? undefined : submitPost}
    >
      <SegmentedControl
        label="Kind of post"
        options={MODES}
        value={mode}
        onChange={(value) => updateFields({ mode: value })}
      />
      {mode === 'post' && (
        <>
          <TextField
            label="What would you like to share?"
            placeholder="A question, a tip or a good find"
            multiline
            value={body}
            error={errors.body}
            onChangeText={(value) => updateFields({ body: value })}
          />
          <AttachmentField
            value={attachment}
            allowsVideo
            onChange={(value) => updateFields({ attachment: value })}
          />
        </>
      )}
      {mode === 'recipe' && (
        <>
          <RecipeFields
            value={recipe}
            errors={errors}
            onChange={(value) => updateFields({ recipe: value })}
          />
          <AttachmentField
            value={recipePhoto}
            allowsVideo={false}
            onChange={(value) => updateFields({ recipePhoto: value })}
          />
        </>
      )}
      {mode === 'review' && (
        <EmptyState
          emoji={plateEmoji}
          title="Where did you eat?"
          message="Open the restaurant, then choose Reviews and Write review."
        >
          <Button label="Find the restaurant" onPress={() => router.dismissTo('/dining')} />
        </EmptyState>
      )}
    </ComposerFrame>
  );
}

function hasContent({ body, attachment, recipe, recipePhoto }: PostDraft): boolean {
  return [body, attachment, recipePhoto, ...Object.values(recipe)].some(Boolean);
}
