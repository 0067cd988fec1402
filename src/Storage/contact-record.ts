import type { Invoice, StaffUser, Transaction } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import { type LocalContact, readContact } from './contacts';
import { getDownloadState } from './downloads';
import { type LocalNote, readContactNotes } from './notes';
import { readTasks, type TaskListEntry } from './tasks';

export interface ContactRecord {
  contact: LocalContact;
  organization: LocalContact | null;
  /** The open invoices, by due date. */
  invoices: Invoice[];
  notes: LocalNote[];
  /** Newest first. */
  transactions: Transaction[];
  tasks: TaskListEntry[];
  /** False until the invoices, notes and transactions have been downloaded once. */
  isDownloaded: boolean;
}

export async function readContactRecord(
  executor: SqlExecutor,
  contactId: string,
  staffUser: StaffUser,
): Promise<ContactRecord | null> {
  const contact = await readContact(executor, contactId);
  if (contact === null) {
    return null;
  }
  const { organizationContactId } = contact;
  const [organization, invoices, notes, transactions, tasks, download] = await Promise.all([
    organizationContactId === null ? null : readContact(executor, organizationContactId),
    selectRecords<Invoice>(
      executor,
      'invoices',
      `WHERE contact_id = ? AND record ->> 'status' = 'open'
       ORDER BY record ->> 'dueDate' NULLS LAST, record ->> 'number'`,
      [contactId],
    ),
    readContactNotes(executor, contactId, staffUser),
    selectRecords<Transaction>(
      executor,
      'transactions',
      'WHERE contact_id = ? ORDER BY created_at DESC',
      [contactId],
    ),
    readTasks(executor, task => task.contactId === contactId),
    getDownloadState(executor, `contacts/${contactId}`),
  ]);
  const isDownloaded = download.completedAt !== null;
  return { contact, organization, invoices, notes, transactions, tasks, isDownloaded };
}

/** Returns the ids of the opened contacts whose cached invoices do not add up to their balance. */
export async function listStaleRecordIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    `SELECT id FROM contacts
     WHERE id IN (SELECT replace(name, 'contacts/', '') FROM downloads)
       AND record ->> 'balanceCents' <> (
         SELECT total((record ->> 'totalCents') - (record ->> 'paidCents')) FROM invoices
         WHERE contact_id = contacts.id AND record ->> 'status' = 'open'
       )`,
  );
  return rows.map(row => row.id);
}
