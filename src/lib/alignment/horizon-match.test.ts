import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import { applyOffset, ZERO_OFFSET } from '~/lib/orientation/orientation-offset';
import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { createDirection } from '~/lib/projection/direction';
import { createViewport } from '~/lib/projection/viewport';
import { BEARING_STEP_DEG } from '~/lib/terrain/horizon-profile';

import { getDragAngleDeg, hasEnoughRelief, shiftCorrection } from './horizon-match';

const VIEWPORT = createViewport(393, 852);

/** A level skyline with one hill, 4° wide, due north. */
function createProfile(hillHeightDeg) {
  const elevationsDeg = Float32Array.from(
    { length: 360 / BEARING_STEP_DEG },
    (_unused, index) =>
      hillHeightDeg * Math.max(0, 1 - Math.abs(wrapDegrees(index * BEARING_STEP_DEG)) / 2),
  );
  return { elevationsDeg };
}

test.each([
  { hillHeightDeg: 1.3, headingDeg: 350, rollDeg: 0, expected: true },
  { hillHeightDeg: 0.9, headingDeg: 350, rollDeg: 0, expected: false },
  { hillHeightDeg: 3, headingDeg: 25, rollDeg: 0, expected: false },
  { hillHeightDeg: 3, headingDeg: 25, rollDeg: 90, expected: true },
])(
  'a hill of $hillHeightDeg° at heading $headingDeg° and roll $rollDeg° is enough relief: $expected',
  ({ hillHeightDeg, expected, ...orientation }) => {
    expect(hasEnoughRelief(createProfile(hillHeightDeg), orientation, VIEWPORT)).toBe(expected);
  },
);

describe.each([0, 90, -90])(
  'dragging a summit onto the real one, 15 m higher, at roll %d°',
  (rollDeg) => {
    const summitDistanceM = 1500;
    const projectSummit = (heightM, orientation) =>
      projectDirection(
        createDirection(2, Math.atan(heightM / summitDistanceM) / RADIANS_PER_DEGREE),
        createCameraMatrix(orientation),
        VIEWPORT,
      );
    const truePose = { headingDeg: 356, pitchDeg: 1, rollDeg };
    const realSummit = projectSummit(75, truePose);
    const drawnSummit = projectSummit(60, applyOffset(truePose, { headingDeg: 12, pitchDeg: 0 }));
    const dragPx = { x: realSummit.x - drawnSummit.x, y: realSummit.y - drawnSummit.y };
    const correction = shiftCorrection(ZERO_OFFSET, getDragAngleDeg(dragPx, rollDeg, VIEWPORT));

    test('removes a compass error of 12°', () => {
      expect(Math.abs(correction.headingDeg + 12)).toBeLessThan(0.1);
    });

    test('leaves pitch unchanged', () => {
      expect(correction.pitchDeg).toBe(0);
    });
  },
);
