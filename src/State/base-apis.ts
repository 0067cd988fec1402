import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { classifyFailure, type Failure } from '../Api/failure';
import { OBSERVED_TABLES } from '../Storage/database';
import { getSession, type Session, type ThunkExtra } from './session';

/**
 * Endpoints that wait only for SQLite. A query provides the tables that it reads as its tags, and
 * the session invalidates a table's tag when the table or a pending action on it changes.
 */
export const cacheApi = createApi({
  reducerPath: 'cacheApi',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: OBSERVED_TABLES,
  endpoints: () => ({}),
});

/**
 * Endpoints that wait for the network. They are separate because RTK Query delays an API's
 * invalidations while any of its requests is pending, which here can last 15 seconds.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery<Failure>(),
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

type QueryFunction<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

/** Returns a `queryFn` that calls `run` with the session, and reports a rejection as a `Failure`. */
export function withSession<Argument, Result>(
  run: (session: Session, argument: Argument) => Promise<Result>,
): QueryFunction<Argument, Result> {
  return async (argument, api) => {
    try {
      const result = await run(getSession(api.extra as ThunkExtra), argument);
      // RTK Query rejects `data: undefined`, which is what an endpoint without a result produces.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: classifyFailure(error) };
    }
  };
}
