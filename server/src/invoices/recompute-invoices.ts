import type { TenantWrite } from '../database/tenant-write.js';

/**
 * Derives every amount that depends on the invoices in `invoiceIds`: their `paid_cents` and
 * `status`, their transactions' `unapplied_cents`, and their contacts' `balance_cents`. Rows whose
 * values are already correct are not written, so they stay out of the change feeds.
 *
 * `formerContactIds` lists the contacts from which the caller has moved any of these invoices.
 */
export async function recomputeInvoices(
  write: TenantWrite,
  invoiceIds: string[],
  formerContactIds: string[] = [],
): Promise<void> {
  await updatePaidAmounts(write, invoiceIds);
  await updateUnappliedAmounts(write, invoiceIds);
  await updateContactBalances(write, invoiceIds, formerContactIds);
}

/**
 * A posted transaction is part of `imported_paid_cents`, so its refund lowers `paid_cents` through
 * the next import. Subtracting that refund here as well would count it twice.
 */
async function updatePaidAmounts(write: TenantWrite, invoiceIds: string[]): Promise<void> {
  await write.client.query(
    `WITH amounts AS (
       SELECT invoices.id, invoices.status, total_cents,
              CASE WHEN closed_at IS NOT NULL THEN total_cents
                   ELSE least(total_cents, imported_paid_cents + coalesce(sum(net_cents), 0))
              END AS paid_cents
       FROM invoices
       LEFT JOIN transactions ON transactions.tenant_id = invoices.tenant_id
         AND transactions.invoice_id = invoices.id AND posted_at IS NULL
       WHERE invoices.tenant_id = $1 AND invoices.id = ANY($2)
       GROUP BY invoices.tenant_id, invoices.id
     ), computed AS (
       SELECT id, paid_cents,
              CASE WHEN status = 'void' THEN 'void'
                   WHEN paid_cents = total_cents THEN 'paid'
                   ELSE 'open'
              END AS status
       FROM amounts
     )
     UPDATE invoices
     SET paid_cents = computed.paid_cents, status = computed.status, updated_at = $3
     FROM computed
     WHERE invoices.tenant_id = $1 AND invoices.id = computed.id
       AND (invoices.paid_cents, invoices.status) <> (computed.paid_cents, computed.status)`,
    [write.tenantId, invoiceIds, write.writeTime],
  );
}

/** Unposted transactions apply to their invoice oldest first, so any excess is on the newest. */
async function updateUnappliedAmounts(write: TenantWrite, invoiceIds: string[]): Promise<void> {
  await write.client.query(
    `WITH computed AS (
       SELECT transactions.id,
              CASE WHEN posted_at IS NOT NULL THEN 0
                   WHEN invoices.status = 'void' OR closed_at < created_at THEN net_cents
                   ELSE least(net_cents, greatest(0, imported_paid_cents - total_cents
                     + sum(net_cents) FILTER (WHERE posted_at IS NULL) OVER oldest_first))
              END AS unapplied_cents
       FROM transactions
       JOIN invoices ON invoices.tenant_id = transactions.tenant_id AND invoices.id = invoice_id
       WHERE transactions.tenant_id = $1 AND invoice_id = ANY($2)
       WINDOW oldest_first AS (PARTITION BY invoice_id ORDER BY created_at, transactions.id)
     )
     UPDATE transactions
     SET unapplied_cents = computed.unapplied_cents
     FROM computed
     WHERE transactions.tenant_id = $1 AND transactions.id = computed.id
       AND transactions.unapplied_cents <> computed.unapplied_cents`,
    [write.tenantId, invoiceIds],
  );
}

async function updateContactBalances(
  write: TenantWrite,
  invoiceIds: string[],
  formerContactIds: string[],
): Promise<void> {
  await write.client.query(
    `WITH affected AS (
       SELECT contact_id FROM invoices WHERE tenant_id = $1 AND id = ANY($2)
       UNION
       SELECT unnest($3::uuid[])
     ), computed AS (
       SELECT affected.contact_id, coalesce(sum(total_cents - paid_cents), 0) AS balance_cents
       FROM affected
       LEFT JOIN invoices ON invoices.tenant_id = $1
         AND invoices.contact_id = affected.contact_id AND status = 'open'
       GROUP BY affected.contact_id
     )
     UPDATE contacts
     SET balance_cents = computed.balance_cents, updated_at = $4
     FROM computed
     WHERE contacts.tenant_id = $1 AND contacts.id = computed.contact_id
       AND contacts.balance_cents <> computed.balance_cents`,
    [write.tenantId, invoiceIds, formerContactIds, write.writeTime],
  );
}
