import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { CommandError, getErrorMessage } from '../command-error.js';
import { checkByteCount, checkRowCount, MAX_UNCOMPRESSED_BYTES } from './file-limits.js';
import type { Sheet } from './sheet.js';

/** Excel keeps this many significant digits of a number and replaces the rest with zeros. */
const EXCEL_PRECISION = 15;
/** Further decimals are floating-point error, as in the 0.0999999999999943 of =100.1-100. */
const MAX_DECIMAL_COUNT = 7;
/** The reader allocates every cell between A1 and the farthest value, empty or not. */
const MAX_CELL_COUNT = 25_000_000;
const NON_EMPTY_CELL_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*?\b)t="e"/g;

export async function parseXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    checkUncompressedSize(bytes);
    const sheets = await readXlsxFile(prepareWorksheets(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof CommandError) {
      throw error;
    }
    throw new CommandError(
      `The file is not a readable xlsx workbook (${getErrorMessage(error)}). ` +
        'Save it again as xlsx, without a password, or as "CSV UTF-8".',
    );
  }
}

/** Reads only the zip directory, whose sizes also bound what fflate allocates. */
function checkUncompressedSize(bytes: Uint8Array): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: entry => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  checkByteCount('Uncompressed, the workbook', byteCount, MAX_UNCOMPRESSED_BYTES);
}

/**
 * Checks each worksheet's size, and retypes error cells such as #N/A as text. The reader would
 * return them as blank, which an import takes to mean an empty field or nothing paid.
 */
function prepareWorksheets(bytes: Uint8Array): Uint8Array {
  const entries = unzipSync(bytes);
  let hasErrorCells = false;
  for (const [name, content] of Object.entries(entries)) {
    if (name.includes('worksheets/')) {
      const worksheetXml = strFromU8(content);
      checkWorksheetSize(worksheetXml);
      if (worksheetXml.includes(' t="e"')) {
        hasErrorCells = true;
        entries[name] = strToU8(worksheetXml.replace(ERROR_CELL_PATTERN, '$1t="str"'));
      }
    }
  }
  return hasErrorCells ? zipSync(entries, { level: 0 }) : bytes;
}

function checkWorksheetSize(worksheetXml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of worksheetXml.matchAll(NON_EMPTY_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, parseColumnLetters(letters));
  }
  checkRowCount(rowCount);
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw new CommandError(
      `A sheet spans ${rowCount} rows and ${columnCount} columns; the limit is ` +
        `${MAX_CELL_COUNT.toLocaleString('en-US')} cells. Delete the cells outside the table.`,
    );
  }
}

/** Returns 1 for column A, 27 for column AA, and so on. */
function parseColumnLetters(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Spells a cell as a CSV file would, so that both formats share the value parsers. */
function formatCell(cell: Row[number]): string {
  if (cell instanceof Date) {
    // Excel has no time zones: the reader returns the wall-clock time as if it were UTC.
    const roundedTime = new Date(Math.round(cell.getTime() / 1000) * 1000);
    return roundedTime.toISOString().replace(/(T00:00:00)?\.000Z$/, '');
  }
  if (typeof cell === 'number') {
    const hasLostDigits = Math.abs(cell) >= 10 ** EXCEL_PRECISION;
    return hasLostDigits ? cell.toExponential() : String(Number(cell.toFixed(MAX_DECIMAL_COUNT)));
  }
  return String(cell ?? '');
}
