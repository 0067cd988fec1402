import type { SqlExecutor } from '../Services/sqlite';
import { deleteNotice, listNotices, type Notice } from '../Storage/notices';
import { getActionStatus } from '../Storage/pending-action';
import { listPendingActions } from '../Storage/pending-actions';
import {
  type ConflictResolution,
  discardAction,
  resolveConflict,
  retryAction,
} from '../Sync/action-decisions';
import { updateCache } from '../Sync/cache-updates';
import { cacheApi, withSession } from './base-apis';
import { listActionSummaries, type PendingActionSummary } from './pending-action-summaries';

interface QueueCounts {
  pendingCount: number;
  /** Flagged actions, conflicts and notices. */
  attentionCount: number;
}

async function getQueueCounts(executor: SqlExecutor): Promise<QueueCounts> {
  const actions = await listPendingActions(executor);
  const notices = await listNotices(executor);
  const stoppedActions = actions.filter(action => getActionStatus(action) !== 'waiting');
  return { pendingCount: actions.length, attentionCount: stoppedActions.length + notices.length };
}

export const queueApi = cacheApi.injectEndpoints({
  endpoints: build => ({
    getQueueCounts: build.query<QueueCounts, void>({
      queryFn: withSession(({ database }) => getQueueCounts(database)),
      providesTags: ['pending_actions', 'notices'],
    }),
    getPendingActions: build.query<PendingActionSummary[], void>({
      queryFn: withSession(({ database }) => listActionSummaries(database)),
      providesTags: ['pending_actions', 'contacts', 'tasks'],
    }),
    getNotices: build.query<Notice[], void>({
      queryFn: withSession(({ database }) => listNotices(database)),
      providesTags: ['notices'],
    }),
    resolveConflict: build.mutation<void, ConflictResolution>({
      queryFn: withSession(resolveConflict),
    }),
    retryAction: build.mutation<void, string>({
      queryFn: withSession(retryAction),
    }),
    discardAction: build.mutation<void, string>({
      queryFn: withSession(discardAction),
    }),
    dismissNotice: build.mutation<void, string>({
      queryFn: withSession((session, noticeId) =>
        updateCache(session, async transaction => {
          await deleteNotice(transaction, noticeId);
          return ['notices'];
        }),
      ),
    }),
  }),
});

export const {
  useGetQueueCountsQuery,
  useGetPendingActionsQuery,
  useGetNoticesQuery,
  useResolveConflictMutation,
  useRetryActionMutation,
  useDiscardActionMutation,
  useDismissNoticeMutation,
} = queueApi;
