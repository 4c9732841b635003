import type { ApiErrorBody } from '@pumpside/domain/api/auth';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnstorable } from '../database/errors';

/** Throw it anywhere to answer with the API's one error shape. A till shows its own text for the code, or else the message. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: ApiErrorBody['details']
  ) {
    super(message);
  }
}

export const notFound = (message: string = 'Not found'): HttpError => new HttpError(404, 'notFound', message);

export const editConflict = (): HttpError =>
  new HttpError(409, 'editConflict', 'Someone else has changed this record. Open it again to see their change.');

export const tooManyRequests = (seconds: number): HttpError =>
  new HttpError(429, 'tooManyRequests', `Too many attempts. Try again in ${seconds} seconds.`, {
    seconds,
    minutes: Math.ceil(seconds / 60),
  });

function explain(error: FastifyError): HttpError | null {
  if (error instanceof HttpError) return error;
  if (isUnstorable(error)) return new HttpError(400, 'invalidRequest', 'The request holds a value that cannot be stored.');
  if (error.statusCode === 413) return new HttpError(413, 'tooLarge', 'The request is too large.');
  if (error.statusCode && error.statusCode < 500) return new HttpError(error.statusCode, 'invalidRequest', error.message.slice(0, 500));
  return null;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = explain(error);
  if (!known) {
    // drizzle's wrapper quotes the parameters and PostgreSQL's detail quotes the row. Either may hold a secret.
    const { message, stack, code } = (error instanceof DrizzleQueryError ? error.cause : error) as FastifyError;
    request.log.error({ code, stack, route: request.routeOptions.url }, message);
  }
  const { statusCode, code, message, details } = known ?? new HttpError(500, 'serverError', 'The server could not do that. Try again.');
  if (statusCode === 429 && details?.seconds) reply.header('retry-after', details.seconds);
  reply.status(statusCode).send({ code, error: message, details } satisfies ApiErrorBody);
}
