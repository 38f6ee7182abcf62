import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Position } from '~/lib/geo/position';
import { type EncodedTile, writeTerrainFile } from '~/lib/terrain/terrain-file';
import {
  getTileAddress,
  listTileAddresses,
  type TileAddress,
  TILES_PER_DEGREE,
} from '~/lib/terrain/terrain-grid';

import { encodeTile } from './encode-tile';
import { isHgtFileName, parseHgtFileName, readHgtFile } from './hgt-file';
import { resampleTile } from './resample-tile';
import { isTileNearSweden } from './sweden-extent';

async function listHgtPaths(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory).catch((error: Error) => {
    throw new Error(`${directory}: cannot list the terrain directory (${error.message})`);
  });
  const paths = fileNames
    .filter(isHgtFileName)
    .sort()
    .map((fileName) => join(directory, fileName));
  if (paths.length === 0) {
    throw new Error(`${directory}: no .hgt or .hgt.gz files; unpack any ZIP archives into it`);
  }
  return paths;
}

function listTilesNearSweden(southWest: Position): TileAddress[] {
  return listTileAddresses({
    ...getTileAddress(southWest),
    tileRowCount: TILES_PER_DEGREE,
    tileColumnCount: TILES_PER_DEGREE,
  }).filter(isTileNearSweden);
}

/**
 * Returns the contents of terrain.bin for the .hgt and .hgt.gz files in `directory`, and a model
 * without tiles for null. Where two files cover the same degree, the finer one is used.
 */
export async function buildTerrainModel(directory: string | null): Promise<Uint8Array> {
  if (directory === null) return writeTerrainFile([]);
  const tiles = new Map<string, EncodedTile & { sourceResolutionM: number }>();
  for (const path of await listHgtPaths(directory)) {
    const addresses = listTilesNearSweden(parseHgtFileName(path));
    if (addresses.length === 0) continue;
    const grid = await readHgtFile(path);
    for (const address of addresses) {
      const key = `${address.tileRow},${address.tileColumn}`;
      const isFinest = grid.resolutionM < (tiles.get(key)?.sourceResolutionM ?? Infinity);
      const tile = isFinest ? resampleTile(grid, address) : null;
      if (!tile) continue;
      tiles.set(key, { ...address, bytes: encodeTile(tile), sourceResolutionM: grid.resolutionM });
    }
  }
  if (tiles.size === 0) throw new Error(`${directory}: no file has elevations in or near Sweden`);
  return writeTerrainFile([...tiles.values()]);
}
