import type { SqlExecutor, SqlValue } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import { listPendingContacts, type LocalContact } from './contacts';
import { FIRST_PAGE_CURSOR, PAGE_SIZE } from './page-cursor';
import { normalizeText, splitSearchWords } from './search-text';

/** The word's offset from 1, or 0. Unlike LIKE, instr has no wildcard characters to escape. */
export const CONTAINS_WORD = 'instr(search_text, ?)';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

interface ContactQuery {
  condition: SqlFragment;
  order: SqlFragment;
  limit: number;
}

const NAME_ORDER: SqlFragment = { sql: 'search_text, id', parameters: [] };

/** Queries the cached contacts, with `pendingContacts` replacing their cached rows. */
export function selectContacts(
  executor: SqlExecutor,
  pendingContacts: LocalContact[],
  { condition, order, limit }: ContactQuery,
): Promise<LocalContact[]> {
  const orderAndLimit = `ORDER BY ${order.sql} LIMIT ${limit}`;
  // The index is a fifth of the table's size, and the inner limit lets a scan by name stop early.
  return selectRecords(
    executor,
    `(SELECT * FROM (
        SELECT id, search_text, record FROM contacts INDEXED BY contacts_search_index
        WHERE ${condition.sql} AND id NOT IN (SELECT value FROM json_each(?)) ${orderAndLimit}
      )
      UNION ALL SELECT value ->> 'id', value ->> 'searchText', value FROM json_each(?))`,
    `WHERE ${condition.sql} ${orderAndLimit}`,
    [
      ...condition.parameters,
      JSON.stringify(pendingContacts.map(contact => contact.id)),
      ...order.parameters,
      JSON.stringify(pendingContacts),
      ...condition.parameters,
      ...order.parameters,
    ],
  );
}

/** Returns one page of the contacts that match `query`, by name. An empty query matches all. */
export async function searchCachedContacts(
  executor: SqlExecutor,
  query: string,
  cursor = FIRST_PAGE_CURSOR,
): Promise<LocalContact[]> {
  const words = splitSearchWords(query);
  return selectContacts(executor, await listPendingContacts(executor), {
    condition: {
      sql: [...words.map(() => CONTAINS_WORD), '(search_text, id) > (?, ?)'].join(' AND '),
      parameters: [...words, cursor.searchText, cursor.id],
    },
    order: NAME_ORDER,
    limit: PAGE_SIZE,
  });
}

/** Returns a contact other than `excludedContactId` that has `email`, in any letter case. */
export async function findContactByEmail(
  executor: SqlExecutor,
  email: string,
  excludedContactId = '',
): Promise<LocalContact | null> {
  const [contact] = await selectContacts(executor, await listPendingContacts(executor), {
    condition: {
      // The first term is answered from the index, so few records are parsed.
      sql: `${CONTAINS_WORD} AND lower(record ->> 'email') = lower(?) AND id <> ?`,
      parameters: [normalizeText(email), email, excludedContactId],
    },
    order: NAME_ORDER,
    limit: 1,
  });
  return contact ?? null;
}
