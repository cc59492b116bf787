import { z } from 'zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { getMediaPath } from '../media/index.ts';
import { listQueuedPosts, type QueuedPost, restorePost } from './moderation.ts';
import { deletePost } from './write-posts.ts';

const USAGE = 'Usage: npm run curator -- list | restore <post id> | remove <post id>';

const commandSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['restore', 'remove']), z.uuid()]),
]);

/** Runs `npm run curator` with `commandArguments`, and returns what it prints. */
export async function runCuratorCommand(
  dependencies: Pick<ServerDependencies, 'database' | 'mediaDirectory'>,
  commandArguments: string[],
): Promise<string> {
  const { database, mediaDirectory } = dependencies;
  const command = commandSchema.safeParse(commandArguments).data;
  if (!command) throw new Error(USAGE);

  const [name, postId] = command;
  if (name === 'list') {
    const posts = await listQueuedPosts(database);
    return posts.map((post) => formatPost(post, mediaDirectory)).join('\n\n') || 'The queue is empty.';
  }
  const isFound = await (name === 'restore'
    ? restorePost(database, postId)
    : deletePost(dependencies, postId));
  if (!isFound) throw new Error(`No post has id ${postId}`);
  return `${name === 'restore' ? 'Restored' : 'Removed'} ${postId}.`;
}

function formatPost(post: QueuedPost, mediaDirectory: string): string {
  const { id, kind, authorId, mediaId, body, recipe, review } = post;
  const media =
    mediaId && ({ id: mediaId, ownerId: authorId, kind: kind === 'video' ? kind : 'photo' } as const);
  // JSON escapes control characters, so that a post's text cannot drive the terminal.
  return [
    `${id}  ${kind}, ${post.isHidden ? 'hidden' : 'visible'}`,
    `author   ${JSON.stringify(post.displayName)} (${authorId})`,
    `reports  ${post.reasons.join(', ') || 'none left'}`,
    body && `text     ${JSON.stringify(body)}`,
    (recipe ?? review) && `details  ${JSON.stringify(recipe ?? review)}`,
    media && `file     ${getMediaPath(mediaDirectory, media)}`,
  ]
    .filter(Boolean)
    .join('\n  ');
}
