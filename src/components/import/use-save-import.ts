import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStore } from '~/components/editor/draft-provider';
import { getEditorRoute, navigateBack } from '~/components/navigation/routes';
import { useProjectWrite } from '~/components/projects/use-project-write';
import { saveOwnProject } from '~/lib/projects/project-repository';
import {
  createImportedProject,
  getAlternativeValues,
} from '~/lib/turbine-layouts/create-imported-project';
import type { Layout, ProjectMetadata } from '~/lib/turbine-layouts/layout';
import { useServices } from '~/services/services';

export type ImportTarget = 'project' | 'alternative';

export interface ImportSave {
  /** `name` is that of the new project, or of the one new alternative. */
  saveImport: (layout: Layout, name: string, metadata: ProjectMetadata | null) => Promise<void>;
  isBusy: boolean;
  hasFailed: boolean;
}

/** A new project is saved and opened. New alternatives join the editor's draft, unsaved. */
export function useSaveImport(target: ImportTarget): ImportSave {
  const { t } = useTranslation();
  const { system } = useServices();
  const draftStore = useDraftStore();
  const { runWrite, isBusy, hasFailed } = useProjectWrite();
  // The button stays on screen during the transition that follows a successful import.
  const isDoneRef = useRef(false);

  function appendToDraft(layout: Layout, name: string): void {
    const alternatives = getAlternativeValues(layout, name);
    const namedAlternatives =
      alternatives.length === 1
        ? alternatives.map((values) => ({ ...values, name }))
        : alternatives;
    draftStore.getState().appendAlternatives(namedAlternatives);
    isDoneRef.current = true;
    navigateBack();
  }

  async function saveAsProject(
    layout: Layout,
    name: string,
    metadata: ProjectMetadata | null,
  ): Promise<void> {
    const project = createImportedProject(
      { ...metadata, name },
      getAlternativeValues(layout, t('editor.alternativeName', { letter: 'A' })),
      layout.activeAlternativeIndex,
      () => system.createId(),
    );
    if (!(await runWrite((database) => saveOwnProject(database, project)))) return;
    isDoneRef.current = true;
    router.replace(getEditorRoute(project.id));
  }

  return {
    async saveImport(layout, name, metadata) {
      if (isDoneRef.current) return;
      if (target === 'alternative') appendToDraft(layout, name);
      else await saveAsProject(layout, name, metadata);
    },
    isBusy,
    hasFailed,
  };
}
