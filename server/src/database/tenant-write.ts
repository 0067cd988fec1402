import type { Pool, PoolClient } from 'pg';
import { isConnectionError } from './database-errors.js';
import { queryRow } from './queries.js';
import { limitTenantWrites } from './tenant-write-limit.js';

export interface TenantWrite {
  client: PoolClient;
  tenantId: string;
  /** The `updated_at` of every row written. It is later than that of any earlier commit. */
  writeTime: string;
}

/**
 * Runs `callback` in a transaction that holds the tenant's row in `tenant_clocks`, the first lock
 * that any write takes. A tenant's writes are therefore serial: what `callback` reads cannot change
 * before it commits. `callback` must make no network call and must query only through `client`.
 */
export function runTenantWrite<Result>(
  pool: Pool,
  tenantId: string,
  callback: (write: TenantWrite) => Promise<Result>,
): Promise<Result> {
  return limitTenantWrites(pool, tenantId, () =>
    runTransaction(pool, async client => {
      const writeTime = await advanceTenantClock(client, tenantId);
      return callback({ client, tenantId, writeTime });
    }),
  );
}

async function runTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // Closing a broken connection rolls back too, whereas ROLLBACK would wait for a second timeout.
    isConnectionBroken = isConnectionError(error);
    if (!isConnectionBroken) {
      await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    }
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

async function advanceTenantClock(client: PoolClient, tenantId: string): Promise<string> {
  const { writeTime } = await queryRow<{ writeTime: string }>(
    client,
    {
      name: 'advance-tenant-clock',
      text: `UPDATE tenant_clocks
             SET write_time = greatest(write_time + interval '1 millisecond', clock_timestamp())
             WHERE tenant_id = $1
             RETURNING write_time AS "writeTime"`,
    },
    [tenantId],
  );
  return writeTime;
}

/** Returns when an action took place, by the server's clock, given how long it was queued. */
export function getActionTime(write: TenantWrite, elapsedMs = 0): string {
  return new Date(Date.parse(write.writeTime) - elapsedMs).toISOString();
}
