import { buf as computeCrc32 } from 'crc-32';

import type { ByteReader } from '~/services/storage';

import { getTileIndex, type TerrainTile, type TileAddress, type TileRange } from './terrain-grid';
import { decodeTile, MAX_TILE_BYTE_COUNT } from './tile-format';

/*
 * The layout of terrain.bin, all little-endian:
 *   header  "VSTM", uint16 version, int16 first tile row and column, uint16 tile row and column
 *           counts, int32 CRC-32 of the preceding bytes
 *   index   for each tile of that range: uint32 offset, uint32 byte count, int32 CRC-32
 *   tiles   see tile-format.ts. A byte count of 0 in the index means that there is no tile.
 */
const MAGIC_NUMBER = 0x4d545356;
const FORMAT_VERSION = 1;
const HEADER_CHECKSUM_OFFSET = 14;
const HEADER_BYTE_COUNT = 18;
const INDEX_ENTRY_BYTE_COUNT = 12;

export interface EncodedTile extends TileAddress {
  bytes: Uint8Array;
}

export interface TerrainFile {
  /** Resolves with null when the file has no tile at `address`, and rejects for a corrupt tile. */
  readTile(address: TileAddress): Promise<TerrainTile | null>;
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getIndexByteCount(range: TileRange): number {
  return range.tileRowCount * range.tileColumnCount * INDEX_ENTRY_BYTE_COUNT;
}

function getEnclosingRange(tiles: readonly TileAddress[]): TileRange {
  if (tiles.length === 0) return { tileRow: 0, tileColumn: 0, tileRowCount: 0, tileColumnCount: 0 };
  const tileRows = tiles.map((tile) => tile.tileRow);
  const tileColumns = tiles.map((tile) => tile.tileColumn);
  const tileRow = Math.min(...tileRows);
  const tileColumn = Math.min(...tileColumns);
  return {
    tileRow,
    tileColumn,
    tileRowCount: Math.max(...tileRows) - tileRow + 1,
    tileColumnCount: Math.max(...tileColumns) - tileColumn + 1,
  };
}

export function writeTerrainFile(tiles: readonly EncodedTile[]): Uint8Array {
  const range = getEnclosingRange(tiles);
  let offset = HEADER_BYTE_COUNT + getIndexByteCount(range);
  const file = new Uint8Array(tiles.reduce((sum, { bytes }) => sum + bytes.length, offset));
  const view = createDataView(file);
  view.setUint32(0, MAGIC_NUMBER, true);
  view.setUint16(4, FORMAT_VERSION, true);
  view.setInt16(6, range.tileRow, true);
  view.setInt16(8, range.tileColumn, true);
  view.setUint16(10, range.tileRowCount, true);
  view.setUint16(12, range.tileColumnCount, true);
  const headerChecksum = computeCrc32(file.subarray(0, HEADER_CHECKSUM_OFFSET));
  view.setInt32(HEADER_CHECKSUM_OFFSET, headerChecksum, true);
  for (const tile of tiles) {
    const entryOffset = HEADER_BYTE_COUNT + getTileIndex(range, tile)! * INDEX_ENTRY_BYTE_COUNT;
    view.setUint32(entryOffset, offset, true);
    view.setUint32(entryOffset + 4, tile.bytes.length, true);
    view.setInt32(entryOffset + 8, computeCrc32(tile.bytes), true);
    file.set(tile.bytes, offset);
    offset += tile.bytes.length;
  }
  return file;
}

function parseHeader(header: Uint8Array): TileRange {
  const view = createDataView(header);
  if (header.length < HEADER_BYTE_COUNT || view.getUint32(0, true) !== MAGIC_NUMBER) {
    throw new Error('Terrain file does not start with a "VSTM" header');
  }
  const version = view.getUint16(4, true);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Terrain file has format version ${version}, expected ${FORMAT_VERSION}`);
  }
  const checksum = computeCrc32(header.subarray(0, HEADER_CHECKSUM_OFFSET));
  if (checksum !== view.getInt32(HEADER_CHECKSUM_OFFSET, true)) {
    throw new Error('Terrain file header fails its checksum');
  }
  return {
    tileRow: view.getInt16(6, true),
    tileColumn: view.getInt16(8, true),
    tileRowCount: view.getUint16(10, true),
    tileColumnCount: view.getUint16(12, true),
  };
}

/** Reads the header and the index, and rejects when the header is invalid. */
export async function openTerrainFile(reader: ByteReader): Promise<TerrainFile> {
  const range = parseHeader(await reader.readBytes(0, HEADER_BYTE_COUNT));
  const index = createDataView(await reader.readBytes(HEADER_BYTE_COUNT, getIndexByteCount(range)));

  async function readTile(address: TileAddress): Promise<TerrainTile | null> {
    const tileIndex = getTileIndex(range, address);
    if (tileIndex === null) return null;
    const entryOffset = tileIndex * INDEX_ENTRY_BYTE_COUNT;
    const byteCount = index.getUint32(entryOffset + 4, true);
    if (byteCount === 0) return null;
    const tileName = `Terrain tile at row ${address.tileRow}, column ${address.tileColumn}`;
    if (byteCount > MAX_TILE_BYTE_COUNT) {
      throw new Error(`${tileName} has ${byteCount} bytes, over ${MAX_TILE_BYTE_COUNT}`);
    }
    const bytes = await reader.readBytes(index.getUint32(entryOffset, true), byteCount);
    if (computeCrc32(bytes) !== index.getInt32(entryOffset + 8, true)) {
      throw new Error(`${tileName} fails its checksum`);
    }
    return decodeTile(bytes);
  }

  return { readTile };
}
