import { type Recipe, recipeSchema } from '@alpha-gal/api';
import { describeRating } from '@alpha-gal/domain';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { Disclaimer, Section, Text, TextField, VerdictChip } from '../../../ui/index.ts';
import { RecipeFindings } from '../recipes/recipe-findings.tsx';
import { useRecipeRating } from '../recipes/use-recipe-rating.ts';
import type { PostDraft } from './drafts.ts';
import type { FieldErrors } from './field-errors.ts';

/** A bullet or "1." before a pasted line. */
const LIST_MARKER_PATTERN = /^\s*([-*•]|\d+[.)])\s+/;

/** The author sees findings from the first ingredient on. */
const previewSchema = recipeSchema.extend({
  title: recipeSchema.shape.title.catch(''),
  steps: recipeSchema.shape.steps.catch([]),
});

type RecipeDraft = PostDraft['recipe'];

export function toRecipe({ title, ingredients, steps }: RecipeDraft): Recipe {
  return { title, ingredients: splitLines(ingredients), steps: splitLines(steps) };
}

type RecipeFieldsProps = { value: RecipeDraft; errors: FieldErrors; onChange: (value: RecipeDraft) => void };

export function RecipeFields({ value, errors, onChange }: RecipeFieldsProps): ReactElement {
  const deferredValue = useDeferredValue(value);
  const recipe = useMemo(() => previewSchema.safeParse(toRecipe(deferredValue)).data, [deferredValue]);
  return (
    <>
      <TextField
        label="Recipe name"
        value={value.title}
        error={errors.title}
        onChangeText={(title) => onChange({ ...value, title })}
      />
      <TextField
        label="Ingredients, one per line"
        placeholder={'2 chicken thighs\n1 tbsp olive oil'}
        multiline
        value={value.ingredients}
        error={errors.ingredients}
        onChangeText={(ingredients) => onChange({ ...value, ingredients })}
      />
      <TextField
        label="Steps, one per line"
        multiline
        value={value.steps}
        error={errors.steps}
        onChangeText={(steps) => onChange({ ...value, steps })}
      />
      {recipe && <RecipePreview recipe={recipe} />}
    </>
  );
}

function RecipePreview({ recipe }: { recipe: Recipe }): ReactElement {
  const rating = useRecipeRating(recipe);
  return (
    <Section title="What we found" accessory={<VerdictChip bucket={rating.bucket} subject="food" />}>
      <Text color="secondaryText">
        {[...describeRating(rating), 'Each reader sees a verdict for their own level.'].join(' ')}
      </Text>
      <RecipeFindings rating={rating} />
      <Disclaimer />
    </Section>
  );
}

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').trim())
    .filter((line) => line !== '');
}
