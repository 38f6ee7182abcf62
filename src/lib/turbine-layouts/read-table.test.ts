import fc from 'fast-check';

import { getInitialLayout } from '../../../test/support/layout-files';
import { assignColumnRole } from './layout';
import { LayoutError } from './layout-error';
import { readLayoutText } from './read-layout';
import { readTurbines } from './read-turbines';

const POSITIONS = [
  { lat: expect.closeTo(59.632866, 4), lon: expect.closeTo(15.091711, 4) },
  { lat: expect.closeTo(59.619099, 4), lon: expect.closeTo(15.104914, 4) },
];
const TURBINES = [
  { ...POSITIONS[0], hubHeightM: 166.5, rotorDiameterM: 162, dimensionsSource: 'entered' },
  { ...POSITIONS[1], hubHeightM: 179, rotorDiameterM: 175, dimensionsSource: 'entered' },
];

function readLayout(...lines) {
  return getInitialLayout(readLayoutText(lines.join('\n')));
}

function readValues(...lines) {
  return readLayout(...lines).alternatives.flatMap(({ turbines }) =>
    turbines.map(({ values }) => values),
  );
}

function readOneTurbine(headers, cells) {
  return readLayout(`N;E;${headers}`, `6610529;505172;${cells}`).alternatives[0].turbines[0];
}

describe('the same two turbines', () => {
  it.each([
    [
      'any order and case',
      'ROTOR;öst;NAVHÖJD;nord\n162;505172;166,5;6610529\n175;505919;179;6608997',
    ],
    [
      'unpadded title rows',
      'Tallåsen, layout B\n\nLat;Long;Nav;Rotor\n59,632866;15,091711;166,5;162\n59,619099;15,104914;179;175',
    ],
    [
      'quoted decimal commas',
      'lat,lon,hub,rotor\r"59,632866","15,091711","166,5",162\r"59,619099","15,104914",179,175',
    ],
    [
      'X as north',
      'X\tY\tHub height [m]\tRotor diameter [m]\n6610529\t505172\t166.5\t162\n6608997\t505919\t179\t175',
    ],
    [
      'X as east',
      'x,y,hubHeightM,rotorDiameterM\n15.091711,59.632866,166.5,162\n15.104914,59.619099,179,175',
    ],
    [
      'units in the cells',
      'N;Ö;Navhöjd;Rotor\n6 610 529;505 172;166,5 m;162m\n6 608 997;505 919;179 m;175 m',
    ],
    [
      'a row of units',
      'Verk;N;E;Navhöjd;Rotor\n-;-;-;(m);(m)\n1;6610529;505172;166,5;162\n2;6608997;505919;179;175',
    ],
    [
      'exact scientific notation',
      'N;E;Nav;Rotor\n6.610529E+06;5.05172E+05;166,5;162\n6608997;505919;179;175',
    ],
    [
      'degrees, minutes and seconds',
      'Lat;Lon;Nav;Rotor\n59°37\'58.32"N;15°5\'30.16"E;166,5;162\n59°37\'8.76"N;15°6\'17.69"E;179;175',
    ],
    [
      'one column of well-known text',
      'WKT,hub,rotor\n"POINT (505172 6610529)",166.5,162\n"POINT (505919 6608997)",179,175',
    ],
    [
      'a table copied from a PDF',
      'Verk Nord Öst Navhöjd (m) Rotordiameter (m)\n1 6 610 529 505 172 166,5 162\n2 6 608 997 505 919 179 175',
    ],
    [
      'RT 90 first, named X and Y',
      'X;Öst;Y;Nord;Nav;Rotor\n6612757;505172;1459750;6610529;166,5;162\n6611215;505919;1460479;6608997;179;175',
    ],
    [
      'RT 90 first, under the same names',
      'Y;X;Y;X;Nav;Rotor\n1459750;6612757;505172;6610529;166,5;162\n1460479;6611215;505919;6608997;179;175',
    ],
    [
      'RT 90 named in the header',
      'N_RT90;N;E;E_RT90;Nav;Rotor\n6612757;6610529;505172;1459750;166,5;162\n6611215;6608997;505919;1460479;179;175',
    ],
    [
      'system names above the axes',
      'RT 90;;SWEREF 99 TM;;;\nN;E;N;E;Nav;Rotor\n6612757;1459750;6610529;505172;166,5;162\n6611215;1460479;6608997;505919;179;175',
    ],
    [
      'rounded degrees beside the grid',
      'Lat;Lon;N;E;Nav;Rotor\n59,63;15,09;6610529;505172;166,5;162\n59,62;15,10;6608997;505919;179;175',
    ],
    [
      'an id that resembles an easting',
      'Objekt;N;E;Nav;Rotor\n400001;6610529;505172;166,5;162\n400002;6608997;505919;179;175',
    ],
  ])('are read from %s', (_kind, text) => {
    expect(readValues(text)).toMatchObject(TURBINES);
    expect(readLayout(text).rejectedRows).toEqual([]);
  });

  it.each([
    '59.632866, 15.091711\n59.619099, 15.104914',
    '59,632866;15,091711\n59,619099;15,104914',
    'N 6610529 E 505172\nN 6608997 E 505919',
    'Layout B\nV1\t505172\t6610529\nV2\t505919\t6608997',
  ])('are located without a header in %j', (text) => {
    expect(readValues(text)).toMatchObject(POSITIONS);
  });
});

