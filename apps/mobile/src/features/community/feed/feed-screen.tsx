import type { PostKind } from '@alpha-gal/api';
import wavingEmoji from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import speechEmoji from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactElement, useState } from 'react';

import { useIsOnline } from '../../../services/index.ts';
import {
  Button,
  createThemedStyles,
  Disclaimer,
  EmptyState,
  FilterChip,
  FilterChipBar,
  Notice,
  radii,
  Screen,
  SCREEN_MARGIN,
  spacing,
  TabHeader,
  TextLink,
  Touchable,
  useColors,
} from '../../../ui/index.ts';
import { openSignIn, useSignedInUser } from '../../account/index.ts';
import { useRunSignedIn } from '../actions/use-run-signed-in.ts';
import { openCommunityRules, openComposer } from '../navigation.ts';
import { PostList } from './post-list.tsx';

const KIND_FILTERS: { kind: PostKind; label: string }[] = [
  { kind: 'recipe', label: 'Recipes' },
  { kind: 'review', label: 'Reviews' },
  { kind: 'photo', label: 'Photos' },
  { kind: 'video', label: 'Videos' },
  { kind: 'text', label: 'Text' },
];

export function FeedScreen(): ReactElement {
  const isSignedIn = useSignedInUser() !== null;
  const isOnline = useIsOnline();
  const runSignedIn = useRunSignedIn();
  const [isFollowingChosen, setIsFollowingChosen] = useState(false);
  const [kind, setKind] = useState<PostKind>();
  const feed = isFollowingChosen && isSignedIn ? 'following' : 'latest';
  const writePost = (): void => runSignedIn(openComposer);

  const header = (
    <>
      <TabHeader title="Community" />
      <FilterChipBar>
        <FilterChip
          label="Latest"
          isSelected={feed === 'latest'}
          onPress={() => setIsFollowingChosen(false)}
        />
        <FilterChip
          label="Following"
          isSelected={feed === 'following'}
          onPress={() => runSignedIn(() => setIsFollowingChosen(true))}
        />
        {KIND_FILTERS.map((filter) => (
          <FilterChip
            key={filter.kind}
            label={filter.label}
            isSelected={filter.kind === kind}
            onPress={() => setKind(filter.kind === kind ? undefined : filter.kind)}
          />
        ))}
        <FilterChip label="Community rules" onPress={openCommunityRules} />
      </FilterChipBar>
    </>
  );
  const emptyState =
    feed === 'following' ? (
      <EmptyState
        emoji={wavingEmoji}
        title="Nothing here yet"
        message="Tap a member’s name to follow them. Their posts will appear here."
      >
        <Button
          label="See the latest posts"
          variant="secondary"
          onPress={() => setIsFollowingChosen(false)}
        />
      </EmptyState>
    ) : (
      <EmptyState
        emoji={speechEmoji}
        title="No posts yet"
        message="Share a question, a recipe or a good find."
      >
        <Button label="Write the first one" variant="secondary" onPress={writePost} />
      </EmptyState>
    );

  return (
    <Screen isTab isFixed header={header} footer={<Disclaimer />}>
      {/* Before the list, so that a screen reader reaches it without passing every post. */}
      <ComposeButton onPress={writePost} />
      <PostList
        key={`${feed}/${kind}`}
        query={{ url: '/posts', params: { feed, kind } }}
        emptyState={emptyState}
      >
        {!isSignedIn && isOnline && (
          <Notice message="You’re reading as a guest.">
            <TextLink size="detail" label="Sign in to post and follow" onPress={() => openSignIn()} />
          </Notice>
        )}
      </PostList>
    </Screen>
  );
}

function ComposeButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable aria-label="New post" onPress={onPress} style={styles.composeButton}>
      <PencilSimpleIcon size={24} color={colors.onBrand} weight="bold" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composeButton: {
    position: 'absolute',
    zIndex: 1,
    right: SCREEN_MARGIN,
    bottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    boxShadow: '0 4px 14px rgba(29, 26, 43, 0.3)',
  },
}));
