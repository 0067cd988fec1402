import type { Failure } from '../Api/failure';
import { downloadTasks } from '../Sync/account-downloads';
import { downloadContactMatches, downloadContactRecord } from '../Sync/contact-downloads';
import {
  downloadCurrentEvents,
  downloadRaffleDraws,
  downloadRegistrations,
} from '../Sync/event-downloads';
import { serverApi, withSession } from './base-apis';

/** These queries have no result: each writes SQLite, which refreshes the `cacheApi` queries. */
export const downloadApi = serverApi.injectEndpoints({
  endpoints: build => ({
    downloadContactMatches: build.query<void, string>({
      queryFn: withSession(downloadContactMatches),
    }),
    downloadContactRecord: build.query<void, string>({
      queryFn: withSession(downloadContactRecord),
    }),
    downloadTasks: build.query<void, void>({
      queryFn: withSession(downloadTasks),
    }),
    downloadEvents: build.query<void, void>({
      queryFn: withSession(downloadCurrentEvents),
    }),
    downloadRegistrations: build.query<void, string>({
      queryFn: withSession(downloadRegistrations),
    }),
    downloadRaffleDraws: build.query<void, string>({
      queryFn: withSession(downloadRaffleDraws),
    }),
    syncNow: build.mutation<Failure | null, void>({
      queryFn: withSession(({ syncScheduler }) => syncScheduler.syncNow()),
    }),
  }),
});

export const {
  useDownloadContactMatchesQuery,
  useDownloadContactRecordQuery,
  useDownloadTasksQuery,
  useDownloadEventsQuery,
  useDownloadRegistrationsQuery,
  useDownloadRaffleDrawsQuery,
  useSyncNowMutation,
} = downloadApi;
