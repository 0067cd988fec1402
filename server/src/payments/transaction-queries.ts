import { queryOptionalRow, queryRows, type Queryable } from '../database/queries.js';
import type { TenantWrite } from '../database/tenant-write.js';
import { requireRecord } from '../http/errors.js';
import type { PaymentTerms } from './payment-queries.js';
import type { Transaction } from './payment-schemas.js';

export interface CardDetails {
  processorPaymentId: string;
  cardBrand?: string | null;
  last4?: string | null;
  applicationPreferredName?: string | null;
  dedicatedFileName?: string | null;
}

export interface NewTransaction extends PaymentTerms {
  id: string;
  method: Transaction['method'];
  createdBy: string;
  checkNumber?: string | null;
  card?: CardDetails;
}

/** A receipt is stored without the tenant's lock, so `updated_at` advances from its own value. */
const NEXT_UPDATED_AT = `greatest(updated_at + interval '1 millisecond', clock_timestamp())`;

/** `$1` is the tenant's id. */
const SELECT_TRANSACTIONS = `
  SELECT transactions.id, transactions.tenant_id AS "tenantId",
         transactions.contact_id AS "contactId", invoice_id AS "invoiceId",
         registration_id AS "registrationId", amount_cents AS "amountCents",
         refunded_cents AS "refundedCents", transactions.description, method, transactions.status,
         processor_payment_id AS "processorPaymentId", card_brand AS "cardBrand", last4,
         check_number AS "checkNumber", receipt_email AS "receiptEmail",
         coalesce(registrations.name, trim(first_name || ' ' || last_name)) AS "contactName",
         coalesce(registrations.email, contacts.email) AS "contactEmail",
         invoices.number AS "invoiceNumber",
         CASE invoices.status WHEN 'void' THEN 0 ELSE total_cents - paid_cents END
           AS "invoiceBalanceCents",
         events.name AS "eventName", transactions.created_by AS "createdBy",
         display_name AS "createdByName", transactions.created_at AS "createdAt",
         transactions.updated_at AS "updatedAt"
  FROM transactions
  JOIN staff_users ON staff_users.tenant_id = $1 AND staff_users.id = transactions.created_by
  LEFT JOIN contacts ON contacts.tenant_id = $1 AND contacts.id = transactions.contact_id
  LEFT JOIN invoices ON invoices.tenant_id = $1 AND invoices.id = invoice_id
  LEFT JOIN registrations ON registrations.tenant_id = $1 AND registrations.id = registration_id
  LEFT JOIN events ON events.tenant_id = $1 AND events.id = registrations.event_id
  WHERE transactions.tenant_id = $1`;

export function findTransaction(
  database: Queryable,
  tenantId: string,
  transactionId: string,
): Promise<Transaction | null> {
  return queryOptionalRow(database, `${SELECT_TRANSACTIONS} AND transactions.id = $2`, [
    tenantId,
    transactionId,
  ]);
}

/** Throws `not_found` if the tenant has no such transaction. */
export async function getTransaction(
  database: Queryable,
  tenantId: string,
  transactionId: string,
): Promise<Transaction> {
  const transaction = await findTransaction(database, tenantId, transactionId);
  return requireRecord(transaction, 'Transaction', transactionId);
}

export function listContactTransactions(
  database: Queryable,
  tenantId: string,
  contactId: string,
): Promise<Transaction[]> {
  return queryRows(
    database,
    `${SELECT_TRANSACTIONS} AND transactions.contact_id = $2
     ORDER BY transactions.created_at DESC`,
    [tenantId, contactId],
  );
}

export function listTransactions(
  database: Queryable,
  tenantId: string,
  { startTime, endTime }: { startTime: string; endTime: string },
): Promise<Transaction[]> {
  // PostgreSQL rejects some UTC offsets that ISO 8601 allows, so the times are passed as Dates.
  return queryRows(
    database,
    `${SELECT_TRANSACTIONS} AND transactions.created_at >= $2 AND transactions.created_at < $3
     ORDER BY transactions.created_at DESC`,
    [tenantId, new Date(startTime), new Date(endTime)],
  );
}

export async function insertTransaction(
  write: TenantWrite,
  transaction: NewTransaction,
): Promise<void> {
  const { card } = transaction;
  await write.client.query(
    `INSERT INTO transactions (
       tenant_id, id, contact_id, invoice_id, registration_id, amount_cents, description, method,
       check_number, processor_payment_id, card_brand, last4, application_preferred_name,
       dedicated_file_name, created_by, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $16)`,
    [
      write.tenantId,
      transaction.id,
      transaction.contactId,
      transaction.invoiceId,
      transaction.registrationId,
      transaction.amountCents,
      transaction.description,
      transaction.method,
      transaction.checkNumber,
      card?.processorPaymentId,
      card?.cardBrand,
      card?.last4,
      card?.applicationPreferredName,
      card?.dedicatedFileName,
      transaction.createdBy,
      write.writeTime,
    ],
  );
}

export async function markTransactionUnapplied(
  write: TenantWrite,
  transactionId: string,
): Promise<void> {
  await write.client.query(
    'UPDATE transactions SET unapplied_cents = net_cents WHERE tenant_id = $1 AND id = $2',
    [write.tenantId, transactionId],
  );
}

/** `refundedCents` is cumulative, so a repeated or outdated value changes nothing. */
export async function updateRefundedCents(
  write: TenantWrite,
  transactionId: string,
  refundedCents: number,
): Promise<void> {
  await write.client.query(
    `UPDATE transactions
     SET refunded_cents = $3, unapplied_cents = least(unapplied_cents, amount_cents - $3),
         updated_at = ${NEXT_UPDATED_AT}
     WHERE tenant_id = $1 AND id = $2 AND refunded_cents < $3`,
    [write.tenantId, transactionId, refundedCents],
  );
}

/**
 * Takes no tenant lock: no decision or change feed reads this column, and a lock timeout during an
 * import would report a delivered receipt as not sent.
 */
export async function updateReceiptEmail(
  database: Queryable,
  tenantId: string,
  transactionId: string,
  email: string,
): Promise<void> {
  await database.query(
    `UPDATE transactions SET receipt_email = $3, updated_at = ${NEXT_UPDATED_AT}
     WHERE tenant_id = $1 AND id = $2`,
    [tenantId, transactionId, email],
  );
}
