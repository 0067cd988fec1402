import { queryRows, type Queryable } from '../../../database/queries.js';
import type { TenantWrite } from '../../../database/tenant-write.js';
import type { TicketType } from '../../../events/event-schemas.js';
import { buildMatchKey } from '../matching.js';
import type { Changes, ImportJob } from '../merge-plan.js';
import { analyzeInsertedRows, writeRecords } from '../write-records.js';

/** The type of a ticket whose row names none. */
export const DEFAULT_TICKET_TYPE_NAME = 'General Admission';

export function getTicketTypeKey({ eventId, name }: Pick<TicketType, 'eventId' | 'name'>): string {
  return buildMatchKey(eventId, name);
}

/** Returns the tenant's ticket types by `getTicketTypeKey`. */
export async function loadTicketTypes(
  database: Queryable,
  tenantId: string,
): Promise<Map<string, TicketType>> {
  const ticketTypes = await queryRows<TicketType>(
    database,
    `SELECT id, event_id AS "eventId", name, price_cents AS "priceCents"
     FROM ticket_types
     WHERE tenant_id = $1`,
    [tenantId],
  );
  return new Map(ticketTypes.map(ticketType => [getTicketTypeKey(ticketType), ticketType]));
}

/** Ticket types are part of their event in the API, so the event's `updated_at` advances too. */
export async function saveTicketTypes(
  write: TenantWrite,
  { created, updated }: Changes<TicketType>,
  job: ImportJob,
): Promise<void> {
  await writeRecords(
    write,
    `WITH saved AS (
       INSERT INTO ticket_types (tenant_id, id, event_id, name, price_cents)
       SELECT $1, *
       FROM jsonb_to_recordset($3)
         AS record (id uuid, "eventId" uuid, name text, "priceCents" integer)
       ON CONFLICT (tenant_id, id) DO UPDATE
       SET name = excluded.name, price_cents = excluded.price_cents
       RETURNING event_id
     )
     UPDATE events SET updated_at = $2
     WHERE tenant_id = $1 AND id IN (SELECT event_id FROM saved)`,
    [...created, ...updated],
    job,
  );
  await analyzeInsertedRows(write, 'ticket_types', created.length);
}
