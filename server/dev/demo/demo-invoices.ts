import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import type { TenantWrite } from '../../src/database/tenant-write.js';
import { recomputeInvoices } from '../../src/invoices/recompute-invoices.js';
import { insertTenantRows } from '../insert-rows.js';
import { formatRelativeDate } from './demo-activity.js';
import type { DemoRoster } from './demo-contacts.js';
import { pickItem } from './sample-names.js';

const DUES_CENTS = [35_000, 111_850, 27_500, 60_000, 42_500];
const TRANSACTION_COUNT = 12;

interface DemoInvoice {
  id: string;
  contactId: string;
  number: string;
  totalCents: number;
  importedPaidCents: number;
}

/** Bills Ana Ruiz $100, and each member organization its dues. Most active members have paid. */
export async function insertDemoInvoices(
  write: TenantWrite,
  { organizations, people }: DemoRoster,
): Promise<DemoInvoice[]> {
  const featuredCharge = {
    contactId: pickItem(people, 0).id,
    totalCents: 10_000,
    importedPaidCents: 0,
    dueDate: formatRelativeDate(14),
  };
  const duesCharges = organizations
    .filter(({ membershipStatus }) => ['active', 'lapsed'].includes(membershipStatus))
    .map(({ id, membershipStatus }, index) => {
      const totalCents = pickItem(DUES_CENTS, index);
      const isPaid = membershipStatus === 'active' && index % 4 !== 3;
      return {
        contactId: id,
        totalCents,
        importedPaidCents: isPaid ? totalCents : 0,
        dueDate: formatRelativeDate(membershipStatus === 'lapsed' ? -75 : 30),
      };
    });
  const invoices = [featuredCharge, ...duesCharges].map((charge, index) => ({
    ...charge,
    id: randomUUID(),
    number: `INV-${1042 + index}`,
    updatedAt: write.writeTime,
  }));
  await insertTenantRows(write, 'invoices', invoices);
  await recomputeInvoices(
    write,
    invoices.map(invoice => invoice.id),
  );
  return invoices;
}

/** Pays the last open invoices in full, three a day, ending today. */
export async function insertDemoTransactions(
  write: TenantWrite,
  invoices: DemoInvoice[],
  staffUserIds: string[],
): Promise<void> {
  const openInvoices = invoices.filter(invoice => invoice.importedPaidCents === 0);
  const transactions = openInvoices.slice(-TRANSACTION_COUNT).map((invoice, index) => {
    const method = pickItem(['tap', 'check', 'reader', 'tap', 'cash'], index);
    const isCard = method === 'tap' || method === 'reader';
    return {
      contactId: invoice.contactId,
      invoiceId: invoice.id,
      amountCents: invoice.totalCents,
      description: `Invoice ${invoice.number}`,
      method,
      checkNumber: method === 'check' ? String(2210 + index) : null,
      processorPaymentId: isCard ? `pi_demo_${invoice.id}` : null,
      cardBrand: isCard ? 'visa' : null,
      last4: isCard ? '4242' : null,
      createdBy: pickItem(staffUserIds, index),
      createdAt: subDays(write.writeTime, Math.floor(index / 3)),
    };
  });
  await insertTenantRows(write, 'transactions', transactions);
  await recomputeInvoices(
    write,
    transactions.map(transaction => transaction.invoiceId),
  );
}
