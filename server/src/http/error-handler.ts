import type { NextFunction, Request, Response } from 'express';
import { isDatabaseUnavailable, isPrimaryKeyViolation } from '../database/database-errors.js';
import { ApiError, ERROR_STATUSES, createValidationError } from './errors.js';

export const MAX_BODY_BYTES = 100 * 1024;

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function sendErrorResponse(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertToApiError(error);
  const { code, message, details } = apiError;
  if (ERROR_STATUSES[code] >= 500) {
    // pino-http adds `err` to the request's log line.
    response.err = apiError;
  }
  if (typeof details.retryAfterSeconds === 'number') {
    response.setHeader('Retry-After', details.retryAfterSeconds);
  }
  response.status(ERROR_STATUSES[code]).json({ code, message, ...details });
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // The router and the body parsers report a malformed request as an error with a 4xx `status`.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return error.status === 413
      ? new ApiError('payload_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`)
      : createValidationError(error instanceof URIError ? 'id' : 'body', error.message);
  }
  if (isPrimaryKeyViolation(error)) {
    return new ApiError('duplicate_id', 'id belongs to an existing record');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      'database_unavailable',
      'The database is unreachable or busy',
      {},
      { cause: error },
    );
  }
  return new ApiError(
    'internal_error',
    'The server failed to handle the request',
    {},
    { cause: error },
  );
}
