import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompareScreen } from '~/components/compare/compare-screen';
import type { ViewParameters } from '~/components/navigation/routes';

export default function CompareRoute(): ReactElement {
  const { projectId, alternativeId, source } = useLocalSearchParams<ViewParameters>();
  return <CompareScreen projectId={projectId} alternativeId={alternativeId} source={source} />;
}
