import type { Recipe } from '@alpha-gal/api';
import { describeRating, formatCount } from '@alpha-gal/domain';
import noodlesEmoji from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import plateEmoji from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import eggEmoji from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import saladEmoji from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import cakeEmoji from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  Emoji,
  radii,
  Row,
  spacing,
  Text,
  VerdictChip,
} from '../../../ui/index.ts';
import { useRecipeRating } from './use-recipe-rating.ts';

const COVERS = [
  { pattern: /\b(noodles?|soup|ramen|stew)\b/i, emoji: noodlesEmoji },
  { pattern: /\b(salad|slaw)\b/i, emoji: saladEmoji },
  { pattern: /\b(eggs?|omelet|frittata)\b/i, emoji: eggEmoji },
  { pattern: /\b(cake|cupcakes?|muffins?)\b/i, emoji: cakeEmoji },
];

/** The picture of a recipe without a photo. */
export function RecipeCover({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <Emoji source={COVERS.find(({ pattern }) => pattern.test(title))?.emoji ?? plateEmoji} size={104} />
    </View>
  );
}

export function RecipeSummary({ recipe }: { recipe: Recipe }): ReactElement {
  const rating = useRecipeRating(recipe);
  const coverage = `${formatCount(recipe.ingredients.length, 'ingredient')}, checked for your level.`;
  return (
    <Column gap="xs">
      <Row isSpaced isWrapping>
        <Text variant="section">{recipe.title}</Text>
        <VerdictChip bucket={rating.bucket} subject="food" />
      </Row>
      <Text variant="detail" color="secondaryText">
        {describeRating(rating).join(' ') || coverage}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    alignItems: 'center',
    padding: spacing.xxl,
    borderRadius: radii.tile,
    backgroundColor: colors.brandTint,
  },
}));
