import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlValue } from '~/services/storage';

import { type ActivityStore, createActivityStore } from '../simulation/device-activity';
import type { StorageSeed } from '../simulation/seed-storage';
import { DEFAULT_PREVIEW_STATE, type PreviewState } from './preview-state';
import { parseUrlParameters, PREVIEW_PARAMETER_NAMES } from './url-parameters';

export interface PreviewSimulator {
  device: StoreApi<PreviewState>;
  activity: ActivityStore;
  /** Runs a statement on a copy of the committed database. It is set before the app starts. */
  queryDatabase?: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

declare global {
  interface Window {
    /** Shared by the panel, the app in its frame, and browser tests. */
    simulator: PreviewSimulator;
    /** Set by a browser test before the page loads. */
    storageSeed?: StorageSeed;
  }
}

export const isInsideFrame = window.frameElement !== null;

/** The state lasts as long as the browser tab, and URL parameters override it. */
function createPreviewSimulator(): PreviewSimulator {
  const device = createStore<PreviewState>()(
    persist(() => DEFAULT_PREVIEW_STATE, {
      name: 'preview-state',
      storage: createJSONStorage(() => sessionStorage),
    }),
  );

  const url = new URL(window.location.href);
  device.setState(parseUrlParameters(url.searchParams));
  // The router would otherwise pass them to the first screen as route parameters.
  for (const name of PREVIEW_PARAMETER_NAMES) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);

  return { device, activity: createActivityStore() };
}

export const simulator = isInsideFrame ? window.parent.simulator : createPreviewSimulator();
window.simulator = simulator;
