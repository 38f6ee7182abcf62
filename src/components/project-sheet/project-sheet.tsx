import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusTag } from '~/components/map/status-tag';
import { OfflineMapButton } from '~/components/offline-maps/offline-map-button';
import { usePublicDataStatus } from '~/components/public-data/public-data-provider';
import { ListRow } from '~/components/ui/list-row';
import { RowPanel } from '~/components/ui/panel';
import { RaisedButton } from '~/components/ui/raised-button';
import { Sheet } from '~/components/ui/sheet';
import { Tag } from '~/components/ui/tag';
import { Typography } from '~/components/ui/typography';
import type { Position } from '~/lib/geo/position';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { listOtherAreaParts } from '~/lib/map/area-parts';
import type { Project, ProjectSummary } from '~/lib/projects/project';
import { useProject } from '~/lib/projects/project-queries';

import { ProjectActions } from './project-actions';
import { ProjectFacts } from './project-facts';
import { ProjectNotices } from './project-notices';

/** The share of the window that the sheet covers. The map frames the project above it. */
export const PROJECT_SHEET_HEIGHT_FRACTION = 0.6;

interface ProjectSheetProps {
  projectId: string;
  allProjects: readonly ProjectSummary[];
  mapCenter: Position;
  onSelectProject: (project: ProjectSummary) => void;
  onClose: () => void;
}

function DataDate({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sourceName, sourceDate } = usePublicDataStatus();
  return (
    <Typography variant="caption" color="text-muted" className="text-center">
      {project.source === 'own'
        ? t('map.sheet.editedDate', { date: formatter.formatDate(project.updatedAt) })
        : sourceName &&
          sourceDate &&
          t('map.sheet.dataDate', { source: sourceName, date: formatter.formatDate(sourceDate) })}
    </Typography>
  );
}

export function ProjectSheet({
  projectId,
  allProjects,
  mapCenter,
  onSelectProject,
  onClose,
}: ProjectSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: project, isPending, isError, refetch } = useProject(projectId);
  if (isPending) return null;

  if (!project) {
    const cause = isError ? 'loadFailed' : 'projectMissing';
    return (
      <Sheet
        key={cause}
        isOpen
        isModal={false}
        onClose={onClose}
        title={t(`common.${cause}.title`)}
      >
        <Typography color="text-secondary">{t(`common.${cause}.body`)}</Typography>
        {isError && <RaisedButton label={t('common.retry')} onPress={() => void refetch()} />}
      </Sheet>
    );
  }

  const otherParts = listOtherAreaParts(allProjects, project.externalId);
  return (
    <Sheet
      isOpen
      isModal={false}
      onClose={onClose}
      overline={[t(`map.sheet.source.${project.source}`), project.municipality]
        .filter(Boolean)
        .join(' · ')}
      title={project.name}
      titleAccessory={
        <View className="flex-row flex-wrap gap-1.5">
          <StatusTag project={project} />
          {project.isAppealed && <Tag label={t('map.sheet.appealed')} color="warning" />}
        </View>
      }
      maxHeightFraction={PROJECT_SHEET_HEIGHT_FRACTION}
      testID="project-sheet"
    >
      <ProjectFacts project={project} />
      <ProjectNotices project={project} />
      <ProjectActions project={project} mapCenter={mapCenter} />
      <OfflineMapButton project={project} />
      {otherParts.length > 0 && (
        <RowPanel>
          {otherParts.map((part) => (
            <ListRow
              key={part.id}
              title={t(`map.sheet.otherPart.${part.status}`, {
                count: part.turbinePositions.length,
              })}
              subtitle={t('map.sheet.sameArea')}
              onPress={() => onSelectProject(part)}
            />
          ))}
        </RowPanel>
      )}
      <DataDate project={project} />
    </Sheet>
  );
}
