import { NitroModules } from 'react-native-nitro-modules';
import initSqlJs from 'sql.js';

import { createSqlite } from './sqlite';

// The library's own JavaScript runs. Only its C++ object is replaced, by one backed by sql.js.
jest.mock('react-native-nitro-modules', () => {
  const hybridObject = {
    open: jest.fn(),
    close: jest.fn(),
    execute: jest.fn(),
    executeAsync: jest.fn(),
  };
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const FILE_NAME = 'staff.db';
const nativeSqlite = NitroModules.createHybridObject('NitroSQLite');

let sqlite;
let database;

function installNativeSqlite(file) {
  let isOpen = false;

  function executeSql(name, sql, parameters) {
    if (!isOpen) {
      throw new Error(`${name} is not open`);
    }
    const results = [];
    file.each(sql, parameters ?? [], row => results.push(row));
    return { results };
  }

  nativeSqlite.open.mockReset().mockImplementation(name => {
    if (isOpen) {
      throw new Error(`Database ${name} is already open. There is already a connection.`);
    }
    isOpen = true;
  });
  nativeSqlite.close.mockReset().mockImplementation(() => {
    isOpen = false;
  });
  nativeSqlite.execute.mockImplementation(executeSql);
  nativeSqlite.executeAsync.mockImplementation(async (...args) => executeSql(...args));
}

beforeEach(async () => {
  const sqlJs = await initSqlJs();
  installNativeSqlite(new sqlJs.Database());
  sqlite = createSqlite();
  database = await sqlite.openDatabase(FILE_NAME);
  await database.execute('CREATE TABLE notes (body TEXT)');
});

afterEach(() => database.close());

function insertNote(executor) {
  return executor.execute('INSERT INTO notes VALUES (?)', ['Visited']);
}

test('opens the file in the directory that is excluded from backups', () => {
  expect(nativeSqlite.open).toHaveBeenCalledWith(FILE_NAME, 'databases');
});

test('binds parameters and returns rows as objects', async () => {
  const rows = await database.execute('SELECT ? AS name, ? AS cents, ? AS email', [
    'Peña',
    6000,
    null,
  ]);

  expect(rows).toEqual([{ name: 'Peña', cents: 6000, email: null }]);
});

test('commits a transaction whose callback resolves', async () => {
  await database.runTransaction(insertNote);

  expect(await database.execute('SELECT body FROM notes')).toEqual([{ body: 'Visited' }]);
});

test('resolves a transaction to the result of its callback', async () => {
  expect(await database.runTransaction(async () => 42)).toBe(42);
});

test('rolls back a transaction whose callback rejects', async () => {
  const transactionResult = database.runTransaction(async transaction => {
    await insertNote(transaction);
    throw new Error('callback failed');
  });

  await expect(transactionResult).rejects.toThrow('callback failed');
  expect(await database.execute('SELECT body FROM notes')).toEqual([]);
});

test('rejects a transaction with the error instance that its callback threw', async () => {
  const expectedError = new RangeError('amountCents is out of range');

  const transactionResult = database.runTransaction(() => Promise.reject(expectedError));

  await expect(transactionResult).rejects.toBe(expectedError);
});

test('finishes queued statements before closing', async () => {
  const transactionResult = database.runTransaction(insertNote);
  const selectResult = database.execute('SELECT body FROM notes');

  await Promise.all([database.close(), transactionResult]);

  expect(await selectResult).toEqual([{ body: 'Visited' }]);
});

test('rejects a statement that is issued after close', async () => {
  void database.close();

  await expect(insertNote(database)).rejects.toThrow('The database is closed');
});

test('closes the connection once when close is called twice', async () => {
  await Promise.all([database.close(), database.close()]);

  expect(nativeSqlite.close).toHaveBeenCalledTimes(1);
});

test('keeps the connection for a handle that is opened while another is closing', async () => {
  const closeResult = database.close();
  database = await sqlite.openDatabase(FILE_NAME);
  await closeResult;

  expect(await database.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('replaces a native connection that a previous JavaScript runtime left open', async () => {
  await database.close();
  nativeSqlite.open(FILE_NAME);

  database = await sqlite.openDatabase(FILE_NAME);

  expect(await database.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('rejects when the file cannot be opened', async () => {
  nativeSqlite.open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqlite.openDatabase('other.db')).rejects.toThrow('unable to open database file');
});
