import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_POSITION } from '../fixture/default-position';

const permissionSchema = z.enum(['granted', 'undetermined', 'denied', 'blocked']);
const locationPermissionSchema = z.enum([...permissionSchema.options, 'approximate']);

function createRangeSchema(minimum: number, maximum: number): z.ZodMiniNumber<number> {
  return z.number().check(z.gte(minimum), z.lte(maximum));
}

/** The simulated phone and its surroundings. Angles and positions are the true values. */
export const deviceStateSchema = z.object({
  platform: z.enum(['ios', 'android']),
  language: z.enum(['en', 'sv']),
  position: z.object({ lat: createRangeSchema(-85, 85), lon: createRangeSchema(-180, 180) }),
  accuracyM: z.nullable(createRangeSchema(0, 10_000)),
  altitudeM: z.nullable(z.number()),
  headingDeg: z.number(),
  pitchDeg: createRangeSchema(-90, 90),
  rollDeg: createRangeSchema(-180, 180),
  /** Added to the true heading in every motion sample. */
  compassErrorDeg: z.number(),
  pitchErrorDeg: z.number(),
  /** The bound of the uniform noise on heading and pitch. */
  sensorNoiseDeg: createRangeSchema(0, 10),
  compassAccuracyLevel: z.literal([0, 1, 2, 3]),
  /** The camera's EXIF value. Null stands for a 60° lens that reports none. */
  focalLength35Mm: z.nullable(z.number()),
  cameraPermission: permissionSchema,
  locationPermission: locationPermissionSchema,
  motionPermission: permissionSchema,
  photosPermission: permissionSchema,
  /** The user's answer to the next permission dialog. */
  permissionResponse: z.enum(['granted', 'denied', 'blocked']),
  location: z.enum(['available', 'noFix', 'servicesDisabled', 'unavailable']),
  motion: z.enum(['available', 'silent', 'missing']),
  camera: z.enum(['available', 'starting', 'failing', 'photoFailing']),
  map: z.enum(['available', 'failing', 'noToken']),
  database: z.enum(['available', 'openFailing', 'readPending', 'readFailing', 'writeFailing']),
  photoLibrary: z.enum(['available', 'failing']),
  shareSheet: z.enum(['available', 'failing']),
  isOnline: z.boolean(),
  isForeground: z.boolean(),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
export type DeviceStore = Pick<StoreApi<DeviceState>, 'getState' | 'subscribe'> & {
  setState(changes: Partial<DeviceState>): void;
};

export const DEFAULT_DEVICE_STATE: DeviceState = {
  platform: 'ios',
  language: 'en',
  position: DEFAULT_POSITION,
  accuracyM: 5,
  altitudeM: null,
  headingDeg: 38,
  pitchDeg: 0,
  rollDeg: 0,
  compassErrorDeg: 0,
  pitchErrorDeg: 0,
  sensorNoiseDeg: 0,
  compassAccuracyLevel: 3,
  focalLength35Mm: null,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  motionPermission: 'granted',
  photosPermission: 'granted',
  permissionResponse: 'granted',
  location: 'available',
  motion: 'available',
  camera: 'available',
  map: 'available',
  database: 'available',
  photoLibrary: 'available',
  shareSheet: 'available',
  isOnline: true,
  isForeground: true,
};

export function createDeviceStore(overrides: Partial<DeviceState> = {}): StoreApi<DeviceState> {
  return createStore(() => ({ ...DEFAULT_DEVICE_STATE, ...overrides }));
}

/** Calls `onChange` whenever the value at `key` changes, and returns the unsubscribe function. */
export function watchDeviceValue<Key extends keyof DeviceState>(
  device: DeviceStore,
  key: Key,
  onChange: (value: DeviceState[Key]) => void,
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) onChange(state[key]);
  });
}
