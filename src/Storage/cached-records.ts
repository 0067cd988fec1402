import type { SqlExecutor, SqlValue } from '../Services/sqlite';

/** The tables that hold the server's records as `(id, record)`. */
export const RECORD_TABLES = [
  'contacts',
  'notes',
  'tasks',
  'invoices',
  'transactions',
  'events',
  'registrations',
  'raffle_draws',
] as const;

export type RecordTable = (typeof RECORD_TABLES)[number];

/** Returns the parsed `record` column of `SELECT record FROM source clauses`. */
export async function selectRecords<Result>(
  executor: SqlExecutor,
  source: string,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Result[]> {
  const rows = await executor.execute<{ record: string }>(
    `SELECT record FROM ${source} ${clauses}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.record) as Result);
}

/** Runs a write inside `transaction` and returns whether it changed any row. */
async function executeWrite(
  transaction: SqlExecutor,
  sql: string,
  parameters: SqlValue[],
): Promise<boolean> {
  await transaction.execute(sql, parameters);
  const [row] = await transaction.execute<{ rowCount: number }>('SELECT changes() AS rowCount');
  return row !== undefined && row.rowCount > 0;
}

/**
 * Inserts or replaces `records` in one statement and returns whether any row changed. A cached
 * record with a later `updatedAt` stays, because responses can arrive out of order.
 */
export async function upsertRecords(
  transaction: SqlExecutor,
  table: RecordTable,
  records: { id: string }[],
): Promise<boolean> {
  if (records.length === 0) {
    return false;
  }
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  return executeWrite(
    transaction,
    `INSERT INTO ${table} (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET record = excluded.record
     WHERE excluded.record <> record
       AND (excluded.record ->> 'updatedAt' < record ->> 'updatedAt') IS NOT true`,
    [JSON.stringify(records)],
  );
}

/**
 * Deletes the rows that match `condition` and are absent from `records`, a complete list from the
 * server. Returns whether any row was deleted.
 */
export function deleteUnlistedRecords(
  transaction: SqlExecutor,
  table: RecordTable,
  records: { id: string }[],
  condition = 'true',
  parameters: SqlValue[] = [],
): Promise<boolean> {
  return executeWrite(
    transaction,
    `DELETE FROM ${table} WHERE ${condition} AND id NOT IN (SELECT value FROM json_each(?))`,
    [...parameters, JSON.stringify(records.map(record => record.id))],
  );
}
