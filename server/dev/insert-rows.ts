import pg from 'pg';
import type { Queryable } from '../src/database/queries.js';
import type { TenantWrite } from '../src/database/tenant-write.js';

/** Inserts `rows` with one statement. Their camelCase keys, the same in each, name the columns. */
export async function insertRows(
  database: Queryable,
  table: string,
  rows: object[],
): Promise<void> {
  const records = rows.map(row =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [convertToSnakeCase(key), value])),
  );
  if (records[0] === undefined) {
    return;
  }
  const columns = Object.keys(records[0]).map(pg.escapeIdentifier).join(', ');
  await database.query(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(records)],
  );
}

export function insertTenantRows(
  { client, tenantId }: TenantWrite,
  table: string,
  rows: object[],
): Promise<void> {
  return insertRows(
    client,
    table,
    rows.map(row => ({ tenantId, ...row })),
  );
}

function convertToSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}
