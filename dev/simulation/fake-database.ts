import type { SqlConnection, SqlValue } from '~/services/storage';

import { openSqlJsConnection } from '../storage/sql-js-connection';
import type { DeviceStore } from './device-state';

/** Where the database file lives between two runs of the app. */
export interface DatabaseFile {
  readBytes(): Promise<Uint8Array | undefined>;
  writeBytes(bytes: Uint8Array): Promise<void>;
}

const WRITE_PATTERN = /^\s*(insert|update|delete|create|alter|drop|pragma user_version\s*=)/i;

/** Opens SQLite on `file`, which receives each committed write before that write resolves. */
export async function openFakeDatabase(
  device: DeviceStore,
  file: DatabaseFile,
): Promise<SqlConnection> {
  if (device.getState().database === 'openFailing')
    throw new Error('Simulated failure: unable to open database file');
  const connection = await openSqlJsConnection(await file.readBytes());
  let isInTransaction = false;

  return {
    close: () => connection.close(),
    async execute<Row>(sql: string, parameters: readonly SqlValue[]) {
      const isWrite = WRITE_PATTERN.test(sql);
      const isRead = /^\s*select/i.test(sql);
      const { database } = device.getState();
      if (isWrite && database === 'writeFailing')
        throw new Error('Simulated failure: database or disk is full');
      if (isRead && database === 'readPending') await new Promise(() => {});
      if (isRead && database === 'readFailing')
        throw new Error('Simulated failure: disk I/O error');

      const rows = await connection.execute<Row>(sql, parameters);
      if (sql === 'BEGIN') isInTransaction = true;
      if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
      if (sql === 'COMMIT' || (isWrite && !isInTransaction))
        await file.writeBytes(connection.exportBytes());
      return rows;
    },
  };
}
