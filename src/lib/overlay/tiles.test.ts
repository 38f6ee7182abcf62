import fc from 'fast-check';

import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { getDirectionAngles } from '~/lib/projection/direction';
import { getPlacedDirection } from '~/lib/projection/placement';
import { createBladesShape, getRotorPhaseDeg } from '~/lib/turbine-drawing/turbine-shapes';

import {
  anyOrientation,
  anyViewport,
  PHONE_VIEWPORT,
  uniformNumber,
} from '../../../test/support/overlay-arbitraries';
import { createCrowd, createTestScene, createTestTurbine } from '../../../test/support/scenes';
import {
  ANDROID_PERSPECTIVE_RATIO,
  applyNestedTransforms,
  applyTransform,
} from '../../../test/support/view-transforms';
import { planOverlay } from './overlay-plan';
import { createRotorTile } from './rotor-tile';
import { assignToCells, drawStaticTile } from './static-tiles';
import { getPositionTransform, getSpinTransform, getTilePose, getTiltTransform } from './tile-pose';

const SEEDED = { seed: 2027, numRuns: 1500 };

/** From the foot of the tower out to 40 km, evenly in the logarithm of the distance. */
const anyTurbine = fc
  .record({
    bearingDeg: uniformNumber(0, 359),
    exponent: uniformNumber(0, 4.6),
    groundElevationM: uniformNumber(60, 160),
  })
  .map(({ exponent, ...fields }) => createTestTurbine({ ...fields, distanceM: 10 ** exponent }));

/** Aims up to 30° beside `direction`, with any roll. */
const anyAim = fc
  .tuple(uniformNumber(-30, 30), uniformNumber(-30, 30), uniformNumber(-180, 180))
  .map(([headingOffsetDeg, pitchOffsetDeg, rollDeg]) => (direction) => {
    const { bearingDeg, elevationDeg } = getDirectionAngles(direction);
    return createCameraMatrix({
      headingDeg: bearingDeg + headingOffsetDeg,
      pitchDeg: elevationDeg + pitchOffsetDeg,
      rollDeg,
    });
  });

function listTransforms(pose, viewport) {
  return [
    getPositionTransform(pose),
    getTiltTransform(pose, viewport.focalLengthPx),
    getSpinTransform(pose),
  ];
}

function isInside(point, { left = 0, top = 0, right, bottom }) {
  return (
    point !== null && point.x >= left && point.x <= right && point.y >= top && point.y <= bottom
  );
}

const getGapPx = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

describe.each([
  ['iOS', 1],
  ['Android', ANDROID_PERSPECTIVE_RATIO],
])('with the perspective of %s', (_platform, perspectiveRatio) => {
  test('a static tile shows every on-screen point of a turbine within 2 px', () => {
    fc.assert(
      fc.property(
        anyTurbine,
        anyViewport,
        anyAim,
        fc.nat(),
        uniformNumber(0, 160),
        (sceneTurbine, viewport, aim, vertexIndex, towerHeightM) => {
          const { turbine } = sceneTurbine;
          const vertices = createBladesShape(turbine, getRotorPhaseDeg(turbine.id)).body.flat();
          const { heightM, rightM } =
            vertexIndex % 2
              ? vertices[vertexIndex % vertices.length]
              : { heightM: towerHeightM, rightM: 0 };
          const direction = getPlacedDirection(sceneTurbine, heightM, rightM);
          const camera = aim(direction);
          const expected = projectDirection(direction, camera, viewport);
          fc.pre(isInside(expected, { right: viewport.width, bottom: viewport.height }));

          const gapsPx = assignToCells([{ sceneTurbine }], viewport).flatMap((cell) => {
            const tile = drawStaticTile(cell, true);
            const tilePoint = projectDirection(direction, cell.camera, cell.viewport);
            if (!tile || !isInside(tilePoint, tile.crop)) return [];
            const transforms = listTransforms(getTilePose(tile.frame, camera, viewport), viewport);
            const offset = {
              x: tilePoint.x - cell.viewport.width / 2,
              y: tilePoint.y - cell.viewport.height / 2,
            };
            return getGapPx(applyNestedTransforms(offset, transforms, perspectiveRatio), expected);
          });
          expect(gapsPx).not.toHaveLength(0);
          expect(Math.max(...gapsPx)).toBeLessThan(2);
        },
      ),
      { ...SEEDED, numRuns: 500 },
    );
  });

  test('a rotor tile shows every on-screen blade tip and base within 2 px', () => {
    fc.assert(
      fc.property(
        anyTurbine,
        anyViewport,
        anyAim,
        uniformNumber(0, 6.28),
        fc.boolean(),
        (sceneTurbine, viewport, aim, angleRad, isBase) => {
          const tile = createRotorTile(sceneTurbine, viewport);
          fc.pre(tile !== null);
          const [rightM, upM] =
            isBase && tile.includesTower
              ? [0, -160]
              : [85 * Math.sin(angleRad), 85 * Math.cos(angleRad)];
          const direction = getPlacedDirection(sceneTurbine, 160 + upM, rightM);
          const camera = aim(direction);
          const expected = projectDirection(direction, camera, viewport);
          fc.pre(isInside(expected, { right: viewport.width, bottom: viewport.height }));

          const transforms = [
            ...listTransforms(getTilePose(tile.frame, camera, viewport), viewport),
            tile.elevationTransform,
          ];
          const offset = { x: rightM * tile.pixelsPerMeter, y: -upM * tile.pixelsPerMeter };
          expect(
            getGapPx(applyNestedTransforms(offset, transforms, perspectiveRatio), expected),
          ).toBeLessThan(2);
        },
      ),
      SEEDED,
    );
  });
});

