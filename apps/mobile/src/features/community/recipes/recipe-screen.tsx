import type { Post, Recipe } from '@alpha-gal/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CacheNotice } from '../../../store/index.ts';
import {
  Badge,
  Column,
  Footnote,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  StackHeader,
  Text,
  VerdictScreen,
} from '../../../ui/index.ts';
import { PostMedia } from '../post/media-view.tsx';
import { PostSkeleton } from '../post/post-skeleton.tsx';
import { useGetPostQuery } from '../queries.ts';
import { RequestFailure } from '../request-failure.tsx';
import { RecipeFindings } from './recipe-findings.tsx';
import { useRecipeRating } from './use-recipe-rating.ts';

export function RecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData, error, refetch } = useGetPostQuery(id);
  const post = currentData?.value;
  if (post?.recipe)
    return <RecipeDetail post={post} recipe={post.recipe} cachedAt={currentData?.cachedAt ?? null} />;

  const failure = post ? { kind: 'not-found' } : error;
  return (
    <Screen header={<StackHeader />}>
      {failure ? <RequestFailure error={failure} onRetry={refetch} /> : <PostSkeleton count={2} />}
    </Screen>
  );
}

type RecipeDetailProps = { post: Post; recipe: Recipe; cachedAt: string | null };

function RecipeDetail({ post, recipe, cachedAt }: RecipeDetailProps): ReactElement {
  const rating = useRecipeRating(recipe);
  return (
    <VerdictScreen
      rating={rating}
      subject="food"
      title={recipe.title}
      details={[`Recipe by ${post.author.displayName}`]}
    >
      <CacheNotice cachedAt={cachedAt} />
      <RecipeFindings rating={rating} />
      {post.media && !post.isHidden && <PostMedia media={post.media} isOnScreen />}
      <Section title="Ingredients">
        <ListCard>
          {recipe.ingredients.map((ingredient, index) => (
            <ListRow key={index} title={ingredient} isPlain />
          ))}
        </ListCard>
        <Footnote message="Rated from the words its author wrote. Check the label of anything you buy." />
      </Section>
      <Section title="Steps">
        {recipe.steps.map((step, index) => (
          <Row key={index} gap="md" align="flex-start">
            <Badge label={String(index + 1)} />
            <Column isFlexible>
              <Text>{step}</Text>
            </Column>
          </Row>
        ))}
      </Section>
    </VerdictScreen>
  );
}
