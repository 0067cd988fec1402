import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated';

/**
 * - `unreachable`: no response came from the server, which may still have handled the request.
 * - `response`: an error response. `code` is null unless `body` is the API's error body.
 * - `internal`: an error on the phone, such as a failed SQLite write.
 */
export type Failure =
  | { kind: 'unreachable'; message: string }
  | { kind: 'response'; message: string; status: number; code: ErrorCode | null; body: unknown }
  | { kind: 'internal'; message: string };

/** What a proxy or a captive portal (511) responds with when a request cannot get past it. */
const GATEWAY_STATUSES = [502, 503, 504, 511];
const TRANSIENT_STATUSES = [401, 429, ...GATEWAY_STATUSES];

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function classifyFailure(error: unknown): Failure {
  if (!isAxiosError<unknown>(error)) {
    return { kind: 'internal', message: error instanceof Error ? error.message : String(error) };
  }
  if (error.response === undefined) {
    return { kind: 'unreachable', message: error.message };
  }
  const { status, data: body } = error.response;
  if (isErrorBody(body)) {
    return { kind: 'response', message: body.message, status, code: body.code, body };
  }
  return GATEWAY_STATUSES.includes(status)
    ? { kind: 'unreachable', message: error.message }
    : { kind: 'response', message: error.message, status, code: null, body };
}

/** Returns whether `failure` says nothing about the request itself, so a later retry may succeed. */
export function isTransientFailure(failure: Failure): boolean {
  return (
    failure.kind === 'unreachable' ||
    (failure.kind === 'response' && TRANSIENT_STATUSES.includes(failure.status))
  );
}
