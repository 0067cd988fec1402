import { type CardTerminal, TerminalError } from '../../Services/card-terminal';

const SEARCH_TIMEOUT_MS = 15_000;

/** Scans until the reader with `serialNumber` appears. The scan keeps running for the connect call. */
export function discoverReader(terminal: CardTerminal, serialNumber: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const notFound = new TerminalError(
      'reader_not_found',
      `Reader ${serialNumber} is not in range`,
    );
    const timer = setTimeout(() => finishSearch(notFound), SEARCH_TIMEOUT_MS);
    const unsubscribe = terminal.subscribe(event => {
      const readers = event.type === 'readersDiscovered' ? event.readers : [];
      if (readers.some(reader => reader.serialNumber === serialNumber)) {
        finishSearch();
      }
    });
    terminal.discoverReaders().then(() => finishSearch(notFound), finishSearch);

    function finishSearch(error?: Error): void {
      clearTimeout(timer);
      unsubscribe();
      if (error) {
        reject(error);
      } else {
        resolve();
      }
    }
  });
}
