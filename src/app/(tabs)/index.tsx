import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MapTab } from '~/components/map/map-tab';

export default function MapRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <MapTab linkedProjectId={projectId} />;
}
