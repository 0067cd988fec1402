import Papa from 'papaparse';
import { CommandError } from '../command-error.js';
import { checkRowCount } from './file-limits.js';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

// Leading apostrophes are escaped too, so that removing one apostrophe always restores the text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const ESCAPED_FORMULA_PATTERN = /^'+[=+\-@\t\r]/;

const SPACE_PADDED_QUOTED_CELL_PATTERN = /(?<=^|[,;\t]) *("[^"]*(?:""[^"]*)*")/gm;

export function parseCsv(bytes: Uint8Array): string[][] {
  // papaparse expects one kind of line end per file, and no space before an opening quote.
  const text = decodeUtf8(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(SPACE_PADDED_QUOTED_CELL_PATTERN, '$1');
  checkRowCount(countRows(text));

  const rows: string[][] = [];
  let rowOffset = 0;
  Papa.parse<string[]>(text, {
    delimitersToGuess: [',', ';', '\t'],
    newline: '\n',
    skipEmptyLines: true,
    step: ({ data, errors, meta }) => {
      // Skipped lines are restored, so that messages give the row numbers that Excel shows.
      for (; text[rowOffset] === '\n'; rowOffset++) {
        rows.push([]);
      }
      rows.push(data);
      rowOffset = meta.cursor;
      checkRowCount(rows.length);
      if (errors.some(error => error.type === 'Quotes')) {
        throw new CommandError(`Row ${rows.length} has an unbalanced quotation mark (").`);
      }
    },
  });
  return rows;
}

/** Returns CSV that Excel opens with accents intact and in which no cell runs as a formula. */
export function formatCsv(rows: string[][]): string {
  const lines = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${lines}\r\n`;
}

/** Reverses the two ways in which exports keep a cell as text: `'+1 555` and `="00123"`. */
export function unescapeCell(cell: string): string {
  return ESCAPED_FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell.replace(/^="([^"]*)"$/, '$1');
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
