import { queryOptionalRow, type Queryable } from '../database/queries.js';
import type { Registration } from '../events/registration-schemas.js';
import { requireRecord } from '../http/errors.js';

/** A registration as something to pay for. */
interface Ticket extends Pick<Registration, 'status' | 'contactId'> {
  eventName: string;
  typeName: string;
  priceCents: number;
}

/** Throws `not_found` if the tenant has no such registration. */
export async function getTicket(
  database: Queryable,
  tenantId: string,
  registrationId: string,
): Promise<Ticket> {
  const ticket = await queryOptionalRow<Ticket>(
    database,
    `SELECT status, contact_id AS "contactId", events.name AS "eventName",
            ticket_types.name AS "typeName", coalesce(price_cents, 0) AS "priceCents"
     FROM registrations
     JOIN ticket_types ON ticket_types.tenant_id = $1 AND ticket_types.id = ticket_type_id
     JOIN events ON events.tenant_id = $1 AND events.id = registrations.event_id
     WHERE registrations.tenant_id = $1 AND registrations.id = $2`,
    [tenantId, registrationId],
  );
  return requireRecord(ticket, 'Registration', registrationId);
}
