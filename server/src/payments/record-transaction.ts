import { randomUUID } from 'node:crypto';
import type { TenantWrite } from '../database/tenant-write.js';
import { markCheckedIn } from '../events/registration-queries.js';
import { createValidationError } from '../http/errors.js';
import { recomputeInvoices } from '../invoices/recompute-invoices.js';
import { findPayment } from './payment-queries.js';
import type { Transaction, TransactionRequest } from './payment-schemas.js';
import {
  createDuplicateIdError,
  hasSameTerms,
  requirePaymentsEnabled,
  validateTerms,
} from './payment-terms.js';
import { getTicket } from './ticket-queries.js';
import {
  findTransaction,
  getTransaction,
  insertTransaction,
  markTransactionUnapplied,
  updateRefundedCents,
  type NewTransaction,
} from './transaction-queries.js';

/**
 * Stores money that has been received, and applies it to its invoice or walk-up. It refuses
 * nothing: an amount that the link can no longer accept is stored as unapplied.
 */
export async function recordTransaction(
  write: TenantWrite,
  transaction: NewTransaction,
): Promise<void> {
  const { id, invoiceId, registrationId, createdBy } = transaction;
  await insertTransaction(write, transaction);
  if (invoiceId) {
    await recomputeInvoices(write, [invoiceId]);
  }
  if (registrationId) {
    const ticket = await getTicket(write.client, write.tenantId, registrationId);
    if (ticket.status === 'pending_payment') {
      await markCheckedIn(write, createdBy, registrationId);
    } else {
      await markTransactionUnapplied(write, id);
    }
  }
}

/** Records cash or a check. A repeated request returns the transaction that it first recorded. */
export async function recordManualPayment(
  write: TenantWrite,
  createdBy: string,
  request: TransactionRequest,
): Promise<Transaction> {
  const { client, tenantId } = write;
  const { id = randomUUID(), method, checkNumber } = request;
  if (checkNumber && method !== 'check') {
    throw createValidationError('checkNumber', `Cannot be combined with method ${method}`);
  }

  // A repeat is answered before the other checks, whose results may have changed since.
  const existing = await findTransaction(client, tenantId, id);
  if (existing?.method === method && hasSameTerms(existing, request)) {
    return existing;
  }
  if (existing || (await findPayment(client, tenantId, id))) {
    throw createDuplicateIdError(id);
  }

  await requirePaymentsEnabled(client, tenantId);
  const terms = await validateTerms(write, request);
  await recordTransaction(write, { ...terms, id, method, checkNumber, createdBy });
  return getTransaction(client, tenantId, id);
}

/** `refundedCents` is the total of the transaction's refunds so far. */
export async function recordRefund(
  write: TenantWrite,
  transactionId: string,
  refundedCents: number,
): Promise<void> {
  const { invoiceId } = await getTransaction(write.client, write.tenantId, transactionId);
  await updateRefundedCents(write, transactionId, refundedCents);
  if (invoiceId) {
    await recomputeInvoices(write, [invoiceId]);
  }
}
