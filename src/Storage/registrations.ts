import type { Registration, StaffUser } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import type { PendingAction } from './pending-action';
import { buildRegistrationSearchText } from './search-text';

/** A registration with the pending actions applied. */
export interface Attendee extends Omit<Registration, 'qrCode' | 'updatedAt'> {
  searchText: string;
  /** True while an action on this registration waits for the server. */
  isPending?: boolean;
}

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

export async function hasCachedPayment(
  executor: SqlExecutor,
  registrationId: string,
): Promise<boolean> {
  const rows = await executor.execute<{ id: string }>(
    "SELECT id FROM transactions WHERE record ->> 'registrationId' = ? LIMIT 1",
    [registrationId],
  );
  return rows.length > 0;
}
