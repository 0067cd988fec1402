import type { z } from 'zod';
import { emailSchema } from '../../http/field-schemas.js';

// Each parser receives a trimmed cell that is not blank.

/** The largest value of PostgreSQL's `integer`. */
const MAX_CENTS = 2_147_483_647;
const MAX_IDENTIFIER_LENGTH = 500;

const CURRENCY_PATTERN = /(?<=^[-−(]?) *(?:US\$|\$|USD) *| *(?:\$|USD)$/gi;
const AMOUNT_PATTERN = /^(?=\.?\d)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}|\d{2}00+))?$/;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL)!|#{3,})$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(e\+|[.,]\d+e[+-]?)\d+$/i;
const FORMATTED_NUMBER_PATTERN = /^(\d+[.,]0+|\d{1,3}(([,\u00a0\u202f]\d{3})+|(\.\d{3}){2,}))$/;

const TEXT_FORMAT_ADVICE = '(export the file again, or format the column as Text)';

/** The message completes a sentence that starts with the cell's value. */
export class CellError extends Error {}

/** Reduces a header or status word to what is compared: its letters and digits, in lower case. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
}

function checkNotSpreadsheetError(cell: string): void {
  if (SPREADSHEET_ERROR_PATTERN.test(cell)) {
    throw new CellError('is a spreadsheet error');
  }
}

/** Returns the cell as one line, with composed accents and without control characters. */
export function parseText(cell: string): string {
  checkNotSpreadsheetError(cell);
  return cell
    .normalize('NFC')
    .replace(/[\p{Control}\p{Surrogate}\u00a0\u202f\u2028\u2029]+/gu, ' ')
    .trim();
}

/** Applies one of the API's field rules, so that a phone can edit whatever is imported. */
export function validateText<Value>(text: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new CellError(`is not valid (${result.error.issues[0]?.message})`);
  }
  return result.data;
}

export function createTextParser<Value>(schema: z.ZodType<Value>): (cell: string) => Value {
  return cell => validateText(parseText(cell), schema);
}

export function parseEmail(cell: string): string {
  return validateText(parseText(cell), emailSchema);
}

/** Refuses a string of digits that a spreadsheet has rounded by treating it as a number. */
export function checkNotScientificNotation(cell: string): void {
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell)) {
    throw new CellError(`is in scientific notation, which loses digits ${TEXT_FORMAT_ADVICE}`);
  }
}

/** Returns an id or code exactly as written. */
export function parseIdentifier(cell: string): string {
  checkNotSpreadsheetError(cell);
  checkNotScientificNotation(cell);
  if (FORMATTED_NUMBER_PATTERN.test(cell)) {
    throw new CellError(
      `is formatted as a number, with separators or decimals ${TEXT_FORMAT_ADVICE}`,
    );
  }
  if (/[\p{Control}\p{Surrogate}０-９]/u.test(cell)) {
    throw new CellError('contains a control character or a full-width digit');
  }
  if (cell.length > MAX_IDENTIFIER_LENGTH) {
    throw new CellError(`is longer than ${MAX_IDENTIFIER_LENGTH} characters`);
  }
  return cell;
}

/**
 * Reads US dollars. Parentheses mean a negative amount and a lone dash means zero, as in Excel's
 * accounting format. `1.234` and `12,50` are refused, because their meaning depends on the locale.
 */
export function parseSignedCents(cell: string): number {
  const signedAmount = cell.normalize('NFKC').replace(CURRENCY_PATTERN, '');
  if (signedAmount === '-') {
    return 0;
  }
  const amount = signedAmount.replace(/^[-−](.*)$|^\((.*)\)$/, '$1$2');
  const match = AMOUNT_PATTERN.exec(amount);
  if (match === null) {
    throw new CellError('is not an amount in dollars and cents, such as 1,118.50');
  }
  const [, dollars = '', fraction = ''] = match;
  const cents = Number(dollars.replaceAll(',', '') + fraction.padEnd(2, '0').slice(0, 2));
  if (cents > MAX_CENTS) {
    throw new CellError('exceeds the maximum of $21,474,836.47');
  }
  return amount === signedAmount ? cents : 0 - cents;
}

export function parseCents(cell: string): number {
  const cents = parseSignedCents(cell);
  if (cents < 0) {
    throw new CellError('is negative');
  }
  return cents;
}

export function createStatusParser<Status extends string>(
  wordsByStatus: Record<Status, string[]>,
): (cell: string) => Status {
  const entries = Object.entries(wordsByStatus) as [Status, string[]][];
  const statuses = new Map(
    entries.flatMap(([status, words]) => words.map(word => [normalizeLabel(word), status])),
  );
  const knownWords = entries.flatMap(([, words]) => words).join(', ');
  return cell => {
    const status = statuses.get(normalizeLabel(cell));
    if (status === undefined) {
      throw new CellError(`is not a known status (${knownWords})`);
    }
    return status;
  };
}
