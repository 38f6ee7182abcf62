import { Kysely } from 'kysely';

import type { SqlConnection } from '~/services/storage';

import { createDialect } from './dialect';
import { migrateDatabase } from './migrations';
import type { Database, DatabaseSchema } from './schema';

/** Migrates the database behind `connection`. On failure it closes `connection` and rejects. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = new Kysely<DatabaseSchema>({ dialect: createDialect(connection) });
  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
