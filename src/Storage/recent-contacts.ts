import type { SqlExecutor } from '../Services/sqlite';
import { getContactsById, type LocalContact } from './contacts';

const RECENT_CONTACT_COUNT = 5;

export async function saveContactView(executor: SqlExecutor, contactId: string): Promise<void> {
  // REPLACE deletes the contact's earlier row, so the new one gets the highest sequence.
  await executor.execute('REPLACE INTO recent_contacts (contact_id) VALUES (?)', [contactId]);
}

/** Returns the contacts viewed last, most recent first. */
export async function listRecentContacts(executor: SqlExecutor): Promise<LocalContact[]> {
  const rows = await executor.execute<{ contactId: string }>(
    'SELECT contact_id AS contactId FROM recent_contacts ORDER BY sequence DESC LIMIT ?',
    [RECENT_CONTACT_COUNT],
  );
  const contactIds = rows.map(row => row.contactId);
  const contactsById = await getContactsById(executor, contactIds);
  return contactIds.flatMap(contactId => contactsById.get(contactId) ?? []);
}
