import path from 'node:path';

import { getUserMediaDirectory } from '../accounts/index.ts';
import type { MediaRow } from './tables.ts';

const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' } as const;

export function getMediaUrl(id: string): string {
  return `/media/${id}`;
}

export function getMediaPath(
  mediaDirectory: string,
  { id, ownerId, kind }: Pick<MediaRow, 'id' | 'ownerId' | 'kind'>,
): string {
  return path.join(getUserMediaDirectory(mediaDirectory, ownerId), `${id}.${FILE_EXTENSIONS[kind]}`);
}

/** Holds a directory for each upload in progress. It is on the same disk as the stored files, for `rename`. */
export function getIncomingDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'incoming');
}
