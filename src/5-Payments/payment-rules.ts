import type { Invoice, PaymentMethod } from '../Api/generated';
import { formatCents, parseCents } from '../Formatting/money';
import { formatContactName } from '../Formatting/names';
import { cleanText, joinDetails } from '../Formatting/text';
import type { PaymentSubject } from '../Storage/payment-subject';
import type { PaymentLinks, PaymentTerms } from '../Storage/unfinished-payments';
import type { ProblemCode } from '../Sync/payments/payment-outcome';
import { isCardMethod } from '../Sync/payments/reader-state';
import type { PaymentValues } from './payment-fields';

const MIN_CARD_CENTS = 50;
const MIN_SALE_CENTS = 50;
const MAX_SALE_CENTS = 1_000_000;

function getBalanceCents(invoice: Invoice): number {
  return invoice.totalCents - invoice.paidCents;
}

/** Returns the invoice's balance or the ticket's price. A sale has no amount due. */
export function getDueCents(subject: PaymentSubject): number | null {
  switch (subject.kind) {
    case 'invoice':
      return getBalanceCents(subject.invoice);
    case 'registration':
      return subject.priceCents;
    case 'sale':
      return null;
  }
}

/** Returns why `subject` accepts no payment of any amount, or null if it accepts one. */
export function getNotPayableReason(subject: PaymentSubject): ProblemCode | null {
  if (subject.kind === 'invoice' && subject.invoice.status !== 'open') {
    return `invoice_${subject.invoice.status}`;
  }
  if (subject.kind === 'registration' && subject.registration.status !== 'pending_payment') {
    return subject.registration.status === 'cancelled'
      ? 'registration_cancelled'
      : 'registration_paid';
  }
  return null;
}

/** Returns the message for `amountText`, or undefined if the server would accept the amount. */
export function getAmountError(
  subject: PaymentSubject,
  method: PaymentMethod,
  amountText: string,
): string | undefined {
  const amountCents = parseCents(amountText);
  if (amountText.trim() === '' || amountCents === 0) {
    return 'Enter an amount';
  }
  if (amountCents === null) {
    return 'Enter dollars and cents, like 40 or 40.50';
  }
  if (subject.kind === 'sale' && (amountCents < MIN_SALE_CENTS || amountCents > MAX_SALE_CENTS)) {
    return `Enter an amount from ${formatCents(MIN_SALE_CENTS)} to ${formatCents(MAX_SALE_CENTS)}`;
  }
  if (subject.kind === 'invoice' && amountCents > getBalanceCents(subject.invoice)) {
    return `That's more than the ${formatCents(getBalanceCents(subject.invoice))} left on this invoice.`;
  }
  if (isCardMethod(method) && amountCents < MIN_CARD_CENTS) {
    return `A card payment must be at least ${formatCents(MIN_CARD_CENTS)}. Take cash or a check.`;
  }
  return undefined;
}

/** Returns the line below the amount, such as `Invoice 2027-014 · $60.00 will remain`. */
export function getAmountCaption(subject: PaymentSubject, amountText: string): string {
  switch (subject.kind) {
    case 'invoice': {
      const remainingCents = getBalanceCents(subject.invoice) - (parseCents(amountText) ?? 0);
      return joinDetails(
        `Invoice ${subject.invoice.number}`,
        remainingCents > 0 && `${formatCents(remainingCents)} will remain`,
        remainingCents === 0 && 'Full balance',
      );
    }
    case 'registration':
      return joinDetails(subject.event.name, subject.ticketName);
    case 'sale':
      return 'Amount';
  }
}

/** `values.amount` must have passed `getAmountError`. */
export function buildPaymentTerms(
  subject: PaymentSubject,
  method: PaymentMethod,
  values: PaymentValues,
): PaymentTerms {
  const amountCents = parseCents(values.amount);
  if (amountCents === null) {
    throw new Error(`amount "${values.amount}" is not a dollar amount`);
  }
  return {
    ...getLinks(subject),
    method,
    amountCents,
    description: cleanText(values.description) || null,
    checkNumber: method === 'check' ? cleanText(values.checkNumber) : null,
    payerName: getPayerName(subject),
  };
}

function getPayerName(subject: PaymentSubject): string | null {
  if (subject.kind === 'registration') {
    return subject.registration.name;
  }
  return subject.contact && formatContactName(subject.contact);
}

function getLinks(subject: PaymentSubject): PaymentLinks {
  switch (subject.kind) {
    case 'invoice':
      return { contactId: subject.contact.id, invoiceId: subject.invoice.id };
    case 'registration':
      return { eventId: subject.event.id, registrationId: subject.registration.id };
    case 'sale':
      return { contactId: subject.contact?.id };
  }
}
