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
  requiredGroups: [['number'], ['total', 'paid', 'balance', 'dueDate', 'status']],
};

const STATUS_WORDS = {
  open: ['Open', 'Unpaid', 'Overdue', 'Past due'],
  partiallyPaid: ['Partially paid'],
  paid: ['Paid', 'Fully paid'],
  void: ['Void', 'Voided'],
};

export interface InvoiceRow {
  source: SourceRow<InvoiceField>;
  number: string;
  contactSourceId: string | undefined;
  totalCents: number | undefined;
  paidCents: number | null | undefined;
  balanceCents: number | null | undefined;
  dueDate: string | null | undefined;
  invoiceDate: string | null;
  status: keyof typeof STATUS_WORDS | null | undefined;
}

const parseInvoiceStatus = createStatusParser(STATUS_WORDS);

export function parseInvoiceRow(source: SourceRow<InvoiceField>): InvoiceRow | null {
  if (source.areBlank(['number', 'contactId', 'dueDate', 'invoiceDate', 'status'])) {
    source.markSkipped('only amounts, as in a row of totals');
    return null;
  }
  const number = source.readRequiredCell('number', parseIdentifier);
  const status = source.readCell('status', parseInvoiceStatus);
  const row = {
    source,
    contactSourceId: source.readRequiredCell('contactId', parseIdentifier),
    totalCents: source.readRequiredCell('total', parseCents),
    paidCents: source.readCell('paid', parseCents),
    // A blank balance could mean either nothing paid or nothing owed, unless another cell decides.
    balanceCents:
      source.hasColumn('paid') || status === 'paid' || status === 'void'
        ? source.readCell('balance', parseSignedCents)
        : source.readRequiredCell('balance', parseSignedCents),
    dueDate: source.readCell('dueDate', parseDate),
    invoiceDate: source.readCell('invoiceDate', parseDate) ?? null,
    status,
  };
  return number === undefined ? null : { number, ...row };
}
