import type { Queryable } from './queries.js';

/** Deletes expired tokens, rate limit counters and idempotency keys, across all tenants. */
export async function deleteExpiredRows(database: Queryable): Promise<void> {
  await database.query('DELETE FROM access_tokens WHERE expires_at < now()');
  await database.query('DELETE FROM refresh_tokens WHERE expires_at < now()');
  await database.query('DELETE FROM idempotency_keys WHERE expires_at < now()');
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
