import { wrapDegrees } from '~/lib/geo/angles';
import { getDestination } from '~/lib/geo/great-circle';
import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { placeTurbine } from '~/lib/scene/place-turbine';

import { framePictures } from './picture-framing';

const EYE = { lat: 59, lon: 15, groundElevationM: null, eyeHeightM: 1.6 };
const WIDTH = 170;
const HEIGHT = 140;

function createLayout(bearingsDeg, distanceM, hubHeightM = 160) {
  return bearingsDeg.map((bearingDeg) => {
    const position = getDestination(EYE, bearingDeg, distanceM);
    const turbine = { ...position, hubHeightM, rotorDiameterM: hubHeightM, groundElevationM: null };
    return placeTurbine({ turbine, project: {}, role: 'viewed', number: 1 }, EYE, null);
  });
}

/** Returns the screen points of each turbine's base and tip, for each of the two pictures. */
function projectLayouts(layouts) {
  const { viewport, orientations } = framePictures(layouts, WIDTH, HEIGHT);
  return layouts.map((turbines, side) => {
    const camera = createCameraMatrix(orientations[side]);
    return turbines.map(({ baseDirection, tipDirection }) => ({
      base: projectDirection(baseDirection, camera, viewport),
      tip: projectDirection(tipDirection, camera, viewport),
    }));
  });
}

test.each([
  ['overlapping layouts', [createLayout([20, 30, 40], 2000), createLayout([35, 45], 4000)]],
  ['layouts on both sides of north', [createLayout([350, 5], 3000), createLayout([355, 12], 3000)]],
  ['layouts in opposite directions', [createLayout([10, 20], 3000), createLayout([190], 3000)]],
  ['a turbine 200 m away', [createLayout([90], 200), createLayout([95], 30_000)]],
  ['one empty layout', [createLayout([90, 100], 5000), []]],
])('every turbine is inside its picture for %s', (_description, layouts) => {
  const points = projectLayouts(layouts).flat().flatMap(Object.values);

  expect(points.filter(({ x, y }) => !(x > 0 && x < WIDTH && y > 0 && y < HEIGHT))).toEqual([]);
});

test('a turbine of half the height is drawn half as tall in the other picture', () => {
  const [[tall], [short]] = projectLayouts([
    createLayout([0], 5000, 160),
    createLayout([180], 5000, 80),
  ]);

  expect((short.base.y - short.tip.y) / (tall.base.y - tall.tip.y)).toBeCloseTo(0.5, 2);
});

test('overlapping layouts are seen in the same direction', () => {
  const { orientations } = framePictures(
    [createLayout([20, 40], 2000), createLayout([35, 45], 4000)],
    WIDTH,
    HEIGHT,
  );

  expect(orientations[0]).toEqual(orientations[1]);
});

test('a layout that surrounds the viewer is centred on its nearest turbine', () => {
  const layout = [...createLayout([0, 120], 2000), ...createLayout([240], 900)];
  const { orientations } = framePictures([layout, layout], WIDTH, HEIGHT);

  expect(wrapDegrees(orientations[0].headingDeg - 240)).toBeCloseTo(0);
});

test('two empty layouts have no framing', () => {
  expect(framePictures([[], []], WIDTH, HEIGHT)).toBeNull();
});
