import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { getPlacedDirection } from '~/lib/projection/placement';

import { PHONE_VIEWPORT } from '../../../test/support/overlay-arbitraries';
import { createTestTurbine } from '../../../test/support/scenes';
import { CLIP_MARGIN_PX, drawTurbines } from './drawing';

const LEVEL_CAMERA = createCameraMatrix({ headingDeg: 0, pitchDeg: 0, rollDeg: 0 });

function draw(turbines, { camera = LEVEL_CAMERA, showsOutlines = true } = {}) {
  return drawTurbines(
    turbines.map((sceneTurbine) => ({ sceneTurbine })),
    camera,
    PHONE_VIEWPORT,
    showsOutlines,
  );
}

function listPathYs(path) {
  return [...path.matchAll(/[ML]\S+ ([-\d.]+)/g)].map((match) => Number(match[1]));
}

describe('a turbine with 100 m behind terrain', () => {
  const turbine = {
    ...createTestTurbine({ bearingDeg: 0, distanceM: 1000 }),
    occludedHeightM: 100,
  };
  const cutY = projectDirection(getPlacedDirection(turbine, 100), LEVEL_CAMERA, PHONE_VIEWPORT).y;

  test('is solid down to the line of sight', () => {
    const solidPath = draw([turbine])
      .groups[0].parts.map(({ body }) => body)
      .join('');
    expect(Math.max(...listPathYs(solidPath))).toBeCloseTo(cutY, 1);
  });

  test('is outlined from there down', () => {
    expect(Math.min(...listPathYs(draw([turbine]).outlinePath))).toBeCloseTo(cutY, 1);
  });

  test('has no outline when outlines are off', () => {
    expect(draw([turbine], { showsOutlines: false }).outlinePath).toBe('');
  });
});

test('a hidden turbine has no solid part', () => {
  expect(
    draw([{ ...createTestTurbine({ bearingDeg: 0, distanceM: 1000 }), occludedHeightM: 250 }])
      .groups,
  ).toEqual([]);
});

test('a turbine behind the camera is not drawn', () => {
  expect(draw([createTestTurbine({ bearingDeg: 180, distanceM: 1000 })]).groups).toEqual([]);
});

test('a built turbine is a marker just above its tip', () => {
  const turbine = { ...createTestTurbine({ bearingDeg: 5, distanceM: 4000 }), role: 'built' };
  const { groups, bounds } = draw([turbine]);
  const tip = projectDirection(turbine.tipDirection, LEVEL_CAMERA, PHONE_VIEWPORT);
  expect(groups).toEqual([]);
  expect([(bounds.left + bounds.right) / 2, bounds.bottom]).toEqual([
    expect.closeTo(tip.x),
    expect.closeTo(tip.y - 3),
  ]);
});

test('distant turbines share a path only with those of the same role', () => {
  const turbines = ['nearby', 'nearby', 'viewed'].map((role, index) => ({
    ...createTestTurbine({ id: `far-${index}`, bearingDeg: index, distanceM: 12_000 }),
    role,
  }));
  expect(draw(turbines).groups.map(({ turbineIds }) => turbineIds)).toEqual([
    ['far-0', 'far-1'],
    ['far-2'],
  ]);
});

test.each([0, 50])(
  'looking up from %d m, the paths are finite and end at the viewport',
  (distanceM) => {
    const turbine = createTestTurbine({ bearingDeg: 0, distanceM });
    const camera = createCameraMatrix({
      headingDeg: turbine.bearingDeg,
      pitchDeg: 60,
      rollDeg: 10,
    });
    const { groups, bounds } = draw([turbine], { camera });
    expect(JSON.stringify(groups)).toMatch(/^(?!.*(NaN|Infinity)).*M\d/);
    expect(bounds.bottom).toBeCloseTo(852 + CLIP_MARGIN_PX);
  },
);
