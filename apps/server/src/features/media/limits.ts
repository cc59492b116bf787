import { BYTES_PER_MEGABYTE, MAX_PHOTO_MEGABYTES, MAX_VIDEO_MEGABYTES, type Media } from '@alpha-gal/api';

import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../http/api-error.ts';

const QUOTA_MEGABYTES = 1000;
const MAX_MEGABYTES = { photo: MAX_PHOTO_MEGABYTES, video: MAX_VIDEO_MEGABYTES };

export function checkFileSize(kind: Media['kind'], byteCount: number): void {
  if (byteCount <= MAX_MEGABYTES[kind] * BYTES_PER_MEGABYTE) return;
  throw new ApiError(
    413,
    'media_too_large',
    `A photo must be at most ${MAX_PHOTO_MEGABYTES} MB, and a video at most ${MAX_VIDEO_MEGABYTES} MB`,
  );
}

export async function checkQuota(database: Database, ownerId: string, addedByteCount: number): Promise<void> {
  const { usedByteCount } = await database
    .selectFrom('media')
    .select(({ fn }) => fn.sum('byteCount').as('usedByteCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (Number(usedByteCount) + addedByteCount > QUOTA_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new ApiError(413, 'quota_exceeded', `A user's files must total at most ${QUOTA_MEGABYTES} MB`);
}