describe('dimensions', () => {
  it('derives both from a total height', () => {
    expect(readOneTurbine('Totalhöjd (m)', '250')).toMatchObject({
      values: { hubHeightM: 161.3, rotorDiameterM: 177.4, dimensionsSource: 'derived' },
      assumedFields: ['hubHeightM', 'rotorDiameterM'],
    });
  });

  it('flags only the hub height when the rotor and the total are stated', () => {
    expect(readOneTurbine('Totalhöjd;Rotor', '250;162').assumedFields).toEqual(['hubHeightM']);
  });

  it.each([
    'Totalhöjd (möh)',
    'Totalhöjd m.ö.h.',
    'Totalhöjd över havet',
    'Tip height (m a.s.l.)',
    'tip_height_amsl',
    'Navhöjd RH2000',
    'Hub height (ft)',
    'Höjd',
    'Elevation',
    'Z',
  ])('does not take %j as a size', (header) => {
    expect(readOneTurbine(header, '290').values).toMatchObject({
      dimensionsSource: 'default',
      groundElevationM: null,
    });
  });

  it('sees a sea-level unit in the row below the name', () => {
    expect(readValues('N;E;Totalhöjd', 'm;m;möh', '6610529;505172;290')[0].dimensionsSource).toBe(
      'default',
    );
  });

  it('reads the ground elevation above sea level', () => {
    expect(readOneTurbine('Markhöjd (möh)', '188,9').values.groundElevationM).toBe(188.9);
  });

  it('keeps hub and rotor against a contradicting total, and flags it', () => {
    expect(readOneTurbine('Nav;Rotor;Totalhöjd', '169;162;290')).toMatchObject({
      values: { hubHeightM: 169, rotorDiameterM: 162 },
      hasTotalMismatch: true,
    });
  });
});

