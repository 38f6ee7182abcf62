import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '~/services/services';

/** Returns whether this screen is the focused one and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => system.watchIsForeground(setIsForeground), [system]);
  return isFocused && isForeground;
}
