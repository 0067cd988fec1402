import { afterAll, inject } from 'vitest';
import { cloneDatabase, dropDatabase, generateDatabaseUrl } from '../../dev/databases.js';
import { createPool } from '../../src/database/pool.js';

/** Gives the calling test file a migrated, empty database. Await it at the file's top level. */
export async function setUpTestDatabase() {
  const databaseUrl = generateDatabaseUrl('lapel_test');
  await cloneDatabase(inject('templateUrl'), databaseUrl);
  const pool = createPool(databaseUrl);
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, pool };
}
