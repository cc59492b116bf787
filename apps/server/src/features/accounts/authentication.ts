import type { User } from '@alpha-gal/api';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { findSession, type Session } from './sessions.ts';

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;
const CHALLENGE_HEADERS = { 'www-authenticate': 'Bearer' };

/** As a route's `schema.security`: answers 401 before the body is read, unless a user is signed in. */
export const USER_REQUIRED: FastifySchema['security'] = [{ bearerToken: [] }];
/** As a route's `schema.security`: serves guests too, and treats an invalid token as none. */
export const USER_OPTIONAL: FastifySchema['security'] = [{ bearerToken: [] }, {}];
/** Like `USER_REQUIRED`, but answers 403 for a suspended account. For whatever reaches other members. */
export const UNSUSPENDED_USER_REQUIRED: FastifySchema['security'] = [{ bearerToken: [] }];
/** Like `USER_REQUIRED`, but also admits the token of a deleted account, so that a repeated deletion succeeds. */
export const SESSION_REQUIRED: FastifySchema['security'] = [{ bearerToken: [] }];

/** Enforces each route's `schema.security`, so that the OpenAPI document and the check cannot disagree. */
export function registerAuthentication(app: FastifyInstance, dependencies: ServerDependencies): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    const security = request.routeOptions.schema?.security;
    if (!security) return;

    void reply.header('cache-control', 'no-store');
    const token = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.setDecorator('session', await findSession(dependencies, token));
    if (security === SESSION_REQUIRED) getSession(request);
    else if (security !== USER_OPTIONAL) getUser(request);
    if (security === UNSUSPENDED_USER_REQUIRED && getSession(request).isSuspended)
      throw new ApiError(403, 'account_suspended', 'A curator has suspended this account');
  });
}

/** The signed-in user of a `USER_REQUIRED` route. */
export function getUser(request: FastifyRequest): User {
  const { user } = getSession(request);
  if (!user)
    throw new ApiError(401, 'account_deleted', 'The account of this token was deleted', CHALLENGE_HEADERS);
  return user;
}

/** The signed-in user of a `USER_OPTIONAL` route, or null for a guest. */
export function findUser(request: FastifyRequest): User | null {
  return request.getDecorator<Session | null>('session')?.user ?? null;
}

export function getSession(request: FastifyRequest): Session {
  const session = request.getDecorator<Session | null>('session');
  if (!session)
    throw new ApiError(
      401,
      'unauthenticated',
      'The bearer token is missing, unknown or expired',
      CHALLENGE_HEADERS,
    );
  return session;
}
