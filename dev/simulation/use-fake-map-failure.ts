import { useEffect, useEffectEvent } from 'react';

import { type DeviceStore, watchDeviceValue } from './device-state';

/** Calls `onLoadError` when a map mounts while the provider fails, or when it starts to fail. */
export function useFakeMapFailure(device: DeviceStore, onLoadError?: () => void): void {
  const reportFailure = useEffectEvent(() => {
    if (device.getState().map === 'failing') onLoadError?.();
  });

  useEffect(() => {
    reportFailure();
    return watchDeviceValue(device, 'map', () => reportFailure());
  }, [device]);
}
