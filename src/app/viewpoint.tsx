import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { ViewParameters } from '~/components/navigation/routes';
import { ViewpointScreen } from '~/components/viewpoint/viewpoint-screen';
import { positionTextSchema } from '~/lib/editor/form-schemas';

export default function ViewpointRoute(): ReactElement {
  const { projectId, alternativeId, source, lat, lon } = useLocalSearchParams<
    ViewParameters & { lat?: string; lon?: string }
  >();
  return (
    <ViewpointScreen
      // A link can change the parameters of the open screen.
      key={[projectId, alternativeId, source, lat, lon].join()}
      projectId={projectId}
      alternativeId={alternativeId}
      source={source}
      initialPosition={positionTextSchema.safeParse({ lat, lon }).data}
    />
  );
}
