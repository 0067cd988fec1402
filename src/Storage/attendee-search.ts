import type { SqlValue } from '../Services/sqlite';
import { type Attendee, listPendingAttendees, type UserCache } from './registrations';
import { splitSearchWords } from './search-text';

export const ATTENDEE_PAGE_SIZE = 50;

export interface AttendeeSearch {
  eventId: string;
  query: string;
}

/** The sort key of the last attendee on the previous page. */
export type AttendeeCursor = Pick<Attendee, 'searchText' | 'id'>;

/**
 * Runs `sql` over `attendees (id, status, search_text, record)`: the event's cached registrations,
 * with those that have pending actions replaced.
 */
export async function queryAttendees<Row>(
  cache: UserCache,
  eventId: string,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const pendingJson = JSON.stringify(await listPendingAttendees(cache, [eventId]));
  // The casts give both arms one column affinity, which lets SQLite page through the index.
  return cache.database.execute<Row>(
    `WITH attendees AS (
       SELECT id, status, search_text, record FROM registrations
       WHERE event_id = ? AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))
       UNION ALL
       SELECT CAST(value ->> 'id' AS TEXT), CAST(value ->> 'status' AS TEXT),
              CAST(value ->> 'searchText' AS TEXT), CAST(value AS TEXT)
       FROM json_each(?)
     ) ${sql}`,
    [eventId, pendingJson, pendingJson, ...parameters],
  );
}

async function selectAttendees(
  cache: UserCache,
  eventId: string,
  clauses: string,
  parameters: SqlValue[],
): Promise<Attendee[]> {
  const sql = `SELECT search_text, id, record FROM attendees ${clauses}`;
  const rows = await queryAttendees<{ record: string }>(cache, eventId, sql, parameters);
  return rows.map(row => JSON.parse(row.record) as Attendee);
}

/** Returns one page, by name, of the attendees whose name or company matches `query`. */
export function searchAttendees(
  cache: UserCache,
  { eventId, query }: AttendeeSearch,
  cursor: AttendeeCursor,
): Promise<Attendee[]> {
  const words = splitSearchWords(query);
  return selectAttendees(
    cache,
    eventId,
    `WHERE (search_text, id) > (?, ?) ${'AND instr(search_text, ?) '.repeat(words.length)}
     ORDER BY search_text, id LIMIT ${ATTENDEE_PAGE_SIZE}`,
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
    `WHERE status <> 'cancelled' AND record ->> 'contactId' = ? LIMIT 1`,
    [contactId],
  );
  return attendee ?? null;
}
