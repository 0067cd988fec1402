import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import type { ActionKind, PendingAction } from './pending-action';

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
  await executor.execute('INSERT INTO pending_actions (id, record) VALUES (?, ?)', [
    action.id,
    JSON.stringify(action),
  ]);
}

export async function updatePendingAction(
  executor: SqlExecutor,
  action: PendingAction,
): Promise<void> {
  await executor.execute('UPDATE pending_actions SET record = ? WHERE id = ?', [
    JSON.stringify(action),
    action.id,
  ]);
}

export async function deletePendingAction(executor: SqlExecutor, actionId: string): Promise<void> {
  await executor.execute('DELETE FROM pending_actions WHERE id = ?', [actionId]);
}
