import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { CommandError } from '../command-error.js';
import { parseCsv } from './csv.js';
import { checkByteCount, MAX_FILE_BYTES } from './file-limits.js';
import type { HeaderCounter, Sheet } from './sheet.js';

/** Reads an xlsx workbook if `filePath` has that extension, and otherwise a CSV file. */
export async function readSheets(
  filePath: string,
  countKnownHeaders: HeaderCounter,
): Promise<Sheet[]> {
  const fileStats = await stat(filePath);
  if (!fileStats.isFile()) {
    throw new CommandError(`${filePath} is not a file.`);
  }
  if (fileStats.size === 0) {
    throw new CommandError(`${filePath} is empty.`);
  }
  checkByteCount('The file', fileStats.size, MAX_FILE_BYTES);

  const bytes = await readFile(filePath);
  if (extname(filePath).toLowerCase() === '.xlsx') {
    const { parseXlsx } = await import('./xlsx.js');
    return parseXlsx(bytes);
  }
  return [{ name: '', rows: parseCsv(bytes, countKnownHeaders) }];
}
