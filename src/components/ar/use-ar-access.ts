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
  /** The newest known value, and null before the first read. */
  access: ArAccess | null;
  /** Whether the screen is visible and `access` has been read since it became so. */
  isCurrent: boolean;
  /** Shows the system's dialog. Nothing else here does, so a dialog cannot loop. */
  requestPermission: (name: ArPermission) => Promise<void>;
}

export function areAllGranted(statuses: ArAccess['statuses']): boolean {
  return AR_PERMISSIONS.every((name) => statuses[name] === 'granted');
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
  const [access, setAccess] = useState<ArAccess | null>(null);
  const [isCurrent, setIsCurrent] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    let isCancelled = false;
    void readAccess(services).then((newAccess) => {
      if (isCancelled) return;
      setAccess(newAccess);
      setIsCurrent(true);
    });
    return () => {
      isCancelled = true;
      setIsCurrent(false);
    };
  }, [isVisible, services]);

  async function requestPermission(name: ArPermission): Promise<void> {
    const status = await services.permissions.requestPermission(name);
    setAccess(
      (previous) => previous && { ...previous, statuses: { ...previous.statuses, [name]: status } },
    );
  }

  return { access, isCurrent: isVisible && isCurrent, requestPermission };
}
