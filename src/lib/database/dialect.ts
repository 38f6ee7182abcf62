import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { SqlConnection, SqlValue } from '~/services/storage';

/**
 * Returns a Kysely dialect over one connection. `SqliteAdapter` makes Kysely serialize access, so
 * an unrelated query waits for a transaction instead of joining it.
 */
export function createDialect(connection: SqlConnection): Dialect {
  const kyselyConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: await connection.execute<Row>(sql, parameters as SqlValue[]) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming queries');
    },
  };
  const executeStatement = async (sql: string): Promise<void> => {
    await connection.execute(sql, []);
  };
  const driver: Driver = {
    // Foreign keys are off on every new connection.
    init: () => executeStatement('PRAGMA foreign_keys = ON'),
    acquireConnection: async () => kyselyConnection,
    releaseConnection: async () => {},
    beginTransaction: () => executeStatement('BEGIN'),
    commitTransaction: () => executeStatement('COMMIT'),
    rollbackTransaction: () => executeStatement('ROLLBACK'),
    destroy: () => connection.close(),
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
