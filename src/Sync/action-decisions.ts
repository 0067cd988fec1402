import type { SqlExecutor } from '../Services/sqlite';
import {
  type ContactFieldName,
  getActionStatus,
  type PendingAction,
} from '../Storage/pending-action';
import {
  deletePendingAction,
  getPendingAction,
  listPendingActions,
  updatePendingAction,
} from '../Storage/pending-actions';
import { findDependentActions, getAffectedTables } from './action-dependencies';
import { updateCache } from './cache-updates';
import { applyConflictChoice, type ConflictChoice } from './edit-conflicts';
import type { SyncEngine } from './sync-engine';

export interface ConflictResolution {
  actionId: string;
  field: ContactFieldName;
  choice: ConflictChoice;
}

/**
 * Runs `decide`, which returns the actions that it changed, then resumes the queue. A waiting
 * action is left alone, because its request may be in flight.
 */
async function applyDecision(
  engine: SyncEngine,
  actionId: string,
  decide: (transaction: SqlExecutor, action: PendingAction) => Promise<PendingAction[]>,
): Promise<void> {
  await updateCache(engine, async transaction => {
    const action = await getPendingAction(transaction, actionId);
    if (action === null || getActionStatus(action) === 'waiting') {
      return [];
    }
    return (await decide(transaction, action)).flatMap(getAffectedTables);
  });
  engine.queue.resetBackoff();
  void engine.queue.replayActions();
}

/** Gives a flagged action five more attempts. */
export function retryAction(engine: SyncEngine, actionId: string): Promise<void> {
  return applyDecision(engine, actionId, async (transaction, action) => {
    await updatePendingAction(transaction, { ...action, attempts: 0, lastFailure: null });
    return [action];
  });
}

/** Deletes an action, and the later actions that need the record that it would have created. */
export function discardAction(engine: SyncEngine, actionId: string): Promise<void> {
  return applyDecision(engine, actionId, async (transaction, action) => {
    const queue = await listPendingActions(transaction);
    const discardedActions = [action, ...findDependentActions(action, queue)];
    for (const { id } of discardedActions) {
      await deletePendingAction(transaction, id);
    }
    return discardedActions;
  });
}

/** Records the choice for one field. The edit is resent once no field is left to decide. */
export function resolveConflict(
  engine: SyncEngine,
  { actionId, field, choice }: ConflictResolution,
): Promise<void> {
  return applyDecision(engine, actionId, async (transaction, action) => {
    const conflict = action.conflicts.find(candidate => candidate.field === field);
    if (action.kind !== 'contactEdit' || conflict === undefined) {
      return [];
    }
    const payload = applyConflictChoice(action.payload, conflict, choice);
    if (Object.keys(payload.changes).length === 0) {
      await deletePendingAction(transaction, actionId);
    } else {
      const conflicts = action.conflicts.filter(candidate => candidate !== conflict);
      await updatePendingAction(transaction, { ...action, payload, conflicts });
    }
    return [action];
  });
}
