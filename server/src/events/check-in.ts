import { assertContactExists } from '../contacts/contact-queries.js';
import type { TenantWrite } from '../database/tenant-write.js';
import { ApiError, createValidationError } from '../http/errors.js';
import { getTenant } from '../tenants/tenant-queries.js';
import { getTicketType } from './event-queries.js';
import {
  clearCheckIn,
  getRegistration,
  insertWalkUp,
  markCheckedIn,
} from './registration-queries.js';
import {
  CHECK_IN_ERROR_CODES,
  type NewCheckIn,
  type NewWalkUp,
  type Registration,
} from './registration-schemas.js';

/** Repeating a check-in with the same `checkInId` succeeds and changes nothing. */
export async function checkInRegistration(
  write: TenantWrite,
  staffUserId: string,
  registrationId: string,
  checkIn: NewCheckIn,
): Promise<Registration> {
  const registration = await getRegistration(write.client, write.tenantId, registrationId);
  if (registration.checkInId === checkIn.checkInId) {
    return registration;
  }
  if (registration.status !== 'registered') {
    const message = `Registration ${registrationId} is in status ${registration.status}`;
    throw new ApiError(CHECK_IN_ERROR_CODES[registration.status], message, { registration });
  }
  return markCheckedIn(write, staffUserId, registrationId, checkIn);
}

export async function undoCheckIn(
  write: TenantWrite,
  registrationId: string,
  checkInId: string | undefined,
): Promise<Registration> {
  const registration = await getRegistration(write.client, write.tenantId, registrationId);
  const isAnotherCheckIn = checkInId !== undefined && checkInId !== registration.checkInId;
  if (registration.status !== 'checked_in' || isAnotherCheckIn) {
    return registration;
  }
  return clearCheckIn(write, registrationId);
}

export async function registerWalkUp(
  write: TenantWrite,
  staffUserId: string,
  eventId: string,
  walkUp: NewWalkUp,
): Promise<Registration> {
  const { client, tenantId } = write;
  const { priceCents } = await getTicketType(client, tenantId, eventId, walkUp.ticketTypeId);
  await assertContactExists(write, walkUp.contactId);
  if (priceCents === null) {
    throw createValidationError('ticketTypeId', 'A ticket type without a price cannot be sold');
  }
  if (priceCents > 0 && !(await getTenant(client, tenantId)).paymentsEnabled) {
    throw new ApiError('payments_disabled', 'A priced ticket requires paymentsEnabled');
  }

  const registration = await insertWalkUp(write, eventId, walkUp);
  if (priceCents > 0) {
    return registration;
  }
  // A phone that is offline knows only the registration's id, and needs a checkInId to undo.
  const checkIn = { checkInId: registration.id, elapsedMs: walkUp.elapsedMs };
  return markCheckedIn(write, staffUserId, registration.id, checkIn);
}
