import fc from 'fast-check';

import { createCameraMatrix } from '~/lib/projection/camera';

import {
  anyOrientation,
  anyViewport,
  PHONE_VIEWPORT,
  uniformNumber,
} from '../../../test/support/overlay-arbitraries';
import { createCrowd, createTestScene } from '../../../test/support/scenes';
import { layOutLabels, MAX_LABELS_IN_VIEW } from './label-layout';
import { getLabelCenter, getLabelStyle } from './label-pose';

const SEEDED = { seed: 2027, numRuns: 1500 };
const WIDTH_PX = 98;
const HEIGHT_PX = 24;

function layOut(turbines, options = {}) {
  return layOutLabels(turbines, {
    viewport: PHONE_VIEWPORT,
    topInsetPx: 0,
    heightPx: HEIGHT_PX,
    getWidthPx: () => WIDTH_PX,
    showsOutlines: true,
    ...options,
  });
}

const listNumbers = (labels) =>
  labels.map(({ sceneTurbine }) => sceneTurbine.number).sort((first, second) => first - second);

/** Returns the centres of the labels on the screen, in axes that are level with the horizon. */
function listLevelCenters(labels, orientation, viewport) {
  const levelCamera = createCameraMatrix({ ...orientation, rollDeg: 0 });
  return labels
    .filter(({ direction }) =>
      getLabelCenter(direction, WIDTH_PX / 2, createCameraMatrix(orientation), viewport),
    )
    .map(({ direction }) => getLabelCenter(direction, Infinity, levelCamera, viewport));
}

const QUEUE = createTestScene(
  Array.from({ length: 30 }, (_unused, index) => ({
    bearingDeg: 0,
    distanceM: 5000 + 100 * index,
  })),
).turbines;

test('every turbine has a label where they fit', () => {
  const { turbines } = createTestScene(
    [0, 4, 8, 12, 16, 20].map((bearingDeg) => ({ bearingDeg, distanceM: 2500 })),
  );
  expect(layOut(turbines)).toHaveLength(6);
});

test('in a crowd the nearest win', () => {
  expect(listNumbers(layOut(QUEUE))).toEqual([1, 2, 3, 4, 5]);
});

describe('the controls', () => {
  const TOP_INSET_PX = 275;
  const getStyle = (label, pitchDeg) => {
    const camera = createCameraMatrix({ headingDeg: 0, pitchDeg, rollDeg: 0 });
    return getLabelStyle(label, camera, 0, PHONE_VIEWPORT, { topPx: TOP_INSET_PX, bottomPx: 600 });
  };

  test('limit the stack of labels in a level view', () => {
    const labels = layOut(QUEUE, { topInsetPx: TOP_INSET_PX });
    expect(labels.map((label) => getStyle(label, 0)?.opacity)).toEqual([1, 1, 1]);
  });

  test.each([-8, 18])('hide a label that a tilt of %d° moves under them', (pitchDeg) => {
    const [label] = layOut(QUEUE.slice(0, 1), { topInsetPx: TOP_INSET_PX });
    expect(getStyle(label, pitchDeg)).toBeNull();
  });
});

describe('a label that the side of the screen cuts', () => {
  const getStyle = (isSelected) => {
    const [label] = layOut(QUEUE.slice(0, 1));
    const camera = createCameraMatrix({ headingDeg: 14, pitchDeg: 0, rollDeg: 0 });
    return getLabelStyle(label, camera, 0, PHONE_VIEWPORT, { topPx: 0, bottomPx: 600 }, isSelected);
  };

  test('is hidden', () => {
    expect(getStyle(false)).toBeNull();
  });

  test('stays when its turbine is selected', () => {
    expect(getStyle(true)?.opacity).toBe(1);
  });
});

test('a selected turbine in a crowd gets its label', () => {
  expect(listNumbers(layOut(QUEUE, { selectedTurbineId: QUEUE[29].turbine.id }))).toContain(30);
});

test('selecting a turbine that has a label moves none', () => {
  expect(layOut(QUEUE, { selectedTurbineId: QUEUE[2].turbine.id })).toEqual(layOut(QUEUE));
});

test('a turbine that is neither drawn nor outlined has no label', () => {
  expect(
    layOut([{ ...QUEUE[0], visibility: 'occluded', occludedHeightM: 300 }], {
      showsOutlines: false,
    }),
  ).toEqual([]);
});

test('labels overlap in no orientation', () => {
  const anyLayout = fc.array(
    fc.record({
      bearingDeg: uniformNumber(-40, 40),
      distanceM: uniformNumber(1.5, 4.3).map((exponent) => 10 ** exponent),
    }),
    { minLength: 20, maxLength: 40 },
  );
  fc.assert(
    fc.property(
      anyLayout,
      anyViewport,
      anyOrientation(-25, 80),
      uniformNumber(-45, 45),
      (layout, viewport, orientation, headingDeg) => {
        const labels = layOut(createTestScene(layout).turbines, {
          viewport,
          selectedTurbineId: 'polar-1-1',
        });
        const centers = listLevelCenters(labels, { ...orientation, headingDeg }, viewport);
        const overlapping = centers.filter((first) =>
          centers.some(
            (second) =>
              first !== second &&
              Math.abs(first.x - second.x) < WIDTH_PX &&
              Math.abs(first.y - second.y) < HEIGHT_PX,
          ),
        );
        expect(overlapping).toEqual([]);
      },
    ),
    SEEDED,
  );
});

test(`at most ${MAX_LABELS_IN_VIEW} labels of 1,000 turbines are on the screen`, () => {
  const labels = layOut(createTestScene(createCrowd(1000)).turbines);
  fc.assert(
    fc.property(anyOrientation(-20, 40), (orientation) => {
      expect(listLevelCenters(labels, orientation, PHONE_VIEWPORT).length).toBeLessThanOrEqual(
        MAX_LABELS_IN_VIEW,
      );
    }),
    SEEDED,
  );
});
