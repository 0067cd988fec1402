import { v4 as generateUuid } from 'uuid';

import { classifyFailure, type Failure } from '../Api/failure';
import { type ActionInput, getActionStatus, type PendingAction } from '../Storage/pending-action';
import { insertPendingAction, listPendingActions } from '../Storage/pending-actions';
import { dependsOnAction, getAffectedTables } from './action-dependencies';
import { type ActionOutcome, getTransientFailure, saveOutcome, sendAction } from './action-outcome';
import { type BackoffTimer, createBackoffTimer } from './backoff-timer';
import { type SyncContext, updateCache } from './cache-updates';
import { coalesceCalls } from './coalesce-calls';
import type { Reachability } from './reachability';

/** Stores the user's writes and replays them to the server, one at a time, in insertion order. */
export class ActionQueue {
  /** Actions that got an error response and wait for the retry timer. */
  private readonly deferredActionIds = new Set<string>();
  private readonly outcomeListeners = new Map<string, (outcome: ActionOutcome) => void>();
  private readonly retryTimer: BackoffTimer;

  constructor(
    private readonly context: SyncContext,
    private readonly reachability: Reachability,
  ) {
    this.retryTimer = createBackoffTimer(context.signal, () => {
      this.deferredActionIds.clear();
      void this.replayActions();
    });
  }

  /** Sends every action that is due. Resolves to the failure that stopped it early, or to null. */
  readonly replayActions = coalesceCalls(async (): Promise<Failure | null> => {
    const failure = await this.replayDueActions().catch(classifyFailure);
    if (failure !== null || this.deferredActionIds.size > 0) {
      this.retryTimer.scheduleRetry();
    } else {
      this.retryTimer.resetTimer();
    }
    return failure;
  });

  /** Makes the deferred actions due. */
  resetBackoff(): void {
    this.deferredActionIds.clear();
    this.retryTimer.resetTimer();
  }

  /** Resolves once the action is stored, and rejects if SQLite cannot store it. */
  async enqueue(input: ActionInput, actionId = generateUuid()): Promise<void> {
    const action: PendingAction = {
      ...input,
      id: actionId,
      createdAt: new Date().toISOString(),
      attempts: 0,
      lastFailure: null,
      conflicts: [],
    };
    await updateCache(this.context, async transaction => {
      await insertPendingAction(transaction, action);
      return getAffectedTables(action);
    });
    void this.replayActions();
  }

  /** Enqueues, then waits for the outcome as `Reachability.waitForResponse` does. */
  async enqueueAndWait(input: ActionInput, timeoutMs: number): Promise<ActionOutcome | null> {
    const actionId = generateUuid();
    const outcome = new Promise<ActionOutcome>(resolve => {
      this.outcomeListeners.set(actionId, resolve);
    });
    try {
      await this.enqueue(input, actionId);
      return await this.reachability.waitForResponse(outcome, timeoutMs);
    } finally {
      this.outcomeListeners.delete(actionId);
    }
  }

  private async replayDueActions(): Promise<Failure | null> {
    const blockedActions: PendingAction[] = [];
    for (const action of await listPendingActions(this.context.database)) {
      const isDue =
        getActionStatus(action) === 'waiting' &&
        !this.deferredActionIds.has(action.id) &&
        !blockedActions.some(blockedAction => dependsOnAction(action, blockedAction));
      if (!isDue) {
        blockedActions.push(action);
        continue;
      }
      const outcome = await sendAction(this.context.client, action);
      const listener = this.outcomeListeners.get(action.id);
      listener?.(outcome);
      const transientFailure = getTransientFailure(outcome);
      if (transientFailure !== null) {
        return transientFailure;
      }
      await updateCache(this.context, async transaction => [
        ...getAffectedTables(action),
        ...(await saveOutcome(transaction, action, outcome, listener !== undefined)),
      ]);
      if (outcome.status === 'failed') {
        this.deferredActionIds.add(action.id);
      }
      if (outcome.status === 'failed' || outcome.status === 'conflict') {
        blockedActions.push(action);
      }
    }
    return null;
  }
}
