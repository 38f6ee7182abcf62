import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { getMapRoute } from '~/components/navigation/routes';

export default function MapRedirect(): ReactElement {
  return <Redirect href={getMapRoute()} />;
}
