import { useEffect, useState } from 'react';

import type { PermissionStatus } from '~/services/permissions';
import { type Services, useServices } from '~/services/services';

export const AR_PERMISSIONS = ['camera', 'location', 'motion'] as const;
export type ArPermission = (typeof AR_PERMISSIONS)[number];

export interface ArAccess {
  statuses: Record<ArPermission, PermissionStatus>;
  hasMotionSensors: boolean;
}

interface ArAccessResult {
  /** Null until it has been read since the screen last became visible. */
  currentAccess: ArAccess | null;
  /** The newest known value, which stays while the screen is hidden. */
  lastAccess: ArAccess | null;
  /** Shows the system's dialog. Nothing else here does, so a dialog cannot loop. */
  requestPermission: (name: ArPermission) => Promise<void>;
}

export function isAccessComplete({ statuses, hasMotionSensors }: ArAccess): boolean {
  return hasMotionSensors && AR_PERMISSIONS.every((name) => statuses[name] === 'granted');
}

async function readAccess({ permissions, motion }: Services): Promise<ArAccess> {
  // A status that cannot be read leaves the gate closed, with its "Allow" button.
  const readStatus = (name: ArPermission): Promise<PermissionStatus> =>
    permissions.getStatus(name).catch(() => 'undetermined');
  const [cameraStatus, locationStatus, motionStatus, hasMotionSensors] = await Promise.all([
    readStatus('camera'),
    readStatus('location'),
    readStatus('motion'),
    motion.isAvailable().catch(() => false),
  ]);
  return {
    statuses: { camera: cameraStatus, location: locationStatus, motion: motionStatus },
    hasMotionSensors,
  };
}

/** Reads the permissions each time `isVisible` becomes true, since they can change meanwhile. */
export function useArAccess(isVisible: boolean): ArAccessResult {
  const services = useServices();
  const [lastAccess, setLastAccess] = useState<ArAccess | null>(null);
  const [isCurrent, setIsCurrent] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    let isCancelled = false;
    void readAccess(services).then((access) => {
      if (isCancelled) return;
      setLastAccess(access);
      setIsCurrent(true);
    });
    return () => {
      isCancelled = true;
      setIsCurrent(false);
    };
  }, [isVisible, services]);

  async function requestPermission(name: ArPermission): Promise<void> {
    const status = await services.permissions.requestPermission(name);
    setLastAccess(
      (access) => access && { ...access, statuses: { ...access.statuses, [name]: status } },
    );
  }

  return {
    currentAccess: isVisible && isCurrent ? lastAccess : null,
    lastAccess,
    requestPermission,
  };
}
