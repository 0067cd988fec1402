import { E_TIMEOUT as SEMAPHORE_TIMEOUT_ERROR } from 'async-mutex';
import pg from 'pg';

/**
 * SQLSTATE classes and codes that say nothing about the request: connection exception, read-only or
 * timed-out transaction, authorization, missing database, insufficient resources, object not
 * available (which includes the lock timeout), and operator intervention.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|25006|25P03|28|3D|53|55|57)/;

const SOCKET_ERROR_CODE_PATTERN = /^(ECONN|EHOST|ENET|EAI_|ENOTFOUND|ENOENT|EPIPE|ETIMEDOUT)/;

/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout|when trying to connect$|is not queryable$/;

/** Returns whether the request that raised `error` may succeed unchanged once PostgreSQL recovers. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return error instanceof pg.DatabaseError
    ? UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')
    : isConnectionError(error) || error === SEMAPHORE_TIMEOUT_ERROR;
}

/** Returns whether `error` means that no response came from PostgreSQL. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? SOCKET_ERROR_CODE_PATTERN.test(String(error.code))
    : CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message);
}

export function isPrimaryKeyViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    error.constraint?.endsWith('_pkey') === true
  );
}
