import { v4 as generateUuid } from 'uuid';

import type * as Api from '../../src/Api/generated';
import { markCheckedIn } from './event-routes';
import { type RouteContext, RouteError } from './routing';
import {
  advanceClock,
  getRecord,
  insertRecord,
  type TenantRecords,
  updateRecord,
} from './tenant-records';

/** What a payment of any method is for. */
export interface PaymentTerms extends Omit<Api.TransactionRequest, 'method'> {
  id: string;
  method: Api.PaymentMethod;
}

interface Refusal {
  reason: Api.NotPayableReason;
  payableCents: number;
}

export function findRefusal(records: TenantRecords, terms: PaymentTerms): Refusal | null {
  if (terms.invoiceId) {
    const { status, totalCents, paidCents } = getRecord(records.invoices, terms.invoiceId);
    if (status !== 'open') {
      return { reason: `invoice_${status}`, payableCents: 0 };
    }
    if (terms.amountCents > totalCents - paidCents) {
      return { reason: 'exceeds_balance', payableCents: totalCents - paidCents };
    }
  }
  if (terms.registrationId) {
    const { status } = getRecord(records.registrations, terms.registrationId);
    if (status !== 'pending_payment') {
      const reason = status === 'cancelled' ? 'registration_cancelled' : 'registration_paid';
      return { reason, payableCents: 0 };
    }
  }
  return null;
}

export function assertPaymentsEnabled(records: TenantRecords): void {
  if (!records.tenant.paymentsEnabled) {
    throw new RouteError(403, 'payments_disabled');
  }
}

export function assertPayable(records: TenantRecords, terms: PaymentTerms): void {
  assertPaymentsEnabled(records);
  const refusal = findRefusal(records, terms);
  if (refusal !== null) {
    throw new RouteError(409, 'not_payable', refusal);
  }
}

export function updateContactBalance(records: TenantRecords, contactId: string): void {
  const balanceCents = records.invoices
    .filter(invoice => invoice.contactId === contactId && invoice.status === 'open')
    .reduce((sum, invoice) => sum + invoice.totalCents - invoice.paidCents, 0);
  updateRecord(records.contacts, contactId, { balanceCents, updatedAt: advanceClock(records) });
}

function payInvoice(records: TenantRecords, invoiceId: string, amountCents: number): Api.Invoice {
  const { totalCents, paidCents, contactId } = getRecord(records.invoices, invoiceId);
  const invoice = updateRecord(records.invoices, invoiceId, {
    paidCents: paidCents + amountCents,
    status: paidCents + amountCents === totalCents ? 'paid' : 'open',
    updatedAt: advanceClock(records),
  });
  updateContactBalance(records, contactId);
  return invoice;
}

/** Writes the Transaction, and pays its invoice or checks its walk-up in. */
export function recordTransaction(context: RouteContext, terms: PaymentTerms): Api.Transaction {
  const { records, staffUser } = context;
  const invoice = terms.invoiceId ? payInvoice(records, terms.invoiceId, terms.amountCents) : null;
  const registration = terms.registrationId ? markCheckedIn(context, terms.registrationId) : null;
  const contactId = terms.contactId ?? invoice?.contactId ?? registration?.contactId ?? null;
  const contact = contactId === null ? null : getRecord(records.contacts, contactId);
  const eventName = registration && getRecord(records.events, registration.eventId).name;
  const isCard = terms.method === 'tap' || terms.method === 'reader';
  const writeTime = advanceClock(records);
  return insertRecord(records.transactions, {
    id: terms.id,
    tenantId: records.tenant.id,
    contactId,
    invoiceId: invoice && invoice.id,
    registrationId: registration && registration.id,
    amountCents: terms.amountCents,
    refundedCents: 0,
    description:
      terms.description || (invoice ? `Invoice ${invoice.number}` : (eventName ?? 'Sale')),
    method: terms.method,
    status: 'succeeded',
    processorPaymentId: isCard ? `pi_${generateUuid()}` : null,
    cardBrand: isCard ? 'visa' : null,
    last4: isCard ? '4242' : null,
    checkNumber: terms.checkNumber || null,
    receiptEmail: null,
    contactName:
      registration?.name ?? (contact && `${contact.firstName} ${contact.lastName}`.trim()),
    contactEmail: registration?.email ?? contact?.email ?? null,
    invoiceNumber: invoice && invoice.number,
    invoiceBalanceCents: invoice && invoice.totalCents - invoice.paidCents,
    eventName,
    createdBy: staffUser.id,
    createdByName: staffUser.displayName,
    createdAt: writeTime,
    updatedAt: writeTime,
  });
}