describe('rejected rows', () => {
  it.each([
    ['V2;6608997;;179;175;', 'coordinates.empty'],
    ['V2;6611215;1460479;179;175;', 'coordinates.rt90'],
    ['V2;6,61E+06;505919;179;175;', 'coordinates.malformedValue'],
    ['V2;6608997;505919;12abc;175;', 'files.causes.notNumber'],
    ['V2;6608997;505919;20;175;', 'editor.hubHeightRange'],
    ['V2;6608997;505919;-179;;', 'editor.hubHeightRange'],
    ['V2;6608997;505919;80;175;', 'editor.rotorExceedsHub'],
    ['V2;6608997;505919;179;175;1.050', 'files.causes.ambiguousNumber'],
    ['V2;6608997;505919;179;5;175;90', 'files.causes.cellCount'],
    ['Medel;6608997;505919;179;175;', 'files.causes.summaryRow'],
  ])('reports %j as %s under its spreadsheet number', (line, cause) => {
    const layout = readLayout(
      'Titel',
      'Verk;N;E;Nav;Rotor;Markhöjd',
      'V1;6610529;505172;166;162;',
      '',
      line,
    );
    expect(layout.rejectedRows).toMatchObject([{ rowNumber: 5, cause }]);
  });

  it('rejects a grid that the header names as another system', () => {
    const { rejectedRows } = readLayout('N (UTM 34);E (UTM 34)', '6610529;505172');
    expect(rejectedRows).toMatchObject([{ cause: 'coordinates.otherSystem' }]);
  });

  it('never pairs an RT 90 northing with a SWEREF easting', () => {
    expect(readValues('Öst;Y;X', '505172;1459750;6612757')).toEqual([]);
  });

  it('rejects a space-separated row that lacks a value', () => {
    const layout = readLayout(
      'N E Nav Rotor',
      '6610529 505172 166 162',
      '6608997 505919 175',
      '6608860 506553 179 175',
    );
    expect(layout.rejectedRows).toMatchObject([{ rowNumber: 3, cause: 'files.causes.cellCount' }]);
  });
});

it('groups rows by the alternative column, also where merged cells left it empty', () => {
  const { alternatives } = readLayout(
    'Alternativ;N;E',
    'A;6610529;505172',
    ';6608997;505919',
    'B;6608860;506553',
  );
  expect(alternatives.map(({ name, turbines }) => [name, turbines.length])).toEqual([
    ['A', 2],
    ['B', 1],
  ]);
});

it('reads a column in the role that the user assigns', () => {
  const [table] = readLayoutText('N;E;Höjd\n6610529;505172;250').tables;
  const layout = readTurbines(table, assignColumnRole(table.detectedMapping, 2, 'totalHeight'));
  expect(layout.alternatives[0].turbines[0].values.hubHeightM).toBe(161.3);
});

it('accounts for every row of a random table, with finite values only', () => {
  const header = fc.constantFrom(
    'N',
    'E',
    'X',
    'Y',
    'lat',
    'lon',
    'Navhöjd',
    'Rotor',
    'Totalhöjd',
    'Markhöjd',
    'Alternativ',
    '',
  );
  const cell = fc.oneof(
    fc.constantFrom(
      '6610529',
      '505172',
      '59,6328',
      '15.0917',
      '169',
      '162',
      '250',
      '',
      '0',
      '"',
      'NaN',
      '1e999',
      '9'.repeat(400),
    ),
    fc.double().map(String),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const cells = fc.array(cell, { maxLength: 5 });
  const row = fc.oneof(
    cells,
    cells.map((values) => ['6610529', '505172', ...values]),
  );
  const tableText = fc
    .tuple(fc.array(header, { maxLength: 7 }), fc.array(row), fc.constantFrom(';', ',', '\t', ' '))
    .map(([headers, rows, delimiter]) =>
      [headers, ...rows].map((cells) => cells.join(delimiter)).join('\n'),
    );

  let turbineCount = 0;
  fc.assert(
    fc.property(tableText, (text) => {
      let source;
      try {
        source = readLayoutText(text);
      } catch (error) {
        return expect(error).toBeInstanceOf(LayoutError);
      }
      const [table] = source.tables;
      const layout = readTurbines(table, { north: 0, east: 1, ...table.detectedMapping });
      const turbines = layout.alternatives.flatMap((alternative) => alternative.turbines);
      turbineCount += turbines.length;
      expect(turbines.length + layout.rejectedRows.length).toBe(table.rows.length);
      for (const { values } of turbines) {
        const numbers = [
          values.lat,
          values.lon,
          values.hubHeightM,
          values.rotorDiameterM,
          values.groundElevationM ?? 0,
        ];
        expect(numbers.every(Number.isFinite)).toBe(true);
      }
    }),
    { seed: 3006, numRuns: 600 },
  );
  expect(turbineCount).toBeGreaterThan(50);
});
