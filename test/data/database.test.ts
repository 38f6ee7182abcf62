import { UnsupportedSchemaError } from '~/lib/database/migrations';
import { openDatabase } from '~/lib/database/open-database';
import {
  getProject,
  listProjectSummaries,
  saveOwnProject,
} from '~/lib/projects/project-repository';

import { createOwnProject, RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { openSqlJsConnection } from '../../dev/storage/sql-js-connection';

const openEmptyDatabase = async () => openDatabase(await openSqlJsConnection());

test('a database from a later release is refused', async () => {
  const connection = await openSqlJsConnection();
  await connection.execute('PRAGMA user_version = 99', []);
  await expect(openDatabase(connection)).rejects.toThrow(UnsupportedSchemaError);
});

test('a summary describes the active alternative', async () => {
  const database = await openEmptyDatabase();
  await saveOwnProject(database, { ...RIDGE_PROJECT, activeAlternativeId: 'ridge-2' });
  const [summary] = await listProjectSummaries(database, 'own');
  expect([
    summary.alternativeCount,
    summary.turbinePositions.length,
    summary.maxTipHeightM,
  ]).toEqual([2, 3, 195]);
});

test('a project without turbines has a summary', async () => {
  const database = await openEmptyDatabase();
  await saveOwnProject(
    database,
    createOwnProject({ id: 'empty', name: 'Empty', alternatives: { A: [] } }),
  );
  expect(await listProjectSummaries(database, 'own')).toMatchObject([
    { turbinePositions: [], maxTipHeightM: null },
  ]);
});

test('a public project cannot be saved', async () => {
  const database = await openEmptyDatabase();
  await expect(saveOwnProject(database, { ...RIDGE_PROJECT, source: 'public' })).rejects.toThrow(
    'read-only',
  );
});

test('a read during a save sees the project as it was before or after', async () => {
  const database = await openEmptyDatabase();
  await saveOwnProject(database, RIDGE_PROJECT);
  const changedProject = {
    ...RIDGE_PROJECT,
    name: 'Changed',
    alternatives: RIDGE_PROJECT.alternatives.slice(0, 1),
  };
  const [project] = await Promise.all([
    getProject(database, 'ridge'),
    saveOwnProject(database, changedProject),
  ]);
  expect([RIDGE_PROJECT, changedProject]).toContainEqual(project);
});
