import initSqlJs, { type Database, type SqlJsConfig } from 'sql.js';

import type { Sqlite } from '../../src/Services/sqlite';
import { SqlJsConnection } from './sql-js-connection';

export interface FakeSqlite extends Sqlite {
  /** Simulates the end of the app's process. Committed data stays for the next `openDatabase`. */
  killConnections(): void;
}

/** Keeps database files beyond the life of this JavaScript context. */
export interface FileStore {
  readFile(fileName: string): Promise<Uint8Array | undefined>;
  writeFile(fileName: string, bytes: Uint8Array): void;
}

interface FakeSqliteOptions {
  sqlJsConfig?: SqlJsConfig;
  fileStore?: FileStore;
}

function selectNumber(database: Database, sql: string): number {
  return Number(database.exec(sql)[0]?.values[0]?.[0]);
}

/** `export` reopens the database, which resets `total_changes()` and the connection's pragmas. */
function exportDatabase(database: Database): Uint8Array {
  const foreignKeys = selectNumber(database, 'PRAGMA foreign_keys');
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

export function createFakeSqlite({ sqlJsConfig, fileStore }: FakeSqliteOptions = {}): FakeSqlite {
  const databases = new Map<string, Database>();
  const connections = new Map<string, SqlJsConnection>();

  function saveChanges(fileName: string, database: Database): void {
    if (fileStore !== undefined && selectNumber(database, 'SELECT total_changes()') > 0) {
      fileStore.writeFile(fileName, exportDatabase(database));
    }
  }

  return {
    async openDatabase(fileName) {
      const sqlJs = await initSqlJs(sqlJsConfig);
      const storedBytes = await fileStore?.readFile(fileName);
      if (connections.get(fileName)?.isOpen) {
        throw new Error(`Database ${fileName} is already open`);
      }
      const database = databases.get(fileName) ?? new sqlJs.Database(storedBytes);
      const connection = new SqlJsConnection(database, () => saveChanges(fileName, database));
      databases.set(fileName, database);
      connections.set(fileName, connection);
      return connection;
    },
    killConnections() {
      connections.forEach(connection => connection.killConnection());
    },
  };
}
