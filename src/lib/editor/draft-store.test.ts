import { LARGEST_PROJECT } from '../../../dev/fixture/editor-projects';
import { NORTH_PROJECT, RIDGE_PROJECT } from '../../../dev/fixture/own-projects';
import { createFakeKeyValueStore } from '../../../test/fakes/fake-key-value-store';
import { createIdSequence } from '../../../test/support/id-sequence';
import { createDraftStore, hasUnsavedChanges } from './draft-store';
import { removeActiveAlternative, removeTurbine } from './layout-edits';

function openDraft(project = RIDGE_PROJECT) {
  const keyValueStore = createFakeKeyValueStore();
  const store = createDraftStore(keyValueStore, createIdSequence());
  store.getState().openProject(project, { isNew: false });
  return { keyValueStore, getState: store.getState, ...store.getState() };
}

async function restoreDraft(keyValueStore) {
  const store = createDraftStore(keyValueStore, createIdSequence());
  await store.persist.rehydrate();
  return store.getState();
}

test('undo reverses the edits one at a time', () => {
  const { getState, editLayout, undo } = openDraft();
  editLayout((project) => removeTurbine(project, 'ridge-1-1'));
  const projectAfterFirstEdit = getState().project;
  editLayout(removeActiveAlternative);
  undo();
  expect(getState().project).toEqual(projectAfterFirstEdit);
});

test('undoing every edit leaves no unsaved changes', () => {
  const { getState, editLayout, undo } = openDraft();
  editLayout(removeActiveAlternative);
  undo();
  expect(hasUnsavedChanges(getState())).toBe(false);
});

test('undo keeps a name that was typed after the edit', () => {
  const { getState, editLayout, setDetails, undo } = openDraft();
  editLayout(removeActiveAlternative);
  setDetails({ name: 'Renamed' });
  undo();
  expect(getState().project.name).toBe('Renamed');
});

test('a refused edit is no undo step', () => {
  const { getState, appendAlternatives } = openDraft(LARGEST_PROJECT);
  appendAlternatives(NORTH_PROJECT.alternatives);
  expect(getState().undoStack).toEqual([]);
});

test('another project cannot overwrite unsaved changes', () => {
  const { openProject, setDetails } = openDraft();
  setDetails({ notes: 'Ask the landowner' });
  expect(() => openProject(NORTH_PROJECT, { isNew: false })).toThrow('unsaved changes');
});

test('an unsaved draft is restored as unsaved', async () => {
  const { keyValueStore, getState, appendAlternatives } = openDraft();
  appendAlternatives(NORTH_PROJECT.alternatives);
  const restoredState = await restoreDraft(keyValueStore);
  expect(restoredState.project).toEqual(getState().project);
  expect(hasUnsavedChanges(restoredState)).toBe(true);
});

test.each([
  ['saved', (state) => state.markSaved(state.project)],
  ['discarded', (state) => state.discardChanges()],
])('a %s draft is not restored', async (_, closeDraft) => {
  const { keyValueStore, getState, setDetails } = openDraft();
  setDetails({ name: 'Renamed' });
  closeDraft(getState());
  expect((await restoreDraft(keyValueStore)).project).toBeNull();
});

test('the stored draft states its version', async () => {
  const { keyValueStore } = openDraft();
  expect(JSON.parse(await keyValueStore.getItem('editor-draft')).version).toBe(1);
});

test('an unreadable stored draft does not block the start', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.setItem('editor-draft', '{"state":');
  expect((await restoreDraft(keyValueStore)).project).toBeNull();
});
