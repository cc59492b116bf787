import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

/** A response body that is serialized and compressed once, to be sent many times. */
export type EncodedJson = { plain: Buffer; gzipped: Buffer };

export async function encodeJson(body: object): Promise<EncodedJson> {
  const plain = Buffer.from(JSON.stringify(body));
  return { plain, gzipped: await promisify(gzip)(plain) };
}

/** Fastify sends a Buffer as it is, without the serializer of the route's schema. */
export async function sendEncodedJson(reply: FastifyReply, { plain, gzipped }: EncodedJson): Promise<void> {
  const acceptsGzip = reply.request.headers['accept-encoding']?.includes('gzip');
  await reply
    .type('application/json; charset=utf-8')
    .headers({ vary: 'accept-encoding', ...(acceptsGzip && { 'content-encoding': 'gzip' }) })
    .send(acceptsGzip ? gzipped : plain);
}
