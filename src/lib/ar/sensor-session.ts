import { getModelDeclinationDeg } from '~/lib/orientation/declination';
import { applyOffset } from '~/lib/orientation/orientation-offset';
import { createOrientationTracker } from '~/lib/orientation/orientation-tracker';
import type {
  CompassReading,
  DeviceRotation,
  LocationError,
  PositionFix,
} from '~/services/sensors';
import type { Services } from '~/services/services';
import type { Unsubscribe } from '~/services/subscription';

import { updateObserver } from './observer-position';
import type { SensorStore } from './sensor-store';
import { startSilenceWatchdog } from './silence-watchdog';

const MOTION_TIMEOUT_MS = 2000;
const POSITION_TIMEOUT_MS = 20_000;

/** Feeds `store` from the position, compass and motion sensors until the result is called. */
export function startSensorSession(
  { location, motion }: Pick<Services, 'location' | 'motion'>,
  store: SensorStore,
): Unsubscribe {
  let trackOrientation = createOrientationTracker(motion.northAxis);
  let modelDeclinationDeg = 0;
  let compassDeclinationDeg: number | null = null;

  const motionWatchdog = startSilenceWatchdog(MOTION_TIMEOUT_MS, () => {
    trackOrientation = createOrientationTracker(motion.northAxis);
    store.setState({ motionStatus: 'silent', sample: null });
  });
  const positionWatchdog = startSilenceWatchdog(POSITION_TIMEOUT_MS, () => {
    store.setState(({ observer }) => ({ positionStatus: observer ? 'silent' : 'delayed' }));
  });

  function handleFix(fix: PositionFix): void {
    positionWatchdog.reset();
    const previousObserver = store.getState().observer;
    const observer = updateObserver(previousObserver, fix);
    if (observer !== previousObserver)
      modelDeclinationDeg = getModelDeclinationDeg(observer, Date.now());
    const accuracyM = fix.accuracyM === null ? null : Math.ceil(fix.accuracyM);
    store.setState({ observer, accuracyM, positionStatus: 'live' });
  }

  function handleLocationError(error: LocationError): void {
    positionWatchdog.stop();
    store.setState({ positionStatus: error, observer: null, sample: null });
  }

  function handleCompassReading(reading: CompassReading): void {
    compassDeclinationDeg = reading.declinationDeg ?? compassDeclinationDeg;
    store.setState({
      compassLevel: reading.accuracyLevel,
      headingAccuracyDeg: reading.maxErrorDeg,
    });
  }

  function handleRotation(rotation: DeviceRotation): void {
    const magneticOrientation = trackOrientation(rotation);
    if (!magneticOrientation) return;
    motionWatchdog.reset();

    const { observer, accuracyM, headingAccuracyDeg } = store.getState();
    const declinationDeg = compassDeclinationDeg ?? modelDeclinationDeg;
    // The model's declination, and so true north, is unknown until there is a position.
    const sample = observer && {
      ...applyOffset(magneticOrientation, { headingDeg: declinationDeg, pitchDeg: 0 }),
      lat: observer.lat,
      lon: observer.lon,
      accuracyM,
      headingAccuracyDeg,
      timestamp: Date.now(),
    };
    store.setState({ motionStatus: 'live', sample });
  }

  const stopFunctions = [
    motionWatchdog.stop,
    positionWatchdog.stop,
    location.watchPosition('navigation', handleFix, handleLocationError),
    location.watchCompass(handleCompassReading),
    motion.watchRotation(handleRotation),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
