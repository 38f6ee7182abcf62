import { getDestination } from '~/lib/geo/great-circle';
import { getModelDeclinationDeg } from '~/lib/orientation/declination';

import { toDeviceRotation } from '../../../dev/sensors/device-rotation';
import { startSensorSession } from './sensor-session';
import { createSensorStore } from './sensor-store';

const POSITION = { lat: 59.2, lon: 14.62 };

function startSession() {
  const listeners = {};
  const subscribe = (name, listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  let reportError;
  const services = {
    location: {
      watchPosition(_mode, onFix, onError) {
        reportError = onError;
        return subscribe('fix', onFix);
      },
      watchCompass: (onReading) => subscribe('compass', onReading),
    },
    motion: { northAxis: 'y', watchRotation: (onRotation) => subscribe('rotation', onRotation) },
  };
  const store = createSensorStore();
  const stop = startSensorSession(services, store);
  return {
    listeners,
    stop,
    reportError,
    getState: store.getState,
    emitFix: (fields = {}) =>
      listeners.fix({
        ...POSITION,
        accuracyM: 5,
        altitudeM: null,
        timestampMs: Date.now(),
        ...fields,
      }),
    emitDeclination: (declinationDeg) =>
      listeners.compass({ declinationDeg, accuracyLevel: 3, maxErrorDeg: 20 }),
    emitMagneticHeading: (headingDeg) =>
      listeners.rotation(toDeviceRotation({ headingDeg, pitchDeg: 2, rollDeg: 0 }, 'y')),
  };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) }));
afterEach(() => jest.useRealTimers());

describe('true heading', () => {
  test("adds the compass's declination", () => {
    const session = startSession();
    session.emitFix();
    session.emitDeclination(7);
    session.emitMagneticHeading(130);
    expect(session.getState().sample.headingDeg).toBeCloseTo(137);
  });

  test("adds the model's declination while the compass has no true heading", () => {
    const session = startSession();
    session.emitFix();
    session.emitDeclination(null);
    session.emitMagneticHeading(100);
    expect(session.getState().sample.headingDeg).toBeCloseTo(
      100 + getModelDeclinationDeg(POSITION, Date.now()),
    );
  });

  test('is not published before the first position', () => {
    const session = startSession();
    session.emitMagneticHeading(100);
    expect(session.getState().sample).toBeNull();
  });

  test('is unchanged by a sample with missing angles', () => {
    const session = startSession();
    session.emitFix();
    session.emitMagneticHeading(100);
    const { sample } = session.getState();
    session.listeners.rotation({ alpha: null, beta: NaN });
    expect(session.getState().sample).toBe(sample);
  });
});

describe('observer', () => {
  test('keeps its identity while fixes move less than their accuracy', () => {
    const session = startSession();
    session.emitFix();
    const { observer } = session.getState();
    session.emitFix(getDestination(POSITION, 45, 4));
    expect(session.getState().observer).toBe(observer);
  });

  test('follows a fix that moves more than its accuracy', () => {
    const session = startSession();
    session.emitFix({ accuracyM: 150 });
    const position = getDestination(POSITION, 45, 6);
    session.emitFix(position);
    expect(session.getState().observer).toMatchObject(position);
  });

  test('takes an altitude that arrives after the first fix', () => {
    const session = startSession();
    session.emitFix();
    session.emitFix({ altitudeM: 100 });
    expect(session.getState().observer.altitudeM).toBe(100);
  });

  test('is dropped when location services are turned off', () => {
    const session = startSession();
    session.emitFix();
    session.reportError('servicesDisabled');
    jest.advanceTimersByTime(60_000);
    expect(session.getState()).toMatchObject({
      observer: null,
      positionStatus: 'servicesDisabled',
    });
  });
});

describe('silence', () => {
  test('of the motion sensors drops the sample after 2 s', () => {
    const session = startSession();
    session.emitFix();
    session.emitMagneticHeading(100);
    jest.advanceTimersByTime(2000);
    expect(session.getState()).toMatchObject({ motionStatus: 'silent', sample: null });
  });

  test('of the motion sensors ends at the new heading, with no swing from the old one', () => {
    const session = startSession();
    session.emitFix();
    session.emitDeclination(0);
    session.emitMagneticHeading(100);
    jest.advanceTimersByTime(2000);
    session.emitMagneticHeading(200);
    expect(session.getState().sample.headingDeg).toBeCloseTo(200);
  });

  test('before the first fix is reported as a delay', () => {
    const session = startSession();
    jest.advanceTimersByTime(20_000);
    expect(session.getState().positionStatus).toBe('delayed');
  });

  test('after a fix keeps the last position', () => {
    const session = startSession();
    session.emitFix();
    jest.advanceTimersByTime(20_000);
    expect(session.getState()).toMatchObject({ positionStatus: 'silent', observer: POSITION });
  });
});

test('stopping leaves no subscription or timer', () => {
  const session = startSession();
  session.stop();
  expect(session.listeners).toEqual({});
  expect(jest.getTimerCount()).toBe(0);
});
