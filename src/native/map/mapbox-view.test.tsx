import * as Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { createMapService } from './create-map-service';

const mockSetCamera = jest.fn();

// A component that is a string renders as a host element with that type.
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Images: 'Images',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
  FillLayer: 'FillLayer',
  LineLayer: 'LineLayer',
  SymbolLayer: 'SymbolLayer',
  PointAnnotation: jest.fn(() => null),
  Camera: class extends jest.requireActual('react').Component {
    setCamera = mockSetCamera;
    render = () => null;
  },
}));

const POSITION = { lat: 59.2, lon: 14.6 };
const POINT_FEATURE = { geometry: { type: 'Point', coordinates: [14.6, 59.2] } };
const MAP_STATE = {
  properties: { center: [15, 60], zoom: 7, bounds: { ne: [16, 61], sw: [14, 59] } },
};

const createPin = (id) => ({ id, position: POSITION, label: id, color: 'blue' });
const getProps = (type) => screen.UNSAFE_getByType(type).props;
const getSourceProps = (id) => screen.UNSAFE_getByProps({ id }).props;

function startMap(props) {
  const { MapView } = createMapService('pk.test');
  const createElement = (nextProps) => (
    <MapView colorScheme="light" initialCamera={{ center: POSITION, zoom: 9 }} {...nextProps} />
  );
  render(createElement(props));
  return (nextProps) => screen.rerender(createElement(nextProps));
}

async function renderMap(props) {
  const updateMap = startMap(props);
  await act(async () => {});
  return updateMap;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Mapbox.setAccessToken.mockResolvedValue('pk.test');
});

describe('start', () => {
  test('neither a map nor the telemetry call precedes the token', async () => {
    Mapbox.setAccessToken.mockReturnValue(new Promise(() => {}));
    await renderMap();
    expect(screen.toJSON()).toBeNull();
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  test('telemetry is off', async () => {
    await renderMap();
    expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  test('the logo and the attribution stay above the inset', async () => {
    await renderMap({ attributionInsetPx: 200 });
    expect(getProps('MapView')).toMatchObject({
      logoEnabled: true,
      logoPosition: { bottom: 208 },
      attributionEnabled: true,
      attributionPosition: { bottom: 208 },
    });
  });

  test('a loading error is reported and leaves the map mounted', async () => {
    const onLoadError = jest.fn();
    await renderMap({ onLoadError });
    act(() => getProps('MapView').onMapLoadingError({ error: 'Unauthorized' }));
    expect(onLoadError).toHaveBeenCalledTimes(1);
    expect(screen.toJSON()).not.toBeNull();
  });
});

describe('camera', () => {
  test('a move before the map exists becomes its first camera', async () => {
    const ref = createRef();
    startMap({ ref });
    await act(async () => ref.current.moveCamera({ center: { lat: 65, lon: 20 }, zoom: 12 }));
    expect(getProps(Mapbox.Camera).defaultSettings.centerCoordinate).toEqual([20, 65]);
  });

  test('bounds become the north-east and south-west corners', async () => {
    const ref = createRef();
    await renderMap({ ref });
    ref.current.moveCamera({ bounds: { south: 59, west: 14, north: 61, east: 16 } });
    expect(mockSetCamera.mock.calls[0][0].bounds).toEqual({ ne: [16, 61], sw: [14, 59] });
  });

  test('reports a region once, although the idle event repeats', async () => {
    const onRegionChange = jest.fn();
    await renderMap({ onRegionChange });
    for (const eventName of ['onCameraChanged', 'onMapIdle', 'onMapIdle']) {
      getProps('MapView')[eventName](MAP_STATE);
      jest.advanceTimersByTime(1000);
    }
    const bounds = { south: 59, west: 14, north: 61, east: 16 };
    expect(onRegionChange.mock.calls).toEqual([
      [{ bounds, center: { lat: 60, lon: 15 }, zoom: 7 }],
    ]);
  });
});

describe('layers', () => {
  test.each(['onPress', 'onLongPress'])('%s receives latitude and longitude', async (name) => {
    const listener = jest.fn();
    await renderMap({ [name]: listener });
    getProps('MapView')[name](POINT_FEATURE);
    expect(listener).toHaveBeenCalledWith(POSITION);
  });

  test('a tap reports each marker once, although several layers are hit', async () => {
    const onMarkersPress = jest.fn();
    await renderMap({ markers: [createPin('a'), createPin('b')], onMarkersPress });
    const { shape, onPress } = getSourceProps('markers');
    const features = [...shape.features, ...shape.features];
    onPress({ features, coordinates: { latitude: 59.2, longitude: 14.6 } });
    expect(onMarkersPress).toHaveBeenCalledWith(['a', 'b'], POSITION);
  });

  test("an area's ring is closed", async () => {
    const positions = [POSITION, { lat: 60, lon: 15 }, { lat: 60, lon: 14 }];
    await renderMap({ shapes: [{ id: 'a', kind: 'area', positions, color: 'gray' }] });
    const [ring] = getSourceProps('shapes').shape.features[0].geometry.coordinates;
    expect(ring.map(String)).toEqual(['14.6,59.2', '15,60', '14,60', '14.6,59.2']);
  });
});

describe('pins', () => {
  test('a drag reports the id and the new position', async () => {
    const onPinDragEnd = jest.fn();
    await renderMap({ pins: [createPin('a')], onPinDragEnd });
    act(() => getProps(Mapbox.PointAnnotation).onDragEnd({ geometry: { coordinates: [15, 60] } }));
    expect(onPinDragEnd).toHaveBeenCalledWith('a', { lat: 60, lon: 15 });
  });

  test.each(['onSelected', 'onDragEnd'])('%s replaces the native pin', async (eventName) => {
    await renderMap({ pins: [createPin('a')] });
    const previousProps = getProps(Mapbox.PointAnnotation);
    act(() => previousProps[eventName](POINT_FEATURE));
    expect(getProps(Mapbox.PointAnnotation).id).not.toBe(previousProps.id);
  });

  test('moving one of 100 pins renders only that pin, also with new listeners', async () => {
    const pins = Array.from({ length: 100 }, (_unused, index) => createPin(String(index)));
    const updateMap = await renderMap({ pins, onPinPress: jest.fn() });
    Mapbox.PointAnnotation.mockClear();
    const movedPin = { ...pins[0], position: { lat: 60, lon: 15 } };
    updateMap({ pins: [movedPin, ...pins.slice(1)], onPinPress: jest.fn() });
    expect(Mapbox.PointAnnotation).toHaveBeenCalledTimes(1);
  });
});
