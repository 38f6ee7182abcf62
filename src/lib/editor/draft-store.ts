import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type AlternativeValues, createAlternative } from '~/lib/projects/create-project';
import type { Project } from '~/lib/projects/project';
import type { ProjectDetails } from '~/lib/projects/project-schema';
import type { KeyValueStore } from '~/services/storage';

import { addAlternatives } from './layout-edits';

const DRAFT_STORAGE_KEY = 'editor-draft';
/** Raise it, and add a `migrate` option, when the shape of `StoredDraft` changes. */
const DRAFT_VERSION = 1;
const MAX_UNDO_COUNT = 50;

type Layout = Pick<Project, 'alternatives' | 'activeAlternativeId'>;

interface StoredDraft {
  /** The project in the editor, or the one that was there last. */
  project: Project | null;
  /** True until the project is in the database. */
  isNew: boolean;
}

export interface DraftState extends StoredDraft {
  /** The project as opened or last saved. Null for a draft restored from storage. */
  baseline: Project | null;
  undoStack: Layout[];
  /** Throws while another draft has unsaved changes: save or discard that one first. */
  openProject: (project: Project, options: { isNew: boolean }) => void;
  setDetails: (details: Partial<ProjectDetails>) => void;
  selectAlternative: (alternativeId: string) => void;
  /** Applies edits from `layout-edits` as one undo step. */
  editLayout: (edit: (project: Project) => Project) => void;
  /** Appends alternatives under new ids, as one undo step, and activates the first of them. */
  appendAlternatives: (alternatives: readonly AlternativeValues[]) => void;
  undo: () => void;
  /** Records that `project`, an earlier or the current state of the draft, is in the database. */
  markSaved: (project: Project) => void;
  discardChanges: () => void;
}

export type DraftStore = Mutate<StoreApi<DraftState>, [['zustand/persist', unknown]]>;

export function hasUnsavedChanges({ project, baseline }: DraftState): boolean {
  if (!project) return false;
  return (
    project.name !== baseline?.name ||
    project.notes !== baseline.notes ||
    project.activeAlternativeId !== baseline.activeAlternativeId ||
    project.alternatives !== baseline.alternatives
  );
}

/** Call `store.persist.rehydrate()` before the first edit, to restore an unsaved draft. */
export function createDraftStore(keyValueStore: KeyValueStore, createId: () => string): DraftStore {
  return createStore<DraftState>()(
    persist(
      (set, get) => {
        function updateProject(changes: Partial<Project>): void {
          set(({ project }) => ({ project: project && { ...project, ...changes } }));
        }

        return {
          project: null,
          isNew: false,
          baseline: null,
          undoStack: [],
          openProject(project, { isNew }) {
            if (hasUnsavedChanges(get())) {
              throw new Error(`Cannot open project ${project.id}: the draft has unsaved changes`);
            }
            set({ project, baseline: project, isNew, undoStack: [] });
          },
          setDetails: updateProject,
          selectAlternative: (activeAlternativeId) => updateProject({ activeAlternativeId }),
          editLayout(edit) {
            const { project, undoStack } = get();
            if (!project) return;
            const editedProject = edit(project);
            if (editedProject === project) return;
            const { alternatives, activeAlternativeId } = project;
            set({
              project: editedProject,
              undoStack: [...undoStack, { alternatives, activeAlternativeId }].slice(
                -MAX_UNDO_COUNT,
              ),
            });
          },
          appendAlternatives(alternatives) {
            const additions = alternatives.map((values) => createAlternative(values, createId));
            get().editLayout((project) => addAlternatives(project, additions));
          },
          undo() {
            set(({ project, undoStack }) => ({
              project: project && { ...project, ...undoStack.at(-1) },
              undoStack: undoStack.slice(0, -1),
            }));
          },
          markSaved: (project) => set({ baseline: project, isNew: false }),
          discardChanges: () => set(({ baseline }) => ({ project: baseline, undoStack: [] })),
        };
      },
      {
        name: DRAFT_STORAGE_KEY,
        version: DRAFT_VERSION,
        storage: createJSONStorage(() => keyValueStore),
        skipHydration: true,
        partialize: (state): StoredDraft => ({
          project: hasUnsavedChanges(state) ? state.project : null,
          isNew: state.isNew,
        }),
      },
    ),
  );
}
