import type { ApiErrorBody } from '@pumpside/domain/api/auth';
import { Refusal } from '@pumpside/domain/refusal';

/** No usable answer came: a timeout, a dead link, a 5xx, or someone else's page. The request may or may not have taken effect. */
export class ServerUnreachable extends Refusal {
  constructor() {
    super('common:refusal.serverUnreachable');
  }
}

/** The server said no. Its own words are the message, shown when the till has no text for the code. */
export class ApiError extends Refusal {
  constructor(
    readonly status: number,
    readonly body: ApiErrorBody
  ) {
    super(`api:${body.code}`, body.details);
    this.message = body.error;
  }
}

/** True when the server could not be asked, so the offline rules apply. */
export function wentUnanswered(error: unknown): boolean {
  return error instanceof ServerUnreachable || (error instanceof ApiError && (error.status === 401 || error.status === 429));
}

export const isNotFound = (error: unknown): boolean => error instanceof ApiError && error.status === 404;
