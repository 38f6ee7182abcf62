export type SqlValue = string | number | null;

/** One SQLite connection. `lib/database` serializes access to it. */
export interface SqlConnection {
  /** Runs one statement and resolves with its rows, which are empty for most writes. */
  execute<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Random access to a read-only binary file. */
export interface ByteReader {
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** The output of `npm run data:build`, as shipped inside the app. */
export interface BundledData {
  /** Loads `snapshot-header.json`: the snapshot's version and date, without its projects. */
  loadSnapshotHeader(): Promise<unknown>;
  /** Loads and parses `public-snapshot.json`. */
  loadSnapshot(): Promise<unknown>;
  /** Opens `terrain.bin`. A build without terrain has a model with no tiles. */
  openTerrainModel(): Promise<ByteReader>;
}
