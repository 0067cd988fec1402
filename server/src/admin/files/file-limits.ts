import { CommandError } from '../command-error.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
const MAX_ROW_COUNT = 500_000;
/** How far down a sheet the header is searched for, below any title and report settings. */
export const MAX_HEADER_ROW_NUMBER = 100;
/** Room for `MAX_ROW_COUNT` rows of a dozen columns as worksheet XML. */
export const MAX_UNCOMPRESSED_BYTES = 250 * BYTES_PER_MEGABYTE;

export function checkByteCount(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new CommandError(
      `${subject} is ${formatMegabytes(byteCount)}; the limit is ${formatMegabytes(maxByteCount)}. ` +
        'Remove unused columns, or split it into smaller files.',
    );
  }
}

/** `rowCount` includes the header row, which does not count against the limit. */
export function checkRowCount(rowCount: number): void {
  if (rowCount - 1 > MAX_ROW_COUNT) {
    throw new CommandError(
      `The file has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows, which is the limit. ` +
        'Split it into smaller files.',
    );
  }
}

function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
