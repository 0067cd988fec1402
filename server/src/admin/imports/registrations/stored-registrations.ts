import { queryRows, type Queryable } from '../../../database/queries.js';
import type { TenantWrite } from '../../../database/tenant-write.js';
import type { Registration } from '../../../events/registration-schemas.js';
import type { Changes, ImportJob } from '../merge-plan.js';
import { analyzeInsertedRows, writeRecords } from '../write-records.js';

export interface StoredRegistration extends Pick<
  Registration,
  | 'id'
  | 'eventId'
  | 'contactId'
  | 'name'
  | 'company'
  | 'email'
  | 'ticketTypeId'
  | 'qrCode'
  | 'status'
  | 'walkUp'
> {
  isCodeGenerated: boolean;
}

/**
 * Checked-in and ticketed registrations come first. Among identical guests they therefore match the
 * rows that are still registered, and a cancellation falls on a guest who has no ticket in use.
 */
export function listStoredRegistrations(
  database: Queryable,
  tenantId: string,
  eventIds: string[],
): Promise<StoredRegistration[]> {
  return queryRows(
    database,
    `SELECT id, event_id AS "eventId", contact_id AS "contactId", name, company, email,
            ticket_type_id AS "ticketTypeId", qr_code AS "qrCode", status, walk_up AS "walkUp",
            is_code_generated AS "isCodeGenerated"
     FROM registrations
     WHERE tenant_id = $1 AND event_id = ANY($2)
     ORDER BY checked_in_at NULLS LAST, ticket_sent_at NULLS LAST, id`,
    [tenantId, eventIds],
  );
}

const REGISTRATION_RECORDS = `jsonb_to_recordset($3) AS record (id uuid, "eventId" uuid,
  "contactId" uuid, name text, company text, email text, "ticketTypeId" uuid, "qrCode" text,
  status text, "isCodeGenerated" boolean)`;

/** A registration whose code changes counts as unsent again, because its mailed code is void. */
export async function saveRegistrations(
  write: TenantWrite,
  { created, updated }: Changes<StoredRegistration>,
  job: ImportJob,
): Promise<void> {
  await writeRecords(
    write,
    `INSERT INTO registrations (tenant_id, updated_at, id, event_id, contact_id, name, company,
       email, ticket_type_id, qr_code, status, is_code_generated)
     SELECT $1, $2, * FROM ${REGISTRATION_RECORDS}`,
    created,
    job,
  );
  await analyzeInsertedRows(write, 'registrations', created.length);
  await writeRecords(
    write,
    `UPDATE registrations
     SET contact_id = "contactId", name = record.name, company = record.company,
         email = record.email, ticket_type_id = "ticketTypeId", qr_code = "qrCode",
         status = record.status, is_code_generated = "isCodeGenerated",
         ticket_sent_at = CASE WHEN qr_code = "qrCode" THEN ticket_sent_at END, updated_at = $2
     FROM ${REGISTRATION_RECORDS}
     WHERE tenant_id = $1 AND registrations.id = record.id`,
    updated,
    job,
  );
}
