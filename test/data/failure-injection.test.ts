import { deleteOwnProject, saveOwnProject } from '~/lib/projects/project-repository';
import {
  createImportedProject,
  getAlternativeValues,
} from '~/lib/turbine-layouts/create-imported-project';
import { readLayoutText } from '~/lib/turbine-layouts/read-layout';
import { writeProjectGeoJson } from '~/lib/turbine-layouts/write-project-geojson';

import { NORTH_PROJECT, RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { createFixtureSnapshot } from '../../dev/fixture/projects';
import { getScenarioUrl } from '../../dev/snapshot-server/scenario-names';
import { startSnapshotServer } from '../../dev/snapshot-server/server';
import {
  createCopy,
  createId,
  createTestStore,
  findProjectByName,
  importJson,
  openTestStorage,
} from './storage-harness';

let server;
let initialBytes;
let publicProject;

beforeAll(async () => {
  server = await startSnapshotServer(createFixtureSnapshot());
  const { database, exportBytes } = await openTestStorage();
  await importJson(database, createFixtureSnapshot());
  await saveOwnProject(database, RIDGE_PROJECT);
  publicProject = await findProjectByName(database, 'Tallåsen');
  initialBytes = exportBytes();
});
afterAll(() => server.close());

function importProjectFile(database) {
  const { metadata, layout } = readLayoutText(writeProjectGeoJson(RIDGE_PROJECT).text);
  const alternativeValues = getAlternativeValues(layout, 'Imported');
  return saveOwnProject(database, createImportedProject(metadata, alternativeValues, 0, createId));
}

async function importBundledSnapshot(database) {
  const newerSnapshot = { ...createFixtureSnapshot(), sourceDate: '2027-01-01' };
  const store = createTestStore(database, {}, newerSnapshot);
  await store.getState().initialize();
  if (store.getState().importFailed) throw new Error('Injected failure, reported as importFailed');
}

async function refreshPublicData(database) {
  const getSnapshotUrl = () => getScenarioUrl(server.url, 'updated');
  const store = createTestStore(database, { getSnapshotUrl });
  await store.getState().refresh();
  const { errorCode } = store.getState().refreshState;
  if (errorCode === 'storage') throw new Error('Injected failure, reported as a storage error');
}

describe.each([
  ['saving a new project', (database) => saveOwnProject(database, NORTH_PROJECT)],
  ['saving an edit', (database) => saveOwnProject(database, { ...RIDGE_PROJECT, name: 'Edited' })],
  ['deleting', (database) => deleteOwnProject(database, RIDGE_PROJECT.id)],
  ['copying', (database) => saveOwnProject(database, createCopy(publicProject))],
  ['importing a project file', importProjectFile],
  ['importing the bundled snapshot', importBundledSnapshot],
  ['refreshing', refreshPublicData],
])('%s', (_, runOperation) => {
  async function countStatements() {
    const storage = await openTestStorage(initialBytes);
    storage.failStatement(Infinity);
    await runOperation(storage.database);
    return storage.getStatementCount();
  }

  test('a failure at any statement is reported and changes no row', async () => {
    const statementCount = await countStatements();
    const storage = await openTestStorage(initialBytes);
    const tablesBefore = await storage.dumpTables();
    expect(statementCount).toBeGreaterThan(0);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      storage.failStatement(statementIndex);
      await expect(runOperation(storage.database)).rejects.toThrow('Injected failure');
      expect(await storage.dumpTables()).toEqual(tablesBefore);
    }
  });

  test('a retry after a failure at the last statement succeeds', async () => {
    const storage = await openTestStorage(initialBytes);
    const tablesBefore = await storage.dumpTables();
    storage.failStatement((await countStatements()) - 1);
    await expect(runOperation(storage.database)).rejects.toThrow('Injected failure');

    await runOperation(storage.database);

    expect(await storage.dumpTables()).not.toEqual(tablesBefore);
  });
});
