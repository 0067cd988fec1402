import type { Queryable } from '../database/queries.js';

/** Returns the query's column names as the first row, then its rows as text. NULL is blank. */
export async function queryTable(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<string[][]> {
  const { fields, rows } = await database.query<(string | number | null)[]>({
    text: sql,
    values,
    rowMode: 'array',
  });
  return [fields.map(field => field.name), ...rows.map(row => row.map(cell => String(cell ?? '')))];
}
