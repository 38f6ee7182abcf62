import initSqlJs, { type SqlJsConfig } from 'sql.js';

import type { SqlConnection, SqlValue } from '~/services/storage';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. Call it outside a transaction. */
  exportBytes(): Uint8Array;
}

/** Opens an in-memory SQLite database, from the file in `initialBytes` when given. */
export async function openSqlJsConnection(
  initialBytes?: Uint8Array,
  config?: SqlJsConfig,
): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs(config);
  const database = new sqlJs.Database(initialBytes);
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[]) {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => database.close(),
    exportBytes() {
      const bytes = database.export();
      // `export` reopens the connection, which turns foreign keys off.
      database.run('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}
