import type { TenantWrite } from '../database/tenant-write.js';
import { getInvoice } from '../invoices/invoice-queries.js';
import { getReservedCents, type PaymentTerms } from './payment-queries.js';
import type { NotPayableReason } from './payment-schemas.js';
import { getTicket } from './ticket-queries.js';

interface PayableRefusal {
  reason: NotPayableReason;
  payableCents: number;
  message: string;
}

/**
 * Returns why the linked invoice or registration cannot accept `terms.amountCents`, or null if it
 * can. Payments in status `capturing` count as received, because their capture may have happened.
 */
export async function findPayableRefusal(
  write: TenantWrite,
  terms: PaymentTerms,
): Promise<PayableRefusal | null> {
  if (terms.invoiceId) {
    return findInvoiceRefusal(write, terms.invoiceId, terms);
  }
  if (terms.registrationId) {
    return findTicketRefusal(write, terms.registrationId, terms);
  }
  return null;
}

async function findInvoiceRefusal(
  write: TenantWrite,
  invoiceId: string,
  terms: PaymentTerms,
): Promise<PayableRefusal | null> {
  const invoice = await getInvoice(write.client, write.tenantId, invoiceId);
  if (invoice.status !== 'open') {
    return {
      reason: invoice.status === 'void' ? 'invoice_void' : 'invoice_paid',
      payableCents: 0,
      message: `Invoice ${invoiceId} has status ${invoice.status}`,
    };
  }
  const balanceCents = invoice.totalCents - invoice.paidCents;
  const payableCents = Math.max(0, balanceCents - (await getReservedCents(write, terms)));
  if (terms.amountCents > payableCents) {
    return {
      reason: terms.amountCents > balanceCents ? 'exceeds_balance' : 'payment_in_progress',
      payableCents,
      message: `amountCents ${terms.amountCents} exceeds the payable balance of ${payableCents}`,
    };
  }
  return null;
}

async function findTicketRefusal(
  write: TenantWrite,
  registrationId: string,
  terms: PaymentTerms,
): Promise<PayableRefusal | null> {
  const { status, priceCents } = await getTicket(write.client, write.tenantId, registrationId);
  if (status !== 'pending_payment') {
    return {
      reason: status === 'cancelled' ? 'registration_cancelled' : 'registration_paid',
      payableCents: 0,
      message: `Registration ${registrationId} has status ${status}`,
    };
  }
  if ((await getReservedCents(write, terms)) > 0) {
    return {
      reason: 'payment_in_progress',
      payableCents: 0,
      message: `Registration ${registrationId} has another payment in status capturing`,
    };
  }
  if (terms.amountCents !== priceCents) {
    return {
      reason: 'ticket_price_mismatch',
      payableCents: priceCents,
      message: `amountCents ${terms.amountCents} differs from the ticket price of ${priceCents}`,
    };
  }
  return null;
}
