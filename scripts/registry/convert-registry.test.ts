import { convertRegistryRows } from './convert-registry';

// Lantmäteriet's control point at 63° N, 12° E.
const CELLS = {
  areaId: 'A-1',
  areaName: 'Tallåsen',
  status: 'Handläggs',
  northing: 6989134.048,
  easting: 348083.148,
  totalHeight: 200,
  municipality: 'Åre',
  lastSaved: new Date('2026-03-01'),
};
const UNPOSITIONED = { northing: 0, easting: 0 };

function convertRows(...overrideList) {
  return convertRegistryRows(
    overrideList.map((overrides, index) => ({
      location: `Sheet "Verk", row ${index + 2}`,
      cells: { ...CELLS, ...overrides },
    })),
  );
}

test('a row becomes a WGS 84 turbine with derived dimensions', () => {
  expect(convertRows({ groundElevation: 512.5 }).projects).toEqual([
    {
      externalId: 'A-1:planned',
      name: 'Tallåsen',
      status: 'planned',
      municipality: 'Åre',
      turbines: [
        {
          lat: 63,
          lon: 12,
          hubHeightM: 129,
          rotorDiameterM: 142,
          dimensionsSource: 'derived',
          groundElevationM: 512.5,
        },
      ],
    },
  ]);
});

test('a turbine without heights has no size fields', () => {
  expect(convertRows({ totalHeight: null }).projects[0].turbines).toEqual([{ lat: 63, lon: 12 }]);
});

test.each([
  ['Handläggs', 'planned'],
  ['Överklagat', 'planned'],
  [' BEVILJAT ', 'permitted'],
  ['Avslag', 'rejected'],
  ['Uppfört', 'built'],
  ['Uppgift saknas', 'unknown'],
  [null, 'unknown'],
])('status %p becomes %s', (status, expectedStatus) => {
  expect(convertRows({ status }).projects[0].status).toBe(expectedStatus);
});

test.each(['Inte aktuellt eller återkallat', 'Nedmonterat'])('status %s is left out', (status) => {
  const { projects, excludedStatuses } = convertRows({}, { status });

  expect(projects).toMatchObject([{ turbines: { length: 1 } }]);
  expect(excludedStatuses).toEqual([status]);
});

test('an area gives one project for each mapped status', () => {
  expect(convertRows({}, { status: 'Uppfört' }, { status: 'Överklagat' }).projects).toMatchObject([
    { externalId: 'A-1:planned', turbines: { length: 2 } },
    { externalId: 'A-1:built', turbines: { length: 1 } },
  ]);
});

test('one appealed turbine marks its project as appealed', () => {
  expect(convertRows({ status: 'Överklagat' }, {}).projects[0].isAppealed).toBe(true);
});

test('a nameless project is named after its municipality and area id', () => {
  expect(convertRows({ areaName: '  ' }).projects[0].name).toBe('Åre A-1');
});

test('a row at (0, 0) is counted, not drawn', () => {
  expect(convertRows({}, UNPOSITIONED).projects).toMatchObject([
    { unpositionedTurbineCount: 1, turbines: { length: 1 } },
  ]);
});

test('a project without any position is left out', () => {
  expect(convertRows({}, { ...UNPOSITIONED, areaId: 'A-2' })).toMatchObject({
    projects: [{ externalId: 'A-1:planned' }],
    unpositionedProjects: [{ externalId: 'A-2:planned' }],
  });
});

test('the source date is the newest date of any row', () => {
  const withdrawnRow = { status: 'Nedmonterat', lastSaved: '20260915' };

  expect(convertRows({}, withdrawnRow, { lastSaved: null }).sourceDate).toBe('2026-09-15');
});

test('numbers stored as Swedish text give the same project', () => {
  const textCells = { northing: '6 989 134,048', easting: '348083,148', totalHeight: ' 200 ' };

  expect(convertRows(textCells).projects).toEqual(convertRows({}).projects);
});

test.each([
  [{ hubHeight: 'hög' }, 'column "Navhöjd (m)": expected a number, found "hög"'],
  [{ totalHeight: -5 }, 'column "Totalhöjd (m)": expected a size'],
  [{ northing: CELLS.easting, easting: CELLS.northing }, 'column "N-Koordinat": expected a SWEREF'],
  [{ easting: null }, 'column "E-Koordinat": expected a SWEREF'],
  [{ areaId: null }, 'column "Områdes-ID": expected an area id'],
  [{ lastSaved: '01/02/2026' }, 'column "Senast sparad": expected a date'],
  [{ turbineId: 'T-1' }, 'column "Verk-ID": "T-1" is a duplicate'],
])('the error for %j names the sheet, row and column', (overrides, expectedMessage) => {
  expect(() => convertRows({ turbineId: 'T-1' }, overrides)).toThrow(
    `Sheet "Verk", row 3, ${expectedMessage}`,
  );
});
