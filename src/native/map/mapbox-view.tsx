import { Camera, MapView } from '@rnmapbox/maps';
import {
  type ComponentRef,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import type { MapViewProps } from '~/services/map';

import { DraggablePins } from './draggable-pins';
import { STYLE_URLS, toCameraStop, toPosition } from './mapbox-values';
import { MarkerLayers } from './marker-layers';
import { ShapeLayers } from './shape-layers';
import { useRegionReporter } from './use-region-reporter';
import { UserPositionLayers } from './user-position-layers';

const CAMERA_ANIMATION_MS = 500;
const MIN_ZOOM = 3;
const MAX_ZOOM = 17;
const ORNAMENT_MARGIN_PX = 8;
/** The attribution button stands beside the logo, clear of the controls at the right edge. */
const ATTRIBUTION_LEFT_PX = 96;

interface MapboxViewProps extends MapViewProps {
  /** Resolves once the access token is set. */
  initialization: Promise<void>;
}

export function MapboxView({
  ref,
  initialization,
  colorScheme,
  initialCamera,
  markers,
  shapes,
  pins,
  userPosition,
  attributionInsetPx = 0,
  onPress,
  onLongPress,
  onMarkersPress,
  onPinPress,
  onPinDragEnd,
  onRegionChange,
  onLoadError,
}: MapboxViewProps): ReactElement | null {
  const [isInitialized, setIsInitialized] = useState(false);
  const [firstCameraStop, setFirstCameraStop] = useState(() => toCameraStop(initialCamera));
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const reportRegion = useRegionReporter(onRegionChange);
  const reportLoadError = useEffectEvent(() => onLoadError?.());

  useEffect(() => {
    initialization.then(
      () => setIsInitialized(true),
      () => reportLoadError(),
    );
  }, [initialization]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera) {
        const stop = toCameraStop(camera);
        // `Camera` mounts only after the token is set and the map is laid out.
        if (!cameraRef.current) return setFirstCameraStop(stop);
        cameraRef.current.setCamera({
          ...stop,
          animationMode: 'easeTo',
          animationDuration: CAMERA_ANIMATION_MS,
        });
      },
    }),
    [],
  );

  if (!isInitialized) return null;

  const ornamentBottomPx = attributionInsetPx + ORNAMENT_MARGIN_PX;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom: ornamentBottomPx, left: ORNAMENT_MARGIN_PX }}
      attributionEnabled
      attributionPosition={{ bottom: ornamentBottomPx, left: ATTRIBUTION_LEFT_PX }}
      // Android: a SurfaceView ignores rounded corners, and an enclosing ScrollView takes the pan.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onPress={({ geometry }) => onPress?.(toPosition(geometry.coordinates))}
      onLongPress={({ geometry }) => onLongPress?.(toPosition(geometry.coordinates))}
      onCameraChanged={reportRegion}
      onMapIdle={reportRegion}
      onMapLoadingError={onLoadError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={firstCameraStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {/* Layers stack in mounting order, so each is mounted also while it is empty. */}
      <ShapeLayers shapes={shapes} />
      <MarkerLayers markers={markers} colorScheme={colorScheme} onMarkersPress={onMarkersPress} />
      <UserPositionLayers position={userPosition} colorScheme={colorScheme} />
      <DraggablePins pins={pins} onPinPress={onPinPress} onPinDragEnd={onPinDragEnd} />
    </MapView>
  );
}
