import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Pencil from 'lucide-react-native/icons/pencil';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import {
  getArRoute,
  getCompareRoute,
  getEditorRoute,
  getViewpointRoute,
} from '~/components/navigation/routes';
import { CopyProjectButton } from '~/components/projects/copy-project-button';
import { RaisedButton } from '~/components/ui/raised-button';
import type { Position } from '~/lib/geo/position';
import type { Project } from '~/lib/projects/project';

interface ProjectActionsProps {
  project: Project;
  mapCenter: Position;
}

export function ProjectActions({ project, mapCenter }: ProjectActionsProps): ReactElement {
  const { t } = useTranslation();
  const userPosition = useUserPosition();
  const projectId = project.id;

  return (
    <View className="gap-2.5">
      <RaisedButton
        label={t('common.viewInAr')}
        icon={Scan}
        onPress={() => router.navigate(getArRoute({ projectId }))}
        testID="sheet-view-in-ar"
      />
      <RaisedButton
        label={t('common.drawnView')}
        icon={MountainSnow}
        variant="secondary"
        onPress={() => router.navigate(getViewpointRoute({ projectId }))}
        testID="sheet-viewpoint"
      />
      {project.source === 'public' ? (
        <CopyProjectButton project={project} referencePosition={userPosition ?? mapCenter} />
      ) : (
        <View className="flex-row flex-wrap gap-2.5">
          <RaisedButton
            label={t('map.sheet.alternatives')}
            icon={Columns2}
            variant="secondary"
            onPress={() => router.navigate(getCompareRoute({ projectId }))}
            className="grow"
            testID="sheet-alternatives"
          />
          <RaisedButton
            label={t('map.sheet.edit')}
            icon={Pencil}
            variant="secondary"
            onPress={() => router.navigate(getEditorRoute(projectId))}
            className="grow"
            testID="sheet-edit"
          />
        </View>
      )}
    </View>
  );
}
