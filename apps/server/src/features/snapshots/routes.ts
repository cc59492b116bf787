import { Readable } from 'node:stream';

import { snapshotChecksumSchema, snapshotManifestSchema } from '@alpha-gal/api';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

/** The routes need no account, since a guest can be premium and a snapshot holds only public facts. */
export const snapshotRoutes: FastifyPluginCallbackZod<ServerDependencies> = (app, { database }, done) => {
  const manifests = database.selectFrom('snapshots').select('manifest');

  app.get('/snapshots/current', { schema: { response: { 200: snapshotManifestSchema } } }, async () => {
    const snapshot = await manifests.orderBy('number', 'desc').limit(1).executeTakeFirst();
    if (!snapshot) throw new ApiError(404, 'not_found', 'No snapshot has been built');
    return snapshot.manifest;
  });

  app.get(
    '/snapshots/:checksum/file',
    { schema: { params: z.object({ checksum: snapshotChecksumSchema }) } },
    async ({ params: { checksum } }, reply) => {
      const snapshot = await manifests.where('checksum', '=', checksum).executeTakeFirst();
      if (!snapshot) throw new ApiError(404, 'not_found', `No snapshot has checksum ${checksum}`);
      return reply
        .headers({
          'content-type': 'application/vnd.sqlite3',
          // The phone's HTTP stack inflates the body on its way to the disk, outside JavaScript.
          'content-encoding': 'gzip',
          'content-length': snapshot.manifest.downloadBytes,
          'cache-control': 'public, max-age=31536000, immutable',
        })
        .send(Readable.from(readChunks(database, checksum), { objectMode: false }));
    },
  );
  done();
};

async function* readChunks(database: Database, checksum: string): AsyncIterable<Buffer> {
  const chunks = database.selectFrom('snapshotChunks').where('checksum', '=', checksum);
  for (const { position } of await chunks.select('position').orderBy('position').execute()) {
    const chunk = await chunks.select('content').where('position', '=', position).executeTakeFirstOrThrow();
    yield chunk.content;
  }
}
