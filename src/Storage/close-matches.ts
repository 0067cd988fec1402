import type { SqlExecutor } from '../Services/sqlite';
import { CONTAINS_WORD, selectContacts } from './contact-search';
import {
  findSpellings,
  MIN_WORD_LENGTH,
  type Spelling,
  splitJoinedWords,
  splitWords,
} from './contact-words';
import { listPendingContacts, type LocalContact } from './contacts';
import { splitSearchWords } from './search-text';

const MAX_CLOSE_MATCHES = 20;
const MAX_QUERY_WORDS = 5;

/** Exceeds every offset in a search text, so that an offset only breaks ties in distance. */
const DISTANCE_WEIGHT = 1000;

/** `word` itself comes first, because it may be the correctly typed start of a longer one. */
function includeTypedWord(word: string, spellings: Spelling[]): Spelling[] {
  // A contact that has a spelling which contains `word` already matches `word`.
  return [{ word, distance: 0 }, ...spellings.filter(spelling => !spelling.word.includes(word))];
}

/** Returns the accepted spellings of each word of `query` that is long enough to correct. */
async function listSpellingSets(
  executor: SqlExecutor,
  query: string,
  pendingContacts: LocalContact[],
): Promise<Spelling[][]> {
  const words = splitSearchWords(query)
    .flatMap(splitWords)
    .filter(word => word.length >= MIN_WORD_LENGTH);
  const spellingSets: Spelling[][] = [];
  for (const word of words.slice(0, MAX_QUERY_WORDS)) {
    const spellings = await findSpellings(executor, word, pendingContacts);
    if (spellings.length > 0) {
      spellingSets.push(includeTypedWord(word, spellings));
      continue;
    }
    for (const part of await splitJoinedWords(executor, word)) {
      spellingSets.push(
        includeTypedWord(part, await findSpellings(executor, part, pendingContacts)),
      );
    }
  }
  return spellingSets;
}

/** A search text starts with the name, so by offset a match there ranks above one in the company. */
function buildRankExpression(spellings: Spelling[]): string {
  const ranks = spellings.map(
    ({ distance }) => `nullif(${CONTAINS_WORD}, 0) + ${distance * DISTANCE_WEIGHT}`,
  );
  return `coalesce(${ranks.join(', ')}, NULL)`;
}

/** Returns the contacts that contain some spelling of each word of `query`, best first. */
export async function findCloseMatches(
  executor: SqlExecutor,
  query: string,
): Promise<LocalContact[]> {
  const pendingContacts = await listPendingContacts(executor);
  const spellingSets = await listSpellingSets(executor, query, pendingContacts);
  if (spellingSets.length === 0) {
    return [];
  }
  // SQLite rejects most rows by the first condition, so the cheapest one goes first.
  spellingSets.sort((first, second) => first.length - second.length);
  // Each is NULL for a contact without any of the spellings, and positive otherwise.
  const ranks = spellingSets.map(buildRankExpression);
  const words = spellingSets.flat().map(spelling => spelling.word);
  return selectContacts(executor, pendingContacts, {
    condition: { sql: ranks.join(' AND '), parameters: words },
    order: { sql: `${ranks.join(' + ')}, search_text, id`, parameters: words },
    limit: MAX_CLOSE_MATCHES,
  });
}
