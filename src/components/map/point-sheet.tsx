import { type Href, router } from 'expo-router';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNewProjectRoute, getViewpointRoute } from '~/components/navigation/routes';
import { RaisedButton } from '~/components/ui/raised-button';
import { Sheet } from '~/components/ui/sheet';
import type { Position } from '~/lib/geo/position';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { ProjectSummary } from '~/lib/projects/project';

interface PointSheetProps {
  position: Position;
  /** The project to offer a drawn view of, when one is within view range of `position`. */
  viewableProject: ProjectSummary | null;
  onClose: () => void;
}

/** What a long-press on the map offers. */
export function PointSheet({ position, viewableProject, onClose }: PointSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openRoute = (route: Href): void => {
    onClose();
    router.navigate(route);
  };

  return (
    <Sheet
      isOpen
      isModal={false}
      onClose={onClose}
      overline={t('map.point.overline')}
      title={formatter.formatPosition(position)}
    >
      <RaisedButton
        label={t('map.point.newProject')}
        icon={Plus}
        onPress={() => openRoute(getNewProjectRoute(position))}
        testID="new-project-here"
      />
      {viewableProject && (
        <RaisedButton
          label={t('map.point.viewFromHere', { name: viewableProject.name })}
          icon={MountainSnow}
          variant="secondary"
          onPress={() => openRoute(getViewpointRoute({ projectId: viewableProject.id }, position))}
          testID="view-from-here"
        />
      )}
    </Sheet>
  );
}
