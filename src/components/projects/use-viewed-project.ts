import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft } from '~/components/editor/draft-provider';
import type { Project } from '~/lib/projects/project';
import { useProject } from '~/lib/projects/project-queries';

interface ProjectReference {
  projectId?: string;
  source?: string;
}

export interface ViewedProject {
  project: Project | null;
  isLoading: boolean;
  /** The database could not be read, as opposed to the project not existing. */
  isError: boolean;
  retry: () => void;
}

/** Returns the editor's draft when `source` is `'draft'`, else the stored project. */
export function useViewedProject({ projectId, source }: ProjectReference): ViewedProject {
  const { t } = useTranslation();
  const draft = useDraft(({ project }) =>
    source === 'draft' && project?.id === projectId ? project : null,
  );
  const namedDraft = useMemo(
    () => draft && { ...draft, name: draft.name.trim() || t('editor.untitled') },
    [draft, t],
  );
  const query = useProject(draft ? null : projectId);
  return {
    project: namedDraft ?? query.data ?? null,
    isLoading: !draft && query.isPending,
    isError: !draft && query.isError,
    retry: () => void query.refetch(),
  };
}
