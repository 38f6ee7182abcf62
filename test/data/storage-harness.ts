import { openDatabase } from '~/lib/database/open-database';
import type { Database } from '~/lib/database/schema';
import { copyAsOwnProject } from '~/lib/projects/copy-project';
import type { Project } from '~/lib/projects/project';
import { getProject } from '~/lib/projects/project-repository';
import { importSnapshot } from '~/lib/public-data/import-snapshot';
import type { PublicDataMeta } from '~/lib/public-data/public-data-meta';
import {
  createPublicDataStore,
  type PublicDataDependencies,
} from '~/lib/public-data/public-data-store';
import { getSnapshotHeader, type Snapshot } from '~/lib/public-data/snapshot-schema';
import { validateSnapshot } from '~/lib/public-data/validate-snapshot';
import type { SqlValue } from '~/services/storage';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { createFixtureSnapshot } from '../../dev/fixture/projects';
import { openSqlJsConnection } from '../../dev/storage/sql-js-connection';

export const FETCHED_AT = '2027-01-05T10:00:00.000Z';

export interface TestStorage {
  database: Database;
  /** Makes the statement with this index, counted from now, fail once without running. */
  failStatement(statementIndex: number): void;
  /** Returns the number of statements since the last call of `failStatement`. */
  getStatementCount(): number;
  /** Returns every row of every table, by table name. */
  dumpTables(): Promise<Record<string, unknown[]>>;
  findForeignKeyViolations(): Promise<unknown[]>;
  exportBytes(): Uint8Array;
}

export async function openTestStorage(initialBytes?: Uint8Array): Promise<TestStorage> {
  const connection = await openSqlJsConnection(initialBytes?.slice());
  let statementCount = 0;
  let failingIndex: number | null = null;
  const database = await openDatabase({
    close: () => connection.close(),
    async execute<Row>(sql: string, parameters: readonly SqlValue[]) {
      if (statementCount++ === failingIndex) throw new Error(`Injected failure at: ${sql}`);
      return connection.execute<Row>(sql, parameters);
    },
  });

  return {
    database,
    failStatement(statementIndex) {
      statementCount = 0;
      failingIndex = statementIndex;
    },
    getStatementCount: () => statementCount,
    async dumpTables() {
      const listSql = "SELECT name FROM sqlite_schema WHERE type = 'table'";
      const rowsByTable: Record<string, unknown[]> = {};
      for (const { name } of await connection.execute<{ name: string }>(listSql, [])) {
        rowsByTable[name] = await connection.execute(`SELECT * FROM ${name} ORDER BY 1`, []);
      }
      return rowsByTable;
    },
    findForeignKeyViolations: () => connection.execute('PRAGMA foreign_key_check', []),
    exportBytes: () => connection.exportBytes(),
  };
}

export function createId(): string {
  return crypto.randomUUID();
}

export async function importJson(database: Database, json: unknown): Promise<PublicDataMeta> {
  return importSnapshot(database, await validateSnapshot(json), {
    createId,
    fetchedAt: FETCHED_AT,
  });
}

/** Returns the store of one app launch, with `bundledSnapshot` and by default no snapshot URL. */
export function createTestStore(
  database: Database,
  overrides: Partial<PublicDataDependencies> = {},
  bundledSnapshot: Snapshot = createFixtureSnapshot(),
): ReturnType<typeof createPublicDataStore> {
  return createPublicDataStore({
    database,
    bundledData: {
      loadSnapshot: async () => bundledSnapshot,
      loadSnapshotHeader: async () => getSnapshotHeader(bundledSnapshot),
    },
    getSnapshotUrl: () => null,
    createId,
    onImported: () => undefined,
    ...overrides,
  });
}

export async function findProjectByName(database: Database, name: string): Promise<Project | null> {
  const row = await database
    .selectFrom('project')
    .select('id')
    .where('name', '=', name)
    .orderBy('externalId')
    .executeTakeFirst();
  return row ? getProject(database, row.id) : null;
}

export function createCopy(original: Project): Project {
  return copyAsOwnProject(original, {
    nameSuffix: '(copy)',
    alternativeName: 'As planned',
    referencePosition: DEFAULT_POSITION,
    createId,
  });
}
