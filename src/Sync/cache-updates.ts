import type { ApiClient } from '../Api/client';
import type { SqlDatabase, SqlExecutor } from '../Services/sqlite';
import type { ObservedTable } from '../Storage/database';
import { type RecordsByTable, saveRecords } from '../Storage/save-records';

export interface SyncContext {
  database: SqlDatabase;
  client: ApiClient;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  onCacheChange: (tables: ObservedTable[]) => void;
}

/**
 * Runs `write` in one transaction, then reports the tables that it returns as changed. Rejects once
 * the session has ended, so that a late response cannot refill a cleared cache.
 */
export async function updateCache(
  context: SyncContext,
  write: (transaction: SqlExecutor) => Promise<ObservedTable[]>,
): Promise<void> {
  if (context.signal.aborted) {
    throw new Error('The session ended before the cache was updated');
  }
  const changedTables = await context.database.runTransaction(write);
  if (changedTables.length > 0) {
    context.onCacheChange(changedTables);
  }
}

export function storeRecords(context: SyncContext, records: RecordsByTable): Promise<void> {
  return updateCache(context, transaction => saveRecords(transaction, records));
}
