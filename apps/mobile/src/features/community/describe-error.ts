import { MAX_PHOTO_MEGABYTES, MAX_VIDEO_MEGABYTES } from '@alpha-gal/api';

import { isErrorKind } from '../../store/index.ts';

export const MEDIA_TOO_LARGE_MESSAGE = `That file is too large. A photo can be up to ${MAX_PHOTO_MEGABYTES} MB, and a video up to ${MAX_VIDEO_MEGABYTES} MB.`;

const MESSAGES_BY_CODE: Record<string, string> = {
  media_too_large: MEDIA_TOO_LARGE_MESSAGE,
  unsupported_media: 'We can’t read that file. Use a JPEG, PNG or WebP photo, or an MP4 or MOV video.',
  quota_exceeded: 'Your space for photos and videos is full. Delete an older post to make room.',
  storage_full: 'We can’t store photos or videos right now. Try again later, or post without it.',
  objectionable_text: 'Some wording goes against the community rules. Please rephrase it.',
  rate_limited: 'That’s a lot in a short time. Please try again later.',
  too_many_follows: 'You follow as many members as you can. Unfollow someone first.',
  account_suspended:
    'A curator has suspended your account from the community. You can reach them under Community rules.',
  unauthenticated: 'Please sign in again first.',
  not_found: 'This is no longer available.',
};

/** Words a `RequestError` for the user. */
export function describeError(error: object): string {
  if (isErrorKind(error, 'offline'))
    return 'We couldn’t reach the server. Check your connection and try again.';
  const code = 'code' in error ? String(error.code) : '';
  return MESSAGES_BY_CODE[code] ?? 'Something went wrong. Please try again in a moment.';
}
