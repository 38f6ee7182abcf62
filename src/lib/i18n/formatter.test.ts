import { createI18n } from './create-i18n';
import { compareNames, createFormatter } from './formatter';

const getFormatter = (language, distanceUnit = 'km') =>
  createFormatter(language, distanceUnit, createI18n(language).t);

test.each([
  ['en', 'km', 650, '650 m'],
  ['en', 'km', 999.6, '1.0 km'],
  ['en', 'km', 2000, '2.0 km'],
  ['en', 'km', 412_300, '412 km'],
  ['en', 'm', 2000, '2,000 m'],
  ['sv', 'km', 2000, '2,0 km'],
  ['sv', 'm', 2000, '2\u00a0000 m'],
  ['en', 'km', null, '—'],
])('in %s with unit %s, a distance of %s m reads %s', (language, unit, distanceM, expected) => {
  expect(getFormatter(language, unit).formatDistance(distanceM)).toBe(expected);
});

test.each([
  ['en', 38, 'NE 38°'],
  ['en', 359.7, 'N 0°'],
  ['sv', 225, 'SV 225°'],
])('in %s, a bearing of %d reads %s', (language, bearingDeg, expected) => {
  expect(getFormatter(language).formatBearing(bearingDeg)).toBe(expected);
});

test.each([
  ['en', '20 Nov 2026'],
  ['sv', '20 nov. 2026'],
])('in %s, a date reads %s', (language, expected) => {
  expect(getFormatter(language).formatDate('2026-11-20')).toBe(expected);
});

test('a negative height that rounds to zero has no sign', () => {
  expect(getFormatter('en').formatHeight(-0.01)).toBe('0 m');
});

test('names sort in Swedish order', () => {
  expect(['Ö', 'Ä', 'Z', 'Å', 'a'].sort(compareNames)).toEqual(['a', 'Z', 'Å', 'Ä', 'Ö']);
});
