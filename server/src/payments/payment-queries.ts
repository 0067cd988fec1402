import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../database/queries.js';
import type { TenantWrite } from '../database/tenant-write.js';
import { requireRecord } from '../http/errors.js';
import type { CardMethod, FailureCode } from './payment-schemas.js';

/** What is paid, and for what. Card, cash and check payments share these fields. */
export interface PaymentTerms {
  amountCents: number;
  description: string;
  contactId: string | null;
  invoiceId: string | null;
  registrationId: string | null;
}

interface NewPayment extends PaymentTerms {
  id: string;
  method: CardMethod;
  processorAccountId: string;
  createdBy: string;
}

export interface PaymentRow extends NewPayment {
  tenantId: string;
  status: 'open' | 'capturing' | 'canceling' | 'succeeded' | 'failed';
  intentIdempotencyKey: string;
  processorPaymentId: string | null;
  failureCode: FailureCode | null;
  payableCents: number | null;
  /** True if no request has changed or confirmed the payment for 30 minutes. */
  isIdle: boolean;
}

export type StatusChange = Pick<PaymentRow, 'status'> &
  Partial<Pick<PaymentRow, 'failureCode' | 'payableCents'>>;

const IS_IDLE = `updated_at < now() - interval '30 minutes'`;

const PAYMENT_COLUMNS = `
  id, tenant_id AS "tenantId", status, amount_cents AS "amountCents", description, method,
  contact_id AS "contactId", invoice_id AS "invoiceId", registration_id AS "registrationId",
  processor_account_id AS "processorAccountId", intent_idempotency_key AS "intentIdempotencyKey",
  processor_payment_id AS "processorPaymentId", failure_code AS "failureCode",
  payable_cents AS "payableCents", created_by AS "createdBy", ${IS_IDLE} AS "isIdle"`;

export function findPayment(
  database: Queryable,
  tenantId: string,
  paymentId: string,
): Promise<PaymentRow | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE tenant_id = $1 AND id = $2`,
    [tenantId, paymentId],
  );
}

/** Throws `not_found` if the tenant has no such payment. */
export async function getPayment(
  database: Queryable,
  tenantId: string,
  paymentId: string,
): Promise<PaymentRow> {
  return requireRecord(await findPayment(database, tenantId, paymentId), 'Payment', paymentId);
}

/** A webhook event names no tenant; its connected account and its intent identify the payment. */
export function findPaymentByIntent(
  database: Queryable,
  processorAccountId: string,
  intentId: string,
): Promise<PaymentRow | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PAYMENT_COLUMNS} FROM payments
     WHERE processor_account_id = $1 AND processor_payment_id = $2`,
    [processorAccountId, intentId],
  );
}

/** Lists every tenant's payments that are `capturing`, `canceling`, or `open` and idle. */
export function listPaymentsToFinish(database: Queryable): Promise<PaymentRow[]> {
  // Newest first: staff may be waiting for those, and old ones may fail on every run.
  return queryRows(
    database,
    `SELECT ${PAYMENT_COLUMNS} FROM payments
     WHERE status IN ('capturing', 'canceling') OR (status = 'open' AND ${IS_IDLE})
     ORDER BY updated_at DESC`,
  );
}

/** Returns the total of the `capturing` payments for the invoice or registration in `terms`. */
export async function getReservedCents(write: TenantWrite, terms: PaymentTerms): Promise<number> {
  const { reservedCents } = await queryRow<{ reservedCents: number }>(
    write.client,
    `SELECT coalesce(sum(amount_cents), 0) AS "reservedCents" FROM payments
     WHERE tenant_id = $1 AND status = 'capturing' AND (invoice_id = $2 OR registration_id = $3)`,
    [write.tenantId, terms.invoiceId, terms.registrationId],
  );
  return reservedCents;
}

export function insertPayment(write: TenantWrite, payment: NewPayment): Promise<PaymentRow> {
  return queryRow(
    write.client,
    `INSERT INTO payments (tenant_id, id, amount_cents, description, method, contact_id, invoice_id,
                           registration_id, processor_account_id, created_by, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING ${PAYMENT_COLUMNS}`,
    [
      write.tenantId,
      payment.id,
      payment.amountCents,
      payment.description,
      payment.method,
      payment.contactId,
      payment.invoiceId,
      payment.registrationId,
      payment.processorAccountId,
      payment.createdBy,
      write.writeTime,
    ],
  );
}

/** Stores the fields that a retry may change, and restarts the payment's idle period. */
export function updatePaymentAttempt(
  write: TenantWrite,
  paymentId: string,
  { method, description }: { method?: CardMethod; description?: string | null },
): Promise<PaymentRow> {
  return queryRow(
    write.client,
    `UPDATE payments
     SET method = coalesce($3, method), description = coalesce($4, description), updated_at = $5
     WHERE tenant_id = $1 AND id = $2
     RETURNING ${PAYMENT_COLUMNS}`,
    [write.tenantId, paymentId, method, description, write.writeTime],
  );
}

export function updatePaymentStatus(
  write: TenantWrite,
  paymentId: string,
  { status, failureCode, payableCents }: StatusChange,
): Promise<PaymentRow> {
  return queryRow(
    write.client,
    `UPDATE payments SET status = $3, failure_code = $4, payable_cents = $5, updated_at = $6
     WHERE tenant_id = $1 AND id = $2
     RETURNING ${PAYMENT_COLUMNS}`,
    [write.tenantId, paymentId, status, failureCode, payableCents, write.writeTime],
  );
}

/** Stores `intentId` if the payment is still `open` and has no intent. Returns the current row. */
export async function attachIntent(
  write: TenantWrite,
  paymentId: string,
  intentId: string,
): Promise<PaymentRow> {
  await write.client.query(
    `UPDATE payments SET processor_payment_id = $3
     WHERE tenant_id = $1 AND id = $2 AND status = 'open' AND processor_payment_id IS NULL`,
    [write.tenantId, paymentId, intentId],
  );
  return getPayment(write.client, write.tenantId, paymentId);
}

/** Replaces `payment.intentIdempotencyKey`, unless a concurrent request has replaced it. */
export async function rotateIdempotencyKey(write: TenantWrite, payment: PaymentRow): Promise<void> {
  await write.client.query(
    `UPDATE payments SET intent_idempotency_key = gen_random_uuid()
     WHERE tenant_id = $1 AND id = $2 AND intent_idempotency_key = $3`,
    [write.tenantId, payment.id, payment.intentIdempotencyKey],
  );
}
