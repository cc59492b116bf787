import path from 'node:path';

import { BYTES_PER_MEGABYTE, MAX_VIDEO_MEGABYTES, type Media, mediaSchema } from '@alpha-gal/api';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { schedulePeriodicTask } from '../../http/periodic-task.ts';
import { uuidParamsSchema } from '../../http/route-schemas.ts';
import { countRequest, getUser, type RateLimit, UNSUSPENDED_USER_REQUIRED } from '../accounts/index.ts';
import { removeAbandonedUploads } from './cleanup.ts';
import { checkFileSize, checkQuota } from './limits.ts';
import { getMediaPath } from './paths.ts';
import { storeMedia } from './store-media.ts';

const UPLOAD_LIMIT: RateLimit = { name: 'uploads per hour', maxCount: 60, windowMinutes: 60 };
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const FULL_DISK_ERROR_CODES = ['ENOSPC', 'EDQUOT'];

export const mediaRoutes: FastifyPluginAsyncZod<ServerDependencies> = async (app, dependencies) => {
  const { database, mediaDirectory } = dependencies;
  // The parser cuts a longer file off; the extra byte lets `checkFileSize` see that it did.
  await app.register(multipart, {
    limits: { files: 1, fields: 10, fileSize: MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE + 1 },
  });
  await app.register(fastifyStatic, { serve: false });
  schedulePeriodicTask(app, { name: 'media cleanup', intervalMinutes: 15 }, () =>
    removeAbandonedUploads(dependencies),
  );

  app.post(
    '/media',
    {
      schema: {
        security: UNSUSPENDED_USER_REQUIRED,
        consumes: ['multipart/form-data'],
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      try {
        return await reply.status(201).send(await receiveUpload(dependencies, request));
      } catch (error) {
        // A client reads the refusal only once it has been able to send the rest of its body.
        request.raw.unpipe().resume();
        if (FULL_DISK_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? ''))
          throw new ApiError(507, 'storage_full', 'The disk of MEDIA_DIRECTORY is full');
        throw error;
      }
    },
  );

  app.get('/media/:id', { schema: { params: uuidParamsSchema } }, async ({ params }, reply) => {
    const media = await database
      .selectFrom('media')
      .innerJoin('posts', 'posts.mediaId', 'media.id')
      .selectAll('media')
      .where('media.id', '=', params.id)
      .where('posts.isHidden', '=', false)
      .where('posts.authorId', 'not in', database.selectFrom('suspensions').select('userId'))
      .executeTakeFirst();
    if (!media) throw new ApiError(404, 'not_found', `No visible post has media ${params.id}`);

    const { dir: directory, base: fileName } = path.parse(getMediaPath(mediaDirectory, media));
    // The default of max-age=0 makes caches ask again, so that hiding a post takes effect.
    return reply.header('x-content-type-options', 'nosniff').sendFile(fileName, directory);
  });
};

async function receiveUpload(dependencies: ServerDependencies, request: FastifyRequest): Promise<Media> {
  const user = getUser(request);
  const minByteCount = Number(request.headers['content-length'] ?? 0) - MAX_MULTIPART_OVERHEAD_BYTES;
  checkFileSize('video', minByteCount);
  await checkQuota(dependencies.database, user.id, minByteCount);
  await countRequest(dependencies, UPLOAD_LIMIT, user.id);

  const part = request.isMultipart() ? await request.file() : undefined;
  if (!part) throw new ApiError(400, 'invalid_request', 'The body must be multipart/form-data with one file');
  return storeMedia(dependencies, user.id, part.file);
}
