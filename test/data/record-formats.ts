import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from '~/lib/database/schema';
import { createDraftStore } from '~/lib/editor/draft-store';
import type { Project } from '~/lib/projects/project';
import { getProject, saveOwnProject } from '~/lib/projects/project-repository';
import type { Settings } from '~/lib/settings/settings';
import { loadSettingsStore } from '~/lib/settings/settings-store';
import { writeProjectGeoJson } from '~/lib/turbine-layouts/write-project-geojson';
import { saveViewpoint } from '~/lib/viewpoints/viewpoint-repository';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { createFixtureSnapshot } from '../../dev/fixture/projects';
import { version } from '../../package.json';
import {
  createCopy,
  createId,
  FETCHED_AT,
  findProjectByName,
  importJson,
  openTestStorage,
} from './storage-harness';

// Records what this version stores, for released-formats.test.ts. Run it once for each release.
const OUTPUT_DIRECTORY = path.join('test/data/releases', version);

/** Between them these have every status and dimensions source, wind and an appeal. */
const PUBLIC_PROJECT_NAMES = [
  'Tallåsen',
  'Korpmossen',
  'Tjädermon',
  'Östra Lingonberget',
  'Ängsullsåsen',
];

/** Every value that can differ from its default does, so that a lost value is detected. */
const SETTINGS: Settings = {
  disclaimerAccepted: true,
  units: 'metric',
  distanceUnit: 'm',
  mapFilter: 'own',
  mapStatuses: ['planned', 'permitted'],
  eyeHeightM: 1.85,
  appearance: 'dark',
  language: 'sv',
  showsOccludedOutlines: false,
  showsNearbyProjects: true,
  focalLength35Mm: 26,
  isAlignmentHintDismissed: true,
};

const VIEWPOINT = {
  id: 'porch',
  name: 'Förstukvisten',
  ...DEFAULT_POSITION,
  createdAt: FETCHED_AT,
};

async function createEditedCopy(database: Database): Promise<Project> {
  const copy = createCopy((await findProjectByName(database, 'Tallåsen'))!);
  const turbines = RIDGE_PROJECT.alternatives[0]!.turbines.map((turbine, index) => ({
    ...turbine,
    id: createId(),
    groundElevationM: 120.5 + index,
  }));
  const addition = { id: createId(), name: 'Färre, högre', turbines };
  return {
    ...copy,
    notes: 'Samråd 3 mars.\n"Åsen" syns från sjön.',
    activeAlternativeId: addition.id,
    alternatives: [...copy.alternatives, addition],
  };
}

async function recordKeyValueStore(draftProject: Project): Promise<Record<string, string>> {
  const valuesByKey: Record<string, string> = {};
  const keyValueStore = {
    getItem: async (key: string) => valuesByKey[key] ?? null,
    setItem: async (key: string, value: string) => void (valuesByKey[key] = value),
    removeItem: async (key: string) => void delete valuesByKey[key],
  };
  (await loadSettingsStore(keyValueStore)).setState(SETTINGS);
  const draft = createDraftStore(keyValueStore, createId).getState();
  draft.openProject({ ...draftProject, name: '' }, { isNew: true });
  draft.setDetails({ name: draftProject.name });
  return valuesByKey;
}

async function recordFormats(): Promise<void> {
  if (existsSync(OUTPUT_DIRECTORY)) throw new Error(`${OUTPUT_DIRECTORY} must not be regenerated`);
  const { database, exportBytes } = await openTestStorage();
  const snapshot = createFixtureSnapshot();
  snapshot.projects = snapshot.projects.filter(({ name }) => PUBLIC_PROJECT_NAMES.includes(name));
  const meta = await importJson(database, snapshot);
  const exportedProject = await createEditedCopy(database);
  await saveOwnProject(database, exportedProject);
  await saveOwnProject(database, RIDGE_PROJECT);
  await saveViewpoint(database, VIEWPOINT);

  const draftProject = { ...createCopy(RIDGE_PROJECT), name: 'Osparat utkast' };
  const projectRows = await database.selectFrom('project').select('id').execute();
  const expected = {
    meta,
    settings: SETTINGS,
    viewpoints: [VIEWPOINT],
    draft: { project: draftProject, isNew: true },
    exportedProjectId: exportedProject.id,
    projects: await Promise.all(projectRows.map(({ id }) => getProject(database, id))),
  };
  const contentsByName = {
    'database.sqlite': exportBytes(),
    'key-value-store.json': JSON.stringify(await recordKeyValueStore(draftProject), null, 2),
    'project.geojson': writeProjectGeoJson(exportedProject).text,
    'expected.json': JSON.stringify(expected, null, 2),
  };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, content] of Object.entries(contentsByName)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
  }
}

void recordFormats();
