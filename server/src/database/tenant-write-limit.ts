import { Semaphore, withTimeout } from 'async-mutex';
import type { Pool } from 'pg';
import { DEFAULT_CONNECTION_TIMEOUT_MS } from './pool.js';

/** Half of a pool, so that writes waiting for one tenant's import leave connections for others. */
export const MAX_WRITES_PER_TENANT = 5;

const semaphoresByTenantId = new Map<string, Semaphore>();

/** Runs `callback` once the tenant is below its limit. Waits as long as `pool.connect` would. */
export function limitTenantWrites<Result>(
  pool: Pool,
  tenantId: string,
  callback: () => Promise<Result>,
): Promise<Result> {
  const semaphore = semaphoresByTenantId.get(tenantId) ?? new Semaphore(MAX_WRITES_PER_TENANT);
  semaphoresByTenantId.set(tenantId, semaphore);
  const timeoutMs = pool.options.connectionTimeoutMillis ?? DEFAULT_CONNECTION_TIMEOUT_MS;
  return withTimeout(semaphore, timeoutMs).runExclusive(callback);
}
