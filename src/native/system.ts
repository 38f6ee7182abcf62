import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { Unsubscribe } from '~/services/subscription';
import type { SystemService } from '~/services/system';

/** For calls whose failure the user cannot act on, such as a haptic on a phone without a motor. */
function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => {});
}

function watchIsForeground(onChange: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` for a permission dialog or the control centre, and `active` after it.
    if (state !== 'active' && state !== 'background') return;
    const isForeground = state === 'active';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    onChange(isForeground);
  });
  return () => subscription.remove();
}

function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  ignoreRejection(activateKeepAwakeAsync(tag));
  return () => ignoreRejection(deactivateKeepAwake(tag));
}

export function createSystemService(): SystemService {
  // The application hides the splash screen once its fonts and its database are ready.
  ignoreRejection(preventAutoHideAsync());
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    createId: randomUUID,
    // `isConnected` is null while the state is unknown, which must not show the offline banner.
    watchIsOnline: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    watchIsForeground,
    keepScreenAwake,
    playSelectionHaptic: () => ignoreRejection(selectionAsync()),
    hideSplashScreen,
  };
}
