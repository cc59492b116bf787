import type { Post } from '@alpha-gal/api';
import { formatCount } from '@alpha-gal/domain';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentDate } from '../../../services/index.ts';
import {
  Card,
  Column,
  formatRelativeTime,
  Notice,
  Row,
  spacing,
  Text,
  TextLink,
  Touchable,
  useColors,
} from '../../../ui/index.ts';
import { Avatar } from '../members/avatar.tsx';
import { openRecipe } from '../navigation.ts';
import { RecipeCover, RecipeSummary } from '../recipes/recipe-summary.tsx';
import { ReviewContent } from '../reviews/review-content.tsx';
import { POST_KIND_LABELS } from './describe-post.ts';
import { PostMedia } from './media-view.tsx';

export type PostActions = {
  toggleLike(post: Post): void;
  openMenu(post: Post): void;
  openAuthor(post: Post): void;
};

type PostCardProps = { post: Post; actions: PostActions; isOnScreen: boolean };

export function PostCard({ post, actions, isOnScreen }: PostCardProps): ReactElement {
  const { id, body, media, recipe, review, isHidden } = post;
  return (
    <Card testID="post" style={styles.card}>
      <PostHeader post={post} actions={actions} />
      {isHidden && (
        <Notice
          icon={EyeSlashIcon}
          message="Members reported this. Only you can see it until a curator has looked."
        />
      )}
      {media && !isHidden && <PostMedia key={media.id} media={media} isOnScreen={isOnScreen} />}
      {recipe && !media && <RecipeCover title={recipe.title} />}
      {recipe && <RecipeSummary recipe={recipe} />}
      {review ? <ReviewContent review={review} body={body} /> : body !== '' && <Text>{body}</Text>}
      <Row isSpaced style={styles.footer}>
        <LikeButton post={post} onPress={() => actions.toggleLike(post)} />
        {recipe && (
          <Column>
            <TextLink label="See recipe" onPress={() => openRecipe(id)} />
          </Column>
        )}
      </Row>
    </Card>
  );
}

function PostHeader({ post, actions }: Pick<PostCardProps, 'post' | 'actions'>): ReactElement {
  const colors = useColors();
  const currentDate = useCurrentDate();
  return (
    <Row>
      <Touchable onPress={() => actions.openAuthor(post)} style={styles.author}>
        <Avatar member={post.author} />
        <Column isFlexible>
          <Text variant="bodyStrong">{post.author.displayName}</Text>
          <Text variant="detail" color="secondaryText">
            {POST_KIND_LABELS[post.kind]} · {formatRelativeTime(new Date(post.createdAt), currentDate)}
          </Text>
        </Column>
      </Touchable>
      <Touchable aria-label="Post options" onPress={() => actions.openMenu(post)} style={styles.menu}>
        <DotsThreeIcon size={24} color={colors.text} weight="bold" />
      </Touchable>
    </Row>
  );
}

function LikeButton({
  post: { isLiked, likeCount },
  onPress,
}: {
  post: Post;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      onPress={onPress}
      style={styles.like}
    >
      <HeartIcon
        size={24}
        color={isLiked ? colors.heartRate : colors.secondaryText}
        weight={isLiked ? 'fill' : 'regular'}
      />
      <Text variant="detail" color="secondaryText">
        {likeCount > 0 ? likeCount : 'Like'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  menu: { alignItems: 'flex-end' },
  footer: { marginVertical: -spacing.sm },
  like: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
});
