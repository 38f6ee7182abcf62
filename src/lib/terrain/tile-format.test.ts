import fc from 'fast-check';

import { encodeTile } from '../../../scripts/terrain/encode-tile';
import { NO_DATA, TILE_SAMPLE_COUNT } from './terrain-grid';
import { decodeTile, MAX_TILE_BYTE_COUNT } from './tile-format';

test('a tile with slopes, cliffs and voids decodes to the samples that were encoded', () => {
  const sample = fc.oneof(
    { weight: 8, arbitrary: fc.integer({ min: 0, max: 130 }) },
    fc.integer({ min: -5, max: 9000 }),
    fc.constant(NO_DATA),
  );
  const property = fc.property(
    fc.array(sample, { minLength: 1, maxLength: 400, size: 'max' }),
    (pattern) => {
      const elevationsM = new Int16Array(TILE_SAMPLE_COUNT).map(
        (_, index) => pattern[index % pattern.length],
      );
      const decoded = decodeTile(encodeTile({ elevationsM, sourceResolutionM: 93 }));
      expect(decoded.elevationsM.join()).toBe(elevationsM.join());
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 25 });
});

test('a source resolution just over 100 m is not rounded down to it', () => {
  const tile = { elevationsM: new Int16Array(TILE_SAMPLE_COUNT), sourceResolutionM: 100.2 };
  expect(decodeTile(encodeTile(tile)).sourceResolutionM).toBe(101);
});

test('a tile of pure noise stays within the size that the reader accepts', () => {
  const noise = fc.sample(fc.integer({ min: -32768, max: 32767 }), {
    seed: 1,
    numRuns: TILE_SAMPLE_COUNT,
    unbiased: true,
  });
  const bytes = encodeTile({ elevationsM: Int16Array.from(noise), sourceResolutionM: 93 });
  expect(bytes.length).toBeLessThanOrEqual(MAX_TILE_BYTE_COUNT);
});
