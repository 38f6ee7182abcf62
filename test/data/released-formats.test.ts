import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createDraftStore } from '~/lib/editor/draft-store';
import { getProject, listProjectSummaries } from '~/lib/projects/project-repository';
import { getPublicDataMeta } from '~/lib/public-data/public-data-meta';
import { loadSettingsStore } from '~/lib/settings/settings-store';
import {
  createImportedProject,
  getAlternativeValues,
} from '~/lib/turbine-layouts/create-imported-project';
import { readLayoutText } from '~/lib/turbine-layouts/read-layout';
import { listViewpoints } from '~/lib/viewpoints/viewpoint-repository';

import { createFakeKeyValueStore } from '../fakes/fake-key-value-store';
import { createId, openTestStorage } from './storage-harness';

// Each directory holds what one release stored, written by `npm run data:record-formats`. Never
// edit or regenerate one: users have such files, so a failure here calls for a migration.
const RELEASES_DIRECTORY = path.join(__dirname, 'releases');

/** An import gives new ids and timestamps. */
function omitGeneratedFields(project) {
  const isGenerated = (key) =>
    ['id', 'activeAlternativeId', 'createdAt', 'updatedAt'].includes(key);
  const activeIndex = project.alternatives.findIndex(
    ({ id }) => id === project.activeAlternativeId,
  );
  const json = JSON.stringify(project, (key, value) => (isGenerated(key) ? undefined : value));
  return { ...JSON.parse(json), activeIndex };
}

describe.each(readdirSync(RELEASES_DIRECTORY))('the data of release %s', (version) => {
  const readFile = (fileName) => readFileSync(path.join(RELEASES_DIRECTORY, version, fileName));
  const expected = JSON.parse(readFile('expected.json'));
  const openStorage = () => openTestStorage(new Uint8Array(readFile('database.sqlite')));

  async function openKeyValueStore() {
    const keyValueStore = createFakeKeyValueStore();
    for (const [key, value] of Object.entries(JSON.parse(readFile('key-value-store.json')))) {
      await keyValueStore.setItem(key, value);
    }
    return keyValueStore;
  }

  test.each(['own', 'public'])('every %s project opens whole', async (source) => {
    const { database } = await openStorage();
    const expectedProjects = expected.projects.filter((project) => project.source === source);

    const projects = await Promise.all(expectedProjects.map(({ id }) => getProject(database, id)));

    expect(projects).toMatchObject(expectedProjects);
    expect(await listProjectSummaries(database, source)).toHaveLength(expectedProjects.length);
  });

  test('the database has no foreign key violation', async () => {
    expect(await (await openStorage()).findForeignKeyViolations()).toEqual([]);
  });

  test('the snapshot metadata opens', async () => {
    expect(await getPublicDataMeta((await openStorage()).database)).toMatchObject(expected.meta);
  });

  test('the viewpoints open', async () => {
    expect(await listViewpoints((await openStorage()).database)).toMatchObject(expected.viewpoints);
  });

  test('the settings open', async () => {
    const store = await loadSettingsStore(await openKeyValueStore());

    expect(store.getState()).toMatchObject(expected.settings);
  });

  test('the unsaved draft opens', async () => {
    const store = createDraftStore(await openKeyValueStore(), createId);

    await store.persist.rehydrate();

    expect(store.getState()).toMatchObject(expected.draft);
  });

  test('the exported project imports whole', () => {
    const { metadata, layout } = readLayoutText(readFile('project.geojson').toString());
    const values = getAlternativeValues(layout, 'Unnamed');

    const project = createImportedProject(
      metadata,
      values,
      layout.activeAlternativeIndex,
      createId,
    );

    const original = expected.projects.find(({ id }) => id === expected.exportedProjectId);
    expect(omitGeneratedFields(project)).toMatchObject(omitGeneratedFields(original));
  });
});
