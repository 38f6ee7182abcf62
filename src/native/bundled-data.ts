/* eslint-disable @typescript-eslint/no-require-imports --
   assets/data exists only after `npm run data:build`, so a static import would fail the type
   check and the tests on a fresh clone. It would also evaluate the snapshot at every launch. */
import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { BundledData, ByteReader } from '~/services/storage';

async function openTerrainModel(): Promise<ByteReader> {
  const asset = Asset.fromModule(require('../../assets/data/terrain.bin') as number);
  // iOS resolves to the file in the app bundle. Android first copies it from the APK to the cache.
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${asset.uri} has no localUri after downloadAsync`);

  // The default mode is read-write, which the iOS app bundle refuses. The handle stays open for
  // the life of the process, which keeps the file readable if Android clears the cache.
  const handle = new File(localUri).open(FileMode.ReadOnly);
  return {
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
  };
}

export const bundledData: BundledData = {
  loadSnapshotHeader: async () => require('../../assets/data/snapshot-header.json') as unknown,
  loadSnapshot: async () => require('../../assets/data/public-snapshot.json') as unknown,
  openTerrainModel,
};
