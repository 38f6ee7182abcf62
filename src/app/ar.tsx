import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArScreen } from '~/components/ar/ar-screen';
import type { ViewParameters } from '~/components/navigation/routes';

export default function ArRoute(): ReactElement {
  const { projectId, alternativeId, source } = useLocalSearchParams<ViewParameters>();
  return <ArScreen projectId={projectId} alternativeId={alternativeId} source={source} />;
}
