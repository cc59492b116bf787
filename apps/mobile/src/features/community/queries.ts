import {
  type Contact,
  contactSchema,
  type Member,
  memberListSchema,
  type MemberProfile,
  memberProfileSchema,
  type Post,
  type PostListRequest,
  type PostPage,
  postPageSchema,
  postSchema,
  type ReviewListRequest,
} from '@alpha-gal/api';
import type { z } from 'zod';

import { type RequestError, toRequestError } from '../../services/index.ts';
import { api, type AppThunk, type Cached, fetchWithCache, getServices } from '../../store/index.ts';

/** Every change can affect any list, count or rating, so one tag covers them all. */
export const COMMUNITY_TAG = 'Community';

export type PostQuery =
  { url: '/posts'; params: Partial<PostListRequest> } | { url: '/reviews'; params: ReviewListRequest };

/** `viewerId` separates the cached copies of a guest and of each account. */
type ForViewer = { viewerId: string | undefined };

export type Change = { method: 'POST' | 'PUT' | 'DELETE'; url: string; data?: object };

const communityApi = api.enhanceEndpoints({ addTagTypes: [COMMUNITY_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    listPosts: build.infiniteQuery<Cached<PostPage>, PostQuery & ForViewer, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ value }) => value.nextCursor },
      providesTags: [COMMUNITY_TAG],
      queryFn({ queryArg, pageParam: cursor }, queryApi) {
        const services = getServices(queryApi);
        const request = (): Promise<PostPage> =>
          fetchParsed(queryApi, postPageSchema, queryArg.url, { ...queryArg.params, cursor });
        // Only a list's first page is stored, so that scrolling does not evict saved menus and medications.
        return cursor === null
          ? fetchWithCache(services, {
              key: `posts/${JSON.stringify(queryArg)}`,
              schema: postPageSchema,
              request,
            })
          : toQueryResult<Cached<PostPage>>(request().then((value) => ({ value, cachedAt: null })));
      },
    }),

    getPost: build.query<Cached<Post>, string>({
      queryFn: (id, queryApi) =>
        fetchWithCache(getServices(queryApi), {
          key: `post/${id}`,
          schema: postSchema,
          request: () => fetchParsed(queryApi, postSchema, `/posts/${encodeURIComponent(id)}`),
        }),
    }),

    getMember: build.query<MemberProfile, string>({
      providesTags: [COMMUNITY_TAG],
      queryFn: (id, queryApi) =>
        toQueryResult(fetchParsed(queryApi, memberProfileSchema, `/members/${encodeURIComponent(id)}`)),
    }),

    listBlockedMembers: build.query<{ members: Member[] }, void>({
      providesTags: [COMMUNITY_TAG],
      queryFn: (_argument, queryApi) => toQueryResult(fetchParsed(queryApi, memberListSchema, '/blocks')),
    }),

    getContact: build.query<Contact, void>({
      queryFn: (_argument, queryApi) => toQueryResult(fetchParsed(queryApi, contactSchema, '/contact')),
    }),

    sendChange: build.mutation<null, Change>({
      invalidatesTags: (_result, error) => (error ? [] : [COMMUNITY_TAG]),
      queryFn: (change, queryApi) => toQueryResult(sendRequest(queryApi, change)),
    }),

    setLike: build.mutation<null, { postId: string; isLiked: boolean }>({
      queryFn: ({ postId, isLiked }, queryApi) =>
        toQueryResult(
          sendRequest(queryApi, { method: isLiked ? 'PUT' : 'DELETE', url: `/posts/${postId}/like` }),
        ),
      async onQueryStarted({ postId, isLiked }, { dispatch, queryFulfilled }) {
        dispatch(showLike(postId, isLiked));
        // A list that was already loading, as after signing in, can arrive without the like.
        await queryFulfilled.then(
          () => dispatch(showLike(postId, isLiked)),
          () => dispatch(showLike(postId, !isLiked)),
        );
      },
    }),
  }),
});

export const {
  useListPostsInfiniteQuery,
  useGetPostQuery,
  useGetMemberQuery,
  useListBlockedMembersQuery,
  useGetContactQuery,
  useSendChangeMutation,
  useSetLikeMutation,
} = communityApi;

function showLike(postId: string, isLiked: boolean): AppThunk {
  return (dispatch, getState) => {
    for (const query of communityApi.util.selectCachedArgsForQuery(getState(), 'listPosts')) {
      dispatch(
        communityApi.util.updateQueryData('listPosts', query, ({ pages }) => {
          const post = pages.flatMap(({ value }) => value.posts).find(({ id }) => id === postId);
          if (!post || post.isLiked === isLiked) return;
          post.isLiked = isLiked;
          post.likeCount += isLiked ? 1 : -1;
        }),
      );
    }
  };
}

async function fetchParsed<Value>(
  queryApi: { extra: unknown },
  schema: z.ZodType<Value>,
  url: string,
  params?: object,
): Promise<Value> {
  return schema.parse((await getServices(queryApi).http.get(url, { params })).data);
}

async function sendRequest(queryApi: { extra: unknown }, change: Change): Promise<null> {
  // Without a body, axios can label a PUT as a form, which the server refuses.
  const { status, data } = await getServices(queryApi).http.request({ data: {}, ...change });
  // A Wi-Fi portal answers 200 to anything, and the draft would be dropped as posted.
  if (status !== 204) postSchema.parse(data);
  return null;
}

function toQueryResult<Value>(request: Promise<Value>): Promise<{ data: Value } | { error: RequestError }> {
  return request.then(
    (data) => ({ data }),
    (cause: unknown) => ({ error: toRequestError(cause) }),
  );
}
