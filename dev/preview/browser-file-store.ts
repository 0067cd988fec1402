import * as indexedDb from 'idb-keyval';

import type { FileStore } from '../services/fake-sqlite';

const unwrittenFiles = new Map<string, Uint8Array>();
let lastWrite = Promise.resolve();

/** Writes only the newest bytes of each file, however many commits came since the last write. */
function writeFiles(): Promise<void> {
  const entries = [...unwrittenFiles];
  unwrittenFiles.clear();
  return indexedDb.setMany(entries);
}

/** Writes in the background. Waiting for a whole file would slow each commit far below a phone's. */
export const browserFileStore: FileStore = {
  readFile: indexedDb.get,
  writeFile(fileName, bytes) {
    unwrittenFiles.set(fileName, bytes);
    lastWrite = lastWrite.then(writeFiles).catch(reportError);
  },
};

export function waitForFileWrites(): Promise<void> {
  return lastWrite;
}
