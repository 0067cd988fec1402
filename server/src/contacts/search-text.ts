// The app applies the same rules to its cache, so that online and offline matches agree.

/** Keeps a `contacts_name_index` entry under PostgreSQL's limit of 2,704 bytes. */
const MAX_SEARCH_TEXT_LENGTH = 800;

/** The first half of a surrogate pair that truncation split. PostgreSQL rejects it in JSON. */
const TRUNCATED_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

interface SearchableFields {
  firstName: string;
  lastName: string;
  company: string | null;
  email: string | null;
  phone: string | null;
}

/** Folds letter case and accents, and drops apostrophes and the separators between digits. */
function normalizeText(text: string): string {
  return text
    .replace(/['‘’ʻʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[æđıłøœßς]/g, letter => LETTER_FOLDS[letter] ?? letter)
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/(\d)[\s().-]+(?=\d)/g, '$1');
}

/** Returns the digits of `phone` without the US country code. */
function normalizePhone(phone: string): string {
  return phone
    .replace(/^\(?\+1/, '')
    .replace(/\D/g, '')
    .replace(/^1(?=\d{10})/, '');
}

/**
 * Returns the value of `contacts.search_text`. It starts with the last and first names, and a tab
 * sorts before any printable character, so it is also the key that sorts contacts by name.
 */
export function buildSearchText(contact: SearchableFields): string {
  const textFields = [contact.lastName, contact.firstName, contact.company, contact.email];
  return [...textFields.map(text => normalizeText(text ?? '')), normalizePhone(contact.phone ?? '')]
    .filter(text => text !== '')
    .join('\t')
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    .replace(TRUNCATED_SURROGATE_PATTERN, '');
}

/** Returns the words of `query`. A contact matches if each is a substring of its search text. */
export function parseSearchWords(query: string): string[] {
  return normalizeText(query)
    .split(/,?\s+/)
    .map(word => (/^[+(]*\d[\d().-]*$/.test(word) ? normalizePhone(word) : word))
    .filter(word => word !== '');
}
