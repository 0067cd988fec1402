import { classifyFailure, type Failure } from '../Api/failure';
import { completeDownload } from '../Storage/downloads';
import { downloadProfile, downloadTasks, type ProfileContext } from './account-downloads';
import type { ActionQueue } from './action-queue';
import { type BackoffTimer, createBackoffTimer } from './backoff-timer';
import { updateCache } from './cache-updates';
import { coalesceCalls } from './coalesce-calls';
import { downloadContactChanges } from './contact-downloads';
import { downloadCurrentEvents } from './event-downloads';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** The progress of a contact download that spans several pages; otherwise null. */
  downloadedContactCount: number | null;
  lastSyncedAt: string | null;
}

/** Runs full syncs (upload, then download) one at a time, and repeats a failed one with backoff. */
export class SyncScheduler {
  private readonly retryTimer: BackoffTimer;

  constructor(
    private readonly context: ProfileContext,
    private readonly queue: ActionQueue,
    private readonly onStatusChange: (changes: Partial<SyncStatus>) => void,
  ) {
    this.retryTimer = createBackoffTimer(context.signal, () => void this.runSync());
  }

  /** Syncs without waiting for any backoff. Resolves to the failure, or to null on success. */
  syncNow(): Promise<Failure | null> {
    this.retryTimer.resetTimer();
    this.queue.resetBackoff();
    return this.runSync();
  }

  scheduleSync(): void {
    this.retryTimer.scheduleRetry();
  }

  private readonly runSync = coalesceCalls(async (): Promise<Failure | null> => {
    this.onStatusChange({ isSyncing: true });
    const uploadFailure = await this.queue.replayActions();
    const failure =
      uploadFailure?.kind === 'unreachable'
        ? uploadFailure
        : await this.downloadAll().then(() => null, classifyFailure);
    if (failure === null) {
      this.retryTimer.resetDelay();
    } else {
      this.retryTimer.scheduleRetry();
    }
    this.onStatusChange({ isSyncing: false, downloadedContactCount: null });
    return failure ?? uploadFailure;
  });

  private async downloadAll(): Promise<void> {
    const { context } = this;
    // They run together, so that today's attendees never wait for a long contact download.
    const downloads = [
      downloadProfile(context),
      downloadTasks(context),
      downloadCurrentEvents(context),
      downloadContactChanges(context, downloadedContactCount => {
        this.onStatusChange({ downloadedContactCount });
      }),
    ];
    // The first failure is thrown only after the others have ended, so a retry cannot overlap them.
    await Promise.allSettled(downloads);
    await Promise.all(downloads);
    await updateCache(context, async transaction => {
      await completeDownload(transaction, 'all');
      return [];
    });
    this.onStatusChange({ lastSyncedAt: new Date().toISOString() });
  }
}