test('no view has skew or a translation in depth, which Android would drop', () => {
  fc.assert(
    fc.property(anyTurbine, anyAim, (sceneTurbine, aim) => {
      const tile = createRotorTile(sceneTurbine, PHONE_VIEWPORT);
      const pose = tile && getTilePose(tile.frame, aim(sceneTurbine.hubDirection), PHONE_VIEWPORT);
      fc.pre(pose !== null);
      for (const transform of [...listTransforms(pose, PHONE_VIEWPORT), tile.elevationTransform]) {
        const [xAxis, yAxis, zAxis, origin] = [0, 1, 2, 3].map((axis) =>
          applyTransform(
            [0, 1, 2, 3].map((index) => Number(index === axis)),
            transform,
          ),
        );
        for (const [first, second] of [
          [xAxis, yAxis],
          [yAxis, zAxis],
          [zAxis, xAxis],
        ]) {
          expect(first[0] * second[0] + first[1] * second[1] + first[2] * second[2]).toBeCloseTo(
            0,
            6,
          );
        }
        expect(origin[2]).toBeCloseTo(0, 6);
      }
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('a tile straight ahead turns only by the roll', () => {
  const tile = {
    camera: createCameraMatrix({ headingDeg: 38, pitchDeg: 4, rollDeg: 0 }),
    radiusRad: 0.1,
  };
  const pose = getTilePose(
    tile,
    createCameraMatrix({ headingDeg: 38, pitchDeg: 4, rollDeg: 90 }),
    PHONE_VIEWPORT,
  );
  const point = applyNestedTransforms({ x: 0, y: -100 }, listTransforms(pose, PHONE_VIEWPORT));
  expect(getGapPx(point, { x: 393 / 2 - 100, y: 852 / 2 })).toBeLessThan(0.01);
});

describe.each([
  ['1,000 turbines within 39 km', createCrowd(1000)],
  ['100 turbines within 1 km', createCrowd(100, 1000)],
])('among %s', (_description, crowd) => {
  const { turbines } = createTestScene(crowd);
  const layers = planOverlay(turbines, PHONE_VIEWPORT);
  const staticTiles = layers.flatMap(({ cells }) =>
    cells.flatMap((cell) => drawStaticTile(cell, true) ?? []),
  );
  const rotorTiles = layers.flatMap((layer) => layer.rotorTiles);

  test('every turbine is drawn', () => {
    const drawnIds = new Set([
      ...staticTiles.flatMap(({ drawing }) =>
        drawing.groups.flatMap(({ turbineIds }) => turbineIds),
      ),
      ...rotorTiles.map(({ sceneTurbine }) => sceneTurbine.turbine.id),
    ]);
    expect(drawnIds.size).toBe(crowd.length);
  });

  test('the nearest rotor turns', () => {
    expect(rotorTiles.at(-1).sceneTurbine).toBe(turbines[0]);
  });

  test('no picture has more pixels than the viewport', () => {
    const areasPx = [
      ...staticTiles.map(({ crop }) => (crop.right - crop.left) * (crop.bottom - crop.top)),
      ...rotorTiles.map(({ pixelsPerMeter }) => (170 * pixelsPerMeter) ** 2),
    ];
    expect(Math.max(...areasPx)).toBeLessThan(393 * 852 + 1);
  });

  test('tiles leave 25 of the 100 animated views for labels and controls', () => {
    fc.assert(
      fc.property(anyOrientation(), (orientation) => {
        const isOnScreen = ({ frame }) =>
          getTilePose(frame, createCameraMatrix(orientation), PHONE_VIEWPORT) !== null;
        expect(
          3 * staticTiles.filter(isOnScreen).length + 5 * rotorTiles.filter(isOnScreen).length,
        ).toBeLessThanOrEqual(75);
      }),
      SEEDED,
    );
  });
});
