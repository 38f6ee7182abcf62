import type { Position } from '~/lib/geo/position';

import type { Unsubscribe } from './subscription';

export interface PositionFix extends Position {
  /** Null when the phone does not report it. */
  accuracyM: number | null;
  /** Above mean sea level on both platforms, and null unless it is trustworthy. */
  altitudeM: number | null;
  timestampMs: number;
}

export type LocationError = 'servicesDisabled' | 'unavailable';

export interface CompassReading {
  /** True minus magnetic heading, and null until the phone knows true north. */
  declinationDeg: number | null;
  /** From 0 (uncalibrated) to 3 (best). */
  accuracyLevel: number;
  /** The bound that the platform states for this level. Android states none. */
  maxErrorDeg: number | null;
}

export interface LocationService {
  /**
   * Requires the location permission. `navigation` gives the best fix about once a second, and
   * `browsing` saves power. After `onError` the watch is over: subscribe again to recover.
   */
  watchPosition(
    mode: 'navigation' | 'browsing',
    onFix: (fix: PositionFix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
  /** A stationary phone can be silent. Only one subscription may exist at a time. */
  watchCompass(onReading: (reading: CompassReading) => void): Unsubscribe;
}

/** `DeviceMotion.rotation` in radians: the device-to-world matrix is Rz(alpha)·Rx(beta)·Ry(gamma). */
export interface DeviceRotation {
  alpha: number;
  beta: number;
  gamma: number;
}

export interface MotionService {
  /** The world axis that points to magnetic north: x on iOS and y on Android. */
  northAxis: 'x' | 'y';
  isAvailable(): Promise<boolean>;
  /** Reports each new sample, at about 60 Hz. Angles near the upright pose can be NaN. */
  watchRotation(onRotation: (rotation: DeviceRotation) => void): Unsubscribe;
}
