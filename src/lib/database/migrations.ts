import { sql } from 'kysely';

import type { Database } from './schema';

/** Entry N takes the schema from version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE project (
      id TEXT PRIMARY KEY,
      source TEXT NOT NULL CHECK (source IN ('public', 'own')),
      externalId TEXT UNIQUE,
      name TEXT NOT NULL,
      status TEXT NOT NULL,
      municipality TEXT,
      notes TEXT NOT NULL,
      activeAlternativeId TEXT NOT NULL,
      unpositionedTurbineCount INTEGER NOT NULL,
      isAppealed INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE alternative (
      id TEXT PRIMARY KEY,
      projectId TEXT NOT NULL REFERENCES project (id) ON DELETE CASCADE,
      name TEXT NOT NULL,
      "order" INTEGER NOT NULL
    ) STRICT`,
    `CREATE INDEX alternativeByProject ON alternative (projectId)`,
    `CREATE TABLE turbine (
      id TEXT PRIMARY KEY,
      alternativeId TEXT NOT NULL REFERENCES alternative (id) ON DELETE CASCADE,
      "order" INTEGER NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      hubHeightM REAL NOT NULL,
      rotorDiameterM REAL NOT NULL,
      groundElevationM REAL,
      dimensionsSource TEXT NOT NULL
    ) STRICT`,
    `CREATE INDEX turbineByAlternative ON turbine (alternativeId, "order")`,
    `CREATE TABLE windInfo (
      projectId TEXT PRIMARY KEY REFERENCES project (id) ON DELETE CASCADE,
      directionDeg REAL NOT NULL,
      source TEXT NOT NULL,
      fetchedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE publicDataMeta (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      version TEXT NOT NULL,
      sourceName TEXT NOT NULL,
      sourceDate TEXT NOT NULL,
      fetchedAt TEXT NOT NULL,
      projectCount INTEGER NOT NULL,
      skippedProjectCount INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE viewpoint (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      createdAt TEXT NOT NULL
    ) STRICT`,
  ],
];

/** The database was written by a later release of the app. */
export class UnsupportedSchemaError extends Error {}

/** Applies the pending migrations in one transaction. `user_version` holds the schema version. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion === MIGRATIONS.length) return;
  if (storedVersion > MIGRATIONS.length) {
    throw new UnsupportedSchemaError(
      `Schema version ${storedVersion} is newer than supported version ${MIGRATIONS.length}`,
    );
  }
  await database.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}
