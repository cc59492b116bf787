import { z } from 'zod';

import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { getMediaPath } from '../media/index.ts';
import { listQueuedPosts, type QueuedPost, restorePost } from './moderation.ts';
import { listSuspendedMembers, setSuspension } from './suspensions.ts';
import { deletePost } from './write-posts.ts';

const USAGE =
  'Usage: npm run curator -- list | restore <post id> | remove <post id> | suspended | suspend <user id> | reinstate <user id>';

const commandSchema = z.union([
  z.tuple([z.enum(['list', 'suspended'])]),
  z.tuple([z.enum(['restore', 'remove', 'suspend', 'reinstate']), z.uuid()]),
]);

/** Runs `npm run curator` with `commandArguments`, and returns what it prints. */
export async function runCuratorCommand(
  dependencies: Pick<ServerDependencies, 'database' | 'mediaDirectory'>,
  commandArguments: string[],
): Promise<string> {
  const { database, mediaDirectory } = dependencies;
  const command = commandSchema.safeParse(commandArguments).data;
  if (!command) throw new Error(USAGE);

  const [name, id] = command;
  switch (name) {
    case 'list':
      return formatQueue(database, mediaDirectory);
    case 'suspended':
      return formatSuspendedMembers(database);
    case 'restore':
      if (!(await restorePost(database, id))) throw new Error(`No post has id ${id}`);
      return `Restored ${id}.`;
    case 'remove':
      if (!(await deletePost(dependencies, id))) throw new Error(`No post has id ${id}`);
      return `Removed ${id}.`;
    case 'suspend':
      if (!(await setSuspension(database, id, true))) throw new Error(`No user has id ${id}`);
      return `Suspended ${id}.`;
    case 'reinstate':
      if (!(await setSuspension(database, id, false))) throw new Error(`No user has id ${id}`);
      return `Reinstated ${id}.`;
  }
}

async function formatSuspendedMembers(database: Database): Promise<string> {
  const members = await listSuspendedMembers(database);
  const lines = members.map(({ id, displayName }) => `${id}  ${JSON.stringify(displayName)}`);
  return lines.join('\n') || 'No account is suspended.';
}

async function formatQueue(database: Database, mediaDirectory: string): Promise<string> {
  const posts = await listQueuedPosts(database);
  return posts.map((post) => formatPost(post, mediaDirectory)).join('\n\n') || 'The queue is empty.';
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
