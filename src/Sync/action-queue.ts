import { v4 as generateUuid } from 'uuid';

import { classifyFailure, type Failure, isTransientFailure } from '../Api/failure';
import { type ActionInput, getActionStatus, type PendingAction } from '../Storage/pending-action';
import { insertPendingAction, listActionPage } from '../Storage/pending-actions';
import { BlockedActions, getAffectedTables } from './action-dependencies';
import { type ActionOutcome, saveOutcome, sendAction } from './action-outcome';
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
  /** True from a missed deadline or an interrupted replay until a replay reaches the queue's end. */
  private hasBacklog = false;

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
    this.hasBacklog = failure !== null;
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

  /**
   * Enqueues, then waits for the outcome as `Reachability.waitForResponse` does. Behind a backlog
   * the outcome cannot arrive in time, so it resolves to null without waiting.
   */
  async enqueueAndWait(input: ActionInput, timeoutMs: number): Promise<ActionOutcome | null> {
    const actionId = generateUuid();
    const response = new Promise<ActionOutcome>(resolve => {
      this.outcomeListeners.set(actionId, resolve);
    });
    try {
      await this.enqueue(input, actionId);
      if (this.hasBacklog) {
        return null;
      }
      const outcome = await this.reachability.waitForResponse(response, timeoutMs);
      if (outcome === null) {
        this.hasBacklog = true;
      }
      return outcome;
    } finally {
      this.outcomeListeners.delete(actionId);
    }
  }

  /** Reads a page at a time, so a replay that fails at once costs the same for any backlog. */
  private async replayDueActions(): Promise<Failure | null> {
    const blockedActions = new BlockedActions();
    let lastSequence = 0;
    for (;;) {
      const page = await listActionPage(this.context.database, lastSequence);
      if (page.length === 0) {
        return null;
      }
      for (const { sequence, action } of page) {
        const transientFailure = await this.replayAction(action, blockedActions);
        if (transientFailure !== null) {
          return transientFailure;
        }
        lastSequence = sequence;
      }
    }
  }

  /**
   * Sends `action` if it is due, and adds it to `blockedActions` if it stays queued. Resolves to
   * the transient failure that ends the replay, or to null.
   */
  private async replayAction(
    action: PendingAction,
    blockedActions: BlockedActions,
  ): Promise<Failure | null> {
    const isDue =
      getActionStatus(action) === 'waiting' &&
      !this.deferredActionIds.has(action.id) &&
      !blockedActions.blocksAction(action);
    if (!isDue) {
      blockedActions.addAction(action);
      return null;
    }
    const outcome = await sendAction(this.context.client, action);
    const listener = this.outcomeListeners.get(action.id);
    listener?.(outcome);
    if (outcome.status === 'failed' && isTransientFailure(outcome.failure)) {
      return outcome.failure;
    }
    await updateCache(this.context, async transaction => [
      ...getAffectedTables(action),
      ...(await saveOutcome(transaction, action, outcome, listener !== undefined)),
    ]);
    if (outcome.status === 'failed') {
      this.deferredActionIds.add(action.id);
    }
    if (outcome.status === 'failed' || outcome.status === 'conflict') {
      blockedActions.addAction(action);
    }
    return null;
  }
}
