import { listLocalEvents, type LocalEvent } from '../Storage/events';
import { cacheApi, withSession } from './base-apis';

const eventApi = cacheApi.injectEndpoints({
  endpoints: build => ({
    getEvents: build.query<LocalEvent[], void>({
      queryFn: withSession(listLocalEvents),
      providesTags: ['events', 'registrations'],
    }),
  }),
});

export const { useGetEventsQuery } = eventApi;
