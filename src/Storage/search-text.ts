// These rules mirror server/src/contacts/search-text.ts; tests/sync checks that the two agree.

import type { Contact, Registration } from '../Api/generated';
import { cleanText } from '../Formatting/text';

const MAX_SEARCH_TEXT_LENGTH = 800;
const MAX_QUERY_LENGTH = 254;

const APOSTROPHES = /['‘’ʻʼ`´]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DASHES = /[\u2010-\u2015]/g;
const NON_ASCII_RUNS = /[^ -~]+/g;
const SEPARATORS_BETWEEN_DIGITS = /(\d)[\s().-]+(?=\d)/g;
const TRUNCATED_SURROGATE_PAIR = /[\ud800-\udbff]$/;
const PHONE_NUMBER = /^[+(]*\d[\d().-]*$/;

/** Replacements for the letters that NFKD leaves whole. */
const BASE_LETTERS = new Map([
  ['æ', 'ae'],
  ['đ', 'd'],
  ['ı', 'i'],
  ['ł', 'l'],
  ['ø', 'o'],
  ['œ', 'oe'],
  ['ß', 'ss'],
  ['ς', 'σ'],
]);

/** `normalize` is slow and leaves ASCII unchanged, so only the other characters are passed here. */
function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').normalize('NFC');
}

export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .replace(NON_ASCII_RUNS, removeAccents)
    .toLowerCase()
    .replace(/[^ -~]/g, character => BASE_LETTERS.get(character) ?? character)
    .replace(DASHES, '-')
    .replace(SEPARATORS_BETWEEN_DIGITS, '$1');
}

function getNationalDigits(phone: string): string {
  const digits = phone.replace(/^\(?\+1/, '').replace(/\D/g, '');
  return digits.replace(/^1(?=\d{10})/, '');
}

/** A tab sorts before every printable character, so the result also sorts by its first field. */
function joinFields(fields: string[]): string {
  return fields
    .filter(Boolean)
    .join('\t')
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    .replace(TRUNCATED_SURROGATE_PAIR, '');
}

/** Computes `Contact.searchText` for field values that the server has not seen yet. */
export function buildContactSearchText(
  contact: Pick<Contact, 'firstName' | 'lastName' | 'company' | 'email' | 'phone'>,
): string {
  const { firstName, lastName, company, email, phone } = contact;
  return joinFields([
    ...[lastName, firstName, company ?? '', email ?? ''].map(normalizeText),
    getNationalDigits(phone ?? ''),
  ]);
}

export function buildRegistrationSearchText(
  registration: Pick<Registration, 'name' | 'company'>,
): string {
  return joinFields([registration.name, registration.company ?? ''].map(normalizeText));
}

/** Returns the part of a typed or pasted query that the cache and the server both search for. */
export function cleanQuery(query: string): string {
  return cleanText(query.slice(0, MAX_QUERY_LENGTH));
}

/** A record matches `query` if every returned word is a substring of its search text. */
export function splitSearchWords(query: string): string[] {
  return normalizeText(cleanQuery(query))
    .split(/,?\s+/)
    .map(word => (PHONE_NUMBER.test(word) ? getNationalDigits(word) : word))
    .filter(Boolean);
}
