import { formatCents } from '../../../invoices/format-cents.js';
import { UNKNOWN_CONTACT_PROBLEM, type ContactIdentity } from '../contacts/stored-contacts.js';
import { groupByKey, removeRepeatedRows } from '../matching.js';
import { chooseValue, generateRecordId, type Merge } from '../merge-plan.js';
import type { InvoiceRow } from './invoice-rows.js';
import { getFilePaidCents } from './paid-amount.js';
import { reconcilePayments, sumNetCents, type InvoicePayment } from './posting.js';
import type { StoredInvoice } from './stored-invoices.js';

interface InvoiceMerge extends Merge<StoredInvoice> {
  changedPayments: InvoicePayment[];
}

export function mergeInvoices(
  rows: InvoiceRow[],
  storedInvoices: StoredInvoice[],
  contacts: ContactIdentity[],
  payments: InvoicePayment[],
): InvoiceMerge[] {
  const contactIdsBySourceId = new Map(contacts.map(({ sourceId, id }) => [sourceId, id]));
  const invoicesByNumber = new Map(storedInvoices.map(invoice => [invoice.number, invoice]));
  const paymentsByInvoiceId = groupByKey(payments, payment => payment.invoiceId);

  return removeRepeatedRows(rows, 'number', row => row.number).flatMap(row => {
    const stored = invoicesByNumber.get(row.number);
    if (stored === undefined) {
      row.source.requireColumnsToCreate(['contactId', 'total']);
    }
    if (row.contactSourceId && !contactIdsBySourceId.has(row.contactSourceId)) {
      row.source.addError('contactId', UNKNOWN_CONTACT_PROBLEM);
    }
    const contactId = row.contactSourceId
      ? contactIdsBySourceId.get(row.contactSourceId)
      : stored?.contactId;
    if (row.source.hasErrors || contactId === undefined) {
      return [];
    }
    const previous = stored ? { ...stored, contactId } : createEmptyInvoice(row.number, contactId);
    return { stored, ...mergeInvoice(row, previous, paymentsByInvoiceId.get(previous.id) ?? []) };
  });
}

function createEmptyInvoice(number: string, contactId: string): StoredInvoice {
  return {
    id: generateRecordId(),
    number,
    contactId,
    totalCents: 0,
    importedPaidCents: 0,
    unmatchedPaidCents: 0,
    dueDate: null,
    isVoid: false,
    isClosed: false,
  };
}

function mergeInvoice(
  row: InvoiceRow,
  previous: StoredInvoice,
  payments: InvoicePayment[],
): Omit<InvoiceMerge, 'stored'> {
  const previousPaidCents = previous.importedPaidCents;
  const isVoid = row.status === undefined ? previous.isVoid : row.status === 'void';
  // A void invoice has a balance of zero although nothing more was paid.
  const paidCents = isVoid ? previousPaidCents : getFilePaidCents(row, previous);
  const { changedPayments, unmatchedCents, needsReview } = reconcilePayments(payments, {
    previousPaidCents,
    paidCents,
    unmatchedCents: previous.unmatchedPaidCents,
  });

  if (needsReview) {
    row.source.addReviewItem(
      `the paid amount of invoice ${row.number} went from ${formatCents(previousPaidCents)} to ` +
        `${formatCents(paidCents)}, which does not match its payments in Lapel ` +
        `(${payments.map(payment => formatCents(payment.netCents)).join(', ')}).`,
    );
  }
  if (isVoid && !previous.isVoid && payments.length > 0) {
    row.source.addReviewItem(
      `invoice ${row.number} is void, but ${formatCents(sumNetCents(payments))} was paid on it in Lapel.`,
    );
  }

  const merged: StoredInvoice = {
    ...previous,
    totalCents: row.totalCents ?? previous.totalCents,
    importedPaidCents: paidCents,
    unmatchedPaidCents: unmatchedCents,
    dueDate: chooseValue(row.dueDate, previous.dueDate) ?? row.invoiceDate,
    isVoid,
    isClosed: false,
  };
  return { merged, changedPayments };
}
