import { createFakeSqlite } from '../../dev/services/fake-sqlite';
import { buildContact } from '../../tests/support/record-factories';
import { clearCache, migrateDatabase, openUserDatabase } from './database';
import { saveRecords } from './save-records';

const VERSION_1 = ['CREATE TABLE items (name TEXT)', `INSERT INTO items VALUES ('first')`];
const VERSION_2 = ['ALTER TABLE items ADD COLUMN quantity INTEGER DEFAULT 1'];

function openEmptyDatabase() {
  return createFakeSqlite().openDatabase('test.sqlite');
}

describe('migrateDatabase', () => {
  test('applies every version to a new file', async () => {
    const database = await openEmptyDatabase();

    await migrateDatabase(database, [VERSION_1, VERSION_2]);

    expect(await database.execute('SELECT * FROM items')).toEqual([{ name: 'first', quantity: 1 }]);
  });

  test('applies only the new versions after an app update', async () => {
    const database = await openEmptyDatabase();
    await migrateDatabase(database, [VERSION_1]);

    await migrateDatabase(database, [VERSION_1, VERSION_2]);

    expect(await database.execute('SELECT * FROM items')).toEqual([{ name: 'first', quantity: 1 }]);
  });

  test('rolls a failed version back, so that it can be applied again', async () => {
    const database = await openEmptyDatabase();
    const failingVersion = [...VERSION_2, 'SELECT * FROM missing_table'];
    await expect(migrateDatabase(database, [VERSION_1, failingVersion])).rejects.toThrow(
      'missing_table',
    );

    await migrateDatabase(database, [VERSION_1, VERSION_2]);

    expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
  });
});

test.each([
  ['flushes every commit to disk', 'synchronous', 2],
  ['keeps temporary data in memory', 'temp_store', 2],
])('openUserDatabase %s', async (_description, pragma, expectedValue) => {
  const database = await openUserDatabase(createFakeSqlite(), 'staff-user');

  expect(await database.execute(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
});

test("clearCache leaves no member data in the file's bytes", async () => {
  const writeFile = jest.fn();
  const sqlite = createFakeSqlite({ fileStore: { readFile: jest.fn(), writeFile } });
  const database = await openUserDatabase(sqlite, 'staff-user');
  const contacts = Array.from({ length: 100 }, () => buildContact({ lastName: 'Zimmerman' }));
  await saveRecords(database, { contacts });

  await clearCache(database);
  // The stand-in writes its file only after a statement that changes a row.
  await database.execute(`INSERT INTO downloads (name) VALUES ('all')`);

  const [, bytes] = writeFile.mock.lastCall;
  expect(Buffer.from(bytes).includes('immerman')).toBe(false);
});
