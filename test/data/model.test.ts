import fc from 'fast-check';

import { getProject, listProjectSummaries } from '~/lib/projects/project-repository';

import { commandArbitrary } from './model-commands';
import { openTestStorage } from './storage-harness';

const OPERATION_COUNT = 1000;

/** The index of a statement to fail, for about one operation in five. */
const failureArbitrary = fc.oneof(
  { arbitrary: fc.constant(Infinity), weight: 4 },
  { arbitrary: fc.nat(8), weight: 1 },
);

async function readProjects(database, source) {
  const summaries = await listProjectSummaries(database, source);
  return Promise.all(summaries.map(({ id }) => getProject(database, id)));
}

function summarizePublicProject({ externalId, name, status }, turbines) {
  return [externalId, { name, status, positions: turbines.map(({ lat, lon }) => [lat, lon]) }];
}

async function expectDatabaseToMatchModel(state) {
  const { storage, ownProjectsById, publicProjectsByExternalId } = state;
  const ownProjects = await readProjects(storage.database, 'own');
  expect(new Map(ownProjects.map((project) => [project.id, project]))).toEqual(ownProjectsById);

  const actualEntries = (await readProjects(storage.database, 'public')).map((project) =>
    summarizePublicProject(project, project.alternatives[0].turbines),
  );
  const expectedEntries = [...publicProjectsByExternalId.values()].map((project) =>
    summarizePublicProject(project, project.turbines),
  );
  expect(Object.fromEntries(actualEntries)).toEqual(Object.fromEntries(expectedEntries));
  expect(await storage.findForeignKeyViolations()).toEqual([]);
}

test('1,000 random operations, some of them failing, leave the database equal to the model', async () => {
  const operations = fc.sample(fc.tuple(commandArbitrary, failureArbitrary), {
    seed: 20270110,
    numRuns: OPERATION_COUNT,
  });
  const state = {
    storage: await openTestStorage(),
    ownProjectsById: new Map(),
    publicProjectsByExternalId: new Map(),
  };

  for (const [operationIndex, [runCommand, failingStatementIndex]] of operations.entries()) {
    state.storage.failStatement(failingStatementIndex);
    await runCommand(state).catch((error) => expect(error.message).toMatch('Injected failure'));
    state.storage.failStatement(Infinity);
    if ((operationIndex + 1) % 100 === 0) await expectDatabaseToMatchModel(state);
  }

  expect(state.ownProjectsById.size).toBeGreaterThan(0);
  expect(state.publicProjectsByExternalId.size).toBeGreaterThan(0);
});
