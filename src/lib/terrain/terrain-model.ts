import type { Position } from '~/lib/geo/position';
import { createTimeSlicer } from '~/lib/scheduling/time-slicer';
import type { ByteReader } from '~/services/storage';

import { TerrainArea } from './terrain-area';
import { openTerrainFile, type TerrainFile } from './terrain-file';
import {
  getTileRange,
  listTileAddresses,
  type TerrainTile,
  type TileAddress,
} from './terrain-grid';

/** About 6 MB: twice the tiles within 40 km of a position in northernmost Sweden. */
export const MAX_CACHED_TILE_COUNT = 256;

export interface TerrainModel {
  /**
   * Loads the tiles within `radiusM` of `center`, in time slices. A missing, corrupt or unreadable
   * tile leaves a gap in the area. Rejects when the file's header is invalid or `signal` aborts.
   */
  loadArea(center: Position, radiusM: number, signal?: AbortSignal): Promise<TerrainArea>;
}

export function createTerrainModel(reader: ByteReader): TerrainModel {
  let file: TerrainFile | undefined;
  /** A Map iterates in insertion order, so its first key is the least recently used. */
  const cachedTiles = new Map<string, TerrainTile>();

  async function loadTile(source: TerrainFile, address: TileAddress): Promise<TerrainTile | null> {
    const key = `${address.tileRow},${address.tileColumn}`;
    const tile = cachedTiles.get(key) ?? (await source.readTile(address).catch(() => null));
    if (!tile) return null;
    cachedTiles.delete(key);
    cachedTiles.set(key, tile);
    if (cachedTiles.size > MAX_CACHED_TILE_COUNT) {
      cachedTiles.delete(cachedTiles.keys().next().value!);
    }
    return tile;
  }

  return {
    async loadArea(center, radiusM, signal) {
      file ??= await openTerrainFile(reader);
      const slicer = createTimeSlicer(signal);
      const area = new TerrainArea(getTileRange(center, radiusM));
      for (const [tileIndex, address] of listTileAddresses(area.range).entries()) {
        await slicer.yieldIfDue();
        const tile = await loadTile(file, address);
        if (tile) area.setTile(tileIndex, tile);
      }
      return area;
    },
  };
}
