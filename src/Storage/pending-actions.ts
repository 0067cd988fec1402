import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import { type ActionKind, getActionStatus, type PendingAction } from './pending-action';

const ACTION_PAGE_SIZE = 50;

export interface QueueCounts {
  pendingCount: number;
  /** Flagged actions, conflicts and notices. */
  attentionCount: number;
}

/**
 * Returns the actions of `kinds`, or of every kind, in insertion order.
 *
 * Read the actions before the cache rows that they apply to. An action that completes between the
 * two reads is then applied twice, which is harmless; in the other order it would be missed.
 */
export function listPendingActions<Kind extends ActionKind = ActionKind>(
  executor: SqlExecutor,
  kinds?: Kind[],
): Promise<PendingAction<Kind>[]> {
  if (kinds === undefined) {
    return selectRecords(executor, 'pending_actions', 'ORDER BY sequence');
  }
  return selectRecords(
    executor,
    'pending_actions',
    'WHERE kind IN (SELECT value FROM json_each(?)) ORDER BY sequence',
    [JSON.stringify(kinds)],
  );
}

/** Returns the next actions after `afterSequence`, in insertion order. Sequences start at 1. */
export async function listActionPage(
  executor: SqlExecutor,
  afterSequence: number,
): Promise<{ sequence: number; action: PendingAction }[]> {
  const rows = await executor.execute<{ sequence: number; record: string }>(
    'SELECT sequence, record FROM pending_actions WHERE sequence > ? ORDER BY sequence LIMIT ?',
    [afterSequence, ACTION_PAGE_SIZE],
  );
  return rows.map(({ sequence, record }) => ({
    sequence,
    action: JSON.parse(record) as PendingAction,
  }));
}

export async function getQueueCounts(executor: SqlExecutor): Promise<QueueCounts> {
  const [counts] = await executor.execute<QueueCounts>(
    `SELECT count(*) AS pendingCount,
       total(status <> 'waiting') + (SELECT count(*) FROM notices) AS attentionCount
     FROM pending_actions`,
  );
  return counts ?? { pendingCount: 0, attentionCount: 0 };
}

export async function getPendingAction(
  executor: SqlExecutor,
  actionId: string,
): Promise<PendingAction | null> {
  const [action] = await selectRecords<PendingAction>(executor, 'pending_actions', 'WHERE id = ?', [
    actionId,
  ]);
  return action ?? null;
}

export async function insertPendingAction(
  executor: SqlExecutor,
  action: PendingAction,
): Promise<void> {
  await executor.execute('INSERT INTO pending_actions (id, status, record) VALUES (?, ?, ?)', [
    action.id,
    getActionStatus(action),
    JSON.stringify(action),
  ]);
}

export async function updatePendingAction(
  executor: SqlExecutor,
  action: PendingAction,
): Promise<void> {
  await executor.execute('UPDATE pending_actions SET status = ?, record = ? WHERE id = ?', [
    getActionStatus(action),
    JSON.stringify(action),
    action.id,
  ]);
}

export async function deletePendingAction(executor: SqlExecutor, actionId: string): Promise<void> {
  await executor.execute('DELETE FROM pending_actions WHERE id = ?', [actionId]);
}
