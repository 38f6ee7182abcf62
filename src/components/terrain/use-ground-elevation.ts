import type { Position } from '~/lib/geo/position';
import type { TerrainQuality } from '~/lib/terrain/terrain-area';

import { useTerrainArea } from './use-terrain-area';

export interface GroundElevation {
  /** Above sea level. Null while loading and where there is no terrain. */
  elevationM: number | null;
  quality: TerrainQuality;
  isLoading: boolean;
}

/** Reads only the tile at `position`. */
export function useGroundElevation(position: Position | null): GroundElevation {
  const { area, isLoading } = useTerrainArea(position, 0);
  if (!area || !position) return { elevationM: null, quality: 'none', isLoading };
  return {
    elevationM: area.getElevationM(position),
    quality: area.getQuality(position),
    isLoading,
  };
}
