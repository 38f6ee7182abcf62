import { getColumnCaution, getValueRole } from './column-headers';

it.each([
  ['Navets höjd över mark', 'hubHeight'],
  ['Nav över marknivå', 'hubHeight'],
  ['height:hub', 'hubHeight'],
  ['Höjd ovan marknivå (m)', 'totalHeight'],
  ['Totalhöjd (navhöjd + rotorradie)', 'totalHeight'],
  ['Marknivå', 'groundElevation'],
])('reads %j as %s', (header, role) => {
  expect(getValueRole(header)).toBe(role);
});

describe('column cautions', () => {
  const mapping = { north: 0, east: 1, totalHeight: 2 };

  it.each([
    ['N', 'repeatedAxis'],
    ['Totalhöjd ändring', 'repeatedValue'],
    ['Totalhöjd (möh)', 'aboveSeaLevel'],
    ['Höjd', 'unspecifiedHeight'],
    ['Latitud', null],
    ['Kommun', null],
  ])('gives the unused column %j the caution %s', (header, caution) => {
    expect(getColumnCaution(['N', 'E', 'Totalhöjd', header], mapping, 3)).toBe(caution);
  });

  it('drops the caution about an unspecified height once the user assigns the column', () => {
    expect(getColumnCaution(['N', 'E', 'Höjd'], mapping, 2)).toBeNull();
  });
});
