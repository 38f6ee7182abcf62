import { type RefObject, useEffect, useRef, useState } from 'react';

import { hasNewPositionOutside } from '~/lib/editor/new-positions';
import type { Bounds, Position } from '~/lib/geo/position';
import { createFittingCamera } from '~/lib/map/map-camera';
import type { MapCamera, MapRegion, MapViewHandle } from '~/services/map';

/** Clears the hint at the top, the buttons on the right and the height of a pin. */
const CAMERA_PADDING = { top: 84, right: 80, bottom: 40, left: 40 };
/** Near enough for the pins of a compact layout to stay apart. */
const MIN_LAYOUT_RADIUS_M = 250;

interface LayoutCamera {
  ref: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  onRegionChange: (region: MapRegion) => void;
}

function createLayoutCamera(
  turbines: readonly Position[],
  userPosition: Position | null,
): MapCamera {
  if (turbines.length > 1) {
    return createFittingCamera(turbines, CAMERA_PADDING, MIN_LAYOUT_RADIUS_M);
  }
  const isCenteredOnUser = turbines.length === 0 && userPosition !== null;
  return createFittingCamera(isCenteredOnUser ? [userPosition] : turbines, CAMERA_PADDING);
}

/** Returns the map props that frame the turbines, else the user, else Sweden. */
export function useLayoutCamera(
  turbines: readonly Position[],
  userPosition: Position | null,
): LayoutCamera {
  const ref = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() => createLayoutCamera(turbines, userPosition));
  const visibleBoundsRef = useRef<Bounds | null>(null);
  const previousRef = useRef({ turbines, userPosition });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { turbines, userPosition };
    const bounds = visibleBoundsRef.current;
    const isFirstFix = turbines.length === 0 && userPosition && !previous.userPosition;
    if (isFirstFix || (bounds && hasNewPositionOutside(bounds, previous.turbines, turbines))) {
      ref.current?.moveCamera(createLayoutCamera(turbines, userPosition));
    }
  }, [turbines, userPosition]);

  return {
    ref,
    initialCamera,
    onRegionChange: ({ bounds }) => {
      visibleBoundsRef.current = bounds;
    },
  };
}
