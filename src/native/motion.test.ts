import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { toMagneticOrientation } from '~/lib/orientation/device-rotation';

import { motionService } from './motion';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const ANGLES = { alpha: 1, beta: 1.5, gamma: 0 };
const remove = jest.fn();

/** Returns the rotations that the service reports for `measurements`. */
function collectRotations(measurements) {
  const rotations = [];
  motionService.watchRotation((rotation) => rotations.push(rotation));
  measurements.forEach((measurement) => DeviceMotion.addListener.mock.calls[0][0](measurement));
  return rotations;
}

const createMeasurement = (timestamp, angles = ANGLES) => ({ rotation: { ...angles, timestamp } });

beforeEach(() => {
  jest.resetAllMocks();
  DeviceMotion.addListener.mockReturnValue({ remove });
});

test('sets the interval before subscribing', () => {
  DeviceMotion.addListener.mockImplementation(() => {
    expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(15);
    return { remove };
  });
  collectRotations([]);
  expect.assertions(1);
});

test("this platform's angles for a camera that faces east give a heading of 90°", () => {
  const angles = { alpha: Platform.OS === 'ios' ? 0.54138 : 2.11218, beta: 1.46906, gamma: 2.6025 };
  const [rotation] = collectRotations([createMeasurement(1), createMeasurement(2, angles)]);
  expect(toMagneticOrientation(rotation, motionService.northAxis).headingDeg).toBeCloseTo(90, 2);
});

test.each([
  ['missing', {}],
  ['null', { rotation: null }],
  ['without angles', { rotation: { timestamp: 2 } }],
  ['with a null angle', createMeasurement(2, { ...ANGLES, beta: null })],
])('skips a rotation that is %s', (_description, measurement) => {
  const rotations = collectRotations([createMeasurement(1), measurement, createMeasurement(3)]);
  expect(rotations).toEqual([ANGLES]);
});

test('skips the repeated sample of an earlier subscription', () => {
  const staleMeasurement = createMeasurement(1, { alpha: 3, beta: 0, gamma: 0 });
  const rotations = collectRotations([staleMeasurement, staleMeasurement, createMeasurement(31)]);
  expect(rotations).toEqual([ANGLES]);
});

test('unsubscribing removes the listener', () => {
  motionService.watchRotation(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
