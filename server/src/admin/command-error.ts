import pg from 'pg';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** A failure whose message tells the operator what to correct. */
export class CommandError extends Error {}

export function getErrorMessage(error: unknown): string {
  // Node reports a refused connection to a host with several addresses without a message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
    return `${error.message}. Run "npm run migrate" first.`;
  }
  return error instanceof Error ? error.message : String(error);
}
