import { findNearest, type NearestResult } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

import townRows from './towns.json';

interface Town extends Position {
  name: string;
}

/** The list covers Sweden only, so a town farther away than this is unlikely to be the nearest. */
const MAX_TOWN_DISTANCE_M = 150_000;

/** Searches Swedish towns from GeoNames (CC BY 4.0), which `npm run towns:build` writes. */
export function findNearestTown(position: Position): NearestResult<Town> | null {
  const towns = (townRows as [name: string, lat: number, lon: number][]).map(
    ([name, lat, lon]) => ({ name, lat, lon }),
  );
  const nearest = findNearest(position, towns);
  return nearest && nearest.distanceM <= MAX_TOWN_DISTANCE_M ? nearest : null;
}
