import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { validateSnapshot } from '~/lib/public-data/validate-snapshot';

import { createFixtureSnapshot } from '../../dev/fixture/projects';
import {
  convertRecordsToRows,
  createFixtureRecords,
  writeWorkbook,
} from '../../dev/fixture/registry-workbook';
import { buildBundledData } from './build-bundled-data';

const RECORDS = createFixtureRecords();
const [HEADER, ...ROWS] = convertRecordsToRows(RECORDS.slice(0, 15));

let directory;
let options;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'vindsikt-data-'));
  options = {
    registryFile: path.join(directory, 'registry.xlsx'),
    terrainDirectory: null,
    outputDirectory: path.join(directory, 'output'),
  };
});
afterEach(() => rmSync(directory, { recursive: true }));

async function buildSheets(rowsBySheetName, overrides = {}) {
  await writeWorkbook(options.registryFile, rowsBySheetName);
  return buildBundledData({ ...options, ...overrides });
}

function readOutput() {
  const { outputDirectory } = options;
  const readEntry = (name) => [name, readFileSync(path.join(outputDirectory, name), 'utf8')];
  return Object.fromEntries(readdirSync(outputDirectory).map(readEntry));
}

function readSnapshot() {
  return JSON.parse(readOutput()['public-snapshot.json']);
}

test('the sample registry gives the fixture projects, all valid for the app', async () => {
  const summarize = ({ externalId, name, turbines }) => [externalId, name, turbines.length];

  await buildSheets({ Verk: convertRecordsToRows(RECORDS) });

  const { projects } = await validateSnapshot(readSnapshot());
  expect(projects.map(summarize)).toEqual(createFixtureSnapshot().projects.map(summarize));
});

test('the header file is the snapshot without its projects', async () => {
  await buildSheets({ Verk: [HEADER, ...ROWS] });

  const header = JSON.parse(readOutput()['snapshot-header.json']);
  expect(header).toEqual({ ...readSnapshot(), projects: undefined });
});

test('the report counts what was kept and left out', async () => {
  const records = [RECORDS[0], { ...RECORDS[1], Status: 'Nedmonterat' }];

  const report = await buildSheets({ Verk: convertRecordsToRows(records) });

  expect(report).toMatch(/Kept 1 projects, 1 turbines[^]*Left out[^]*1 Nedmonterat/);
});

test('operator names are not in the output', async () => {
  await buildSheets({ Verk: [HEADER, ...ROWS] });

  expect(JSON.stringify(readOutput())).not.toContain(RECORDS[0].Verksamhetsutövare);
});

test.each([
  ['title rows and empty rows', { Verk: [['Export'], [], HEADER, [], ...ROWS] }],
  ['reversed columns', { Verk: [HEADER, ...ROWS].map((row) => [...row].reverse()) }],
  [
    'other title spellings',
    { Verk: [HEADER.map((title) => title.replace('(m)', '').toUpperCase()), ...ROWS] },
  ],
  ['an unrelated sheet', { Områden: [['Områdes-ID'], ['A-1']], Verk: [HEADER, ...ROWS] }],
  ['two turbine sheets', { Land: [HEADER, ...ROWS.slice(0, 5)], Hav: [HEADER, ...ROWS.slice(5)] }],
])('a workbook with %s gives the same output', async (_, sheets) => {
  await buildSheets({ Verk: [HEADER, ...ROWS] });
  const expectedOutput = readOutput();

  await buildSheets(sheets);

  expect(readOutput()).toEqual(expectedOutput);
});

test('terrain fills in missing ground elevations only', async () => {
  const terrainDirectory = path.join(directory, 'terrain');
  mkdirSync(terrainDirectory);
  const flatTileAt123M = Buffer.from([0, 123, 0, 123, 0, 123, 0, 123]);
  writeFileSync(path.join(terrainDirectory, 'N59E014.hgt'), flatTileAt123M);
  const records = [{ ...RECORDS[0], 'Markhöjd (m)': 150 }, RECORDS[1]];

  await buildSheets({ Verk: convertRecordsToRows(records) }, { terrainDirectory });

  expect(readSnapshot().projects[0].turbines).toMatchObject([
    { groundElevationM: 150 },
    { groundElevationM: 123 },
  ]);
});

test.each([
  [
    'Sheet "Hav" lacks the required columns "Kommun", "Senast sparad"',
    { Land: [HEADER, ...ROWS], Hav: [HEADER.slice(0, -2)] },
  ],
  ['No sheet has the turbine columns', { Blad1: [['Namn'], ['Tallåsen']] }],
  ['Sheet "Verk" has more than one column "Status"', { Verk: [[...HEADER, 'Status'], ...ROWS] }],
  ['None of the 0 rows', { Verk: [HEADER] }],
  [
    'Sheet "Verk", row 5, column "N-Koordinat"',
    { Verk: [[], ['Export'], HEADER, [], ROWS[0].with(HEADER.indexOf('N-Koordinat'), 'norr')] },
  ],
])('the failure %p leaves the previous output', async (expectedMessage, sheets) => {
  await buildSheets({ Verk: [HEADER, ...ROWS] });
  const previousOutput = readOutput();

  await expect(buildSheets(sheets)).rejects.toThrow(expectedMessage);

  expect(readOutput()).toEqual(previousOutput);
});

test('a terrain failure leaves the previous output', async () => {
  await buildSheets({ Verk: [HEADER, ...ROWS] });
  const previousOutput = readOutput();

  const build = buildSheets({ Verk: [HEADER, ROWS[0]] }, { terrainDirectory: directory });

  await expect(build).rejects.toThrow('.hgt');
  expect(readOutput()).toEqual(previousOutput);
});

test('a file that is not a workbook is named in the error', async () => {
  writeFileSync(options.registryFile, '<html>Log in</html>');

  await expect(buildBundledData(options)).rejects.toThrow('registry.xlsx is not a readable');
});
