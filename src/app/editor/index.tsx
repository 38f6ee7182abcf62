import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectEditorScreen } from '~/components/editor/project-editor-screen';
import { positionTextSchema } from '~/lib/editor/form-schemas';

type EditorParameters = { projectId?: string; lat?: string; lon?: string; source?: 'draft' };

export default function ProjectEditorRoute(): ReactElement {
  const { projectId, lat, lon, source } = useLocalSearchParams<EditorParameters>();
  return (
    <ProjectEditorScreen
      // A link can change the parameters of the open screen.
      key={[projectId, lat, lon, source].join()}
      projectId={projectId}
      firstTurbinePosition={positionTextSchema.safeParse({ lat, lon }).data}
      continuesDraft={source === 'draft'}
    />
  );
}
