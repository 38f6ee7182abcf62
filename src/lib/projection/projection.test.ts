import fc from 'fast-check';

import {
  anyOrientation,
  anyViewport,
  PHONE_VIEWPORT,
  uniformNumber,
} from '../../../test/support/overlay-arbitraries';
import { createTestTurbine, TEST_EYE } from '../../../test/support/scenes';
import { createCameraMatrix, projectDirection, unprojectPoint } from './camera';
import { createDirection, getDirectionAngles } from './direction';
import { createViewport, getHorizontalFovDeg } from './viewport';

const SEEDED = { seed: 2027, numRuns: 300 };
const tanDeg = (angleDeg) => Math.tan((angleDeg * Math.PI) / 180);
const getVerticalFovDeg = (viewport) => getHorizontalFovDeg(viewport, 90);

function project(direction, orientation, viewport = PHONE_VIEWPORT) {
  return projectDirection(
    direction,
    createCameraMatrix({ headingDeg: 0, pitchDeg: 0, rollDeg: 0, ...orientation }),
    viewport,
  );
}

describe('field of view', () => {
  test('the uncropped landscape frame has the fallback of 60° × 47°', () => {
    const viewport = createViewport(800, 600);
    expect(getHorizontalFovDeg(viewport)).toBeCloseTo(60);
    expect(getVerticalFovDeg(viewport)).toBeCloseTo(47, 0);
  });

  test('a portrait phone shows about 30° × 60° of that frame', () => {
    const viewport = createViewport(390, 844);
    expect(getHorizontalFovDeg(viewport)).toBeCloseTo(30, 0);
    expect(getVerticalFovDeg(viewport)).toBeCloseTo(60);
  });

  test('a square viewport shows the short side of the frame', () => {
    expect(getHorizontalFovDeg(createViewport(500, 500))).toBeCloseTo(47, 0);
  });

  test.each([90, -90])('at roll %d° the long side lies along the horizon', (rollDeg) => {
    expect(getHorizontalFovDeg(PHONE_VIEWPORT, rollDeg)).toBeCloseTo(60);
  });
});

describe('screen position', () => {
  test('a level camera gives x = w/2 + tan(rel) / tan(hFov/2) · w/2', () => {
    fc.assert(
      fc.property(
        anyViewport,
        uniformNumber(0, 359),
        uniformNumber(-40, 40),
        uniformNumber(-20, 20),
        (viewport, headingDeg, relativeDeg, elevationDeg) => {
          const halfWidth = viewport.width / 2;
          const expectedX =
            halfWidth +
            (tanDeg(relativeDeg) / tanDeg(getHorizontalFovDeg(viewport) / 2)) * halfWidth;
          expect(
            project(
              createDirection(headingDeg + relativeDeg, elevationDeg),
              { headingDeg },
              viewport,
            ).x,
          ).toBeCloseTo(expectedX, 6);
        },
      ),
      SEEDED,
    );
  });

  test('the centre column gives y = h/2 − tan(angle − pitch) / tan(vFov/2) · h/2', () => {
    fc.assert(
      fc.property(
        anyViewport,
        uniformNumber(0, 359),
        uniformNumber(-35, 35),
        uniformNumber(-35, 35),
        (viewport, headingDeg, pitchDeg, angleDeg) => {
          const halfHeight = viewport.height / 2;
          const expectedY =
            halfHeight -
            (tanDeg(angleDeg - pitchDeg) / tanDeg(getVerticalFovDeg(viewport) / 2)) * halfHeight;
          expect(
            project(createDirection(headingDeg, angleDeg), { headingDeg, pitchDeg }, viewport).y,
          ).toBeCloseTo(expectedY, 6);
        },
      ),
      SEEDED,
    );
  });

  test.each([90, -90, 30])(
    'roll %d° turns the picture the other way and keeps its scale',
    (rollDeg) => {
      const offsetPx = PHONE_VIEWPORT.focalLengthPx * tanDeg(7);
      const point = project(createDirection(0, 7), { rollDeg });
      expect(point.x).toBeCloseTo(393 / 2 - offsetPx * Math.sin((rollDeg * Math.PI) / 180));
      expect(point.y).toBeCloseTo(852 / 2 - offsetPx * Math.cos((rollDeg * Math.PI) / 180));
    },
  );

  test('a direction behind the camera has no position', () => {
    expect(project(createDirection(180, 0), {})).toBeNull();
  });

  test('projecting an unprojected point returns it', () => {
    fc.assert(
      fc.property(
        anyOrientation(),
        uniformNumber(0, 393),
        uniformNumber(0, 852),
        (orientation, x, y) => {
          const point = project(
            unprojectPoint({ x, y }, createCameraMatrix(orientation), PHONE_VIEWPORT),
            orientation,
          );
          expect(Math.hypot(point.x - x, point.y - y)).toBeLessThan(1e-6);
        },
      ),
      SEEDED,
    );
  });
});

describe('elevation angles', () => {
  test('base and tip follow atan((baseElev − 0.87 d² / 2R − observerElev − eyeHeight) / d)', () => {
    fc.assert(
      fc.property(
        uniformNumber(20, 39_000),
        uniformNumber(0, 900),
        (distanceM, groundElevationM) => {
          const { baseDirection, tipDirection } = createTestTurbine({
            bearingDeg: 70,
            distanceM,
            groundElevationM,
          });
          const baseHeightM =
            groundElevationM - (0.87 * distanceM ** 2) / (2 * 6_371_000) - 100 - 1.6;
          expect(tanDeg(getDirectionAngles(baseDirection).elevationDeg)).toBeCloseTo(
            baseHeightM / distanceM,
            6,
          );
          expect(tanDeg(getDirectionAngles(tipDirection).elevationDeg)).toBeCloseTo(
            (baseHeightM + 245) / distanceM,
            6,
          );
        },
      ),
      SEEDED,
    );
  });

  test.each([
    ['the turbine', null, 400],
    ['the observer', 400, null],
  ])(
    'an unknown elevation of %s makes both equal',
    (_subject, turbineElevationM, observerElevationM) => {
      const eye = { ...TEST_EYE, groundElevationM: observerElevationM };
      const { baseHeightM } = createTestTurbine(
        { bearingDeg: 0, distanceM: 100, groundElevationM: turbineElevationM },
        eye,
      );
      expect(baseHeightM).toBeCloseTo(-1.6, 2);
    },
  );

  test('a turbine at zero distance has its tip overhead', () => {
    const { tipDirection } = createTestTurbine({ bearingDeg: 0, distanceM: 0 });
    expect(getDirectionAngles(tipDirection).elevationDeg).toBeCloseTo(90, 0);
  });
});
