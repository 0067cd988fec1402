import axios from 'axios';
import * as indexedDb from 'idb-keyval';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Keychain } from '../../src/Services/device-services';
import { FakeCardTerminal } from '../services/fake-card-terminal';
import { createFakePhone, type FakePhone } from '../services/fake-phone';
import { createFakeSqlite } from '../services/fake-sqlite';
import { createHttpPresentCard } from '../services/present-card';
import { browserFileStore } from './browser-file-store';

const KEYCHAIN_KEY = 'keychain';

/** Long enough to read each of the card terminal's prompts. */
const CARD_STEP_DELAY_MS = 900;

const keychain: Keychain = {
  readSecret: async () => (await indexedDb.get<string>(KEYCHAIN_KEY)) ?? null,
  writeSecret: secret => indexedDb.set(KEYCHAIN_KEY, secret),
  deleteSecret: () => indexedDb.del(KEYCHAIN_KEY),
};

/** The keychain and SQLite files are kept in IndexedDB, so a page reload acts as an app restart. */
export function createBrowserPhone(): FakePhone {
  return createFakePhone({
    apiUrl: `${location.origin}/api`,
    serverAdapter: axios.getAdapter('xhr'),
    keychain,
    sqlite: createFakeSqlite({
      sqlJsConfig: { locateFile: () => sqlWasmUrl },
      fileStore: browserFileStore,
    }),
    cardTerminal: new FakeCardTerminal({
      presentCard: createHttpPresentCard(`${location.origin}/stripe-simulator`),
      stepDelayMs: CARD_STEP_DELAY_MS,
    }),
  });
}
