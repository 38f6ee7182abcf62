import { type RefObject, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserLocation } from '~/components/location/use-user-position';
import { useTabBarInset } from '~/components/navigation/use-tab-bar-inset';
import { PROJECT_SHEET_HEIGHT_FRACTION } from '~/components/project-sheet/project-sheet';
import { findNearest } from '~/lib/geo/great-circle';
import { createFittingCamera, getSurroundingsRadiusM } from '~/lib/map/map-camera';
import type { ProjectSummary } from '~/lib/projects/project';
import type { MapCamera, MapViewHandle } from '~/services/map';

import { TOOLBAR_HEIGHT_PX } from './map-toolbar';
import type { MapProjects } from './use-map-projects';

const MARGIN_PX = 36;
const CARD_ROW_HEIGHT_PX = 144;

/** A user this near a selected project is kept in view with it. */
const MAX_FRAMED_USER_DISTANCE_M = 8000;

interface MapCameraControls {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  /** Frames `project` in the part of the map that its sheet leaves uncovered. */
  showProject: (project: ProjectSummary) => void;
  /** Shows the user's surroundings, at once or when the position arrives. */
  recenter: () => void;
}

export function useMapCamera({ nearestProjects, isLoading }: MapProjects): MapCameraControls {
  const { position, enableLocation } = useUserLocation();
  const windowHeight = useWindowDimensions().height;
  const top = useSafeAreaInsets().top + TOOLBAR_HEIGHT_PX + MARGIN_PX;
  const padding = {
    top,
    left: MARGIN_PX,
    right: MARGIN_PX,
    bottom: useTabBarInset() + CARD_ROW_HEIGHT_PX,
  };
  const mapRef = useRef<MapViewHandle>(null);
  // The first position moves the map to the user, unless a project has been chosen by then.
  const isAwaitingPositionRef = useRef(true);
  const radiusM = getSurroundingsRadiusM(nearestProjects[0]?.distanceM);
  const userCamera = position && createFittingCamera([position], padding, radiusM);

  useEffect(() => {
    if (!userCamera || isLoading || !isAwaitingPositionRef.current) return;
    isAwaitingPositionRef.current = false;
    mapRef.current?.moveCamera(userCamera);
  });

  return {
    mapRef,
    initialCamera: userCamera ?? createFittingCamera([], padding),
    showProject({ turbinePositions }) {
      isAwaitingPositionRef.current = false;
      if (turbinePositions.length === 0) return;
      const nearest = position && findNearest(position, turbinePositions);
      const isUserNear = nearest && nearest.distanceM <= MAX_FRAMED_USER_DISTANCE_M;
      const bottom = windowHeight * PROJECT_SHEET_HEIGHT_FRACTION + MARGIN_PX;
      mapRef.current?.moveCamera(
        createFittingCamera(isUserNear ? [position, ...turbinePositions] : turbinePositions, {
          ...padding,
          bottom,
        }),
      );
    },
    recenter() {
      isAwaitingPositionRef.current = !userCamera;
      if (userCamera) mapRef.current?.moveCamera(userCamera);
      else void enableLocation();
    },
  };
}
