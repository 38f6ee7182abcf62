import fc from 'fast-check';

import { readTextLayout, readTextTurbines } from '../../../test/support/layout-files';
import { assignColumnRole } from './layout';
import { LayoutError } from './layout-error';
import { readLayoutText } from './read-layout';
import { readTurbines } from './read-turbines';

function readOneTurbine(headers, cells) {
  return readTextLayout(`N;E;${headers}`, `6610529;505172;${cells}`).alternatives[0].turbines[0];
}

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
    'Totalhöjd ö.h.',
    'Totalhöjd ovan havet',
    'Totalhöjd inkl. markhöjd',
    'Totalhöjd (mÃ¶h)',
    'Tip height above sea',
    'Lower tip height',
    'Ground clearance',
    'Frigång, höjd över mark',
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
    expect(
      readTextTurbines('N;E;Totalhöjd', 'm;m;möh', '6610529;505172;290')[0].dimensionsSource,
    ).toBe('default');
  });

  it('applies a merged sea-level cell to every column below it', () => {
    const [turbine] = readTextTurbines(
      'N;E;Höjd över havet;;Höjd över mark',
      ';;Mark;Totalhöjd;Totalhöjd',
      '6610529;505172;150;400;250',
    );
    expect(turbine).toMatchObject({ groundElevationM: 150, hubHeightM: 161.3 });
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
    const layout = readTextLayout(
      'Titel',
      'Verk;N;E;Nav;Rotor;Markhöjd',
      'V1;6610529;505172;166;162;',
      '',
      line,
    );
    expect(layout.rejectedRows).toMatchObject([{ rowNumber: 5, cause }]);
  });

  it('rejects a grid that the header names as another system', () => {
    const { rejectedRows } = readTextLayout('N (UTM 34);E (UTM 34)', '6610529;505172');
    expect(rejectedRows).toMatchObject([{ cause: 'coordinates.otherSystem' }]);
  });

  it('never pairs an RT 90 northing with a SWEREF easting', () => {
    expect(readTextTurbines('Öst;Y;X', '505172;1459750;6612757')).toEqual([]);
  });

  it('rejects a space-separated row that lacks a value', () => {
    const layout = readTextLayout(
      'N E Nav Rotor',
      '6610529 505172 166 162',
      '6608997 505919 175',
      '6608860 506553 179 175',
    );
    expect(layout.rejectedRows).toMatchObject([{ rowNumber: 3, cause: 'files.causes.cellCount' }]);
  });
});

it('groups rows by the alternative column, also where merged cells left it empty', () => {
  const { alternatives } = readTextLayout(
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

describe('a second header', () => {
  const firstTable = ['N;E;Navhöjd;Rotordiameter', '6610529;505172;166;162'];

  it('with other columns rejects the rows below it', () => {
    const layout = readTextLayout(
      ...firstTable,
      'N;E;Rotordiameter;Navhöjd',
      '6608997;505919;175;179',
    );
    expect(layout.rejectedRows).toMatchObject([
      { rowNumber: 3, cause: 'files.causes.otherTable' },
      { rowNumber: 4, cause: 'files.causes.otherTable' },
    ]);
  });

  it('with the same columns keeps the rows below it', () => {
    const layout = readTextLayout(...firstTable, firstTable[0], '6608997;505919;179;175');
    expect(layout.alternatives[0].turbines).toHaveLength(2);
  });
});
