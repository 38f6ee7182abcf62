import { usePathname } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { getDistanceM } from '~/lib/geo/great-circle';
import type { PermissionStatus } from '~/services/permissions';
import type { PositionFix } from '~/services/sensors';
import { useServices } from '~/services/services';
import { useIsForeground } from '~/services/use-system-state';

import { type LocationState, UserLocationContext } from './use-user-position';

/** A smaller move would re-render every distance on screen without changing it. */
const MIN_MOVE_M = 10;

function getLocationState(
  permission: PermissionStatus,
  isServiceDisabled: boolean,
  position: PositionFix | null,
): LocationState {
  if (permission !== 'granted' && permission !== 'approximate') return permission;
  if (isServiceDisabled) return 'servicesDisabled';
  return position ? 'located' : 'locating';
}

/** Keeps one low-power position watch while the app is in the foreground, outside AR. */
export function UserLocationProvider({ children }: { children: ReactNode }): ReactElement {
  const { permissions, location } = useServices();
  const isForeground = useIsForeground();
  const isArOpen = usePathname() === '/ar';
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  const [position, setPosition] = useState<PositionFix | null>(null);
  const [isServiceDisabled, setIsServiceDisabled] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const isActive = isForeground && !isArOpen;
  const isPermitted = permission === 'granted' || permission === 'approximate';

  useEffect(() => {
    // The permission can change in the system settings and in AR's gate.
    if (isActive) void permissions.getStatus('location').then(setPermission);
  }, [isActive, permissions]);

  useEffect(() => {
    if (!isActive || !isPermitted) return;
    return location.watchPosition(
      'browsing',
      (fix) => {
        setIsServiceDisabled(false);
        setPosition((previous) =>
          previous && getDistanceM(previous, fix) < MIN_MOVE_M ? previous : fix,
        );
      },
      (error) => {
        setIsServiceDisabled(error === 'servicesDisabled');
        setPosition(null);
      },
    );
  }, [isActive, isPermitted, location, attemptCount]);

  const enableLocation = useCallback(async () => {
    if (permission === 'blocked') await permissions.openSettings();
    else if (!isPermitted) setPermission(await permissions.requestPermission('location'));
    else setAttemptCount((count) => count + 1);
  }, [permission, isPermitted, permissions]);

  const userLocation = useMemo(
    () => ({
      position: isPermitted ? position : null,
      state: getLocationState(permission, isServiceDisabled, position),
      enableLocation,
    }),
    [permission, isPermitted, isServiceDisabled, position, enableLocation],
  );
  return <UserLocationContext value={userLocation}>{children}</UserLocationContext>;
}
