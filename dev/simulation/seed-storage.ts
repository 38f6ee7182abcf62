import { openDatabase } from '~/lib/database/open-database';
import type { Project } from '~/lib/projects/project';
import { saveOwnProject } from '~/lib/projects/project-repository';
import type { Settings } from '~/lib/settings/settings';
import { loadSettingsStore } from '~/lib/settings/settings-store';
import type { Viewpoint } from '~/lib/viewpoints/viewpoint';
import { saveViewpoint } from '~/lib/viewpoints/viewpoint-repository';
import type { KeyValueStore } from '~/services/storage';

import { createDeviceStore } from './device-state';
import { type DatabaseFile, openFakeDatabase } from './fake-database';

export interface StorageSeed {
  settings?: Partial<Settings>;
  ownProjects?: Project[];
  viewpoints?: Viewpoint[];
}

/** Stores settings, own projects and viewpoints through the app's own code, before the app starts. */
export async function seedStorage(
  keyValueStore: KeyValueStore,
  databaseFile: DatabaseFile,
  { settings, ownProjects = [], viewpoints = [] }: StorageSeed,
): Promise<void> {
  if (settings) (await loadSettingsStore(keyValueStore)).setState(settings);
  if (ownProjects.length + viewpoints.length === 0) return;

  // A separate device keeps a simulated database failure from stopping the seed.
  const database = await openDatabase(await openFakeDatabase(createDeviceStore(), databaseFile));
  for (const project of ownProjects) await saveOwnProject(database, project);
  for (const viewpoint of viewpoints) await saveViewpoint(database, viewpoint);
  await database.destroy();
}
