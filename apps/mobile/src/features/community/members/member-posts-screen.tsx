import speechEmoji from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Disclaimer, EmptyState, Screen, StackHeader } from '../../../ui/index.ts';
import { PostList } from '../feed/post-list.tsx';
import { useGetMemberQuery } from '../queries.ts';

export function MemberPostsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: profile } = useGetMemberQuery(id);
  return (
    <Screen isFixed header={<StackHeader title={profile?.displayName ?? 'Posts'} />} footer={<Disclaimer />}>
      <PostList
        query={{ url: '/posts', params: { authorId: id } }}
        emptyState={
          <EmptyState
            emoji={speechEmoji}
            title="No posts"
            message="There is nothing to show from this member."
          />
        }
      />
    </Screen>
  );
}
