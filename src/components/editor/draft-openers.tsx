import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '~/components/navigation/routes';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';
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
  const { t } = useTranslation();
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
  if (isError) {
    return (
      <MessageView
        icon={CircleAlert}
        color="danger"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.body')}
      >
        <RaisedButton label={t('common.retry')} onPress={() => void refetch()} />
      </MessageView>
    );
  }
  return (
    <MessageView
      icon={SearchX}
      title={t('common.projectMissing.title')}
      message={t('common.projectMissing.body')}
    >
      <RaisedButton label={t('common.back')} variant="secondary" onPress={navigateBack} />
    </MessageView>
  );
}
