import {
  Accuracy,
  hasServicesEnabledAsync,
  type LocationOptions,
  type LocationSubscription,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationError, LocationService } from '~/services/sensors';
import type { Unsubscribe } from '~/services/subscription';

import { toCompassReading, toPositionFix } from './location-readings';

const FIRST_FIX_TIMEOUT_MS = 60_000;
const SERVICES_POLL_INTERVAL_MS = 5000;

// `timeInterval` alone would leave Android's default distance filter active.
const OPTIONS_BY_MODE = {
  navigation: { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
  browsing: { accuracy: Accuracy.High, timeInterval: 5000, distanceInterval: 10 },
} satisfies Record<string, LocationOptions>;

/** Returns a function that removes the subscription, also before `subscription` has resolved. */
function toUnsubscribe(
  subscription: Promise<LocationSubscription>,
  onRejected: () => void,
): Unsubscribe {
  subscription.catch(onRejected);
  return () => {
    subscription.then(({ remove }) => remove()).catch(() => {});
  };
}

const watchPosition: LocationService['watchPosition'] = (mode, onFix, onError) => {
  let isActive = true;

  function stopWatch(): void {
    if (!isActive) return;
    isActive = false;
    clearTimeout(firstFixTimer);
    clearInterval(pollTimer);
    unsubscribe();
  }

  function failWatch(error: LocationError): void {
    if (!isActive) return;
    stopWatch();
    onError(error);
  }

  async function checkServices(): Promise<void> {
    const areServicesEnabled = await hasServicesEnabledAsync().catch(() => true);
    if (!areServicesEnabled) failWatch('servicesDisabled');
  }

  // The library's errors have no code, so the cause is found by asking for the services' state.
  async function handleFailure(): Promise<void> {
    await checkServices();
    failWatch('unavailable');
  }

  // Android's settings dialog pauses the activity, and the restart after it would open it again.
  const options = { ...OPTIONS_BY_MODE[mode], mayShowUserSettingsDialog: false };
  const subscription = watchPositionAsync(
    options,
    (location) => {
      clearTimeout(firstFixTimer);
      if (isActive) onFix(toPositionFix(location));
    },
    handleFailure,
  );
  const unsubscribe = toUnsubscribe(subscription, handleFailure);
  const firstFixTimer = setTimeout(handleFailure, FIRST_FIX_TIMEOUT_MS);
  // Android reports no error when location services are turned off: the fixes only stop.
  const pollTimer = setInterval(checkServices, SERVICES_POLL_INTERVAL_MS);
  void checkServices();
  return stopWatch;
};

const watchCompass: LocationService['watchCompass'] = (onReading) => {
  let isActive = true;
  const subscription = watchHeadingAsync((heading) => {
    if (isActive) onReading(toCompassReading(heading));
  });
  // A failed watch is equivalent to a silent compass, which callers already handle.
  const unsubscribe = toUnsubscribe(subscription, () => {});
  return () => {
    isActive = false;
    unsubscribe();
  };
};

export const locationService: LocationService = { watchPosition, watchCompass };
