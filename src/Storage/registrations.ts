import type { Registration, StaffUser } from '../Api/generated';
import type { SqlExecutor, SqlValue } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import type { PendingAction } from './pending-action';
import { buildRegistrationSearchText, splitSearchWords } from './search-text';

export const ATTENDEE_PAGE_SIZE = 50;

/** A registration with the pending actions applied. */
export interface Attendee extends Omit<Registration, 'qrCode' | 'updatedAt'> {
  searchText: string;
  /** True while an action on this registration waits for the server. */
  isPending?: boolean;
}

/** The sort key of the last attendee on the previous page. */
export type AttendeeCursor = Pick<Attendee, 'searchText' | 'id'>;

/** A database and its owner, who is the author of its pending check-ins. */
export interface UserCache {
  database: SqlExecutor;
  staffUser: StaffUser;
}

type AttendeeAction = PendingAction<'checkIn' | 'checkInUndo' | 'walkUp'>;
type CheckInFields = Pick<
  Attendee,
  'status' | 'checkInId' | 'checkedInAt' | 'checkedInBy' | 'checkedInByName'
>;

const NOT_CHECKED_IN: CheckInFields = {
  status: 'registered',
  checkInId: null,
  checkedInAt: null,
  checkedInBy: null,
  checkedInByName: null,
};

function buildCheckInFields(
  checkInId: string,
  checkedInAt: string,
  staffUser: StaffUser,
): CheckInFields {
  return {
    status: 'checked_in',
    checkInId,
    checkedInAt,
    checkedInBy: staffUser.id,
    checkedInByName: staffUser.displayName,
  };
}

function buildWalkUpAttendee(action: PendingAction<'walkUp'>, staffUser: StaffUser): Attendee {
  const { eventId, registrationId, fields } = action.payload;
  return {
    ...fields,
    // The server uses a free walk-up's registration id as its `checkInId`.
    ...buildCheckInFields(registrationId, action.createdAt, staffUser),
    id: registrationId,
    eventId,
    walkUp: true,
    searchText: buildRegistrationSearchText(fields),
  };
}

/** Applies `action` as the server will: an action that it would refuse or ignore changes nothing. */
function applyAction(
  attendee: Attendee | undefined,
  action: AttendeeAction,
  staffUser: StaffUser,
): Attendee | undefined {
  switch (action.kind) {
    case 'walkUp':
      return attendee ?? buildWalkUpAttendee(action, staffUser);
    case 'checkIn':
      return attendee?.status === 'registered'
        ? {
            ...attendee,
            ...buildCheckInFields(action.payload.checkInId, action.createdAt, staffUser),
          }
        : attendee;
    case 'checkInUndo':
      return attendee?.checkInId === action.payload.checkInId
        ? { ...attendee, ...NOT_CHECKED_IN }
        : attendee;
  }
}

function selectActions(
  database: SqlExecutor,
  payloadField: 'eventId' | 'registrationId',
  ids: string[],
): Promise<AttendeeAction[]> {
  return selectRecords(
    database,
    'pending_actions',
    `WHERE kind IN ('checkIn', 'checkInUndo', 'walkUp')
       AND record ->> '$.payload.${payloadField}' IN (SELECT value FROM json_each(?))
     ORDER BY sequence`,
    [JSON.stringify(ids)],
  );
}

async function readWithActions(
  { database, staffUser }: UserCache,
  registrationIds: string[],
  actions: AttendeeAction[],
): Promise<Map<string, Attendee>> {
  const cachedAttendees = await selectRecords<Attendee>(
    database,
    'registrations',
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(registrationIds)],
  );
  const attendeesById = new Map(cachedAttendees.map(attendee => [attendee.id, attendee]));
  for (const action of actions) {
    const attendee = applyAction(
      attendeesById.get(action.payload.registrationId),
      action,
      staffUser,
    );
    if (attendee) {
      attendeesById.set(attendee.id, { ...attendee, isPending: true });
    }
  }
  return attendeesById;
}

export async function getAttendeesById(
  cache: UserCache,
  registrationIds: string[],
): Promise<Map<string, Attendee>> {
  const actions = await selectActions(cache.database, 'registrationId', registrationIds);
  return readWithActions(cache, registrationIds, actions);
}

export async function readAttendee(
  cache: UserCache,
  registrationId: string,
): Promise<Attendee | null> {
  const attendeesById = await getAttendeesById(cache, [registrationId]);
  return attendeesById.get(registrationId) ?? null;
}

export async function findAttendeeByCode(
  cache: UserCache,
  eventId: string,
  qrCode: string,
): Promise<Attendee | null> {
  const [row] = await cache.database.execute<{ id: string }>(
    'SELECT id FROM registrations WHERE event_id = ? AND qr_code = ?',
    [eventId, qrCode],
  );
  return row ? readAttendee(cache, row.id) : null;
}

/** Returns the attendees of `eventIds` that a pending action creates or changes. */
export async function listPendingAttendees(
  cache: UserCache,
  eventIds: string[],
): Promise<Attendee[]> {
  const actions = await selectActions(cache.database, 'eventId', eventIds);
  const registrationIds = actions.map(action => action.payload.registrationId);
  const attendeesById = await readWithActions(cache, registrationIds, actions);
  return [...attendeesById.values()];
}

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
  eventId: string,
  query: string,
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
