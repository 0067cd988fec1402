import type { ColumnTable } from '../columns.js';
import { parseDate } from '../dates.js';
import type { SourceRow } from '../source-row.js';
import { createStatusParser, parseCents, parseIdentifier, parseSignedCents } from '../values.js';

// GrowthZone's "Payment" is no alias of `paid`: it can be 0 on an invoice that is paid in full.
const INVOICE_ALIASES = {
  number: ['Invoice number', 'Invoice #', 'Invoice no'],
  contactId: ['Contact ID', 'User ID', 'Member ID'],
  total: ['Total', 'Invoice Amount', 'Invoice total'],
  paid: ['Paid', 'Amount paid'],
  balance: ['Balance', 'Invoice Balance', 'Balance due'],
  dueDate: ['Due date', 'Invoice due date'],
  invoiceDate: ['Invoice Date'],
  status: ['Invoice status', 'Status'],
};

export type InvoiceField = keyof typeof INVOICE_ALIASES;

export const INVOICE_COLUMNS: ColumnTable<InvoiceField> = {
  aliases: INVOICE_ALIASES,
  requiredGroups: [['number'], ['contactId'], ['total']],
};

export interface InvoiceRow {
  source: SourceRow<InvoiceField>;
  number: string;
  contactSourceId: string;
  totalCents: number;
  paidCents: number | undefined;
  dueDate: string | null | undefined;
  invoiceDate: string | null;
  isVoid: boolean | undefined;
}

const parseInvoiceStatus = createStatusParser({
  open: ['Open', 'Unpaid', 'Partially paid', 'Overdue', 'Past due'],
  paid: ['Paid', 'Fully paid'],
  void: ['Void', 'Voided'],
});

export function parseInvoiceRow(source: SourceRow<InvoiceField>): InvoiceRow | null {
  const number = source.readRequiredCell('number', parseIdentifier);
  const contactSourceId = source.readRequiredCell('contactId', parseIdentifier);
  const totalCents = source.readRequiredCell('total', parseCents);
  const paidCents = source.readCell('paid', parseCents);
  const status = source.readCell('status', parseInvoiceStatus);
  // A blank balance could mean either nothing paid or nothing owed, unless another cell decides.
  const balanceCents =
    source.hasColumn('paid') || status === 'paid' || status === 'void'
      ? source.readCell('balance', parseSignedCents)
      : source.readRequiredCell('balance', parseSignedCents);
  const dueDate = source.readCell('dueDate', parseDate);
  const invoiceDate = source.readCell('invoiceDate', parseDate) ?? null;
  if (number === undefined || contactSourceId === undefined || totalCents === undefined) {
    return null;
  }

  const row: InvoiceRow = {
    source,
    number,
    contactSourceId,
    totalCents,
    paidCents: getPaidCents(totalCents, balanceCents, paidCents, status === 'paid'),
    dueDate,
    invoiceDate,
    isVoid: status === undefined ? undefined : status === 'void',
  };
  if ((balanceCents ?? 0) > totalCents) {
    source.addError('balance', 'exceeds the total');
  } else if (status === 'paid' && row.paidCents !== totalCents) {
    source.addError('status', 'contradicts the amounts, which leave a balance');
  }
  return row;
}

/** The balance decides where there is one, because it also reflects credits and write-offs. */
function getPaidCents(
  totalCents: number,
  balanceCents: number | null | undefined,
  paidCents: number | null | undefined,
  hasPaidStatus: boolean,
): number | undefined {
  if (typeof balanceCents === 'number') {
    return totalCents - Math.max(balanceCents, 0);
  }
  if (typeof paidCents === 'number') {
    return Math.min(paidCents, totalCents);
  }
  if (hasPaidStatus) {
    return totalCents;
  }
  return paidCents === null ? 0 : undefined;
}
