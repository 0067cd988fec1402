import {
  getContact,
  listContactChanges,
  listContactInvoices,
  listContactNotes,
  listContactTransactions,
  searchContacts,
} from '../Api/generated';
import { deleteUnlistedRecords } from '../Storage/cached-records';
import { listStaleRecordIds } from '../Storage/contact-record';
import { completeDownload } from '../Storage/downloads';
import { listPendingActions } from '../Storage/pending-actions';
import { saveRecords } from '../Storage/save-records';
import { cleanQuery } from '../Storage/search-text';
import { storeRecords, type SyncContext, updateCache } from './cache-updates';
import { downloadChangeFeed } from './change-feed';

/** Downloads the change feed, then the record of each opened contact whose balance has changed. */
export async function downloadContactChanges(
  context: SyncContext,
  onProgress: (contactCount: number) => void,
): Promise<void> {
  await downloadChangeFeed(context, {
    name: 'contacts',
    table: 'contacts',
    fetchPage: query => listContactChanges({ client: context.client, query }),
    onProgress,
  });
  for (const contactId of await listStaleRecordIds(context.database)) {
    await downloadContactRecord(context, contactId);
  }
}

/** Caches the server's matches for `query`, which merges them into the cached search results. */
export async function downloadContactMatches(context: SyncContext, query: string): Promise<void> {
  const { data } = await searchContacts({
    client: context.client,
    query: { q: cleanQuery(query) },
  });
  await storeRecords(context, { contacts: data.items });
}

/** Downloads a contact with its organization, notes, invoices and transactions. */
export async function downloadContactRecord(
  context: SyncContext,
  contactId: string,
): Promise<void> {
  const pendingCreates = await listPendingActions(context.database, ['contactCreate']);
  if (pendingCreates.some(action => action.payload.contactId === contactId)) {
    return;
  }
  const { client } = context;
  const request = { client, path: { id: contactId } };
  const [contact, notes, invoices, transactions] = await Promise.all([
    getContact(request),
    listContactNotes(request),
    listContactInvoices(request),
    listContactTransactions(request),
  ]);
  await updateCache(context, async transaction => {
    const changedTables = await saveRecords(transaction, {
      contacts: [contact.data],
      notes: notes.data.items,
      invoices: invoices.data.items,
      transactions: transactions.data.items,
    });
    // An import can move an invoice to another contact.
    const hasDeletedInvoices = await deleteUnlistedRecords(
      transaction,
      'invoices',
      invoices.data.items,
      'contact_id = ?',
      [contactId],
    );
    const isFirstCompletion = await completeDownload(transaction, `contacts/${contactId}`);
    return hasDeletedInvoices || isFirstCompletion ? [...changedTables, 'invoices'] : changedTables;
  });
  const { organizationContactId } = contact.data;
  if (organizationContactId !== null) {
    const organization = await getContact({ client, path: { id: organizationContactId } });
    await storeRecords(context, { contacts: [organization.data] });
  }
}
