import { getValueRole } from './column-headers';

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
