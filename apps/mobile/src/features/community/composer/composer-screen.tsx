import { createPostRequestSchema } from '@alpha-gal/api';
import plateEmoji from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import { omit } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { Button, EmptyState, SegmentedControl, TextField } from '../../../ui/index.ts';
import { AttachmentField } from './attachment-field.tsx';
import { ComposerFrame } from './composer-frame.tsx';
import { type FieldErrors, getFieldErrors } from './field-errors.ts';
import { type RecipeDraft, RecipeFields, toRecipe } from './recipe-fields.tsx';
import { type Attachment, usePublisher } from './use-publisher.ts';

const MODES = [
  { value: 'post', label: 'Post' },
  { value: 'recipe', label: 'Recipe' },
  { value: 'review', label: 'Review' },
] as const;

type Draft = {
  mode: (typeof MODES)[number]['value'];
  body: string;
  attachment: Attachment | null;
  recipe: RecipeDraft;
  recipePhoto: Attachment | null;
};

const EMPTY_DRAFT: Draft = {
  mode: 'post',
  body: '',
  attachment: null,
  recipe: { title: '', ingredients: '', steps: '' },
  recipePhoto: null,
};

export function ComposerScreen(): ReactElement {
  const { idGenerator } = useServices();
  const publisher = usePublisher();
  const [draft, setDraft] = useState(() => ({ ...EMPTY_DRAFT, id: idGenerator.createId() }));
  const [errors, setErrors] = useState<FieldErrors>({});
  const { id, mode, body, attachment, recipe, recipePhoto } = draft;

  // The id makes a retry idempotent. A changed draft needs a new one, or the server would keep the earlier text.
  function updateDraft(changes: Partial<Draft>): void {
    const newId = idGenerator.createId();
    setDraft((current) => ({ ...current, ...changes, id: newId }));
    setErrors({});
  }

  function submitPost(): void {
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
      hasChanges={[body, attachment, recipePhoto, ...Object.values(recipe)].some(Boolean)}
      errors={errors}
      publisher={publisher}
      onSubmit={mode === 'review' ? undefined : submitPost}
    >
      <SegmentedControl
        label="Kind of post"
        options={MODES}
        value={mode}
        onChange={(value) => updateDraft({ mode: value })}
      />
      {mode === 'post' && (
        <>
          <TextField
            label="What would you like to share?"
            placeholder="A question, a tip or a good find"
            multiline
            value={body}
            error={errors.body}
            onChangeText={(value) => updateDraft({ body: value })}
          />
          <AttachmentField
            value={attachment}
            allowsVideo
            onChange={(value) => updateDraft({ attachment: value })}
          />
        </>
      )}
      {mode === 'recipe' && (
        <>
          <RecipeFields value={recipe} errors={errors} onChange={(value) => updateDraft({ recipe: value })} />
          <AttachmentField
            value={recipePhoto}
            allowsVideo={false}
            onChange={(value) => updateDraft({ recipePhoto: value })}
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
