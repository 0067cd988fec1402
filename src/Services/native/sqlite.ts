import {
  NitroSQLite,
  type NitroSQLiteConnection,
  open,
  type Transaction,
} from 'react-native-nitro-sqlite';

import type { SqlDatabase, SqlExecutor, Sqlite, SqlValue } from '../sqlite';

/** On iOS, PrivateStorage.swift excludes the directory of this name from backups. */
const DATABASE_DIRECTORY = 'databases';

/**
 * The library allows one connection to a file. Android can mount the app again before the previous
 * mount has closed its database, so all open handles to a file share a connection.
 */
interface SharedConnection {
  connection: NitroSQLiteConnection;
  handleCount: number;
}

export function createSqlite(): Sqlite {
  const sharedConnections = new Map<string, SharedConnection>();

  return {
    async openDatabase(fileName) {
      const shared = sharedConnections.get(fileName) ?? {
        connection: openConnection(fileName),
        handleCount: 0,
      };
      sharedConnections.set(fileName, shared);
      shared.handleCount += 1;

      return createHandle(shared.connection, () => {
        shared.handleCount -= 1;
        if (shared.handleCount === 0) {
          shared.connection.close();
          sharedConnections.delete(fileName);
        }
      });
    },
  };
}

function openConnection(fileName: string): NitroSQLiteConnection {
  const options = { name: fileName, location: DATABASE_DIRECTORY };
  try {
    return open(options);
  } catch (error) {
    // A native connection outlives a reload of the JavaScript runtime that opened it.
    if (error instanceof Error && error.message.includes('is already open')) {
      NitroSQLite.native.close(fileName);
      return open(options);
    }
    throw error;
  }
}

function createHandle(
  connection: NitroSQLiteConnection,
  releaseConnection: () => void,
): SqlDatabase {
  let closePromise: Promise<void> | null = null;

  function getOpenConnection(): NitroSQLiteConnection {
    if (closePromise !== null) {
      throw new Error('The database is closed');
    }
    return connection;
  }

  return {
    async execute(sql, parameters) {
      return executeStatement(getOpenConnection(), sql, parameters);
    },
    async runTransaction(callback) {
      return runTransaction(getOpenConnection(), callback);
    },
    close() {
      // Closing throws while the library's queue is busy. This statement is the last in the queue.
      closePromise ??= connection.executeAsync('SELECT 1').then(releaseConnection);
      return closePromise;
    },
  };
}

async function executeStatement<Row>(
  target: NitroSQLiteConnection | Transaction,
  sql: string,
  parameters: SqlValue[] | undefined,
): Promise<Row[]> {
  const result = await target.executeAsync(sql, parameters);
  // `result.results` is a native getter, which would convert every row a second time.
  return result.rows._array as Row[];
}

/** Rejects with the error that `callback` threw, which the library replaces with its own class. */
async function runTransaction<Result>(
  connection: NitroSQLiteConnection,
  callback: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  let callbackError: unknown;
  try {
    return await connection.transaction(async transaction => {
      try {
        return await callback({
          execute: (sql, parameters) => executeStatement(transaction, sql, parameters),
        });
      } catch (error) {
        callbackError = error;
        throw error;
      }
    });
  } catch (libraryError) {
    throw callbackError ?? libraryError;
  }
}
