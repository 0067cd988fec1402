import { createFakeSqlite } from './fake-sqlite';

async function openNotesDatabase(sqlite = createFakeSqlite()) {
  const database = await sqlite.openDatabase('test.db');
  await database.execute('CREATE TABLE IF NOT EXISTS notes (body TEXT)');
  return database;
}

test('rejects a double-quoted string literal', async () => {
  const database = await openNotesDatabase();

  const result = database.execute('SELECT * FROM notes WHERE body = "text"');

  await expect(result).rejects.toThrow('no such column');
});

test('accepts double quotes in an identifier and inside a string literal', async () => {
  const database = await openNotesDatabase();

  const rows = await database.execute(`SELECT '"text"' AS "noteBody"`);

  expect(rows).toEqual([{ noteBody: '"text"' }]);
});

test('rejects two statements in one call', async () => {
  const database = await openNotesDatabase();

  await expect(database.execute('SELECT 1; SELECT 2')).rejects.toThrow('only the first statement');
});

test('rejects a function that nitro-sqlite lacks', async () => {
  const database = await openNotesDatabase();

  await expect(database.execute('SELECT floor(1.5)')).rejects.toThrow('compiled without floor');
});

test('rejects a second connection to an open database', async () => {
  const sqlite = createFakeSqlite();
  await openNotesDatabase(sqlite);

  await expect(openNotesDatabase(sqlite)).rejects.toThrow('already open');
});

test('rolls back a transaction whose callback rejects', async () => {
  const database = await openNotesDatabase();

  const result = database.runTransaction(async transaction => {
    await transaction.execute("INSERT INTO notes VALUES ('uncommitted')");
    throw new Error('callback failed');
  });

  await expect(result).rejects.toThrow('callback failed');
  expect(await database.execute('SELECT * FROM notes')).toEqual([]);
});

test('keeps only committed rows after killConnections', async () => {
  const sqlite = createFakeSqlite();
  const database = await openNotesDatabase(sqlite);
  await database.execute("INSERT INTO notes VALUES ('committed')");

  await new Promise<void>(resolve => {
    database.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO notes VALUES ('uncommitted')");
      sqlite.killConnections();
      resolve();
    });
  });

  const reopenedDatabase = await openNotesDatabase(sqlite);
  expect(await reopenedDatabase.execute('SELECT * FROM notes')).toEqual([{ body: 'committed' }]);
});

test('restores committed rows from the file store', async () => {
  const files = new Map();
  const fileStore = {
    readFile: async (fileName: string) => files.get(fileName),
    writeFile: (fileName: string, bytes: Uint8Array) => {
      files.set(fileName, bytes);
    },
  };
  const database = await openNotesDatabase(createFakeSqlite({ fileStore }));
  await database.execute("INSERT INTO notes VALUES ('committed')");

  const restoredDatabase = await openNotesDatabase(createFakeSqlite({ fileStore }));

  expect(await restoredDatabase.execute('SELECT * FROM notes')).toEqual([{ body: 'committed' }]);
});
