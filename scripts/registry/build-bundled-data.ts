import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getSnapshotHeader, type Snapshot } from '~/lib/public-data/snapshot-schema';

import { buildTerrainModel } from '../terrain/build-terrain-model';
import { convertRegistryRows, type RegistryConversion } from './convert-registry';
import { fillGroundElevations } from './fill-ground-elevations';
import { formatReport } from './format-report';
import { readRegistryWorkbook } from './read-workbook';

const SOURCE_NAME = 'Vindbrukskollen, Länsstyrelserna';

export interface BuildOptions {
  registryFile: string;
  terrainDirectory: string | null;
  outputDirectory: string;
}

/** Writes the files that the app bundles, and returns a report. On failure it writes nothing. */
export async function buildBundledData(options: BuildOptions): Promise<string> {
  const { registryFile, terrainDirectory, outputDirectory } = options;
  const workbook = await readRegistryWorkbook(registryFile);
  const conversion = convertRegistryRows(workbook.rows);
  const terrainModel = await buildTerrainModel(terrainDirectory);
  const filledCount = await fillGroundElevations(conversion.projects, terrainModel);
  const snapshot = createSnapshot(conversion);
  await replaceFiles(outputDirectory, {
    'terrain.bin': terrainModel,
    'public-snapshot.json': JSON.stringify(snapshot),
    'snapshot-header.json': JSON.stringify(getSnapshotHeader(snapshot)),
  });
  const terrainReport = terrainDirectory
    ? `Terrain model: ${(terrainModel.length / 1e6).toFixed(1)} MB, gave ${filledCount} turbines a ground elevation`
    : 'Terrain model: empty, since --terrain-directory was not given';
  return [formatReport(workbook, conversion), terrainReport, `Wrote ${outputDirectory}`].join('\n');
}

function createSnapshot({ projects, sourceDate }: RegistryConversion): Snapshot {
  const contentHash = createHash('sha256').update(JSON.stringify(projects)).digest('hex');
  const version = `${sourceDate}-${contentHash.slice(0, 8)}`;
  return { version, sourceName: SOURCE_NAME, sourceDate, projects };
}

/** Stages every file before renaming any, so that a full disk leaves the previous files intact. */
async function replaceFiles(
  directory: string,
  contentsByName: Record<string, string | Uint8Array>,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(directory, '.staging-'));
  try {
    for (const [name, content] of Object.entries(contentsByName)) {
      await writeFile(path.join(stagingDirectory, name), content);
    }
    for (const name of Object.keys(contentsByName)) {
      await rename(path.join(stagingDirectory, name), path.join(directory, name));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
