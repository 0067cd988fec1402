import type { Registration, StaffUser } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { ATTENDEE_ACTIONS, type AttendeeAction } from './attendee-actions';
import { selectRecords } from './cached-records';
import type { PendingAction } from './pending-action';
import { listPendingActions } from './pending-actions';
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

/** Returns the values that the server will store if it accepts `action`. */
function buildCheckInFields(
  { kind, payload, createdAt }: AttendeeAction,
  staffUser: StaffUser,
): CheckInFields {
  if (kind === 'checkInUndo') {
    return NOT_CHECKED_IN;
  }
  return {
    status: 'checked_in',
    // The server uses a free walk-up's registration id as its `checkInId`.
    checkInId: kind === 'walkUp' ? payload.registrationId : payload.checkInId,
    checkedInAt: createdAt,
    checkedInBy: staffUser.id,
    checkedInByName: staffUser.displayName,
  };
}

function buildWalkUpAttendee(action: PendingAction<'walkUp'>, staffUser: StaffUser): Attendee {
  const { eventId, registrationId, fields } = action.payload;
  return {
    ...fields,
    ...buildCheckInFields(action, staffUser),
    id: registrationId,
    eventId,
    walkUp: true,
    searchText: buildRegistrationSearchText(fields),
  };
}

export async function getAttendeesById(
  { database, staffUser }: UserCache,
  registrationIds: string[],
): Promise<Map<string, Attendee>> {
  const parameters = [JSON.stringify(registrationIds)];
  const actionRows = await database.execute<{ record: string; isEffective: 0 | 1 }>(
    `SELECT record, is_effective AS isEffective FROM ${ATTENDEE_ACTIONS}
     WHERE registration_id IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    parameters,
  );
  const cachedAttendees = await selectRecords<Attendee>(
    database,
    'registrations',
    'WHERE id IN (SELECT value FROM json_each(?))',
    parameters,
  );
  const attendeesById = new Map(cachedAttendees.map(attendee => [attendee.id, attendee]));
  for (const { record, isEffective } of actionRows) {
    const action = JSON.parse(record) as AttendeeAction;
    let attendee = attendeesById.get(action.payload.registrationId);
    if (action.kind === 'walkUp') {
      attendee ??= buildWalkUpAttendee(action, staffUser);
    }
    if (attendee !== undefined) {
      const changes = isEffective ? buildCheckInFields(action, staffUser) : {};
      attendeesById.set(attendee.id, { ...attendee, ...changes, isPending: true });
    }
  }
  return attendeesById;
}

export async function getAttendee(cache: UserCache, registrationId: string): Promise<Attendee> {
  const attendee = (await getAttendeesById(cache, [registrationId])).get(registrationId);
  if (attendee === undefined) {
    throw new Error(`Registration ${registrationId} is not in the cache`);
  }
  return attendee;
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
  return row ? getAttendee(cache, row.id) : null;
}

/** Returns the event's queued walk-ups, without their later actions. */
export async function listPendingWalkUps(
  { database, staffUser }: UserCache,
  eventId: string,
): Promise<Attendee[]> {
  const actions = await listPendingActions(database, ['walkUp']);
  return actions
    .filter(action => action.payload.eventId === eventId)
    .map(action => buildWalkUpAttendee(action, staffUser));
}
