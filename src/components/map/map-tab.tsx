import ListFilter from 'lucide-react-native/icons/list-filter';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AR_BUTTON_OVERHANG_PX, useTabBarInset } from '~/components/navigation/use-tab-bar-inset';
import {
  PROJECT_SHEET_HEIGHT_FRACTION,
  ProjectSheet,
} from '~/components/project-sheet/project-sheet';
import { RoundButton } from '~/components/ui/round-button';
import type { Position } from '~/lib/geo/position';
import { findViewableProject } from '~/lib/map/nearest-projects';
import { PROJECT_STATUSES, type ProjectSummary } from '~/lib/projects/project';
import { useSetting } from '~/lib/settings/use-setting';
import { useServices } from '~/services/services';

import { useMapSelection } from './map-selection';
import { MapToolbar } from './map-toolbar';
import { NearestCards } from './nearest-cards';
import { PointSheet } from './point-sheet';
import { ProjectChoiceSheet } from './project-choice-sheet';
import { ProjectMap } from './project-map';
import { ProjectSearch } from './project-search';
import { StatusFilterSheet } from './status-filter-sheet';
import { useEditedProject } from './use-edited-project';
import { useLinkedProject } from './use-linked-project';
import { useMapAvailability } from './use-map-availability';
import { useMapCamera } from './use-map-camera';
import { useMapProjects } from './use-map-projects';

/** What is open above the map. */
type Overlay =
  | { kind: 'project' | 'search' | 'statusFilter' }
  | { kind: 'choice'; projects: ProjectSummary[] }
  | { kind: 'point'; position: Position };

export function MapTab(): ReactElement {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const cardsBottomPx = useTabBarInset() + AR_BUTTON_OVERHANG_PX + 4;
  const isStatusFiltered = useSetting(
    ({ mapStatuses }) => mapStatuses.length < PROJECT_STATUSES.length,
  );
  const { selectedProjectId, setSelectedProjectId, region } = useMapSelection();
  const hasMap = useServices().map !== null;
  const projects = useMapProjects();
  const { mapRef, initialCamera, showProject, recenter } = useMapCamera(projects);
  const { isMapIncomplete, reportLoadError } = useMapAvailability();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [cardsHeightPx, setCardsHeightPx] = useState(0);
  const closeOverlay = (): void => setOverlay(null);

  function selectProject(project: ProjectSummary): void {
    setSelectedProjectId(project.id);
    setOverlay({ kind: 'project' });
    showProject(project);
  }

  function handleProjectsPress(tappedProjects: ProjectSummary[]): void {
    if (tappedProjects.length > 1) setOverlay({ kind: 'choice', projects: tappedProjects });
    else if (tappedProjects[0]) selectProject(tappedProjects[0]);
  }

  useLinkedProject(projects.allProjects, selectProject);
  useEditedProject(projects.allProjects, selectProject);

  return (
    <View className="flex-1 bg-background">
      <ProjectMap
        mapRef={mapRef}
        initialCamera={initialCamera}
        projects={projects.filteredProjects}
        selectedProject={projects.selectedProject}
        point={overlay?.kind === 'point' ? overlay.position : null}
        attributionInsetPx={
          overlay?.kind === 'project'
            ? windowHeight * PROJECT_SHEET_HEIGHT_FRACTION
            : cardsBottomPx + cardsHeightPx
        }
        onProjectsPress={handleProjectsPress}
        onPress={() => {
          setSelectedProjectId(null);
          closeOverlay();
        }}
        onLongPress={(position) => setOverlay({ kind: 'point', position })}
        onLoadError={reportLoadError}
      />
      <MapToolbar isOffline={isMapIncomplete} onSearch={() => setOverlay({ kind: 'search' })} />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0"
        style={{ bottom: cardsBottomPx }}
      >
        {overlay?.kind !== 'project' && hasMap && (
          <View className="mb-12 mr-5 gap-2.5 self-end">
            <RoundButton icon={LocateFixed} label={t('map.recenter')} onPress={recenter} />
            <RoundButton
              icon={ListFilter}
              label={t('map.statusFilter.title')}
              isActive={isStatusFiltered}
              onPress={() => setOverlay({ kind: 'statusFilter' })}
              testID="open-status-filter"
            />
          </View>
        )}
        <View onLayout={({ nativeEvent }) => setCardsHeightPx(nativeEvent.layout.height)}>
          <NearestCards projects={projects} onSelect={selectProject} />
        </View>
      </View>

      {overlay?.kind === 'project' && selectedProjectId && (
        <ProjectSheet
          key={selectedProjectId}
          projectId={selectedProjectId}
          allProjects={projects.allProjects}
          mapCenter={region.center}
          onSelectProject={selectProject}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'search' && (
        <ProjectSearch
          projects={projects.allProjects}
          onSelect={selectProject}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'statusFilter' && (
        <StatusFilterSheet projects={projects.allProjects} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'choice' && (
        <ProjectChoiceSheet
          projects={overlay.projects}
          onSelect={selectProject}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'point' && (
        <PointSheet
          position={overlay.position}
          viewableProject={findViewableProject(
            projects.filteredProjects,
            projects.selectedProject,
            overlay.position,
          )}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}
