import { createStore, type StoreApi } from 'zustand';

import type { Position } from '~/lib/geo/position';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { LocationError } from '~/services/sensors';

/** The newest position with the filtered orientation, from true north and before any alignment. */
export interface SensorSample extends Position, CameraOrientation {
  accuracyM: number | null;
  /** An upper bound that the platform states, not a measurement. */
  headingAccuracyDeg: number | null;
  timestamp: number;
}

export interface ObserverPosition extends Position {
  altitudeM: number | null;
}

/** `delayed` has had no fix yet, and `silent` has had none for some time. */
export type PositionStatus = 'waiting' | 'delayed' | 'live' | 'silent' | LocationError;
export type MotionStatus = 'waiting' | 'live' | 'silent';

export interface SensorState {
  /** Changes about 60 times a second: read it with `getState`, never select it in a component. */
  sample: SensorSample | null;
  /** The position that the scene is built for. It keeps its identity while fixes only jitter. */
  observer: ObserverPosition | null;
  /** Of the newest fix, rounded up to whole metres. */
  accuracyM: number | null;
  /** From 0 (uncalibrated) to 3 (best), and null until the compass reports. */
  compassLevel: number | null;
  headingAccuracyDeg: number | null;
  positionStatus: PositionStatus;
  motionStatus: MotionStatus;
}

export type SensorStore = StoreApi<SensorState>;

export function createSensorStore(): SensorStore {
  return createStore<SensorState>(() => ({
    sample: null,
    observer: null,
    accuracyM: null,
    compassLevel: null,
    headingAccuracyDeg: null,
    positionStatus: 'waiting',
    motionStatus: 'waiting',
  }));
}
