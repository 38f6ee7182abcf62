import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getMapRoute } from '~/components/navigation/routes';

/** Sends an unknown link to the map. A `Redirect` would mount the tabs above those of the anchor. */
export default function MapRedirect(): null {
  useFocusEffect(useCallback(() => router.dismissTo(getMapRoute()), []));
  return null;
}
