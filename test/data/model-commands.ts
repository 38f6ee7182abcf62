import fc from 'fast-check';

import { createAlternative, createOwnProject } from '~/lib/projects/create-project';
import { MAX_ALTERNATIVE_COUNT, type Project } from '~/lib/projects/project';
import { deleteOwnProject, getProject, saveOwnProject } from '~/lib/projects/project-repository';
import type { SnapshotProject } from '~/lib/public-data/snapshot-schema';

import { createFixtureSnapshot } from '../../dev/fixture/projects';
import { anyAlternative } from '../support/project-arbitraries';
import {
  createCopy,
  createId,
  importJson,
  openTestStorage,
  type TestStorage,
} from './storage-harness';

/** The database under test, beside plain maps of what it should hold. */
export interface ModelState {
  storage: TestStorage;
  ownProjectsById: Map<string, Project>;
  publicProjectsByExternalId: Map<string, SnapshotProject>;
}

/** Changes the model only after the database has accepted the change. */
export type Command = (state: ModelState) => Promise<void>;

const FIXTURE = createFixtureSnapshot();

const alternativeArbitrary = anyAlternative(fc.string({ minLength: 1, maxLength: 20 }), 10);

function selectValue<Value>(values: Map<string, Value>, index: number): Value | undefined {
  return [...values.values()][index % values.size];
}

async function saveProject(state: ModelState, project: Project): Promise<void> {
  await saveOwnProject(state.storage.database, project);
  state.ownProjectsById.set(project.id, project);
}

const createCommand = alternativeArbitrary.map(
  (values): Command =>
    (state) =>
      saveProject(state, createOwnProject(values.name, values, createId)),
);

const editCommand = fc
  .tuple(fc.nat(), fc.nat(MAX_ALTERNATIVE_COUNT - 1), alternativeArbitrary)
  .map(([projectIndex, keptCount, values]): Command => async (state) => {
    const project = selectValue(state.ownProjectsById, projectIndex);
    if (!project) return;
    const addition = createAlternative(values, createId);
    await saveProject(state, {
      ...project,
      notes: values.name,
      activeAlternativeId: addition.id,
      alternatives: [addition, ...project.alternatives.slice(0, keptCount)],
    });
  });

const deleteCommand = fc.nat().map((projectIndex): Command => async (state) => {
  const project = selectValue(state.ownProjectsById, projectIndex);
  if (!project) return;
  await deleteOwnProject(state.storage.database, project.id);
  state.ownProjectsById.delete(project.id);
});

const copyCommand = fc.nat().map((projectIndex): Command => async (state) => {
  const { database } = state.storage;
  const source = selectValue(state.publicProjectsByExternalId, projectIndex);
  if (!source) return;
  const { id } = await database
    .selectFrom('project')
    .select('id')
    .where('externalId', '=', source.externalId)
    .executeTakeFirstOrThrow();
  await saveProject(state, createCopy((await getProject(database, id))!));
});

/** Imports some fixture projects with fewer turbines. One of them is invalid and is skipped. */
const refreshCommand = fc
  .tuple(fc.shuffledSubarray(FIXTURE.projects, { minLength: 20 }), fc.integer({ min: 1, max: 8 }))
  .map(([selection, turbineCount]): Command => async (state) => {
    const [skippedProject, ...projects] = selection.map((project) => ({
      ...project,
      turbines: project.turbines.slice(0, turbineCount),
    }));
    const invalidProject = { ...skippedProject, turbines: null };
    await importJson(state.storage.database, {
      ...FIXTURE,
      projects: [invalidProject, ...projects],
    });

    const retainedProject = state.publicProjectsByExternalId.get(skippedProject!.externalId);
    const expectedProjects = retainedProject ? [retainedProject, ...projects] : projects;
    state.publicProjectsByExternalId = new Map(
      expectedProjects.map((project) => [project.externalId, project]),
    );
  });

const restartCommand = fc.constant<Command>(async (state) => {
  const bytes = state.storage.exportBytes();
  await state.storage.database.destroy();
  state.storage = await openTestStorage(bytes);
});

export const commandArbitrary = fc.oneof(
  { arbitrary: createCommand, weight: 3 },
  { arbitrary: editCommand, weight: 5 },
  { arbitrary: deleteCommand, weight: 4 },
  { arbitrary: copyCommand, weight: 2 },
  { arbitrary: refreshCommand, weight: 2 },
  { arbitrary: restartCommand, weight: 1 },
);
