import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createDraftStore, type DraftState, type DraftStore } from '~/lib/editor/draft-store';
import type { Project } from '~/lib/projects/project';
import { useServices } from '~/services/services';

const DraftContext = createContext<DraftStore | null>(null);

/** Renders its children once the stored draft is read, so that no edit can overwrite it unseen. */
export function DraftProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { keyValueStore, system } = useServices();
  const [store] = useState(() => createDraftStore(keyValueStore, () => system.createId()));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // `rehydrate` also resolves when the stored draft is unreadable.
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsRestored(true));
  }, [store]);

  return isRestored ? <DraftContext value={store}>{children}</DraftContext> : null;
}

/** For event handlers, which read the draft without subscribing to it. */
export function useDraftStore(): DraftStore {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraftStore requires a DraftProvider');
  return store;
}

export function useDraft<Selection>(selector: (state: DraftState) => Selection): Selection {
  return useStore(useDraftStore(), selector);
}

/** For components below a check that the draft has a project. */
export function useDraftProject<Selection>(selector: (project: Project) => Selection): Selection {
  return useDraft(({ project }) => {
    if (!project) throw new Error('useDraftProject requires an open draft');
    return selector(project);
  });
}
