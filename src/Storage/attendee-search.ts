import type { SqlValue } from '../Services/sqlite';
import { PAGE_SIZE, type PageCursor } from './page-cursor';
import {
  type Attendee,
  getAttendeesById,
  listPendingWalkUps,
  type UserCache,
} from './registrations';
import { splitSearchWords } from './search-text';

export interface AttendeeSearch {
  eventId: string;
  query: string;
}

/**
 * Returns the first page, by name, of the event's cached registrations and pending walk-ups that
 * satisfy `condition`. It sees a registration without its pending check-ins and undos.
 */
async function selectAttendees(
  cache: UserCache,
  eventId: string,
  condition: string,
  parameters: SqlValue[],
): Promise<Attendee[]> {
  const walkUps = await listPendingWalkUps(cache, eventId);
  // UNION drops a pending walk-up that has also been downloaded.
  const rows = await cache.database.execute<{ id: string }>(
    `SELECT search_text, id FROM registrations WHERE event_id = ? AND ${condition}
     UNION
     SELECT search_text, id FROM (
       SELECT value ->> 'searchText' AS search_text, value ->> 'id' AS id, value AS record
       FROM json_each(?)
     ) WHERE ${condition}
     ORDER BY search_text, id LIMIT ${PAGE_SIZE}`,
    [eventId, ...parameters, JSON.stringify(walkUps), ...parameters],
  );
  const registrationIds = rows.map(row => row.id);
  const attendeesById = await getAttendeesById(cache, registrationIds);
  return registrationIds.flatMap(id => attendeesById.get(id) ?? []);
}

/** Returns one page, by name, of the attendees whose name or company matches `query`. */
export function searchAttendees(
  cache: UserCache,
  { eventId, query }: AttendeeSearch,
  cursor: PageCursor,
): Promise<Attendee[]> {
  const words = splitSearchWords(query);
  return selectAttendees(
    cache,
    eventId,
    `(search_text, id) > (?, ?) ${'AND instr(search_text, ?) '.repeat(words.length)}`,
    [cursor.searchText, cursor.id, ...words],
  );
}

/** Returns a registration of `contactId` for the event that is not cancelled. */
export async function findAttendeeByContact(
  cache: UserCache,
  eventId: string,
  contactId: string,
): Promise<Attendee | null> {
  const [attendee] = await selectAttendees(
    cache,
    eventId,
    `record ->> 'contactId' = ? AND record ->> 'status' <> 'cancelled'`,
    [contactId],
  );
  return attendee ?? null;
}
