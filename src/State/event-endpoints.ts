import {
  type AttendeeSearch,
  findAttendeeByContact,
  searchAttendees,
} from '../Storage/attendee-search';
import { listLocalEvents, type LocalEvent, readEvent } from '../Storage/events';
import { FIRST_PAGE_CURSOR, getNextCursor, type PageCursor } from '../Storage/page-cursor';
import { type Raffle, type RaffleOptions, readRaffle } from '../Storage/raffle-draws';
import type { Attendee } from '../Storage/registrations';
import {
  checkInByCode,
  checkInById,
  type CheckInResult,
  getWalkUpResult,
  type ResultAttendee,
  type Scan,
  undoCheckIn,
} from '../Sync/events/check-in';
import { type DrawResult, drawWinner } from '../Sync/events/raffle';
import { registerWalkUp, type WalkUpRequest } from '../Sync/events/walk-up';
import { cacheApi, serverApi, withSession } from './base-apis';

export const eventQueryApi = cacheApi.injectEndpoints({
  endpoints: build => ({
    getEvents: build.query<LocalEvent[], void>({
      queryFn: withSession(({ database }) => listLocalEvents(database)),
      providesTags: ['events', 'registrations'],
    }),
    getEvent: build.query<LocalEvent | null, string>({
      queryFn: withSession(({ database }, eventId) => readEvent(database, eventId)),
      providesTags: ['events', 'registrations'],
    }),
    searchAttendees: build.infiniteQuery<Attendee[], AttendeeSearch, PageCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam: getNextCursor,
      },
      queryFn: withSession((session, { queryArg, pageParam }) =>
        searchAttendees(session, queryArg, pageParam),
      ),
      providesTags: ['registrations'],
    }),
    findAttendeeByContact: build.query<Attendee | null, { eventId: string; contactId: string }>({
      queryFn: withSession((session, { eventId, contactId }) =>
        findAttendeeByContact(session, eventId, contactId),
      ),
      providesTags: ['registrations'],
    }),
    getRaffle: build.query<Raffle, RaffleOptions>({
      queryFn: withSession(readRaffle),
      providesTags: ['registrations', 'raffle_draws'],
    }),
  }),
});

export const eventMutationApi = serverApi.injectEndpoints({
  endpoints: build => ({
    checkInByCode: build.mutation<CheckInResult, Scan>({
      queryFn: withSession(checkInByCode),
    }),
    checkInById: build.mutation<CheckInResult, string>({
      queryFn: withSession(checkInById),
    }),
    undoCheckIn: build.mutation<CheckInResult, ResultAttendee>({
      queryFn: withSession(undoCheckIn),
    }),
    getWalkUpResult: build.mutation<CheckInResult, string>({
      queryFn: withSession(getWalkUpResult),
    }),
    registerWalkUp: build.mutation<Attendee['status'], WalkUpRequest>({
      queryFn: withSession(registerWalkUp),
    }),
    drawWinner: build.mutation<DrawResult | null, RaffleOptions>({
      queryFn: withSession(drawWinner),
    }),
  }),
});

export const {
  useGetEventsQuery,
  useGetEventQuery,
  useSearchAttendeesInfiniteQuery,
  useFindAttendeeByContactQuery,
  useGetRaffleQuery,
} = eventQueryApi;

export const {
  useCheckInByCodeMutation,
  useCheckInByIdMutation,
  useUndoCheckInMutation,
  useGetWalkUpResultMutation,
  useRegisterWalkUpMutation,
  useDrawWinnerMutation,
} = eventMutationApi;
