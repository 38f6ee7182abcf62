import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDraftStore } from '~/components/editor/draft-provider';
import type { ProjectSummary } from '~/lib/projects/project';

/** Opens the editor's project when the editor closes onto the map, unless it was never saved. */
export function useEditedProject(
  projects: readonly ProjectSummary[],
  onOpen: (project: ProjectSummary) => void,
): void {
  const draftStore = useDraftStore();
  const pathname = usePathname();
  const previousPathnameRef = useRef(pathname);

  const openEditedProject = useEffectEvent(() => {
    const editedProject = projects.find(({ id }) => id === draftStore.getState().project?.id);
    if (editedProject) onOpen(editedProject);
  });
  useEffect(() => {
    if (previousPathnameRef.current === '/editor' && pathname === '/') openEditedProject();
    previousPathnameRef.current = pathname;
  }, [pathname]);
}
