import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getSnapshotHeader, type Snapshot } from '~/lib/public-data/snapshot-schema';

import { createFixtureSnapshot } from '../fixture/projects';
import { createFixtureTerrainModel } from '../fixture/terrain';

const GENERATED_DIRECTORY = path.join(__dirname, '../public/generated');
const REGISTRY_DIRECTORY = path.join(__dirname, '../../assets/data');

/** Writes the fixture in the format of `data:build`, where the dev server serves it. */
export async function publishFixture(): Promise<Snapshot> {
  const snapshot = createFixtureSnapshot();
  const directory = path.join(GENERATED_DIRECTORY, 'fixture');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'public-snapshot.json'), JSON.stringify(snapshot));
  await writeFile(
    path.join(directory, 'snapshot-header.json'),
    JSON.stringify(getSnapshotHeader(snapshot)),
  );
  await writeFile(path.join(directory, 'terrain.bin'), createFixtureTerrainModel());
  return snapshot;
}

/** Links the output of `data:build` beside the fixture. Resolves with null when there is none. */
export async function publishRegistry(): Promise<Snapshot | null> {
  const snapshotPath = path.join(REGISTRY_DIRECTORY, 'public-snapshot.json');
  if (!existsSync(snapshotPath)) return null;
  const linkPath = path.join(GENERATED_DIRECTORY, 'registry');
  await mkdir(GENERATED_DIRECTORY, { recursive: true });
  await rm(linkPath, { force: true });
  await symlink(REGISTRY_DIRECTORY, linkPath, 'junction');
  return JSON.parse(await readFile(snapshotPath, 'utf8')) as Snapshot;
}
