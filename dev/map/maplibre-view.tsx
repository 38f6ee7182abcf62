import 'maplibre-gl/dist/maplibre-gl.css';

import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import {
  type ComponentType,
  type ReactElement,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { MapViewProps } from '~/services/map';
import { type ColorScheme, PALETTES } from '~/theme/palettes';

import type { DeviceStore } from '../simulation/device-state';
import { useFakeMapFailure } from '../simulation/use-fake-map-failure';
import { createMap, getCamera, getRegion, moveCamera } from './create-map';
import { DraggablePin } from './draggable-pin';
import {
  createMarkerCollection,
  createShapeCollection,
  createUserCollection,
} from './map-features';
import { addMapGestures } from './map-gestures';

const CAMERA_DURATION_MS = 500;

declare global {
  interface HTMLElement {
    /** Set on the element with the test id `map-view`, so that browser tests can project points. */
    map?: MapLibreMap;
  }
}

function useSourceData<Input>(
  map: MapLibreMap | null,
  sourceId: string,
  input: Input,
  createData: (input: Input) => FeatureCollection,
): void {
  useEffect(() => {
    map?.getSource<GeoJSONSource>(sourceId)?.setData(createData(input));
  }, [map, sourceId, input, createData]);
}

export function createMapLibreView(device: DeviceStore): ComponentType<MapViewProps> {
  return function MapLibreView(props: MapViewProps): ReactElement {
    const { ref, colorScheme, markers, shapes, pins, userPosition, attributionInsetPx = 0 } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const cameraRef = useRef(props.initialCamera);
    const propsRef = useRef(props);
    const getProps = useCallback(() => propsRef.current, []);
    // A new theme replaces the map, and the old one must get no data in the render that does so.
    const [loadedMaps, setLoadedMaps] = useState<Partial<Record<ColorScheme, MapLibreMap>>>({});
    const loadedMap = loadedMaps[colorScheme] ?? null;

    useLayoutEffect(() => {
      propsRef.current = props;
    });

    useLayoutEffect(() => {
      const container = containerRef.current;
      if (!container) return;
      const map = createMap(container, colorScheme, cameraRef.current);
      const reportRegion = (): void => getProps().onRegionChange?.(getRegion(map));
      container.map = map;
      addMapGestures(map, getProps);
      map.on('moveend', reportRegion);
      map.once('style.load', () => {
        setLoadedMaps({ [colorScheme]: map });
        reportRegion();
      });
      return () => {
        cameraRef.current = getCamera(map);
        setLoadedMaps({});
        map.remove();
      };
    }, [colorScheme, getProps]);

    useImperativeHandle(
      ref,
      () => ({
        moveCamera(camera) {
          const map = containerRef.current?.map;
          if (map) moveCamera(map, camera, CAMERA_DURATION_MS);
        },
      }),
      [],
    );

    useSourceData(loadedMap, 'markers', markers, createMarkerCollection);
    useSourceData(loadedMap, 'shapes', shapes, createShapeCollection);
    useSourceData(loadedMap, 'user', userPosition, createUserCollection);
    useFakeMapFailure(device, props.onLoadError);

    return (
      <div className="relative isolate flex-1">
        <div ref={containerRef} data-testid="map-view" style={{ position: 'absolute', inset: 0 }} />
        {loadedMap &&
          pins?.map((pin) => (
            <DraggablePin key={pin.id} map={loadedMap} pin={pin} getProps={getProps} />
          ))}
        <span
          className="pointer-events-none absolute left-3 font-body text-[11px]"
          style={{ bottom: attributionInsetPx + 6, color: PALETTES[colorScheme]['text-secondary'] }}
        >
          MapLibre · Natural Earth
        </span>
      </div>
    );
  };
}
