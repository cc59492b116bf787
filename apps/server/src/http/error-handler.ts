import type { ErrorResponse } from '@alpha-gal/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error.ts';

/** Socket errors, and PostgreSQL's "connection exception" and "operator intervention" classes. */
const CONNECTION_ERROR_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|57P0.)$/;
/** pg reports these without a code. */
const CONNECTION_ERROR_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect)/;

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, headers } = toApiError(error, request);
  if (statusCode >= 500) {
    // The message is left out, because a database error can quote the request's values.
    const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
    request.log.error({ errorName: error.name, errorCode: error.code, stackFrames }, 'request failed');
  }
  void reply
    .status(statusCode)
    .headers(headers)
    .send({ error: { code, message } } satisfies ErrorResponse);
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      413,
      'body_too_large',
      `The body must be at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  if (
    CONNECTION_ERROR_CODE_PATTERN.test(error.code) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
  ) {
    return new ApiError(503, 'unavailable', 'The database is unavailable');
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}
