import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getMapRoute } from '~/components/navigation/routes';

/** The tabs are the stack's anchor and already lie below. A `Redirect` would mount them twice. */
export default function MapRedirect(): null {
  useFocusEffect(useCallback(() => router.dismissTo(getMapRoute()), []));
  return null;
}
