import workerThreads from 'node:worker_threads';

import fc from 'fast-check';
import { strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';

import { createLayoutTable } from '../../../dev/fixture/layout-texts';
import {
  createPickedFile,
  createWorkbook,
  getInitialLayout,
} from '../../../test/support/layout-files';
import { BYTES_PER_MEGABYTE, LayoutError } from './layout-error';
import { readLayoutFile } from './read-layout';

const TABLE = 'Alternativ;Öst;Nord;Navhöjd\r\nÅsen;505172;6610529;169';
const SHEET_ROWS = [['Layout B'], [], ['N', 'E', 'Navhöjd'], [6610529, 505172, 166.50000000000003]];

function readSource(content) {
  return readLayoutFile(createPickedFile('layout', content));
}

async function readLayout(content) {
  return getInitialLayout(await readSource(content));
}

function createGeoJson(features, members = {}) {
  return JSON.stringify({ type: 'FeatureCollection', ...members, features });
}

function createFeature(coordinates, properties = {}, type = 'Point') {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

describe('encodings', () => {
  it.each([
    ['UTF-8', Buffer.from(TABLE, 'utf8')],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TABLE}`, 'utf8')],
    ['Windows-1252', Buffer.from(TABLE, 'latin1')],
    ['UTF-16LE', Buffer.from(`\ufeff${TABLE}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TABLE}`, 'utf16le').swap16()],
  ])('decodes %s', async (_encoding, bytes) => {
    const { alternatives } = await readLayout(new Uint8Array(bytes));
    expect(alternatives).toMatchObject([
      { name: 'Åsen', turbines: [{ values: { hubHeightM: 169 } }] },
    ]);
  });
});

describe('workbooks', () => {
  it('numbers the rows as Excel does, and drops floating-point noise', async () => {
    const { alternatives } = await readLayout(createWorkbook({ Layout: SHEET_ROWS }));
    expect(alternatives[0].turbines).toMatchObject([
      { rowNumber: 4, values: { hubHeightM: 166.5 } },
    ]);
  });

  it('offers every sheet that has positions', async () => {
    const { tables } = await readSource(
      createWorkbook({
        Info: [
          ['Bolag', 'År'],
          ['Vind AB', 2027],
        ],
        A: SHEET_ROWS,
        B: SHEET_ROWS,
      }),
    );
    expect(tables.map(({ sheetName }) => sheetName)).toEqual(['A', 'B']);
  });

  it('ignores the sheets of an embedded workbook in a streamed archive', async () => {
    const entries = {
      ...unzipSync(createWorkbook({ Layout: SHEET_ROWS })),
      'xl/embeddings/other.xlsx': createWorkbook({
        Other: [
          ['N', 'E'],
          [6608997, 505919],
        ],
      }),
    };
    const chunks = [];
    const archive = new Zip((_error, chunk) => chunks.push(chunk));
    for (const [name, content] of Object.entries(entries)) {
      const entry = new ZipPassThrough(name);
      archive.add(entry);
      entry.push(content, true);
    }
    archive.end();

    const { tables } = await readSource(new Uint8Array(Buffer.concat(chunks)));

    expect(tables.map(({ sheetName }) => sheetName)).toEqual(['Layout']);
  });

  it('reads a sheet of a megabyte without a worker, which Hermes lacks', async () => {
    const workerSpy = jest.spyOn(workerThreads, 'Worker');
    await jest.isolateModulesAsync(async () => {
      const reader = jest.requireActual('./read-layout');
      const workbook = createWorkbook({ Layout: SHEET_ROWS, Notes: [['note '.repeat(200_000)]] });
      await reader.readLayoutFile(createPickedFile('layout.xlsx', workbook));
    });
    expect(workerSpy).not.toHaveBeenCalled();
  });
});

describe('GeoJSON', () => {
  it('takes the geometry before coordinates among the properties', async () => {
    const { alternatives } = await readLayout(
      createGeoJson([createFeature([15.5, 59.5, 120], { N: 6610529, E: 505172 })]),
    );
    expect(alternatives[0].turbines[0].values).toMatchObject({ lat: 59.5, lon: 15.5 });
  });

  it('reads each point of a MultiPoint', async () => {
    const feature = createFeature(
      [
        [505172, 6610529],
        [505919, 6608997],
      ],
      {},
      'MultiPoint',
    );
    expect((await readLayout(createGeoJson([feature]))).alternatives[0].turbines).toHaveLength(2);
  });

  it('rejects a feature that is not a point by its number', async () => {
    const features = [createFeature([15.5, 59.5]), createFeature([[[15, 59]]], {}, 'Polygon')];
    const { rejectedRows } = await readLayout(createGeoJson(features));
    expect(rejectedRows).toMatchObject([{ rowNumber: 2, cause: 'files.causes.notPoint' }]);
  });
});

describe('refusals', () => {
  const rt90Crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3021' } };

  it.each([
    ['empty', ' \r\n'],
    ['noTable', 'Verk;N;E'],
    ['tooManyRows', createLayoutTable(2001)],
    ['tooManyRows', createWorkbook({ Layout: SHEET_ROWS, Wind: new Array(2001).fill([7.5]) })],
    ['tooManyColumns', `${'a;'.repeat(201)}\n${'1;'.repeat(201)}`],
    ['unclosedQuote', 'Verk;N;E\n"V1;6610529;505172\nV2;6608997;505919'],
    ['unsupportedFormat', '%PDF-1.7'],
    ['unsupportedFormat', '<?xml version="1.0"?><kml/>'],
    ['unsupportedFormat', zipSync({ 'doc.kml': strToU8('<kml/>') })],
    ['unsupportedFormat', 'PROJCS["SWEREF99_TM",GEOGCS["GCS_SWEREF99",6378137.0]]'],
    ['legacyWorkbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
    ['damagedWorkbook', createWorkbook({ Layout: SHEET_ROWS }).slice(0, 300)],
    ['invalidJson', '{"type": "FeatureCollection", "features": ['],
    ['invalidJson', `// layout\n${createGeoJson([createFeature([15.091711, 59.632866])])}`],
    ['notGeoJson', '{"turbines": []}'],
    ['unsupportedCrs', createGeoJson([createFeature([1459750, 6612757])], { crs: rt90Crs })],
    ['newerVersion', createGeoJson([], { vindsikt: { version: 2 } })],
    ['damagedProject', createGeoJson([], { vindsikt: { version: 1 } })],
  ])('names the cause %s (case %#)', async (code, content) => {
    await expect(readSource(content)).rejects.toMatchObject({ code });
  });

  it('refuses a file over 5 MB without reading it', async () => {
    const file = { name: 'large.csv', sizeBytes: 5 * BYTES_PER_MEGABYTE + 1, readBytes: jest.fn() };
    await expect(readLayoutFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a workbook that unpacks to over 50 MB', async () => {
    const workbook = createWorkbook(
      { Layout: SHEET_ROWS },
      { 'xl/padding.xml': new Uint8Array(50 * BYTES_PER_MEGABYTE) },
    );
    await expect(readSource(workbook)).rejects.toMatchObject({ code: 'unpackedTooLarge' });
  });

  it.each([
    ['xlsx', createWorkbook({ Layout: SHEET_ROWS })],
    ['GeoJSON', strToU8(createGeoJson([createFeature([15.5, 59.5], { hub: 169 })]))],
    ['CSV', strToU8(TABLE)],
  ])('reads or refuses %s with random bytes changed', async (_format, original) => {
    const changes = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(changes, async (byteChanges) => {
        const bytes = original.slice();
        for (const [index, value] of byteChanges) bytes[index] = value;
        const result = await readLayout(bytes).catch((error) => error);
        return result instanceof LayoutError || Array.isArray(result.alternatives);
      }),
      { seed: 3006, numRuns: 500 },
    );
  });
});
