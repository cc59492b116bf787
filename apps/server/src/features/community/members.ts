import type { Member, MemberProfile } from '@alpha-gal/api';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { filterDisplayName } from './text-filter.ts';
import { selectBlockedIds } from './visibility.ts';

/** The cost of the Following feed grows with this number. */
const MAX_FOLLOW_COUNT = 2000;

/** Answers 404 too when either user has blocked the other, and for a suspended member other than the viewer. */
export async function getMember(
  database: Database,
  viewerId: string | null,
  id: string,
): Promise<MemberProfile> {
  const member = await database
    .selectFrom('users')
    .select([
      'id',
      'displayName',
      'createdAt',
      sql<number>`(select count(*)::integer from posts where author_id = ${id} and not is_hidden)`.as(
        'postCount',
      ),
      sql<number>`(select count(*)::integer from follows where followee_id = ${id})`.as('followerCount'),
      sql<number>`(select count(*)::integer from follows where follower_id = ${id})`.as('followingCount'),
      sql<boolean>`exists (select from follows where follower_id = ${viewerId} and followee_id = ${id})`.as(
        'isFollowed',
      ),
    ])
    .where('id', '=', id)
    .where('id', 'not in', selectBlockedIds(viewerId))
    .where(
      sql<boolean>`id not in (select user_id from suspensions where user_id is distinct from ${viewerId})`,
    )
    .executeTakeFirst();
  if (!member) throw new ApiError(404, 'not_found', `No member has id ${id}`);
  return {
    ...member,
    displayName: filterDisplayName(member.displayName),
    createdAt: member.createdAt.toISOString(),
  };
}

export async function followMember(
  { database, clock }: ServerDependencies,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const followee = await getMember(database, followerId, followeeId);
  if (followee.id === followerId) throw new ApiError(403, 'forbidden', 'A user cannot follow themselves');
  const { followingCount } = await getMember(database, followerId, followerId);
  if (!followee.isFollowed && followingCount >= MAX_FOLLOW_COUNT)
    throw new ApiError(422, 'too_many_follows', `A user can follow at most ${MAX_FOLLOW_COUNT} members`);

  await database
    .insertInto('follows')
    .values({ followerId, followeeId, createdAt: clock.getCurrentDate() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unfollowMember(
  database: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await database
    .deleteFrom('follows')
    .where((builder) => builder.and({ followerId, followeeId }))
    .execute();
}

/** Also ends the follows between the two users. */
export async function blockMember(database: Database, blockerId: string, blockedId: string): Promise<void> {
  const { id } = await getMember(database, null, blockedId);
  if (id === blockerId) throw new ApiError(403, 'forbidden', 'A user cannot block themselves');
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await unfollowMember(transaction, blockerId, blockedId);
    await unfollowMember(transaction, blockedId, blockerId);
  });
}

export async function unblockMember(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((builder) => builder.and({ blockerId, blockedId }))
    .execute();
}

export async function listBlockedMembers(database: Database, blockerId: string): Promise<Member[]> {
  const members = await database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['id', 'displayName'])
    .where('blockerId', '=', blockerId)
    .orderBy('displayName')
    .execute();
  return members.map(({ id, displayName }) => ({ id, displayName: filterDisplayName(displayName) }));
}
