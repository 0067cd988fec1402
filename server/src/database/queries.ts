import type { Pool, PoolClient, QueryResultRow } from 'pg';

export type Queryable = Pool | PoolClient;

/**
 * A named statement is planned once per connection. Name only a frequent statement that finds its
 * row by primary key, because any other needs a plan for its actual values.
 */
type Statement = string | { name: string; text: string };

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<Row>(statement, values);
  return result.rows;
}

/** Returns the only row, or null if there is none. Throws if there are several. */
export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row | null> {
  const rows = await queryRows<Row>(database, statement, values);
  if (rows.length > 1) {
    throw new Error(`Expected at most 1 row, received ${rows.length}`);
  }
  return rows[0] ?? null;
}

/** Returns the only row. Throws if there is none or there are several. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement, values);
  if (row === null) {
    throw new Error('Expected 1 row, received 0');
  }
  return row;
}
