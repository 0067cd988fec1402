import type { SqlExecutor, SqlValue } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import { findSimilarWords } from './contact-words';
import { listPendingContacts, type LocalContact } from './contacts';
import { normalizeText, splitSearchWords } from './search-text';

export const CONTACT_PAGE_SIZE = 50;
const MAX_CLOSE_MATCHES = 20;
const MAX_CLOSE_MATCH_WORDS = 5;

/** The sort key of the last contact on the previous page. */
export type ContactCursor = Pick<LocalContact, 'searchText' | 'id'>;

export const FIRST_PAGE_CURSOR: ContactCursor = { searchText: '', id: '' };

// Unlike LIKE, instr has no wildcard characters to escape.
const CONTAINS_WORD = 'instr(search_text, ?)';

/** Applies `clauses` to the cached contacts, with `pendingContacts` replacing their cached rows. */
function selectContacts(
  executor: SqlExecutor,
  pendingContacts: LocalContact[],
  clauses: string,
  parameters: SqlValue[],
): Promise<LocalContact[]> {
  const pendingJson = JSON.stringify(pendingContacts);
  return selectRecords(
    executor,
    `(SELECT * FROM (
        SELECT id, search_text, record FROM contacts
        WHERE id NOT IN (SELECT value ->> 'id' FROM json_each(?))
        UNION ALL
        SELECT CAST(value ->> 'id' AS TEXT), CAST(value ->> 'searchText' AS TEXT), CAST(value AS TEXT)
        FROM json_each(?)
      ) ${clauses})`,
    '',
    [pendingJson, pendingJson, ...parameters],
  );
}

/** Returns one page of the contacts that match `query`, by name. An empty query matches all. */
export async function searchCachedContacts(
  executor: SqlExecutor,
  query: string,
  cursor = FIRST_PAGE_CURSOR,
): Promise<LocalContact[]> {
  const words = splitSearchWords(query);
  const conditions = ['(search_text, id) > (?, ?)', ...words.map(() => CONTAINS_WORD)];
  return selectContacts(
    executor,
    await listPendingContacts(executor),
    `WHERE ${conditions.join(' AND ')} ORDER BY search_text, id LIMIT ${CONTACT_PAGE_SIZE}`,
    [cursor.searchText, cursor.id, ...words],
  );
}

/** Returns the contacts that contain each word of `query` or a word similar to it, best first. */
export async function findCloseMatches(
  executor: SqlExecutor,
  query: string,
): Promise<LocalContact[]> {
  const words = splitSearchWords(query).slice(0, MAX_CLOSE_MATCH_WORDS);
  if (words.length === 0) {
    return [];
  }
  const pendingContacts = await listPendingContacts(executor);
  const spellingsByWord = await Promise.all(
    words.map(async word => [word, ...(await findSimilarWords(executor, word, pendingContacts))]),
  );
  // The sum of each word's best spelling index. It is NULL if a word has no matching spelling.
  const rank = spellingsByWord
    .map(spellings => spellings.map((_, index) => `WHEN ${CONTAINS_WORD} THEN ${index}`))
    .map(branches => `CASE ${branches.join(' ')} END`)
    .join(' + ');
  const spellings = spellingsByWord.flat();
  return selectContacts(
    executor,
    pendingContacts,
    `WHERE ${rank} IS NOT NULL ORDER BY ${rank}, search_text, id LIMIT ${MAX_CLOSE_MATCHES}`,
    [...spellings, ...spellings],
  );
}

/** Returns a contact other than `excludedContactId` that has `email`, in any letter case. */
export async function findContactByEmail(
  executor: SqlExecutor,
  email: string,
  excludedContactId = '',
): Promise<LocalContact | null> {
  // The first condition is answered from the index, so few records are parsed.
  const [contact] = await selectContacts(
    executor,
    await listPendingContacts(executor),
    `WHERE ${CONTAINS_WORD} AND lower(record ->> 'email') = lower(?) AND id <> ?
     ORDER BY search_text, id LIMIT 1`,
    [normalizeText(email), email, excludedContactId],
  );
  return contact ?? null;
}
