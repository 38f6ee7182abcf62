import { getModelDeclinationDeg } from '~/lib/orientation/declination';
import type { LocationService } from '~/services/sensors';

import { trackResource } from './device-activity';
import { watchDeviceValue } from './device-state';
import type { Simulator } from './simulator';

const FIX_INTERVAL_MS = { navigation: 1000, browsing: 5000 };
const APPROXIMATE_ACCURACY_M = 3000;
const IOS_MAX_ERRORS_DEG = [null, 50, 35, 20] as const;
const FIX_KEYS = ['position', 'accuracyM', 'altitudeM', 'location'] as const;

export function createFakeLocation({ device, activity }: Simulator): LocationService {
  return {
    watchPosition(mode, onFix, onError) {
      function reportFix(): void {
        const { position, accuracyM, altitudeM, location, locationPermission, isForeground } =
          device.getState();
        const isApproximate = locationPermission === 'approximate';
        const isPermitted = isApproximate || locationPermission === 'granted';
        if (location === 'servicesDisabled' || location === 'unavailable' || !isPermitted) {
          stopReporting();
          onError(location === 'servicesDisabled' ? location : 'unavailable');
        } else if (location === 'available' && isForeground) {
          onFix({
            ...position,
            accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : accuracyM,
            altitudeM,
            timestampMs: Date.now(),
          });
        }
      }

      function stopReporting(): void {
        clearTimeout(firstFixTimer);
        clearInterval(fixTimer);
        unsubscribe();
      }

      const firstFixTimer = setTimeout(reportFix, 0);
      const fixTimer = setInterval(reportFix, FIX_INTERVAL_MS[mode]);
      const unsubscribe = device.subscribe((state, previousState) => {
        if (FIX_KEYS.some((key) => state[key] !== previousState[key])) reportFix();
      });
      return trackResource(activity, 'position', stopReporting);
    },

    watchCompass(onReading) {
      function reportReading(): void {
        const { position, compassAccuracyLevel, platform, location } = device.getState();
        onReading({
          declinationDeg:
            location === 'available' ? getModelDeclinationDeg(position, Date.now()) : null,
          accuracyLevel: compassAccuracyLevel,
          maxErrorDeg: platform === 'ios' ? IOS_MAX_ERRORS_DEG[compassAccuracyLevel] : null,
        });
      }

      const firstReadingTimer = setTimeout(reportReading, 0);
      const unsubscribeLevel = watchDeviceValue(device, 'compassAccuracyLevel', reportReading);
      const unsubscribePosition = watchDeviceValue(device, 'position', reportReading);
      return trackResource(activity, 'compass', () => {
        clearTimeout(firstReadingTimer);
        unsubscribeLevel();
        unsubscribePosition();
      });
    },
  };
}
