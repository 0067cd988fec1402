import { listTransactions } from '../../Api/generated';
import { getDayRange } from '../../Storage/transactions';
import type { PaymentLinks } from '../../Storage/unfinished-payments';
import { storeRecords, type SyncContext } from '../cache-updates';
import { downloadContactRecord } from '../contact-downloads';
import { downloadEvents, downloadRegistrations } from '../event-downloads';

export async function downloadDayTransactions(context: SyncContext, date: string): Promise<void> {
  const { data } = await listTransactions({ client: context.client, query: getDayRange(date) });
  await storeRecords(context, { transactions: data.items });
}

/**
 * Downloads the balance, invoices, ticket prices and registrations behind `links`. It never rejects:
 * their own screens download them again.
 */
export async function downloadLinkedRecords(
  context: SyncContext,
  { contactId, eventId }: PaymentLinks,
): Promise<void> {
  const downloads: Promise<unknown>[] = [];
  if (contactId !== undefined) {
    downloads.push(downloadContactRecord(context, contactId));
  }
  if (eventId !== undefined) {
    downloads.push(downloadEvents(context), downloadRegistrations(context, eventId));
  }
  await Promise.allSettled(downloads);
}
