import fc from 'fast-check';

import { getDrawnZoom, MAX_ZOOM, MIN_ZOOM, stepZoom } from './zoom';

test.each([
  [1, 1, 2],
  [1, -1, 0.5],
  [1.4, 1, 2],
  [1.4, -1, 1],
  [MAX_ZOOM, 1, MAX_ZOOM],
  [MIN_ZOOM, -1, MIN_ZOOM],
])('a step from zoom %d in direction %d gives %d', (zoom, direction, expected) => {
  expect(stepZoom(zoom, direction)).toBe(expected);
});

test('during a pinch the drawing is enlarged moderately and never shrunk', () => {
  const property = fc.property(fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }), (zoom) => {
    expect(zoom / getDrawnZoom(zoom)).toBeGreaterThan(0.999);
    expect(zoom / getDrawnZoom(zoom)).toBeLessThan(1.601);
  });
  fc.assert(property, { seed: 2027 });
});
