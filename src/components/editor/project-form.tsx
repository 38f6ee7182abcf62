import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getArRoute, navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { useProjectWrite } from '~/components/projects/use-project-write';
import { ActionBar } from '~/components/ui/action-bar';
import { FormScrollView } from '~/components/ui/form-scroll-view';
import { Notice } from '~/components/ui/notice';
import { RaisedButton } from '~/components/ui/raised-button';
import { hasUnsavedChanges } from '~/lib/editor/draft-store';
import { findInvalidTurbines } from '~/lib/editor/invalid-turbines';
import { getAlternative } from '~/lib/projects/project';
import { saveOwnProject } from '~/lib/projects/project-repository';
import {
  type ProjectDetails,
  projectDetailsSchema,
  projectSchema,
} from '~/lib/projects/project-schema';

import { AlternativeSection } from './alternative-section';
import { CorrectionNotice } from './correction-notice';
import { DetailField } from './detail-field';
import { useDraft, useDraftProject, useDraftStore } from './draft-provider';
import { LayoutMapCard } from './layout-map-card';
import { LayoutTools } from './layout-tools';
import { ProjectMenu } from './project-menu';
import { TurbineSection } from './turbine-section';
import { useDiscardGuard } from './use-discard-guard';

/** Edits the open draft. Each section subscribes to its own part, so an edit renders only that. */
export function ProjectForm(): ReactElement {
  const { t } = useTranslation();
  const store = useDraftStore();
  const projectId = useDraftProject(({ id }) => id);
  const isNew = useDraft((draft) => draft.isNew);
  const hasTurbines = useDraftProject((project) => getAlternative(project).turbines.length > 0);
  const hasInvalidTurbines = useDraftProject((project) => findInvalidTurbines(project).length > 0);
  const { runWrite, isBusy, hasFailed } = useProjectWrite();
  const { discardDialog, leaveScreen, isLeaving } = useDiscardGuard({
    hasChanges: useDraft(hasUnsavedChanges),
    message: t('editor.discardProjectBody'),
    onDiscard: store.getState().discardChanges,
  });
  const { name = '', notes = '' } = store.getState().project ?? {};
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(projectDetailsSchema),
    mode: 'onChange',
    defaultValues: { name, notes },
  });

  async function saveProject(details: ProjectDetails): Promise<void> {
    const { project: draft, markSaved } = store.getState();
    if (!draft) return;
    const project = { ...draft, ...details, updatedAt: new Date().toISOString() };
    const isSaved = await runWrite(async (database) => {
      // The fields and the disabled button have reported every issue that the user can cause.
      projectSchema.parse(project);
      await saveOwnProject(database, project);
    });
    if (!isSaved) return;
    markSaved(draft);
    leaveScreen();
  }

  return (
    <View className="flex-1">
      <TitleBar
        overline={t('editor.ownProject')}
        title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
        onBack={navigateBack}
      >
        <ProjectMenu />
      </TitleBar>
      <FormScrollView>
        <DetailField control={control} name="name" />
        <CorrectionNotice />
        <AlternativeSection />
        <LayoutMapCard />
        <TurbineSection />
        {hasTurbines && <LayoutTools />}
        <DetailField control={control} name="notes" />
      </FormScrollView>
      <ActionBar notice={hasFailed && <Notice tone="danger" message={t('editor.saveFailed')} />}>
        <RaisedButton
          label={t('common.viewInAr')}
          icon={Scan}
          variant="secondary"
          isDisabled={!hasTurbines}
          onPress={() => router.navigate(getArRoute({ projectId, source: 'draft' }))}
          className="flex-1"
          testID="view-draft-in-ar"
        />
        <RaisedButton
          label={t('common.save')}
          icon={Check}
          isDisabled={hasInvalidTurbines}
          isBusy={isBusy || isLeaving}
          onPress={() => void handleSubmit(saveProject)()}
          className="flex-1"
          testID="save-project"
        />
      </ActionBar>
      {discardDialog}
    </View>
  );
}
