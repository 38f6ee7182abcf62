import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnavailableProject } from '~/components/projects/unavailable-project';
import { SkeletonBlock } from '~/components/ui/skeleton-block';
import { addTurbineAt } from '~/lib/editor/layout-edits';
import type { Position } from '~/lib/geo/position';
import { createOwnProject } from '~/lib/projects/create-project';
import type { Project } from '~/lib/projects/project';
import { useProject } from '~/lib/projects/project-queries';
import { useServices } from '~/services/services';

import { useDraftStore } from './draft-provider';

function EditorSkeleton(): ReactElement {
  return (
    <View className="gap-4 px-5 pt-6">
      <SkeletonBlock className="h-12 rounded-md" />
      <SkeletonBlock className="h-12 rounded-full" />
      <SkeletonBlock className="h-60 rounded-lg" />
      <SkeletonBlock className="h-28 rounded-lg" />
    </View>
  );
}

interface NewProjectOpenerProps {
  firstTurbinePosition?: Position;
  onOpened: () => void;
}

export function NewProjectOpener({
  firstTurbinePosition,
  onOpened,
}: NewProjectOpenerProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { openProject, editLayout } = useDraftStore().getState();

  const openNewProject = useEffectEvent(() => {
    const alternative = { name: t('editor.alternativeName', { letter: 'A' }), turbines: [] };
    openProject(
      createOwnProject('', alternative, () => system.createId()),
      { isNew: true },
    );
    if (firstTurbinePosition) {
      editLayout((project) => addTurbineAt(project, system.createId(), firstTurbinePosition));
    }
    onOpened();
  });
  useEffect(() => openNewProject(), []);

  return <EditorSkeleton />;
}

interface StoredProjectOpenerProps {
  projectId: string;
  onOpened: () => void;
}

export function StoredProjectOpener({
  projectId,
  onOpened,
}: StoredProjectOpenerProps): ReactElement {
  const { openProject } = useDraftStore().getState();
  const { data, isFetching, isError, refetch } = useProject(projectId);
  // While it is fetching, `data` can be the project as it was before the last save.
  const ownProject = !isFetching && !isError && data?.source === 'own' ? data : null;

  const openStoredProject = useEffectEvent((project: Project) => {
    openProject(project, { isNew: false });
    onOpened();
  });
  useEffect(() => {
    if (ownProject) openStoredProject(ownProject);
  }, [ownProject]);

  if (isFetching || ownProject) return <EditorSkeleton />;
  return <UnavailableProject isLoading={false} isError={isError} retry={() => void refetch()} />;
}
