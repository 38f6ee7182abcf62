import { createMemoryReader } from '~/lib/terrain/memory-reader';
import type { BundledData, ByteReader } from '~/services/storage';

import type { Dataset } from '../preview/preview-state';
import type { PreviewSimulator } from '../preview/preview-simulator';

/** Reads the files that `dev/scripts/publish-datasets.ts` put in the preview's public directory. */
export function createServedData(dataset: Dataset): BundledData {
  let terrainReader: Promise<ByteReader> | undefined;

  async function fetchFile(fileName: string): Promise<Response> {
    const response = await fetch(`/generated/${dataset}/${fileName}`);
    // The dev server answers an unknown path with the app's page.
    if (!response.ok || response.headers.get('Content-Type')?.includes('text/html')) {
      throw new Error(`Dataset ${dataset} has no ${fileName}. Run "npm run data:build" first.`);
    }
    return response;
  }

  async function fetchTerrainModel(): Promise<ByteReader> {
    return createMemoryReader(new Uint8Array(await (await fetchFile('terrain.bin')).arrayBuffer()));
  }

  return {
    loadSnapshotHeader: async () => (await fetchFile('snapshot-header.json')).json(),
    loadSnapshot: async () => (await fetchFile('public-snapshot.json')).json(),
    openTerrainModel: () => (terrainReader ??= fetchTerrainModel()),
  };
}

/** Makes every read of `bundledData` hang or fail while the preview's state says so. */
export function addReadFailures(
  bundledData: BundledData,
  { device }: PreviewSimulator,
): BundledData {
  async function readData<Data>(read: () => Promise<Data>): Promise<Data> {
    const status = device.getState().bundledData;
    if (status === 'failing') throw new Error('Simulated failure to read bundled data');
    return status === 'loading' ? new Promise(() => {}) : read();
  }

  return {
    loadSnapshotHeader: () => readData(bundledData.loadSnapshotHeader),
    loadSnapshot: () => readData(bundledData.loadSnapshot),
    openTerrainModel: () => readData(bundledData.openTerrainModel),
  };
}
