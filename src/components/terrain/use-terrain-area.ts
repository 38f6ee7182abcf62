import { skipToken, useQuery } from '@tanstack/react-query';

import type { Position } from '~/lib/geo/position';
import type { TerrainArea } from '~/lib/terrain/terrain-area';
import { getTileRange } from '~/lib/terrain/terrain-grid';
import { TERRAIN_RANGE_M } from '~/lib/terrain/terrain-ray';

import { useTerrainModel } from './terrain-provider';

/** Terrain never changes, and an area takes megabytes, so it is dropped as soon as it is unused. */
export const TERRAIN_QUERY_OPTIONS = {
  staleTime: Infinity,
  gcTime: 0,
  structuralSharing: false,
} as const;

export interface TerrainAreaState {
  /** Null while loading, without a position, and when the terrain file cannot be read. */
  area: TerrainArea | null;
  isLoading: boolean;
}

/**
 * Loads the terrain within `radiusM` of `position`. The area stays the same object until a move
 * needs other tiles, and then stays in use while those load, if it covers the new position.
 */
export function useTerrainArea(
  position: Position | null,
  radiusM: number = TERRAIN_RANGE_M,
): TerrainAreaState {
  const model = useTerrainModel();
  const { data, isLoading } = useQuery<TerrainArea>({
    ...TERRAIN_QUERY_OPTIONS,
    queryKey: ['terrainArea', position && getTileRange(position, radiusM)],
    queryFn: position ? ({ signal }) => model.loadArea(position, radiusM, signal) : skipToken,
    placeholderData: (previousArea) =>
      position && previousArea?.getQuality(position) !== 'none' ? previousArea : undefined,
  });
  return { area: data ?? null, isLoading };
}
