import { openDatabase } from '~/lib/database/open-database';

import { openSqlJsConnection } from '../../../dev/storage/sql-js-connection';
import { deleteViewpoint, listViewpoints, saveViewpoint } from './viewpoint-repository';

function createViewpoint(id, name) {
  return { id, name, lat: 59.2, lon: 14.62, createdAt: '2027-01-02T09:00:00.000Z' };
}

let database;
beforeEach(async () => {
  database = await openDatabase(await openSqlJsConnection());
});

test('viewpoints are listed in Swedish alphabetical order', async () => {
  for (const name of ['Ängen', 'Åsen', 'bryggan'])
    await saveViewpoint(database, createViewpoint(name, name));
  expect((await listViewpoints(database)).map(({ name }) => name)).toEqual([
    'bryggan',
    'Åsen',
    'Ängen',
  ]);
});

test('saving a stored viewpoint renames it', async () => {
  const renamed = createViewpoint('first', "Anna's porch; --");
  await saveViewpoint(database, createViewpoint('first', 'Porch'));
  await saveViewpoint(database, renamed);
  expect(await listViewpoints(database)).toEqual([renamed]);
});

test('deleting a viewpoint leaves the others', async () => {
  await saveViewpoint(database, createViewpoint('first', 'Porch'));
  await saveViewpoint(database, createViewpoint('second', 'Pier'));
  await deleteViewpoint(database, 'first');
  expect(await listViewpoints(database)).toEqual([createViewpoint('second', 'Pier')]);
});
