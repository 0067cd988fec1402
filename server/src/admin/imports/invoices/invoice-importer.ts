import type { Queryable } from '../../../database/queries.js';
import { formatCents } from '../../../invoices/format-cents.js';
import { recomputeInvoices } from '../../../invoices/recompute-invoices.js';
import { formatSection } from '../../output.js';
import { CONTACTS_VACUUM_TARGET, listContactIdentities } from '../contacts/stored-contacts.js';
import { collectChanges, type Importer, type ImportJob, type MergePlan } from '../merge-plan.js';
import {
  INVOICE_COLUMNS,
  parseInvoiceRow,
  type InvoiceField,
  type InvoiceRow,
} from './invoice-rows.js';
import { mergeInvoices } from './merge-invoices.js';
import { hasPaidAmountColumn } from './paid-amount.js';
import {
  closeInvoices,
  listInvoicePayments,
  listOpenInvoices,
  listStoredInvoices,
  saveInvoices,
  savePostings,
  type OpenInvoice,
} from './stored-invoices.js';

export const invoiceImporter: Importer<InvoiceField, InvoiceRow> = {
  label: 'Invoices',
  columns: INVOICE_COLUMNS,
  vacuumTargets: ['invoices', CONTACTS_VACUUM_TARGET],
  parseRow: parseInvoiceRow,
  planMerge: planInvoiceMerge,
};

async function planInvoiceMerge(
  database: Queryable,
  rows: InvoiceRow[],
  job: ImportJob,
): Promise<MergePlan> {
  const storedInvoices = await listStoredInvoices(database, job.tenant.id);
  const contacts = await listContactIdentities(database, job.tenant.id);
  const payments = await listInvoicePayments(database, job.tenant.id);
  const merges = mergeInvoices(rows, storedInvoices, contacts, payments);
  const { created, updated, counts } = collectChanges(merges);
  const records = [...created, ...updated];
  if (created.length > 0 && !rows.some(hasPaidAmountColumn)) {
    job.report.warnings.push(
      'The file has no Paid or Balance column, so new invoices are unpaid unless their status is Paid.',
    );
  }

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

function describeOpenInvoice({ number, contactName, balanceCents }: OpenInvoice): string {
  return `Invoice ${number} (${contactName}, ${formatCents(balanceCents)} open)`;
}
