import { bundledData } from './bundled-data';

const mockOnSnapshotEvaluated = jest.fn();

jest.mock('../../assets/data/terrain.bin', () => 7, { virtual: true });
jest.mock('../../assets/data/snapshot-header.json', () => ({ version: '1' }), { virtual: true });
jest.mock('../../assets/data/public-snapshot.json', () => mockOnSnapshotEvaluated(), {
  virtual: true,
});
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app/7' }) }) },
}));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: class {
    open(mode) {
      if (mode !== 'r') throw new Error('The app bundle is read-only');
      return {
        offset: 0,
        readBytes(length) {
          this.offset += length;
          return Uint8Array.of(10, 11, 12, 13, 14).slice(this.offset - length, this.offset);
        },
      };
    }
  },
}));

test('loading the header does not evaluate the snapshot', async () => {
  expect(await bundledData.loadSnapshotHeader()).toEqual({ version: '1' });
  expect(mockOnSnapshotEvaluated).not.toHaveBeenCalled();
});

test('concurrent terrain reads each return their own range', async () => {
  const reader = await bundledData.openTerrainModel();
  const ranges = await Promise.all([reader.readBytes(3, 2), reader.readBytes(0, 1)]);
  expect(ranges).toEqual([Uint8Array.of(13, 14), Uint8Array.of(10)]);
});
