import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import type { Event, TicketType } from './event-schemas.js';

const TICKET_TYPE_COLUMNS = 'id, event_id AS "eventId", name, price_cents AS "priceCents"';

export function listCurrentEvents(database: Queryable, tenantId: string): Promise<Event[]> {
  return queryRows(
    database,
    `SELECT id, tenant_id AS "tenantId", name, starts_at AS "startsAt", location, counts.*,
       (SELECT coalesce(json_agg(ticket_type ORDER BY "priceCents", name), '[]')
        FROM (
          SELECT ${TICKET_TYPE_COLUMNS} FROM ticket_types
          WHERE tenant_id = $1 AND event_id = events.id
        ) ticket_type) AS "ticketTypes"
     FROM events
     CROSS JOIN LATERAL (
       SELECT count(*) FILTER (WHERE status IN ('registered', 'checked_in')) AS "registeredCount",
         count(*) FILTER (WHERE status = 'checked_in') AS "checkedInCount"
       FROM registrations
       WHERE tenant_id = $1 AND event_id = events.id
     ) counts
     WHERE tenant_id = $1 AND starts_at >= now() - interval '24 hours'
     ORDER BY starts_at, id`,
    [tenantId],
  );
}

/** Throws `not_found` if the tenant has no such event. */
export async function assertEventExists(
  database: Queryable,
  tenantId: string,
  eventId: string,
): Promise<void> {
  const event = await queryOptionalRow(
    database,
    'SELECT id FROM events WHERE tenant_id = $1 AND id = $2',
    [tenantId, eventId],
  );
  requireRecord(event, 'Event', eventId);
}

/** Throws `not_found` if the event has no such ticket type. */
export async function getTicketType(
  database: Queryable,
  tenantId: string,
  eventId: string,
  ticketTypeId: string,
): Promise<TicketType> {
  const ticketType = await queryOptionalRow<TicketType>(
    database,
    `SELECT ${TICKET_TYPE_COLUMNS} FROM ticket_types
     WHERE tenant_id = $1 AND event_id = $2 AND id = $3`,
    [tenantId, eventId, ticketTypeId],
  );
  return requireRecord(ticketType, 'TicketType', `${ticketTypeId} of event ${eventId}`);
}
