import type { SqlDatabase, Sqlite } from '../Services/sqlite';
import { RECORD_TABLES } from './cached-records';
import { MIGRATIONS } from './migrations';

/** The tables whose changes are reported to the screens. */
export const OBSERVED_TABLES = [
  ...RECORD_TABLES,
  'recent_contacts',
  'pending_actions',
  'notices',
] as const;

export type ObservedTable = (typeof OBSERVED_TABLES)[number];

/** Every table except `pending_actions` and `unfinished_payments`, which hold the user's work. */
const TABLES_CLEARED_AT_SIGN_OUT = [
  ...RECORD_TABLES,
  'profile',
  'contact_words',
  'registration_counts',
  'recent_contacts',
  'downloads',
  'notices',
  'remembered_reader',
];

const CONNECTION_PRAGMAS = [
  // SQLite finds no temporary directory on Android 12 and earlier, so VACUUM would fail.
  'temp_store = MEMORY',
  // A commit takes one fsync, where the default journal takes several.
  'journal_mode = WAL',
  // nitro-sqlite's default for WAL can lose the last commits when the battery dies.
  'synchronous = FULL',
  // In database pages. At the default of 1,000, each commit of a large download forces a checkpoint.
  'wal_autocheckpoint = 4000',
  // In KiB. The indexes of 50,000 contacts fit, so a search does not read the file.
  'cache_size = -16000',
];

/** Applies each version in `migrations` that the database lacks, in a transaction of its own. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[][],
): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  for (const [index, statements] of migrations.slice(currentVersion).entries()) {
    await database.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${currentVersion + index + 1}`);
    });
  }
}

/** Each staff user has a separate file, so that no record or action can cross accounts. */
export async function openUserDatabase(sqlite: Sqlite, staffUserId: string): Promise<SqlDatabase> {
  const database = await sqlite.openDatabase(`lapel-${staffUserId}.sqlite`);
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await database.execute(`PRAGMA ${pragma}`);
    }
    await migrateDatabase(database, MIGRATIONS);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

export async function clearCache(database: SqlDatabase): Promise<void> {
  await database.runTransaction(async transaction => {
    for (const table of TABLES_CLEARED_AT_SIGN_OUT) {
      await transaction.execute(`DELETE FROM ${table}`);
    }
  });
  // Deleted rows would stay readable in the file's free pages and in the write-ahead log.
  await database.execute('VACUUM');
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
