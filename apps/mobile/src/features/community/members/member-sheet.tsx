import type { Member, MemberProfile, Post } from '@alpha-gal/api';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Button, Column, ListCard, ListRow, ListSkeleton, Row, Sheet, Text } from '../../../ui/index.ts';
import { useSignedInUser } from '../../account/index.ts';
import { usePosts } from '../feed/use-posts.ts';
import { openMemberPosts, openRecipe } from '../navigation.ts';
import { describePost, POST_KIND_LABELS } from '../post/describe-post.ts';
import { useGetMemberQuery } from '../queries.ts';
import { RequestFailure } from '../request-failure.tsx';
import { Avatar } from './avatar.tsx';

const RECENT_POST_COUNT = 3;

type MemberSheetProps = {
  member: Member;
  onSetFollowed: (isFollowed: boolean) => void;
  onBlock: () => void;
  onClose: () => void;
};

export function MemberSheet({ member, onSetFollowed, onBlock, onClose }: MemberSheetProps): ReactElement {
  const isSelf = useSignedInUser()?.id === member.id;
  const { currentData: profile, error, refetch } = useGetMemberQuery(member.id);
  const { posts } = usePosts({ url: '/posts', params: { authorId: member.id } });

  function showPosts(): void {
    onClose();
    openMemberPosts(member);
  }

  function showPost({ id, recipe }: Post): void {
    if (!recipe) return showPosts();
    onClose();
    openRecipe(id);
  }

  return (
    <Sheet onClose={onClose}>
      <Row gap="lg">
        <Avatar member={member} isLarge />
        <Column isFlexible>
          <Text role="heading" variant="subtitle">
            {member.displayName}
          </Text>
          {profile && (
            <Text variant="detail" color="secondaryText">
              Member since {format(profile.createdAt, 'MMMM yyyy')}
            </Text>
          )}
        </Column>
      </Row>
      {!profile &&
        (error ? (
          <RequestFailure error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton label="Loading the profile" rowCount={2} />
        ))}
      {profile && (
        <>
          <MemberCounts profile={profile} />
          {!isSelf && (
            <Button
              label={profile.isFollowed ? 'Unfollow' : 'Follow'}
              variant={profile.isFollowed ? 'secondary' : 'primary'}
              onPress={() => onSetFollowed(!profile.isFollowed)}
            />
          )}
          <ListCard>
            {posts.slice(0, RECENT_POST_COUNT).map((post) => (
              <ListRow
                key={post.id}
                title={describePost(post)}
                subtitle={POST_KIND_LABELS[post.kind]}
                isPlain
                onPress={() => showPost(post)}
              />
            ))}
            <ListRow title="See all posts" onPress={showPosts} />
          </ListCard>
          {!isSelf && <Button label="Block this member" variant="plain" onPress={onBlock} />}
        </>
      )}
    </Sheet>
  );
}

function MemberCounts({
  profile: { postCount, followerCount, followingCount },
}: {
  profile: MemberProfile;
}): ReactElement {
  const counts = [
    { count: postCount, label: postCount === 1 ? 'post' : 'posts' },
    { count: followerCount, label: followerCount === 1 ? 'follower' : 'followers' },
    { count: followingCount, label: 'following' },
  ];
  return (
    <Row>
      {counts.map(({ count, label }) => (
        <Column key={label} accessible role="group" aria-label={`${count} ${label}`} isFlexible>
          <Text variant="section" isCentered>
            {count}
          </Text>
          <Text variant="detail" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
