import type { TenantWrite } from '../../database/tenant-write.js';
import { iterateBatches, type ImportJob } from './merge-plan.js';

/** Below this many new rows, even a quadratic plan is fast. */
const MIN_ROW_COUNT_TO_ANALYZE = 500;

/** Runs `sql` with the tenant id as $1, the write time as $2 and a JSON array of records as $3. */
export async function writeRecords<Value>(
  write: TenantWrite,
  sql: string,
  records: Value[],
  job: ImportJob,
  convertRecord: (record: Value) => unknown = record => record,
): Promise<void> {
  // Each batch is serialized while PostgreSQL is still writing the previous one.
  let runningQuery = Promise.resolve();
  for (const batch of iterateBatches(records, 'Wrote', job)) {
    const json = JSON.stringify(batch.map(convertRecord));
    await runningQuery;
    runningQuery = writeBatch(write, sql, json);
  }
  await runningQuery;
}

/** With pg's promise API, every batch's `json` would stay in memory until a full garbage collection. */
function writeBatch(write: TenantWrite, sql: string, json: string): Promise<void> {
  return new Promise((resolve, reject) => {
    write.client.query(sql, [write.tenantId, write.writeTime, json], error =>
      error ? reject(error) : resolve(),
    );
  });
}

/**
 * Call this before a later statement joins or references rows just inserted. Until then, the planner
 * assumes that a new tenant has one row in `table`, and scans all its rows once per row joined.
 */
export async function analyzeInsertedRows(
  write: TenantWrite,
  table: string,
  rowCount: number,
): Promise<void> {
  if (rowCount >= MIN_ROW_COUNT_TO_ANALYZE) {
    await write.client.query(`ANALYZE ${table} (tenant_id, id)`);
  }
}
