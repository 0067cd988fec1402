import { deleteNotice, listNotices, type Notice } from '../Storage/notices';
import { getQueueCounts, type QueueCounts } from '../Storage/pending-actions';
import {
  type ConflictResolution,
  discardAction,
  resolveConflict,
  retryAction,
} from '../Sync/action-decisions';
import { updateCache } from '../Sync/cache-updates';
import { cacheApi, withSession } from './base-apis';
import { listActionSummaries, type PendingActionSummary } from './pending-action-summaries';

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
    getConflictedEdit: build.query<PendingActionSummary | null, string>({
      queryFn: withSession(async ({ database }, contactId) => {
        const actions = await listActionSummaries(database);
        return (
          actions.find(action => action.status === 'conflict' && action.contactId === contactId) ??
          null
        );
      }),
      // Every change to an edit invalidates this tag, and a check-in does not.
      providesTags: ['contacts'],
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
  useGetConflictedEditQuery,
  useGetNoticesQuery,
  useResolveConflictMutation,
  useRetryActionMutation,
  useDiscardActionMutation,
  useDismissNoticeMutation,
} = queueApi;
