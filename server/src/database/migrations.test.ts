import { expect, test } from 'vitest';
import { setUpTestDatabase } from '../../tests/support/test-database.js';
import { applyMigrations } from './migrations.js';

const { databaseUrl, pool } = await setUpTestDatabase();

test('applies nothing to a migrated database', async () => {
  expect(await applyMigrations(databaseUrl)).toEqual([]);
});

test('gives every tenant-owned table a tenant_id column', async () => {
  const { rows } = await pool.query(
    `SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public'
     GROUP BY table_name
     HAVING NOT bool_or(column_name = 'tenant_id')
     ORDER BY table_name`,
  );

  expect(rows.map(row => row.table_name)).toEqual(['migrations', 'rate_limits', 'tenants']);
});

test('includes tenant_id in every foreign key', async () => {
  const { rows } = await pool.query(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (%tenant_id%) REFERENCES%'`,
  );

  expect(rows).toEqual([]);
});
