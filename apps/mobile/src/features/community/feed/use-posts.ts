import type { Post } from '@alpha-gal/api';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useSignedInUser } from '../../account/index.ts';
import { type PostQuery, useListPostsInfiniteQuery } from '../queries.ts';

type Posts = {
  posts: Post[];
  cachedAt: string | null;
  /** True once the first page has arrived. */
  isLoaded: boolean;
  /** Absent while a request is running. */
  error: unknown;
  hasNextPage: boolean;
  fetchNextPage(): void;
  /** Starts again from the first page. */
  refresh(): Promise<unknown>;
};

export function usePosts(query: PostQuery | null): Posts {
  const viewerId = useSignedInUser()?.id;
  const request = useListPostsInfiniteQuery(query ? { ...query, viewerId } : skipToken);
  const pages = request.currentData?.pages;
  return {
    posts: useMemo(() => pages?.flatMap(({ value }) => value.posts) ?? [], [pages]),
    cachedAt: pages?.[0]?.cachedAt ?? null,
    isLoaded: pages !== undefined,
    error: request.isFetching ? undefined : request.error,
    hasNextPage: request.hasNextPage,
    fetchNextPage() {
      if (request.hasNextPage && !request.isFetching) void request.fetchNextPage();
    },
    refresh: () => request.refetch({ refetchCachedPages: false }),
  };
}
