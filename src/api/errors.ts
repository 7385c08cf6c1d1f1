import type { ErrorResponse } from './generated';
import { UserFacingError } from '../utils/errors';

/** A failed request. `message` is in the user's words, and `status` is null without a response. */
export class ApiError extends UserFacingError {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return (
      this.status === null ||
      this.status === 429 ||
      this.status >= 500 ||
      this.code === 'unexpected_response'
    );
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(null, 'offline', 'You’re offline');
}

export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) {
    return new ApiError(status, body.code, body.message, body.fieldErrors);
  }
  // The response came from a proxy or a Wi-Fi sign-in page.
  if (status === 413) {
    return new ApiError(status, 'payload_too_large', 'This is too large to send.');
  }
  return new ApiError(
    status,
    'unexpected_response',
    'Crewlane isn’t responding right now. Try again in a moment.',
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server said that the record is gone or closed to this user. */
export function isAccessError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !error.isTransient &&
    (error.status === 403 || error.status === 404)
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'fieldErrors' in body;
}
