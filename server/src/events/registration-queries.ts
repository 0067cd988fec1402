import { randomBytes, randomUUID } from 'node:crypto';
import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../database/queries.js';
import { getActionTime, type TenantWrite } from '../database/tenant-write.js';
import type { FeedPosition } from '../http/change-feed.js';
import { requireRecord } from '../http/errors.js';
import { selectStaffName } from '../tenants/tenant-queries.js';
import type { NewCheckIn, NewWalkUp, Registration } from './registration-schemas.js';

const REGISTRATION_COLUMNS = `
  id, event_id AS "eventId", contact_id AS "contactId", name, company, email,
  ticket_type_id AS "ticketTypeId", qr_code AS "qrCode", status, check_in_id AS "checkInId",
  checked_in_at AS "checkedInAt", checked_in_by AS "checkedInBy", walk_up AS "walkUp",
  updated_at AS "updatedAt",
  ${selectStaffName('registrations', 'checked_in_by')} AS "checkedInByName"`;

export function generateTicketCode(): string {
  return randomBytes(12).toString('hex').toUpperCase();
}

/** Throws `not_found` if the tenant has no such registration. */
export async function getRegistration(
  database: Queryable,
  tenantId: string,
  registrationId: string,
): Promise<Registration> {
  const registration = await queryOptionalRow<Registration>(
    database,
    {
      name: 'get-registration',
      text: `SELECT ${REGISTRATION_COLUMNS} FROM registrations WHERE tenant_id = $1 AND id = $2`,
    },
    [tenantId, registrationId],
  );
  return requireRecord(registration, 'Registration', registrationId);
}

export function listChangedRegistrations(
  database: Queryable,
  tenantId: string,
  eventId: string,
  after: FeedPosition,
  limit: number,
): Promise<Registration[]> {
  return queryRows(
    database,
    `SELECT ${REGISTRATION_COLUMNS} FROM registrations
     WHERE tenant_id = $1 AND event_id = $2 AND (updated_at, id) > ($3, $4)
     ORDER BY updated_at, id
     LIMIT $5`,
    [tenantId, eventId, after.updatedAt, after.id, limit],
  );
}

/** Inserts the walk-up in status `pending_payment`. */
export function insertWalkUp(
  write: TenantWrite,
  eventId: string,
  walkUp: NewWalkUp,
): Promise<Registration> {
  const { client, tenantId, writeTime } = write;
  const { id = randomUUID(), contactId, name, company, email, ticketTypeId } = walkUp;
  const qrCode = generateTicketCode();
  return queryRow(
    client,
    `INSERT INTO registrations (tenant_id, id, event_id, contact_id, name, company, email,
       ticket_type_id, qr_code, updated_at, status, walk_up)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, 'pending_payment', true)
     RETURNING ${REGISTRATION_COLUMNS}`,
    [tenantId, id, eventId, contactId, name, company, email, ticketTypeId, qrCode, writeTime],
  );
}

/** Writes the check-in whatever the registration's status, which the caller has checked. */
export function markCheckedIn(
  write: TenantWrite,
  staffUserId: string,
  registrationId: string,
  { checkInId = randomUUID(), elapsedMs }: NewCheckIn = {},
): Promise<Registration> {
  const { client, tenantId, writeTime } = write;
  return queryRow(
    client,
    {
      name: 'mark-checked-in',
      text: `UPDATE registrations
             SET status = 'checked_in', check_in_id = $3, checked_in_at = $4, checked_in_by = $5,
               updated_at = $6
             WHERE tenant_id = $1 AND id = $2
             RETURNING ${REGISTRATION_COLUMNS}`,
    },
    [tenantId, registrationId, checkInId, getActionTime(write, elapsedMs), staffUserId, writeTime],
  );
}

export function clearCheckIn(write: TenantWrite, registrationId: string): Promise<Registration> {
  return queryRow(
    write.client,
    `UPDATE registrations
     SET status = 'registered', check_in_id = NULL, checked_in_at = NULL, checked_in_by = NULL,
       updated_at = $3
     WHERE tenant_id = $1 AND id = $2
     RETURNING ${REGISTRATION_COLUMNS}`,
    [write.tenantId, registrationId, write.writeTime],
  );
}
