import { createContext, use } from 'react';

import type { PositionFix } from '~/services/sensors';

/** Why there is or is not a position. `denied` covers every refusal that a dialog can still undo. */
export type LocationState =
  'undetermined' | 'denied' | 'blocked' | 'servicesDisabled' | 'locating' | 'located';

export interface UserLocation {
  position: PositionFix | null;
  state: LocationState;
  /** Asks for the permission, opens the system settings when it is blocked, or watches again. */
  enableLocation: () => Promise<void>;
}

export const UserLocationContext = createContext<UserLocation | null>(null);

export function useUserLocation(): UserLocation {
  const location = use(UserLocationContext);
  if (!location) throw new Error('useUserLocation requires a UserLocationProvider');
  return location;
}

/** Returns the position for maps and lists, or null. It never prompts. AR has its own watch. */
export function useUserPosition(): PositionFix | null {
  return useUserLocation().position;
}
