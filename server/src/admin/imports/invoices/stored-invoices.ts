import { queryRows, type Queryable } from '../../../database/queries.js';
import type { TenantWrite } from '../../../database/tenant-write.js';
import type { ImportJob } from '../merge-plan.js';
import { analyzeInsertedRows, writeRecords } from '../write-records.js';
import type { InvoicePayment } from './posting.js';

/** The columns of an invoice that imports set. `recomputeInvoices` derives the others. */
export interface StoredInvoice {
  id: string;
  number: string;
  contactId: string;
  totalCents: number;
  importedPaidCents: number;
  unmatchedPaidCents: number;
  dueDate: string | null;
  isVoid: boolean;
  isClosed: boolean;
}

export interface OpenInvoice {
  id: string;
  number: string;
  contactName: string;
  balanceCents: number;
}

export function listStoredInvoices(
  database: Queryable,
  tenantId: string,
): Promise<StoredInvoice[]> {
  return queryRows(
    database,
    `SELECT id, number, contact_id AS "contactId", total_cents AS "totalCents",
            imported_paid_cents AS "importedPaidCents", unmatched_paid_cents AS "unmatchedPaidCents",
            due_date AS "dueDate", status = 'void' AS "isVoid", closed_at IS NOT NULL AS "isClosed"
     FROM invoices
     WHERE tenant_id = $1`,
    [tenantId],
  );
}

export function listOpenInvoices(
  database: Queryable,
  tenantId: string,
  invoiceIds: string[],
): Promise<OpenInvoice[]> {
  return queryRows(
    database,
    `SELECT invoices.id, number, trim(first_name || ' ' || last_name) AS "contactName",
            total_cents - paid_cents AS "balanceCents"
     FROM invoices
     JOIN contacts ON contacts.tenant_id = invoices.tenant_id AND contacts.id = contact_id
     WHERE invoices.tenant_id = $1 AND invoices.id = ANY($2) AND status = 'open'
     ORDER BY number`,
    [tenantId, invoiceIds],
  );
}

/** Returns the payments oldest first, without those that were refunded in full. */
export function listInvoicePayments(
  database: Queryable,
  tenantId: string,
): Promise<InvoicePayment[]> {
  return queryRows(
    database,
    `SELECT id, invoice_id AS "invoiceId", net_cents AS "netCents",
            posted_at IS NOT NULL AS "isPosted"
     FROM transactions
     WHERE tenant_id = $1 AND invoice_id IS NOT NULL AND net_cents > 0
     ORDER BY created_at, id`,
    [tenantId],
  );
}

/**
 * Call `recomputeInvoices` afterwards. `paid_cents` and `status` are provisional, but right for an
 * invoice without payments in the app, so that most rows are written only once.
 */
export async function saveInvoices(
  write: TenantWrite,
  invoices: StoredInvoice[],
  job: ImportJob,
): Promise<void> {
  await writeRecords(
    write,
    `INSERT INTO invoices (tenant_id, updated_at, id, number, contact_id, total_cents,
       imported_paid_cents, unmatched_paid_cents, due_date, paid_cents, status)
     SELECT $1, $2, id, number, "contactId", "totalCents", "importedPaidCents",
            "unmatchedPaidCents", "dueDate", least("totalCents", "importedPaidCents"),
            CASE WHEN "isVoid" THEN 'void'
                 WHEN "importedPaidCents" >= "totalCents" THEN 'paid'
                 ELSE 'open'
            END
     FROM jsonb_to_recordset($3) AS record (id uuid, number text, "contactId" uuid,
       "totalCents" integer, "importedPaidCents" integer, "unmatchedPaidCents" integer,
       "dueDate" date, "isVoid" boolean)
     ON CONFLICT (tenant_id, id) DO UPDATE
     SET contact_id = excluded.contact_id, total_cents = excluded.total_cents,
         paid_cents = excluded.paid_cents, imported_paid_cents = excluded.imported_paid_cents,
         unmatched_paid_cents = excluded.unmatched_paid_cents, due_date = excluded.due_date,
         status = excluded.status, closed_at = NULL, updated_at = $2`,
    invoices,
    job,
  );
  await analyzeInsertedRows(write, 'invoices', invoices.length);
}

export async function savePostings(
  write: TenantWrite,
  payments: InvoicePayment[],
  job: ImportJob,
): Promise<void> {
  await writeRecords(
    write,
    `UPDATE transactions
     SET posted_at = CASE WHEN "isPosted" THEN $2::timestamptz END
     FROM jsonb_to_recordset($3) AS record (id uuid, "isPosted" boolean)
     WHERE tenant_id = $1 AND transactions.id = record.id`,
    payments,
    job,
  );
}

export async function closeInvoices(write: TenantWrite, invoiceIds: string[]): Promise<void> {
  await write.client.query(
    'UPDATE invoices SET closed_at = $2 WHERE tenant_id = $1 AND id = ANY($3)',
    [write.tenantId, write.writeTime, invoiceIds],
  );
}
