import { useState } from 'react';

import type { Position } from '~/lib/geo/position';
import { hasMoved, type MeasuredPosition } from '~/lib/terrain/stable-position';

/** Returns the same object until `position` has moved by its accuracy. */
export function useStablePosition(position: MeasuredPosition | null): Position | null {
  const [stablePosition, setStablePosition] = useState<Position | null>(position);
  if (!position) return null;
  if (stablePosition && !hasMoved(stablePosition, position)) return stablePosition;
  setStablePosition(position);
  return position;
}
