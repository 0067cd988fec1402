import Fuse from 'fuse.js';

import type { Contact } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';

/** fuse.js takes time in proportion to its input, so SQL preselects this many words for it. */
const MAX_CANDIDATES = 40;
const MAX_SIMILAR_WORDS = 5;

/** Two swapped letters count as two errors, which is half of a four-letter name. */
const MAX_ERROR_RATIO = 0.5;

type Searchable = Pick<Contact, 'searchText'>;

/** Emails and phone numbers are excluded: a near miss of one belongs to somebody else. */
function isNameWord(word: string): boolean {
  return word.length >= 3 && !/[\d@]/.test(word);
}

function extractNameWords(contacts: Searchable[]): string[] {
  const text = contacts.map(contact => contact.searchText).join(' ');
  return [...new Set(text.split(/[\s-]/))].filter(isNameWord);
}

/** Words are never removed before sign-out. One that no contact has any more matches nobody. */
export async function insertContactWords(
  executor: SqlExecutor,
  contacts: Searchable[],
): Promise<void> {
  await executor.execute('INSERT OR IGNORE INTO contact_words SELECT value FROM json_each(?)', [
    JSON.stringify(extractNameWords(contacts)),
  ]);
}

/** Returns the letters and letter pairs of `word`. A space stands for its start and its end. */
function listNgrams(word: string): string[] {
  const letters = [...word];
  const pairs = [' ', ...letters].map((letter, index) => letter + (letters[index] ?? ' '));
  return [...new Set([...letters, ...pairs])];
}

/** Returns the known words that share the most n-grams with `word` and are nearest in length. */
async function selectCandidates(
  executor: SqlExecutor,
  word: string,
  pendingContacts: Searchable[],
): Promise<string[]> {
  const ngrams = listNgrams(word);
  const sharedCount = ngrams.map(() => `(instr(' ' || word || ' ', ?) > 0)`).join(' + ');
  // One typo leaves the first or the last letter intact.
  const rows = await executor.execute<{ word: string }>(
    `SELECT word FROM (SELECT word FROM contact_words UNION ALL SELECT value FROM json_each(?))
     WHERE unicode(word) = unicode(?) OR substr(word, -1) = substr(?, -1)
     ORDER BY ${sharedCount} - abs(length(word) - length(?)) DESC, word
     LIMIT ${MAX_CANDIDATES}`,
    [JSON.stringify(extractNameWords(pendingContacts)), word, word, ...ngrams, word],
  );
  return rows.map(row => row.word);
}

/** Returns the words of cached and pending contacts that `word` may be a typo of, best first. */
export async function findSimilarWords(
  executor: SqlExecutor,
  word: string,
  pendingContacts: Searchable[],
): Promise<string[]> {
  if (!isNameWord(word)) {
    return [];
  }
  const candidates = await selectCandidates(executor, word, pendingContacts);
  const fuse = new Fuse(candidates, {
    threshold: MAX_ERROR_RATIO,
    ignoreLocation: true,
    shouldSort: false,
  });
  return fuse
    .search(word)
    .slice(0, MAX_SIMILAR_WORDS)
    .map(result => result.item);
}
