import fc from 'fast-check';

import { getDistanceM } from '~/lib/geo/great-circle';

import { parseCoordinate, parseCoordinateFields, parseCoordinatePair } from './parse-coordinates';

const EXPECTED_POSITION = { lat: 59.85396, lon: 13.81062 };

describe('parseCoordinatePair', () => {
  it.each([
    '59.85396,13.81062',
    '59,85396 13,81062',
    '59,85396,13,81062',
    '59,85396, 13,81062',
    '59.85396\u00a013.81062',
    '\u200e59.85396 / 13.81062.',
    '59.85396\r\n13.81062',
    '(59.85396, 13.81062)',
    '[59.85396; 13.81062]',
    '+59.85396 +13.81062',
    '"59.85396", "13.81062"',
    '{"lng": 13.81062, "lat": 59.85396}',
    'Lat/Lon: 59.85396, 13.81062',
    'WGS84 decimal (lat, lon) 59.85396, 13.81062',
    'WGS84 DD (LAT, LONG) 59.85396, 13.81062',
    'GPS: 59.85396, 13.81062',
    'geo:59.85396,13.81062',
    '59.85396°, 13.81062°',
    '59.85396N13.81062E',
    'N59.85396E13.81062',
    '59,85396° N, 13,81062° Ö',
    '59,85396°n 13,81062°O',
    '59,85396 N 13,81062 O\u0308',
    '13.81062 E, 59.85396 N',
    'Ö 13,81062 N 59,85396',
    'lat: 59.85396, lon: 13.81062',
    'lng=13.81062 lat=59.85396',
    'Lat. N 59.85396 Long. E 13.81062',
    'Latitud\t59,85396\nLongitud\t13,81062',
    'WGS 84: 59.85396, 13.81062',
    'X: 13.81062 Y: 59.85396',
    'X: 59.85396 Y: 13.81062',
    'POINT (13.81062 59.85396)',
    '59°51′14.26″N 13°48′38.23″E',
    '59º 51’ 14,26” N, 13º 48’ 38,23” Ö',
    "59°51'14.26''N 13°48'38.23''E",
    'N 59° 51\' 14,26", E 13° 48\' 38,23"',
    '59°51\'14.26" 13°48\'38.23"',
    '59 51 14.26 13 48 38.23',
    '59:51:14.26N 13:48:38.23E',
    "59°51.2376'N 13°48.6372'E",
    'N 59° 51,2376 E 013° 48,6372',
    'N59 51.2376 E13 48.6372',
    '6635745,433369',
    '433369; 6635745',
    '6635745,4 433369,2',
    '6 635 745 433 369',
    '433\u202f369, 6\u202f635\u202f745',
    '6,635,745 433,369',
    '6.635.745; 433.369',
    'E: 433369 m, N: 6635745 m',
    '6635745N 433369E',
    'X 6635745 Y 433369',
    'x=433369, y=6635745',
    'N-koordinat: 6635745 Ö-koordinat: 433369',
    'SWEREF 99 TM (nord, öst) 6635745, 433369',
    'N 6635745, E 433369 (SWEREF99 TM)',
  ])('reads %j', (text) => {
    const { value, error } = parseCoordinatePair(text);
    expect(error).toBeNull();
    expect(getDistanceM(value, EXPECTED_POSITION)).toBeLessThan(1);
  });

  it.each([
    ['33.9 S 18.4 V', { lat: -33.9, lon: -18.4 }],
    ['−33.9, −18.4', { lat: -33.9, lon: -18.4 }],
    ['-33.865, 151.209', { lat: -33.865, lon: 151.209 }],
    ['60 15', { lat: 60, lon: 15 }],
    ['59,85 13,81', { lat: 59.85, lon: 13.81 }],
    ['13.8, 59.8', { lat: 13.8, lon: 59.8 }],
  ])('reads %j as written', (text, expected) => {
    expect(parseCoordinatePair(text).value).toEqual(expected);
  });

  it.each([
    [' ', 'empty'],
    ['59.8, 12abc', 'unknownText'],
    ['59.85396', 'singleValue'],
    ['59,13', 'singleValue'],
    ["59° 15.2'", 'singleValue'],
    ['N 59 15.2', 'singleValue'],
    ['6 635 745', 'singleValue'],
    ['59.8, 13.8, 120', 'malformedPair'],
    ['59.8.1, 13.8', 'malformedPair'],
    ['59,85,13', 'ambiguous'],
    ['95.2, 13.8', 'latitudeRange'],
    ['59.8, 195.1', 'longitudeRange'],
    ["59°61'N 13°48'E", 'minutesRange'],
    ['-59.8 N, 13.8 E', 'signWithLetter'],
    ['59.8 N, 13.8 N', 'sameAxis'],
    ['N 433369 E 6635745', 'wrongAxis'],
    ['6635745, 13.8', 'mixedSystems'],
    ['663574, 433369', 'gridRange'],
    ['6638856, 1388226', 'rt90'],
    ['1 388 226 6 638 856', 'rt90'],
    ['RT90 2.5 gon V: 6638856, 1388226', 'rt90'],
    ['6638000, 167400', 'localSweref'],
    ['7520000, 281000', 'localSweref'],
    ['SWEREF 99 13 30: 6638000, 267400', 'localSweref'],
    ['UTM 34V 6635745 433369', 'otherSystem'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseCoordinatePair(text).error).toBe(expectedError);
  });

  it('returns a position in range or an error for random text', () => {
    const fragments = [
      ...'0123456789 .,;:°\'"-+NSEWÖxy()\t',
      '59',
      '13',
      '6635745',
      '433369',
      'lat',
    ];
    const randomText = fc.oneof(
      fc.string({ unit: fc.constantFrom(...fragments) }),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(randomText, (text) => {
        const { value, error } = parseCoordinatePair(text);
        return error !== null || (Math.abs(value.lat) <= 90 && Math.abs(value.lon) <= 180);
      }),
      { seed: 3006, numRuns: 20_000 },
    );
  });
});

describe('parseCoordinate', () => {
  it.each([
    ['59,5', 'lat', 59.5],
    ["59°30' N", 'lat', 59.5],
    ['V 13,25', 'lon', -13.25],
  ])('reads %j', (text, axis, expected) => {
    expect(parseCoordinate(text, axis).value).toBe(expected);
  });

  it.each([
    ['12abc', 'lat', 'unknownText'],
    ['1e1', 'lon', 'malformedValue'],
    ['13.8 E', 'lat', 'wrongAxis'],
    ['90.1', 'lat', 'latitudeRange'],
    ['195.083', 'lon', 'longitudeRange'],
    ['6635745', 'lat', 'gridNeedsPair'],
  ])('rejects %j for %s as %s', (text, axis, expectedError) => {
    expect(parseCoordinate(text, axis).error).toBe(expectedError);
  });
});

describe('parseCoordinateFields', () => {
  it('reads SWEREF 99 TM from two fields', () => {
    const { value } = parseCoordinateFields('6 635 745', '433369');
    expect(getDistanceM(value, EXPECTED_POSITION)).toBeLessThan(1);
  });

  it('rejects a northing in the east field', () => {
    expect(parseCoordinateFields('433369', '6635745').error).toBe('wrongAxis');
  });
});
