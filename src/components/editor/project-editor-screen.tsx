import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { hasUnsavedChanges } from '~/lib/editor/draft-store';
import type { Position } from '~/lib/geo/position';

import { NewProjectOpener, StoredProjectOpener } from './draft-openers';
import { useDraft, useDraftStore } from './draft-provider';
import { DraftConflictMessage } from './draft-recovery';
import { ProjectForm } from './project-form';

interface ProjectEditorScreenProps {
  /** Absent for a new project. */
  projectId?: string;
  /** The position of a new project's first turbine. */
  firstTurbinePosition?: Position;
  /** The user has already chosen to continue the unsaved draft. */
  continuesDraft: boolean;
}

type Phase = 'conflict' | 'opening' | 'editing';

/** Puts the requested project in the draft, after asking about an unsaved one, and edits it. */
export function ProjectEditorScreen({
  projectId,
  firstTurbinePosition,
  continuesDraft,
}: ProjectEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const store = useDraftStore();
  const draftProjectId = useDraft(({ project }) => project?.id);
  const [phase, setPhase] = useState<Phase>(() => {
    if (!hasUnsavedChanges(store.getState())) return 'opening';
    return continuesDraft ? 'editing' : 'conflict';
  });
  const startEditing = (): void => setPhase('editing');

  if (phase === 'editing' && draftProjectId) return <ProjectForm key={draftProjectId} />;
  return (
    <View className="flex-1">
      <TitleBar
        overline={t('editor.ownProject')}
        title={t(projectId || continuesDraft ? 'editor.editTitle' : 'editor.newTitle')}
        onBack={navigateBack}
      />
      {phase === 'conflict' && (
        <DraftConflictMessage onContinue={startEditing} onDiscarded={() => setPhase('opening')} />
      )}
      {phase === 'opening' &&
        (projectId ? (
          <StoredProjectOpener projectId={projectId} onOpened={startEditing} />
        ) : (
          <NewProjectOpener firstTurbinePosition={firstTurbinePosition} onOpened={startEditing} />
        ))}
    </View>
  );
}
