import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import type { Invoice } from './invoice-schemas.js';

const SELECT_INVOICES = `
  SELECT id, contact_id AS "contactId", number, total_cents AS "totalCents",
         paid_cents AS "paidCents", status, due_date AS "dueDate", updated_at AS "updatedAt"
  FROM invoices`;

/** Throws `not_found` if the tenant has no such invoice. */
export async function getInvoice(
  database: Queryable,
  tenantId: string,
  invoiceId: string,
): Promise<Invoice> {
  const invoice = await queryOptionalRow<Invoice>(
    database,
    `${SELECT_INVOICES} WHERE tenant_id = $1 AND id = $2`,
    [tenantId, invoiceId],
  );
  return requireRecord(invoice, 'Invoice', invoiceId);
}

export function listContactInvoices(
  database: Queryable,
  tenantId: string,
  contactId: string,
): Promise<Invoice[]> {
  return queryRows(
    database,
    `${SELECT_INVOICES} WHERE tenant_id = $1 AND contact_id = $2 ORDER BY due_date, number`,
    [tenantId, contactId],
  );
}
