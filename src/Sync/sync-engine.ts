import { createSessionClient, type HttpServices } from '../Api/client';
import type { StoredTokens } from '../Api/stored-tokens';
import type { AppServices } from '../Services/app-services';
import type { ProfileContext } from './account-downloads';
import { ActionQueue } from './action-queue';
import { Reachability } from './reachability';
import { SyncScheduler, type SyncStatus } from './sync-scheduler';

interface SyncEngineOptions extends Omit<ProfileContext, 'client' | 'signal'> {
  services: HttpServices & Pick<AppServices, 'connectivity'>;
  tokens: StoredTokens;
  onStatusChange: (changes: Partial<SyncStatus>) => void;
  onRefreshRejected: () => void;
}

/** One staff user's connection between SQLite and the server. */
export interface SyncEngine extends ProfileContext {
  queue: ActionQueue;
  reachability: Reachability;
  syncScheduler: SyncScheduler;
  /** Cancels every request and timer. The database stays open. */
  stopSyncing(): void;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { services, database, tokens, onRefreshRejected } = options;
  const abortController = new AbortController();
  const { signal } = abortController;

  /** Work that finishes after the session has ended must not reach the next user's state. */
  function ignoreAfterStop<Value>(listener: (value: Value) => void): (value: Value) => void {
    return value => {
      if (!signal.aborted) {
        listener(value);
      }
    };
  }
  const onCacheChange = ignoreAfterStop(options.onCacheChange);
  const onProfileChange = ignoreAfterStop(options.onProfileChange);
  const onStatusChange = ignoreAfterStop(options.onStatusChange);

  const reachability = new Reachability(isOnline => {
    onStatusChange({ isOnline });
    if (isOnline) {
      void queue.replayActions();
    }
  });
  const client = createSessionClient({
    services,
    tokens,
    signal,
    onRefreshRejected,
    onReachability(isServerReachable) {
      reachability.reportRequestOutcome(isServerReachable);
      // Wi-Fi that regains internet raises no connectivity event, so a sync has to find out.
      if (!isServerReachable) {
        syncScheduler.scheduleSync();
      }
    },
  });
  const context = { database, client, signal, onCacheChange, onProfileChange };
  const queue: ActionQueue = new ActionQueue(context, reachability);
  const syncScheduler: SyncScheduler = new SyncScheduler(context, queue, onStatusChange);

  const unsubscribe = services.connectivity.subscribe(isConnected => {
    const hasReconnected = reachability.reportConnectivity(isConnected);
    if (hasReconnected) {
      void syncScheduler.syncNow();
    }
  });

  function stopSyncing(): void {
    unsubscribe();
    abortController.abort();
  }

  return { ...context, queue, reachability, syncScheduler, stopSyncing };
}
