import { getDownloadState } from '../../Storage/downloads';
import { listMembershipAlerts, type MembershipAlert } from '../../Storage/membership-alerts';
import { type Attendee, findAttendeeByCode, getAttendee } from '../../Storage/registrations';
import { hasRegistrationTransaction } from '../../Storage/transactions';
import { buildCheckIn, buildCheckInUndo } from '../action-builders';
import { downloadRegistrations } from '../event-downloads';
import type { EventSession } from './event-session';

/** How long a result waits for the server, over all of its requests, before the cache decides. */
const DECISION_TIMEOUT_MS = 1000;

export type ResultAttendee = Omit<Attendee, 'searchText'>;

/** The reason for a refusal is `attendee.status`. */
type AttendeeResult =
  | { kind: 'admitted'; attendee: ResultAttendee; alerts: MembershipAlert[] }
  | { kind: 'refused' | 'undone'; attendee: ResultAttendee };

export interface UnknownCodeResult {
  kind: 'unknownCode';
  /** True if the registrations could not be refreshed for this scan. */
  isListStale: boolean;
  /** Null if the first download has not completed. */
  listUpdatedAt: string | null;
}

export type CheckInResult = AttendeeResult | UnknownCodeResult;

export interface Scan {
  eventId: string;
  code: string;
}

/** Resolves to whether the download completed within `DECISION_TIMEOUT_MS`. */
async function refreshRegistrations(session: EventSession, eventId: string): Promise<boolean> {
  const download = downloadRegistrations(session, eventId).then(() => true);
  return (await session.reachability.waitForResponse(download, DECISION_TIMEOUT_MS)) ?? false;
}

async function buildAdmission(
  { database }: EventSession,
  attendee: ResultAttendee,
): Promise<AttendeeResult> {
  const { contactId } = attendee;
  const alerts = contactId === null ? [] : await listMembershipAlerts(database, contactId);
  return { kind: 'admitted', attendee, alerts };
}

/** Stores an admission before waiting, so that it survives a lost response or a killed app. */
async function decideCheckIn(
  session: EventSession,
  attendee: Attendee,
  timeoutMs: number,
): Promise<AttendeeResult> {
  if (attendee.status !== 'registered') {
    return { kind: 'refused', attendee };
  }
  const action = buildCheckIn(attendee);
  const outcome = await session.queue.enqueueAndWait(action, timeoutMs);
  if (outcome?.status === 'refused') {
    return { kind: 'refused', attendee: outcome.registration };
  }
  const { checkInId } = action.payload;
  return buildAdmission(session, { ...attendee, status: 'checked_in', checkInId });
}

export async function checkInById(
  session: EventSession,
  registrationId: string,
): Promise<AttendeeResult> {
  return decideCheckIn(session, await getAttendee(session, registrationId), DECISION_TIMEOUT_MS);
}

export async function checkInByCode(
  session: EventSession,
  { eventId, code }: Scan,
): Promise<CheckInResult> {
  const deadline = Date.now() + DECISION_TIMEOUT_MS;
  // Imports trim each code, and some QR generators append a line break.
  const qrCode = code.trim();
  let attendee = await findAttendeeByCode(session, eventId, qrCode);
  if (attendee === null) {
    const isRefreshed = await refreshRegistrations(session, eventId);
    attendee = await findAttendeeByCode(session, eventId, qrCode);
    if (attendee === null) {
      const { completedAt } = await getDownloadState(session.database, `registrations/${eventId}`);
      return { kind: 'unknownCode', isListStale: !isRefreshed, listUpdatedAt: completedAt };
    }
  }
  return decideCheckIn(session, attendee, Math.max(0, deadline - Date.now()));
}

/** Undoes `attendee.checkInId` only, so that a colleague's check-in of the same ticket stands. */
export async function undoCheckIn(
  session: EventSession,
  attendee: ResultAttendee,
): Promise<AttendeeResult> {
  if (attendee.checkInId === null) {
    throw new Error(`Registration ${attendee.id} has no checkInId to undo`);
  }
  await session.queue.enqueue(buildCheckInUndo(attendee, attendee.checkInId));
  const updatedAttendee = await getAttendee(session, attendee.id);
  const kind = updatedAttendee.status === 'registered' ? 'undone' : 'refused';
  return { kind, attendee: updatedAttendee };
}

/** Returns the result of a walk-up that was just registered, paid for or left unpaid. */
export async function getWalkUpResult(
  session: EventSession,
  registrationId: string,
): Promise<AttendeeResult> {
  let attendee = await getAttendee(session, registrationId);
  if (attendee.status === 'pending_payment') {
    await refreshRegistrations(session, attendee.eventId);
    attendee = await getAttendee(session, registrationId);
  }
  // The server writes a transaction and its check-in together, so either one proves the other.
  const isAdmitted =
    attendee.status === 'checked_in' ||
    (attendee.status === 'pending_payment' &&
      (await hasRegistrationTransaction(session.database, registrationId)));
  return isAdmitted ? buildAdmission(session, attendee) : { kind: 'refused', attendee };
}
