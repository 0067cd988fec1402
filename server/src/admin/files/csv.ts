import Papa from 'papaparse';
import { CommandError } from '../command-error.js';
import { checkRowCount, MAX_HEADER_ROW_NUMBER } from './file-limits.js';
import type { HeaderCounter } from './sheet.js';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

// Leading apostrophes are escaped too, so that removing one apostrophe always restores the text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const SPACE_PADDED_QUOTED_CELL_PATTERN = /(?<=^|[,;\t]) *("[^"]*(?:""[^"]*)*")/gm;

const DELIMITERS = [',', ';', '\t'];
/** The number of characters in which the header row is searched for, to find the delimiter. */
const PREVIEW_LENGTH = 64 * 1024;

export function parseCsv(bytes: Uint8Array, countKnownHeaders: HeaderCounter): string[][] {
  // papaparse expects one kind of line end per file, and no space before an opening quote.
  const text = decodeUtf8(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(SPACE_PADDED_QUOTED_CELL_PATTERN, '$1');
  checkRowCount(countRows(text));

  const delimiter = chooseDelimiter(text.slice(0, PREVIEW_LENGTH), countKnownHeaders);
  const { data, errors } = Papa.parse<string[]>(text.trimEnd(), { delimiter, newline: '\n' });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError !== undefined) {
    throw new CommandError(
      `Row ${(quoteError.row ?? 0) + 1} has an unbalanced quotation mark (").`,
    );
  }
  return data;
}

/**
 * Returns the delimiter that yields the most known headers. papaparse's `delimitersToGuess` needs
 * rows of equal width: beside a title or footer, it misses the tabs or semicolons of a file that has
 * two columns, or that has commas in its addresses.
 */
function chooseDelimiter(preview: string, countKnownHeaders: HeaderCounter): string | undefined {
  const headerCounts = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(preview, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return Math.max(...data.map(countKnownHeaders));
  });
  return DELIMITERS[headerCounts.indexOf(Math.max(...headerCounts))];
}

/** Returns CSV that Excel opens with accents intact and in which no cell runs as a formula. */
export function formatCsv(rows: string[][]): string {
  const lines = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${lines}\r\n`;
}

/** Reverses the two ways in which exports keep a cell as text: `'+1 555` and `="00123"`. */
export function unescapeCell(cell: string): string {
  if (cell.startsWith("'")) {
    return FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
  }
  return cell.startsWith('=') ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CommandError('The file is not UTF-8 text. Save it as "CSV UTF-8" or as xlsx.');
  }
}

/** Counts the lines outside quoted cells without allocating any cell. */
function countRows(text: string): number {
  let rowCount = 1;
  for (const [token] of text.trimEnd().matchAll(/"[^"]*"|\n/g)) {
    rowCount += token === '\n' ? 1 : 0;
  }
  return rowCount;
}
