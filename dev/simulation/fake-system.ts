import type { SystemService } from '~/services/system';

import { version } from '../../package.json';
import { trackResource } from './device-activity';
import { watchDeviceValue } from './device-state';
import type { Simulator } from './simulator';

export function createFakeSystem({ device, activity }: Simulator): SystemService {
  return {
    appVersion: version,
    getLanguageCodes: () => [device.getState().language],
    createId: () => crypto.randomUUID(),
    watchIsOnline(onChange) {
      onChange(device.getState().isOnline);
      return trackResource(activity, 'online', watchDeviceValue(device, 'isOnline', onChange));
    },
    watchIsForeground: (onChange) =>
      trackResource(activity, 'foreground', watchDeviceValue(device, 'isForeground', onChange)),
    keepScreenAwake: () => trackResource(activity, 'keepAwake'),
    playSelectionHaptic() {},
    hideSplashScreen() {},
  };
}
