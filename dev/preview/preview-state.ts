import * as z from 'zod/mini';

import { DEFAULT_DEVICE_STATE, deviceStateSchema } from '../simulation/device-state';
import { SNAPSHOT_SCENARIOS } from '../snapshot-server/scenario-names';

const datasetSchema = z.enum(['fixture', 'registry']);
export type Dataset = z.infer<typeof datasetSchema>;

/** The device state, plus what only the browser preview simulates. Each key is a URL parameter. */
export const previewStateSchema = z.extend(deviceStateSchema, {
  dataset: datasetSchema,
  /** `none` stands for a build without a snapshot URL. */
  snapshotScenario: z.enum([...SNAPSHOT_SCENARIOS, 'none']),
  bundledData: z.enum(['available', 'loading', 'failing']),
  /** The date and time that the phone's clock is set to. Null follows the real clock. */
  time: z.nullable(z.iso.datetime({ offset: true, local: true })),
  textScale: z.literal([1, 1.3]),
  colorScheme: z.enum(['system', 'light', 'dark']),
  screenSize: z.enum(['393x852', '360x640']),
  /** Shows the status bar, the home bar and their insets also outside the phone frame. */
  hasSystemBars: z.boolean(),
});

export type PreviewState = z.infer<typeof previewStateSchema>;

export const DEFAULT_PREVIEW_STATE: PreviewState = {
  ...DEFAULT_DEVICE_STATE,
  dataset: process.env.EXPO_PUBLIC_DEFAULT_DATASET === 'registry' ? 'registry' : 'fixture',
  snapshotScenario: 'normal',
  bundledData: 'available',
  time: null,
  textScale: 1,
  colorScheme: 'system',
  screenSize: '393x852',
  hasSystemBars: false,
};

const STARTUP_KEYS = [
  'platform',
  'language',
  'dataset',
  'bundledData',
  'screenSize',
  'textScale',
] as const;

/** Returns whether the change is one that the app only sees when it starts. */
export function requiresRestart(state: PreviewState, previousState: PreviewState): boolean {
  return (
    STARTUP_KEYS.some((key) => state[key] !== previousState[key]) ||
    (state.map === 'noToken') !== (previousState.map === 'noToken') ||
    (state.snapshotScenario === 'none') !== (previousState.snapshotScenario === 'none') ||
    (state.database === 'openFailing' && previousState.database !== 'openFailing')
  );
}
