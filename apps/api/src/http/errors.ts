import { ApiError, ERROR_STATUS } from '@notebook/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../db/database.ts';

const MAX_MESSAGE_LENGTH = 500;

function asApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('too-large', 'The request is too large');
  if (error.statusCode === 429) return new ApiError('too-many-requests', error.message);
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid-request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (isConnectionError(error)) return new ApiError('service-unavailable', 'The service is unavailable for now', 5);
  return new ApiError('internal', 'Something went wrong on the server');
}

/** Every refusal has the contract's error body, and tells nothing of the server's insides. */
export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds } = asApiError(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({ err: error }, 'A request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', Math.ceil(retryAfterSeconds));
  // Closing on a client that is still sending would reach it as a lost connection, which it would only repeat.
  if (code === 'too-large') reply.removeHeader('connection');
  reply.status(status).send({ code, message, retryAfterSeconds });
}
