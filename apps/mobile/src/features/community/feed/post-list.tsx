import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { FlatList, type ListViewToken, StyleSheet, View } from 'react-native';

import { CacheNotice } from '../../../store/index.ts';
import { Button, Column, SCREEN_MARGIN, spacing } from '../../../ui/index.ts';
import { usePostActions } from '../actions/use-post-actions.tsx';
import { PostCard } from '../post/post-card.tsx';
import { PostSkeleton } from '../post/post-skeleton.tsx';
import type { PostQuery } from '../queries.ts';
import { RequestFailure } from '../request-failure.tsx';
import { usePosts } from './use-posts.ts';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };
/** In screen heights. Each mounted video holds a decoder, and a phone has few. */
const WINDOW_SIZE = 5;
/** Lets the last card scroll clear of a floating button. */
const BOTTOM_PADDING = 88;

type PostListProps = {
  query: PostQuery;
  emptyState: ReactElement;
  /** Scrolls above the posts. */
  children?: ReactNode;
};

export function PostList({ query, emptyState, children }: PostListProps): ReactElement {
  const { posts, cachedAt, isLoaded, error, hasNextPage, fetchNextPage, refresh } = usePosts(query);
  const { actions, sheet } = usePostActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const handleViewableItemsChange = useCallback(
    ({ viewableItems }: { viewableItems: ListViewToken[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  const pendingState = error ? (
    <RequestFailure error={error} onRetry={refresh} />
  ) : (
    <PostSkeleton count={3} />
  );
  const nextPageState = error ? (
    <Button label="Couldn’t load more. Try again" variant="plain" onPress={fetchNextPage} />
  ) : (
    <PostSkeleton count={1} />
  );
  return (
    <>
      <FlatList
        tabIndex={0}
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: post }) => (
          <View style={styles.item}>
            <PostCard post={post} actions={actions} isOnScreen={visibleIds.includes(post.id)} />
          </View>
        )}
        windowSize={WINDOW_SIZE}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChange}
        onEndReached={fetchNextPage}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="lg" style={(Boolean(children) || cachedAt !== null) && styles.item}>
            {children}
            <CacheNotice cachedAt={cachedAt} />
          </Column>
        }
        ListEmptyComponent={isLoaded ? emptyState : pendingState}
        ListFooterComponent={hasNextPage ? nextPageState : undefined}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: BOTTOM_PADDING },
  item: { paddingBottom: spacing.md },
});
