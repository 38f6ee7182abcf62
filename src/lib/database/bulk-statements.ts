import { type RawBuilder, sql } from 'kysely';

import type { Database, DatabaseSchema } from './schema';

// Each function binds one JSON string, which crosses the native boundary far faster than one
// parameter a value, and is not subject to SQLite's limit of 32,766 parameters.

/** Returns a subquery that yields `values`, for an `in` or `not in` condition. */
export function selectValues(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows` with one statement. Every row must have the keys of the first. */
export async function insertRows<Table extends keyof DatabaseSchema>(
  database: Database,
  table: Table,
  rows: readonly DatabaseSchema[Table][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow) as (keyof typeof firstRow & string)[];
  const columns = sql.join(columnNames.map((name) => sql.id(name)));
  const values = sql.join(columnNames.map((_, index) => sql`value ->> ${sql.lit(index)}`));
  const tuples = rows.map((row) => columnNames.map((name) => row[name]));
  await sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${values} FROM json_each(${JSON.stringify(tuples)})
  `.execute(database);
}
