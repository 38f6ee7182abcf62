import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '~/services/storage';

const DATABASE_FILE_NAME = 'vindsikt.db';

/**
 * Transactions arrive as plain statements. The library's own helpers are unusable: one opens a
 * second connection without foreign keys, and the other lets unrelated queries join.
 */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    execute: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
