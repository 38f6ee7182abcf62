import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, Text, View } from 'react-native';

import { getBoundsCenter } from '~/lib/geo/position';
import type { MapCamera, MapRegion, MapViewProps } from '~/services/map';

import type { DeviceStore } from '../../dev/simulation/device-state';
import { useFakeMapFailure } from '../../dev/simulation/use-fake-map-failure';

/** Approximates the region of a map that is 512 points wide and twice as tall. */
function getRegion(camera: MapCamera): MapRegion {
  if ('bounds' in camera) {
    const { bounds } = camera;
    const spanDeg = Math.max(bounds.east - bounds.west, bounds.north - bounds.south, 0.01);
    return { bounds, center: getBoundsCenter(bounds), zoom: Math.log2(360 / spanDeg) };
  }
  const { center, zoom } = camera;
  const halfSpanDeg = 180 / 2 ** zoom;
  const bounds = {
    south: center.lat - halfSpanDeg,
    north: center.lat + halfSpanDeg,
    west: center.lon - halfSpanDeg,
    east: center.lon + halfSpanDeg,
  };
  return { bounds, center, zoom };
}

/**
 * Renders markers and pins as pressable views. Emit the other gestures with `fireEvent`:
 * `fireEvent(screen.getByTestId('map-view'), 'longPress', position)`, likewise `press` and
 * `regionChange`, and `fireEvent(screen.getByTestId('map-pin-<id>'), 'dragEnd', position)`.
 */
export function createFakeMapView(device: DeviceStore): ComponentType<MapViewProps> {
  return function FakeMapView({ ref, ...props }: MapViewProps): ReactElement {
    const {
      markers = [],
      pins = [],
      shapes = [],
      userPosition,
      onPress,
      onLongPress,
      onRegionChange,
    } = props;
    const [camera, setCamera] = useState(props.initialCamera);
    useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);
    useFakeMapFailure(device, props.onLoadError);

    const reportRegion = useEffectEvent((region: MapRegion) => onRegionChange?.(region));
    useEffect(() => reportRegion(getRegion(camera)), [camera]);

    return (
      <View
        testID="map-view"
        {...{ camera, markers, pins, shapes, userPosition, onPress, onLongPress, onRegionChange }}
      >
        {markers.map(({ id, position, text, caption }) => (
          <Pressable
            key={id}
            testID={`map-marker-${id}`}
            aria-label={caption}
            onPress={() => props.onMarkersPress?.([id], position)}
          >
            {text !== undefined && <Text>{text}</Text>}
          </Pressable>
        ))}
        {pins.map(({ id, accessibilityLabel }) => (
          <Pressable
            key={id}
            testID={`map-pin-${id}`}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => props.onPinPress?.(id)}
            {...{ onDragEnd: props.onPinDragEnd?.bind(null, id) }}
          />
        ))}
      </View>
    );
  };
}
