import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { createMemoryReader } from '~/lib/terrain/memory-reader';
import { createTerrainModel } from '~/lib/terrain/terrain-model';

import { buildTerrainModel } from './build-terrain-model';

const CENTER = { lat: 59.5, lon: 15.5 };

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'terrain-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

/** `getElevationM` takes the fractions of a degree north and east of the south-west corner. */
function createHgtBytes(sideSampleCount, getElevationM) {
  const bytes = Buffer.alloc(2 * sideSampleCount ** 2);
  for (let index = 0; index < sideSampleCount ** 2; index++) {
    const north = 1 - Math.floor(index / sideSampleCount) / (sideSampleCount - 1);
    const east = (index % sideSampleCount) / (sideSampleCount - 1);
    bytes.writeInt16BE(Math.round(getElevationM(north, east)), 2 * index);
  }
  return bytes;
}

function writeFile(name, bytes) {
  writeFileSync(join(directory, name), bytes);
}

async function buildArea(position = CENTER) {
  const model = createTerrainModel(createMemoryReader(await buildTerrainModel(directory)));
  return model.loadArea(position, 1000);
}

test.each([
  [2, 'approximate'],
  [241, 'approximate'],
  [1201, 'detailed'],
  [1801, 'detailed'],
])(
  'a source with %d samples a side keeps its slope and is %s',
  async (sideSampleCount, quality) => {
    writeFile(
      'N59E015.hgt',
      createHgtBytes(sideSampleCount, (north, east) => 3600 * north + 1800 * east),
    );
    const position = { lat: 59.25, lon: 15.9 };
    const area = await buildArea(position);
    expect(area.getElevationM(position)).toBeCloseTo(2520, 0);
    expect(area.getQuality(position)).toBe(quality);
  },
);

test('a gzipped file with a lower-case name gives the same model', async () => {
  const bytes = createHgtBytes(5, (north) => 400 * north);
  writeFile('N59E015.hgt', bytes);
  const expected = await buildTerrainModel(directory);
  rmSync(join(directory, 'N59E015.hgt'));
  writeFile('n59e015.HGT.gz', gzipSync(bytes));
  expect(Buffer.from(await buildTerrainModel(directory)).equals(expected)).toBe(true);
});

test('a void has no elevation and does not pull down its surroundings', async () => {
  writeFile(
    'N59E015.hgt',
    createHgtBytes(241, (north, east) => (north === 0.5 && east === 0.5 ? -32768 : 80)),
  );
  const area = await buildArea();
  const elevationsM = [0, 0.002, 0.006].map((offset) =>
    area.getElevationM({ ...CENTER, lat: 59.5 + offset }),
  );
  expect(elevationsM).toEqual([null, null, 80]);
});

test('the sea bed is raised to sea level', async () => {
  writeFile(
    'N59E015.hgt',
    createHgtBytes(3, () => -60),
  );
  expect((await buildArea()).getElevationM(CENTER)).toBe(0);
});

test('the finer of two files for one degree is used', async () => {
  writeFile(
    'N59E015.hgt',
    createHgtBytes(9, () => 20),
  );
  writeFile('N59E015.hgt.gz', gzipSync(createHgtBytes(3, () => 10)));
  expect((await buildArea()).getElevationM(CENTER)).toBe(20);
});

test('terrain abroad is kept only within sight of Sweden', async () => {
  writeFile(
    'N59E010.hgt',
    createHgtBytes(3, () => 50),
  );
  const nearBorder = { lat: 59.05, lon: 10.9 };
  const nearOslo = { lat: 59.95, lon: 10.2 };
  expect((await buildArea(nearBorder)).getElevationM(nearBorder)).toBe(50);
  expect((await buildArea(nearOslo)).getElevationM(nearOslo)).toBeNull();
});

test('other files in the directory are ignored', async () => {
  writeFile(
    'N59E015.hgt',
    createHgtBytes(3, () => 10),
  );
  writeFile('_Readme.txt', 'Licence');
  writeFile('._N59E015.hgt', 'macOS metadata');
  expect((await buildArea()).getElevationM(CENTER)).toBe(10);
});

test('no directory gives a model without tiles', async () => {
  const model = createTerrainModel(createMemoryReader(await buildTerrainModel(null)));
  expect((await model.loadArea(CENTER, 0)).getElevationM(CENTER)).toBeNull();
});

test.each([
  ['N59E015.hgt', Buffer.alloc(20), /N59E015\.hgt: 20 bytes is not a square grid/],
  ['N59E015.hgt', Buffer.alloc(0), /N59E015\.hgt: 0 bytes/],
  ['N59E015.hgt.gz', Buffer.from('<html>'), /N59E015\.hgt\.gz: cannot be read/],
  ['N59E015.hgt', createHgtBytes(3, () => 100).swap16(), /N59E015\.hgt: sample 0 .* big-endian/],
  [
    'sweden.hgt',
    createHgtBytes(3, () => 1),
    /sweden\.hgt: the name must state the south-west corner/,
  ],
  ['N59E015.zip', Buffer.alloc(8), /no \.hgt or \.hgt\.gz files/],
  ['N47E008.hgt', createHgtBytes(3, () => 1), /no file has elevations in or near Sweden/],
])('bad input %# (%s) gets an error that names the cause', async (name, bytes, message) => {
  writeFile(name, bytes);
  await expect(buildTerrainModel(directory)).rejects.toThrow(message);
});

test('a missing directory gets an error that names it', async () => {
  await expect(buildTerrainModel(join(directory, 'absent'))).rejects.toThrow(/absent: cannot list/);
});
