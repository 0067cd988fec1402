import { queryOptionalRow, queryRows } from '../../database/queries.js';
import type { TenantContext } from '../dependencies.js';

export interface Attendee {
  id: string;
  name: string;
  company: string | null;
  /** The registration's email, or else that of its contact. */
  email: string | null;
  ticketTypeName: string;
  ticketSentAt: string | null;
}

export function listRegisteredAttendees(
  { pool, tenant }: TenantContext,
  eventId: string,
): Promise<Attendee[]> {
  return queryRows(
    pool,
    `SELECT registrations.id, registrations.name, registrations.company,
            coalesce(registrations.email, contacts.email) AS email,
            ticket_types.name AS "ticketTypeName", ticket_sent_at AS "ticketSentAt"
     FROM registrations
     JOIN ticket_types ON ticket_types.tenant_id = $1 AND ticket_types.id = ticket_type_id
     LEFT JOIN contacts ON contacts.tenant_id = $1 AND contacts.id = contact_id
     WHERE registrations.tenant_id = $1 AND registrations.event_id = $2 AND status = 'registered'
     ORDER BY registrations.name, registrations.id`,
    [tenant.id, eventId],
  );
}

/**
 * Marks the ticket as sent and returns its code. Returns null if, since `attendee` was read,
 * another run has claimed the ticket or the registration has left the status `registered`.
 */
export async function claimTicket(
  { pool, tenant }: TenantContext,
  attendee: Attendee,
): Promise<string | null> {
  const ticket = await queryOptionalRow<{ qrCode: string }>(
    pool,
    `UPDATE registrations SET ticket_sent_at = now()
     WHERE tenant_id = $1 AND id = $2 AND status = 'registered'
       AND ticket_sent_at IS NOT DISTINCT FROM $3
     RETURNING qr_code AS "qrCode"`,
    [tenant.id, attendee.id, attendee.ticketSentAt],
  );
  return ticket?.qrCode ?? null;
}

/** Reverts `claimTicket`. */
export async function releaseTicket(
  { pool, tenant }: TenantContext,
  attendee: Attendee,
): Promise<void> {
  await pool.query(
    'UPDATE registrations SET ticket_sent_at = $3 WHERE tenant_id = $1 AND id = $2',
    [tenant.id, attendee.id, attendee.ticketSentAt],
  );
}
