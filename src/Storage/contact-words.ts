import Fuse from 'fuse.js';

import type { Contact } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';

export const MIN_WORD_LENGTH = 3;

/** fuse.js takes time in proportion to its input, so SQL preselects this many words for it. */
const MAX_CANDIDATES = 15;

/** An extra letter adds one letter and two letter pairs to a word, and 1 to its length. */
const ONE_TYPO_DISTANCE = 4;

/** fuse.js counts two swapped letters as two errors. */
const MAX_ERROR_COUNT = 2;

type Searchable = Pick<Contact, 'searchText'>;

export interface Spelling {
  word: string;
  /** The count of the typed word's n-grams that `word` lacks, plus their difference in length. */
  distance: number;
}

/** Emails and phone numbers are excluded: a near miss of one belongs to somebody else. */
function isNameWord(word: string): boolean {
  return word.length >= MIN_WORD_LENGTH && !/[\d@]/.test(word);
}

export function splitWords(text: string): string[] {
  return text.split(/[\s,-]/);
}

function extractNameWords(contacts: Searchable[]): string[] {
  const text = contacts.map(contact => contact.searchText).join(' ');
  return [...new Set(splitWords(text))].filter(isNameWord);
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

/** Returns the letters and letter pairs of a word. A space stands for its start and its end. */
function listNgrams(letters: string[]): string[] {
  const pairs = [' ', ...letters].map((letter, index) => letter + (letters[index] ?? ' '));
  return [...new Set([...letters, ...pairs])];
}

/** Returns the known words at the least distance from `word`, nearest first. */
function selectCandidates(
  executor: SqlExecutor,
  word: string,
  pendingContacts: Searchable[],
): Promise<Spelling[]> {
  const letters = [...word];
  const ngrams = listNgrams(letters);
  const missingCount = ngrams.map(() => `(instr(' ' || word || ' ', ?) = 0)`).join(' + ');
  // One typo leaves the start or the end of a word intact, and each has an index.
  const prefix = letters.slice(0, letters.length < 5 ? 1 : 2).join('');
  return executor.execute<Spelling>(
    `SELECT word, ${missingCount} + abs(length(word) - length(?)) AS distance FROM (
       SELECT word FROM contact_words WHERE word BETWEEN ? AND ? || char(0x10ffff)
       UNION SELECT word FROM contact_words WHERE substr(word, -2) = substr(?, -2)
       UNION SELECT value FROM json_each(?)
     ) ORDER BY distance, word LIMIT ${MAX_CANDIDATES}`,
    [...ngrams, word, prefix, prefix, word, JSON.stringify(extractNameWords(pendingContacts))],
  );
}

/** Returns the words of cached and pending contacts that `word` may be a typo of, nearest first. */
export async function findSpellings(
  executor: SqlExecutor,
  word: string,
  pendingContacts: Searchable[],
): Promise<Spelling[]> {
  if (!isNameWord(word)) {
    return [];
  }
  const candidates = await selectCandidates(executor, word, pendingContacts);
  const maxDistance = Math.max(ONE_TYPO_DISTANCE, candidates[0]?.distance ?? 0);
  const nearCandidates = candidates.filter(({ distance }) => distance <= maxDistance);
  const fuse = new Fuse(nearCandidates, {
    keys: ['word'],
    threshold: Math.min(0.5, MAX_ERROR_COUNT / word.length),
    ignoreLocation: true,
    shouldSort: false,
  });
  return fuse.search(word).map(result => result.item);
}

/** Splits `word` after its longest known prefix, for two names that were typed without a space. */
export async function splitJoinedWords(executor: SqlExecutor, word: string): Promise<string[]> {
  const prefixes = [...word].map((_, index) => word.slice(0, index));
  const [row] = await executor.execute<{ word: string }>(
    `SELECT word FROM contact_words WHERE word IN (SELECT value FROM json_each(?))
     ORDER BY word DESC LIMIT 1`,
    [JSON.stringify(prefixes)],
  );
  return row && isNameWord(word) ? [row.word, word.slice(row.word.length)] : [word];
}
