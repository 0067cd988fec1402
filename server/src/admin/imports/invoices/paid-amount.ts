import type { InvoiceRow } from './invoice-rows.js';
import type { StoredInvoice } from './stored-invoices.js';

/** Returns the amount that the file says is paid, and reports cells that contradict each other. */
export function getFilePaidCents(row: InvoiceRow, previous: StoredInvoice): number {
  const totalCents = row.totalCents ?? previous.totalCents;
  const paidCents = choosePaidCents(row, totalCents, previous);
  if (paidCents < 0) {
    row.source.addError('balance', 'exceeds the total');
  } else if (row.status === 'paid' && paidCents !== totalCents) {
    row.source.addError('status', 'contradicts the amounts, which leave a balance');
  } else if (row.status === 'partiallyPaid' && paidCents === 0 && !hasPaidAmountColumn(row)) {
    row.source.addError('status', 'needs a Paid or Balance column, to say how much');
  }
  return paidCents;
}

export function hasPaidAmountColumn({ source }: InvoiceRow): boolean {
  return source.hasColumn('paid') || source.hasColumn('balance');
}

/** The balance decides where there is one, because it also reflects credits and write-offs. */
function choosePaidCents(row: InvoiceRow, totalCents: number, previous: StoredInvoice): number {
  if (typeof row.balanceCents === 'number') {
    return totalCents - Math.max(row.balanceCents, 0);
  }
  if (typeof row.paidCents === 'number') {
    return Math.min(row.paidCents, totalCents);
  }
  if (row.status === 'paid') {
    return totalCents;
  }
  const wasPaidInFull = previous.importedPaidCents >= totalCents;
  const isReopened = wasPaidInFull && (row.status === 'open' || row.status === 'partiallyPaid');
  return row.paidCents === null || isReopened ? 0 : previous.importedPaidCents;
}
