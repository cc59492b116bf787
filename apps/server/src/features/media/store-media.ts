import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtempDisposable, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Media } from '@alpha-gal/api';
import { fileTypeFromFile } from 'file-type';

import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { checkFileSize, checkQuota } from './limits.ts';
import { getIncomingDirectory, getMediaPath, getMediaUrl } from './paths.ts';
import { type Dimensions, stripPhoto, stripVideo } from './strip-metadata.ts';
import type { MediaRow } from './tables.ts';

const KINDS_BY_MIME_TYPE: Record<string, Media['kind']> = {
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/webp': 'photo',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/quicktime': 'video',
};

/** Stores a copy of `content` without its metadata. A failure at any step leaves no file. */
export async function storeMedia(
  dependencies: ServerDependencies,
  ownerId: string,
  content: Readable,
): Promise<Media> {
  const incomingDirectory = getIncomingDirectory(dependencies.mediaDirectory);
  await mkdir(incomingDirectory, { recursive: true });
  await using directory = await mkdtempDisposable(path.join(incomingDirectory, 'upload-'));
  const originalPath = path.join(directory.path, 'original');
  const strippedPath = path.join(directory.path, 'stripped');

  await pipeline(content, createWriteStream(originalPath));
  const kind = await detectKind(originalPath);
  checkFileSize(kind, (await stat(originalPath)).size);
  const media = { id: randomUUID(), kind, ...(await stripMetadata(kind, originalPath, strippedPath)) };

  await saveFile(dependencies, strippedPath, {
    ...media,
    ownerId,
    byteCount: (await stat(strippedPath)).size,
    createdAt: dependencies.clock.getCurrentDate(),
  });
  return { ...media, url: getMediaUrl(media.id) };
}

async function detectKind(filePath: string): Promise<Media['kind']> {
  const kind = KINDS_BY_MIME_TYPE[(await fileTypeFromFile(filePath))?.mime ?? ''];
  if (!kind) throw new ApiError(415, 'unsupported_media', 'The content must be JPEG, PNG, WebP, MP4 or MOV');
  return kind;
}

async function stripMetadata(
  kind: Media['kind'],
  inputPath: string,
  outputPath: string,
): Promise<Dimensions> {
  try {
    return await (kind === 'photo' ? stripPhoto : stripVideo)(inputPath, outputPath);
  } catch (error) {
    // A failed system call is the server's fault, not the file's.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw new ApiError(415, 'unsupported_media', `The ${kind} cannot be read: ${error.message}`);
  }
}

/** Commits the row before it moves the file, so that the cleanup finds every file that a crash leaves. */
async function saveFile(
  { database, mediaDirectory }: ServerDependencies,
  sourcePath: string,
  row: MediaRow,
): Promise<void> {
  await runWithUserLock(database, row.ownerId, async (transaction) => {
    await checkQuota(transaction, row.ownerId, row.byteCount);
    await transaction.insertInto('media').values(row).execute();
  });
  await runWithUserLock(database, row.ownerId, async () => {
    const filePath = getMediaPath(mediaDirectory, row);
    await mkdir(path.dirname(filePath), { recursive: true });
    await rename(sourcePath, filePath);
  });
}

/** Orders `write` with the user's other uploads, and with the account's deletion. */
function runWithUserLock(
  database: Database,
  userId: string,
  write: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    await write(transaction);
  });
}
