import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../../database/queries.js';
import { formatCents } from '../../../invoices/format-cents.js';
import { recomputeInvoices } from '../../../invoices/recompute-invoices.js';
import { formatSection } from '../../output.js';
import { listContactIdentities, UNKNOWN_CONTACT_PROBLEM } from '../contacts/stored-contacts.js';
import { groupByKey, removeRepeatedRows } from '../matching.js';
import {
  chooseValue,
  collectChanges,
  type Importer,
  type ImportJob,
  type Merge,
  type MergePlan,
} from '../merge-plan.js';
import {
  INVOICE_COLUMNS,
  parseInvoiceRow,
  type InvoiceField,
  type InvoiceRow,
} from './invoice-rows.js';
import { reconcilePayments, sumNetCents, type InvoicePayment } from './posting.js';
import {
  closeInvoices,
  listInvoicePayments,
  listOpenInvoices,
  listStoredInvoices,
  saveInvoices,
  savePostings,
  type OpenInvoice,
  type StoredInvoice,
} from './stored-invoices.js';

interface InvoiceMerge extends Merge<StoredInvoice> {
  changedPayments: InvoicePayment[];
}

export const invoiceImporter: Importer<InvoiceField, InvoiceRow> = {
  label: 'Invoices',
  columns: INVOICE_COLUMNS,
  tableNames: ['invoices', 'contacts'],
  parseRow: parseInvoiceRow,
  planMerge: planInvoiceMerge,
};

async function planInvoiceMerge(
  database: Queryable,
  rows: InvoiceRow[],
  job: ImportJob,
): Promise<MergePlan> {
  const storedInvoices = await listStoredInvoices(database, job.tenant.id);
  const merges = await mergeInvoices(database, job.tenant.id, rows, storedInvoices);
  const { created, updated, counts } = collectChanges(merges);
  const records = [...created, ...updated];

  const fileNumbers = new Set(rows.map(row => row.number));
  const missingIds = storedInvoices.flatMap(({ id, number }) =>
    fileNumbers.has(number) ? [] : id,
  );
  const missingInvoices = await listOpenInvoices(database, job.tenant.id, missingIds);
  const closedInvoices = job.options.closeMissing ? missingInvoices : [];
  if (!job.options.closeMissing) {
    for (const invoice of missingInvoices) {
      job.report.reviewItems.push(
        `${describeOpenInvoice(invoice)} is not in the file. --close-missing marks it paid.`,
      );
    }
  }

  return {
    counts,
    summaryLines: formatSection('Marked paid', closedInvoices.map(describeOpenInvoice)),
    applyChanges: async write => {
      const closedIds = closedInvoices.map(invoice => invoice.id);
      const changedIds = [...records.map(invoice => invoice.id), ...closedIds];
      const changedPayments = merges.flatMap(merge => merge.changedPayments);
      const formerContactIds = merges.flatMap(({ stored, merged }) =>
        stored && stored.contactId !== merged.contactId ? stored.contactId : [],
      );
      await saveInvoices(write, records, job);
      await savePostings(write, changedPayments, job);
      await closeInvoices(write, closedIds);
      await recomputeInvoices(write, changedIds, formerContactIds);
    },
  };
}

async function mergeInvoices(
  database: Queryable,
  tenantId: string,
  rows: InvoiceRow[],
  storedInvoices: StoredInvoice[],
): Promise<InvoiceMerge[]> {
  const contacts = await listContactIdentities(database, tenantId);
  const payments = await listInvoicePayments(database, tenantId);
  const contactIdsBySourceId = new Map(contacts.map(({ sourceId, id }) => [sourceId, id]));
  const invoicesByNumber = new Map(storedInvoices.map(invoice => [invoice.number, invoice]));
  const paymentsByInvoiceId = groupByKey(payments, payment => payment.invoiceId);

  return removeRepeatedRows(rows, 'number', row => row.number).flatMap(row => {
    const contactId = contactIdsBySourceId.get(row.contactSourceId);
    if (contactId === undefined) {
      row.source.addError('contactId', UNKNOWN_CONTACT_PROBLEM);
      return [];
    }
    const stored = invoicesByNumber.get(row.number);
    return stored === undefined
      ? { stored, merged: createInvoice(row, contactId), changedPayments: [] }
      : mergeInvoice(row, contactId, stored, paymentsByInvoiceId.get(stored.id) ?? []);
  });
}

function createInvoice(row: InvoiceRow, contactId: string): StoredInvoice {
  if (row.paidCents === undefined && !row.isVoid) {
    row.source.addError('number', 'is a new invoice, so the file needs a Paid or Balance column');
  }
  return {
    id: randomUUID(),
    number: row.number,
    contactId,
    totalCents: row.totalCents,
    importedPaidCents: row.paidCents ?? 0,
    unmatchedPaidCents: 0,
    dueDate: row.dueDate ?? row.invoiceDate,
    isVoid: row.isVoid ?? false,
    isClosed: false,
  };
}

function mergeInvoice(
  row: InvoiceRow,
  contactId: string,
  stored: StoredInvoice,
  payments: InvoicePayment[],
): InvoiceMerge {
  const previousPaidCents = stored.importedPaidCents;
  const isVoid = row.isVoid ?? stored.isVoid;
  // A void invoice has a balance of zero although nothing more was paid.
  const paidCents = isVoid ? previousPaidCents : (row.paidCents ?? previousPaidCents);
  const { changedPayments, unmatchedCents, needsReview } = reconcilePayments(payments, {
    previousPaidCents,
    paidCents,
    unmatchedCents: stored.unmatchedPaidCents,
  });

  if (needsReview) {
    row.source.addReviewItem(
      `the paid amount of invoice ${row.number} went from ${formatCents(previousPaidCents)} to ` +
        `${formatCents(paidCents)}, which does not match its payments in Lapel ` +
        `(${payments.map(payment => formatCents(payment.netCents)).join(', ')}).`,
    );
  }
  if (isVoid && !stored.isVoid && payments.length > 0) {
    row.source.addReviewItem(
      `invoice ${row.number} is void, but ${formatCents(sumNetCents(payments))} was paid on it in Lapel.`,
    );
  }

  const merged: StoredInvoice = {
    ...stored,
    contactId,
    totalCents: row.totalCents,
    importedPaidCents: paidCents,
    unmatchedPaidCents: unmatchedCents,
    dueDate: chooseValue(row.dueDate, stored.dueDate) ?? row.invoiceDate,
    isVoid,
    isClosed: false,
  };
  return { stored, merged, changedPayments };
}

function describeOpenInvoice({ number, contactName, balanceCents }: OpenInvoice): string {
  return `Invoice ${number} (${contactName}, ${formatCents(balanceCents)} open)`;
}
