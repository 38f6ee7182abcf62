import { useState } from 'react';

import { useIsOnline } from '~/services/use-system-state';

interface MapAvailability {
  /** The phone is offline, or the map has failed to load something since it went online. */
  isMapIncomplete: boolean;
  reportLoadError: () => void;
}

export function useMapAvailability(): MapAvailability {
  const isOnline = useIsOnline();
  const [hasLoadError, setHasLoadError] = useState(false);
  // The lost connection explains an error while offline, so the banner ends when it returns.
  if (!isOnline && hasLoadError) setHasLoadError(false);
  return {
    isMapIncomplete: !isOnline || hasLoadError,
    reportLoadError: () => setHasLoadError(true),
  };
}
