import { useEffect, useState } from 'react';

import { useServices } from '~/services/services';

interface MapAvailability {
  /** The phone is offline, or the map has failed to load something since it went online. */
  isMapIncomplete: boolean;
  reportLoadError: () => void;
}

export function useMapAvailability(): MapAvailability {
  const { system } = useServices();
  const [isMapIncomplete, setIsMapIncomplete] = useState(false);
  useEffect(() => system.watchIsOnline((isOnline) => setIsMapIncomplete(!isOnline)), [system]);
  return { isMapIncomplete, reportLoadError: () => setIsMapIncomplete(true) };
}
