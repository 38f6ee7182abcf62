import { convertFromSweref, convertToSweref } from './sweref';

// Lantmäteriet's published control points for SWEREF 99 TM.
const CONTROL_POINTS = [
  { lat: 55, lon: 12.75, northingM: 6097106.672, eastingM: 356083.438 },
  { lat: 59, lon: 19.5, northingM: 6548757.206, eastingM: 758410.519 },
  { lat: 63, lon: 12, northingM: 6989134.048, eastingM: 348083.148 },
  { lat: 67, lon: 24, northingM: 7459745.672, eastingM: 891298.142 },
];

describe.each(CONTROL_POINTS)('control point $lat, $lon', ({ lat, lon, northingM, eastingM }) => {
  it('converts to SWEREF 99 TM within 1 mm', () => {
    const actual = convertToSweref({ lat, lon });
    expect(Math.hypot(actual.northingM - northingM, actual.eastingM - eastingM)).toBeLessThan(
      0.001,
    );
  });

  it('converts from SWEREF 99 TM', () => {
    expect(convertFromSweref({ northingM, eastingM })).toEqual({
      lat: expect.closeTo(lat, 7),
      lon: expect.closeTo(lon, 7),
    });
  });
});
