import {
  ATTENDEE_PAGE_SIZE,
  type AttendeeCursor,
  type AttendeeSearch,
  findAttendeeByContact,
  searchAttendees,
} from '../Storage/attendee-search';
import { listLocalEvents, type LocalEvent, readEvent } from '../Storage/events';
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

function getNextCursor(page: Attendee[]): AttendeeCursor | undefined {
  return page[ATTENDEE_PAGE_SIZE - 1];
}

const eventQueryApi = cacheApi.injectEndpoints({
  endpoints: build => ({
    getEvents: build.query<LocalEvent[], void>({
      queryFn: withSession(listLocalEvents),
      providesTags: ['events', 'registrations'],
    }),
    getEvent: build.query<LocalEvent | null, string>({
      queryFn: withSession(readEvent),
      providesTags: ['events', 'registrations'],
    }),
    searchAttendees: build.infiniteQuery<Attendee[], AttendeeSearch, AttendeeCursor>({
      infiniteQueryOptions: {
        initialPageParam: { searchText: '', id: '' },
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

const eventMutationApi = serverApi.injectEndpoints({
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
