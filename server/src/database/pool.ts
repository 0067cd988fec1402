import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

export const DEFAULT_CONNECTION_TIMEOUT_MS = 30_000;

/** Parses values to their API representation, so that a row needs no mapping. */
function createTypeParsers(): pg.TypeOverrides {
  const typeParsers = new pg.TypeOverrides();
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (value: string) => Date;
  typeParsers.setTypeParser(TIMESTAMPTZ, value => parseTimestamp(value).toISOString());
  typeParsers.setTypeParser(DATE, value => value);
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(NUMERIC, Number);
  return typeParsers;
}

/** Options of a pool that serves HTTP requests. */
export const REQUEST_POOL_OPTIONS: pg.PoolConfig = {
  // Every search scans the trigram index's pending list, whose default of 4 MB suits only imports.
  options: '-c gin_pending_list_limit=64kB',
  // The timeouts answer the app within its 15 seconds.
  connectionTimeoutMillis: 5_000,
  lock_timeout: 2_000,
  statement_timeout: 6_000,
  query_timeout: 7_000,
  idle_in_transaction_session_timeout: 10_000,
};

/** Returns `timestamptz` as an ISO string, `date` as YYYY-MM-DD, and counts and sums as numbers. */
export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DEFAULT_CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    ...options,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}

function ignoreConnectionError(): void {
  // An 'error' event without a listener ends the process. The pool discards the broken connection
  // by itself, and any query on that connection rejects.
}
