import type { PostKind, Recipe, ReportReason, Review } from '@alpha-gal/api';
import type { Generated, GeneratedAlways } from 'kysely';

export type CommunityTables = {
  /** A review is a post. A trigger keeps `restaurantRatings` equal to the visible reviews. */
  posts: {
    id: Generated<string>;
    /** Orders the feeds, and is their cursor. pg returns a bigint as a string. */
    sequenceNumber: GeneratedAlways<string>;
    authorId: string;
    kind: PostKind;
    body: string;
    mediaId: string | null;
    recipe: Recipe | null;
    /** It copies the restaurant's name and address, which an import can remove. */
    review: Review | null;
    restaurantId: GeneratedAlways<string | null>;
    chainKey: string | null;
    isHidden: Generated<boolean>;
    createdAt: Date;
  };
  likes: { postId: string; userId: string };
  follows: { followerId: string; followeeId: string; createdAt: Date };
  blocks: { blockerId: string; blockedId: string };
  reports: {
    postId: string;
    reporterId: string;
    reason: ReportReason;
    /** Set when a curator restores the post. The row stays, so that its reporter cannot report again. */
    isDismissed: Generated<boolean>;
    createdAt: Date;
  };
};
