import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserPosition } from '~/components/location/use-user-position';
import { ListRow } from '~/components/ui/list-row';
import { findNearest } from '~/lib/geo/great-circle';
import { preventLineBreaks } from '~/lib/i18n/prevent-line-breaks';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { ProjectSummary } from '~/lib/projects/project';

import { StatusTag } from './status-tag';

interface ProjectRowProps {
  project: ProjectSummary;
  onPress: (project: ProjectSummary) => void;
}

/** A project in the search results, or in the choice between projects under one tap. */
export function ProjectRow({ project, onPress }: ProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const userPosition = useUserPosition();
  const nearest = userPosition && findNearest(userPosition, project.turbinePositions);
  const details = [
    project.municipality,
    t('common.turbineCount', { count: project.turbinePositions.length }),
    preventLineBreaks(formatter.formatDistance(nearest?.distanceM)),
  ];
  return (
    <ListRow
      title={project.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<StatusTag project={project} />}
      onPress={() => onPress(project)}
      testID="project-row"
    />
  );
}
