import type { LocationHeadingObject, LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';

import { wrapDegrees } from '~/lib/geo/angles';
import type { CompassReading, PositionFix } from '~/services/sensors';

import { getGeoidHeightM } from './geoid';

/** 15 m of altitude is 0.4° at 2 km. */
const MAX_ALTITUDE_ERROR_M = 15;

/** The heading error that iOS guarantees, indexed by accuracy level. */
const IOS_MAX_HEADING_ERRORS_DEG = [null, 50, 35, 20];

function getSeaLevelAltitudeM(coords: LocationObjectCoords): number | null {
  const { latitude, longitude, altitude, altitudeAccuracy } = coords;
  // A missing altitude is 0 on Android. Both platforms then give an accuracy of at most 0.
  if (altitude === null || !altitudeAccuracy) return null;
  if (altitudeAccuracy < 0 || altitudeAccuracy > MAX_ALTITUDE_ERROR_M) return null;
  if (Platform.OS === 'ios') return altitude;
  // Android measures from the WGS 84 ellipsoid, which lies 20 to 40 m below sea level in Sweden.
  const geoidHeightM = getGeoidHeightM({ lat: latitude, lon: longitude });
  return geoidHeightM === null ? null : altitude - geoidHeightM;
}

export function toPositionFix({ coords, timestamp }: LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // An unknown accuracy is negative on iOS and 0 on Android.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    altitudeM: getSeaLevelAltitudeM(coords),
    timestampMs: timestamp,
  };
}

/** Both headings follow the phone's top edge, not the camera, so only their difference is kept. */
export function toCompassReading(heading: LocationHeadingObject): CompassReading {
  const { trueHeading, magHeading, accuracy } = heading;
  const hasDeclination = trueHeading >= 0 && magHeading >= 0;
  return {
    declinationDeg: hasDeclination ? wrapDegrees(trueHeading - magHeading) : null,
    accuracyLevel: Math.max(0, accuracy),
    maxErrorDeg: Platform.OS === 'ios' ? (IOS_MAX_HEADING_ERRORS_DEG[accuracy] ?? null) : null,
  };
}
