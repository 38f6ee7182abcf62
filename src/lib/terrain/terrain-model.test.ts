import { createSyntheticModel } from '../../../dev/fixture/synthetic-terrain';
import { createMemoryReader } from './memory-reader';
import { writeTerrainFile } from './terrain-file';
import { createTerrainModel, MAX_CACHED_TILE_COUNT } from './terrain-model';

// The corner that four tiles share, and a position in each, in the order of the file.
const CENTER = { lat: 60, lon: 15 };
const RADIUS_M = 2000;
const POSITIONS = [
  { lat: 59.99, lon: 14.99 },
  { lat: 59.99, lon: 15.01 },
  { lat: 60.01, lon: 14.99 },
  { lat: 60.01, lon: 15.01 },
];
const FIRST_INDEX_ENTRY_OFFSET = 18;

function getPlaneElevationM({ lat, lon }) {
  return 500 + (lat - 60) * 1200 + (lon - 15) * 1200;
}

function createModelBytes(overrides = {}) {
  return createSyntheticModel({
    center: CENTER,
    radiusM: RADIUS_M,
    getElevationM: getPlaneElevationM,
    ...overrides,
  });
}

async function loadQualities(reader) {
  const area = await createTerrainModel(reader).loadArea(CENTER, RADIUS_M);
  return POSITIONS.map((position) => area.getQuality(position));
}

function createCountingReader(bytes) {
  return { readBytes: jest.fn(createMemoryReader(bytes).readBytes) };
}

test('elevations between samples and on tile edges follow the terrain', async () => {
  const area = await createTerrainModel(createMemoryReader(createModelBytes())).loadArea(
    CENTER,
    RADIUS_M,
  );
  for (const position of [CENTER, { lat: 60.00123, lon: 14.99871 }, { lat: 59.9996, lon: 15 }]) {
    expect(area.getElevationM(position)).toBeCloseTo(getPlaneElevationM(position), 3);
  }
});

test('a model without tiles has no elevations', async () => {
  const model = createTerrainModel(createMemoryReader(writeTerrainFile([])));
  expect((await model.loadArea(CENTER, RADIUS_M)).getElevationM(CENTER)).toBeNull();
});

test('only a source coarser than 100 m is approximate', async () => {
  const bytes = createModelBytes({
    getSourceResolutionM: ({ tileRow }) => (tileRow < 480 ? 100 : 101),
  });
  expect(await loadQualities(createMemoryReader(bytes))).toEqual([
    'detailed',
    'detailed',
    'approximate',
    'approximate',
  ]);
});

describe('a damaged tile costs only that tile', () => {
  test('when it is missing', async () => {
    const bytes = createModelBytes({
      getSourceResolutionM: ({ tileRow, tileColumn }) =>
        tileRow === 479 && tileColumn === 120 ? null : 93,
    });
    expect(await loadQualities(createMemoryReader(bytes))).toEqual([
      'detailed',
      'none',
      'detailed',
      'detailed',
    ]);
  });

  test('when one of its bits is flipped', async () => {
    const bytes = createModelBytes();
    bytes[bytes.length - 5] ^= 1;
    expect(await loadQualities(createMemoryReader(bytes))).toEqual([
      'detailed',
      'detailed',
      'detailed',
      'none',
    ]);
  });

  test('when the file ends inside it', async () => {
    const bytes = createModelBytes().slice(0, -5);
    expect(await loadQualities(createMemoryReader(bytes))).toEqual([
      'detailed',
      'detailed',
      'detailed',
      'none',
    ]);
  });

  test('when its index entry is overwritten', async () => {
    const bytes = createModelBytes().fill(
      255,
      FIRST_INDEX_ENTRY_OFFSET,
      FIRST_INDEX_ENTRY_OFFSET + 12,
    );
    expect(await loadQualities(createMemoryReader(bytes))).toEqual([
      'none',
      'detailed',
      'detailed',
      'detailed',
    ]);
  });
});

test('a tile whose read failed is read again for the next area', async () => {
  const reader = createCountingReader(createModelBytes());
  const model = createTerrainModel(reader);
  await model.loadArea(POSITIONS[0], 0);
  reader.readBytes.mockRejectedValueOnce(new Error('Read failed'));
  expect((await model.loadArea(POSITIONS[1], 0)).getQuality(POSITIONS[1])).toBe('none');
  expect((await model.loadArea(POSITIONS[1], 0)).getQuality(POSITIONS[1])).toBe('detailed');
});

test.each([
  ['another kind of file', 0, '"VSTM" header'],
  ['another format version', 4, 'format version 3'],
  ['a damaged header, which would shift all terrain', 6, 'header fails its checksum'],
])('loading rejects %s', async (_name, offset, message) => {
  const bytes = createModelBytes();
  bytes[offset] ^= 2;
  await expect(loadQualities(createMemoryReader(bytes))).rejects.toThrow(message);
});

test('one position reads the header, the index and one tile', async () => {
  const reader = createCountingReader(createModelBytes());
  await createTerrainModel(reader).loadArea(POSITIONS[0], 0);
  expect(reader.readBytes).toHaveBeenCalledTimes(3);
});

test('a cached tile is not read again', async () => {
  const reader = createCountingReader(createModelBytes());
  const model = createTerrainModel(reader);
  await model.loadArea(CENTER, RADIUS_M);
  reader.readBytes.mockClear();
  await model.loadArea(CENTER, RADIUS_M);
  expect(reader.readBytes).not.toHaveBeenCalled();
});

test('the cache drops its least recently used tile when it is full', async () => {
  const reader = createCountingReader(
    createModelBytes({ radiusM: 80_000, getElevationM: () => 0 }),
  );
  const model = createTerrainModel(reader);
  const { range } = await model.loadArea(CENTER, 80_000);
  expect(range.tileRowCount * range.tileColumnCount).toBeGreaterThan(MAX_CACHED_TILE_COUNT);
  reader.readBytes.mockClear();
  await model.loadArea({ lat: range.tileRow / 8, lon: range.tileColumn / 8 }, 0);
  expect(reader.readBytes).toHaveBeenCalledTimes(1);
});

test('an aborted load rejects', async () => {
  const model = createTerrainModel(createMemoryReader(createModelBytes()));
  await expect(model.loadArea(CENTER, RADIUS_M, AbortSignal.abort())).rejects.toThrow('aborted');
});
