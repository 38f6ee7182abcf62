import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getSnapshotHeader } from '~/lib/public-data/snapshot-schema';

import { buildTerrainModel } from '../terrain/build-terrain-model';
import { convertRegistryRows } from './convert-registry';
import { formatReport } from './format-report';
import { readRegistryWorkbook } from './read-workbook';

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
  await replaceFiles(outputDirectory, {
    'terrain.bin': terrainModel,
    'public-snapshot.json': JSON.stringify(conversion.snapshot),
    'snapshot-header.json': JSON.stringify(getSnapshotHeader(conversion.snapshot)),
  });
  const terrainReport = terrainDirectory
    ? `Terrain model: ${(terrainModel.length / 1e6).toFixed(1)} MB`
    : 'Terrain model: empty, since --terrain-directory was not given';
  return [formatReport(workbook, conversion), terrainReport, `Wrote ${outputDirectory}`].join('\n');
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
