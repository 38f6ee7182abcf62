import { readTextLayout, readTextTurbines } from '../../../test/support/layout-files';

const POSITIONS = [
  { lat: expect.closeTo(59.632866, 4), lon: expect.closeTo(15.091711, 4) },
  { lat: expect.closeTo(59.619099, 4), lon: expect.closeTo(15.104914, 4) },
];
const TURBINES = [
  { ...POSITIONS[0], hubHeightM: 166.5, rotorDiameterM: 162, dimensionsSource: 'entered' },
  { ...POSITIONS[1], hubHeightM: 179, rotorDiameterM: 175, dimensionsSource: 'entered' },
];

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
      'well-known text of multi-points',
      'WKT,hub,rotor\n"MULTIPOINT ((505172 6610529))",166.5,162\n"MULTIPOINT ((505919 6608997))",179,175',
    ],
    [
      'a PDF table with east first',
      'Verk nr Öst Nord Navhöjd Rotor\n6 505172 6610529 166,5 162\n7 505919 6608997 179 175',
    ],
    [
      'a PDF table with east first and grouped digits',
      'Verk Öst Nord Navhöjd Rotor\n6 505 172 6 610 529 166,5 162\n7 505 919 6 608 997 179 175',
    ],
    [
      'a PDF table with spaced degrees, minutes and seconds',
      'Lat Lon Nav Rotor\n59° 37\' 58.32" N 15° 5\' 30.16" E 166,5 162\n59° 37\' 8.76" N 15° 6\' 17.69" E 179 175',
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
    expect(readTextTurbines(text)).toMatchObject(TURBINES);
    expect(readTextLayout(text).rejectedRows).toEqual([]);
  });

  it.each([
    '59.632866, 15.091711\n59.619099, 15.104914',
    '59,632866;15,091711\n59,619099;15,104914',
    'N 6610529 E 505172\nN 6608997 E 505919',
    'Layout B\nV1\t505172\t6610529\nV2\t505919\t6608997',
  ])('are located without a header in %j', (text) => {
    expect(readTextTurbines(text)).toMatchObject(POSITIONS);
  });
});

describe('a PDF row whose heights resemble an easting', () => {
  const line = '505 172 6 610 529 290 175';

  it('is split in the order that the header gives', () => {
    expect(readTextTurbines('Öst Nord Totalhöjd Rotor', line)).toMatchObject([POSITIONS[0]]);
  });

  it('is rejected when the header gives no order', () => {
    const { rejectedRows } = readTextLayout(
      'X Y Totalhöjd Rotor',
      '505 919 6 608 997 250 175',
      line,
    );
    expect(rejectedRows).toMatchObject([{ rowNumber: 3, cause: 'coordinates.ambiguous' }]);
  });
});

it('reads no heights from a PDF table whose units cannot be matched to the columns', () => {
  expect(readTextTurbines('Nord Öst Totalhöjd', '(möh)', '6610529 505172 400')).toMatchObject([
    { dimensionsSource: 'default' },
  ]);
});
