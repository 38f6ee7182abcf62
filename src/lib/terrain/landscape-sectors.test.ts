import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { createDirection } from '~/lib/projection/direction';
import { createViewport } from '~/lib/projection/viewport';
import { MAX_PITCH_DEG, MIN_PITCH_DEG } from '~/lib/viewpoints/look-direction';
import { MAX_ZOOM, MIN_ZOOM } from '~/lib/viewpoints/zoom';

import { BEARING_STEP_DEG, getProfileElevationDeg } from './horizon-profile';
import {
  createLandscapeSector,
  getSectorTransform,
  listSectorIndexes,
  SECTOR_COUNT,
} from './landscape-sectors';
import { projectRidgePaths } from './ridge-paths';

const BASE_VIEWPORT = createViewport(393, 852);

function createLayer(meanDeg) {
  return new Float32Array(360 / BEARING_STEP_DEG).map(
    (_, index) => meanDeg + Math.sin((index * BEARING_STEP_DEG * Math.PI) / 15),
  );
}

/** A skyline between 3° and 5°, with a nearer ridge 3° below it. */
const RIDGE_LAYERS = [createLayer(1), createLayer(4)];
const PROFILE = { elevationsDeg: RIDGE_LAYERS[1], ridgeLayers: RIDGE_LAYERS, hasGaps: false };

function parsePoints(path) {
  return path
    .slice(1, -1)
    .split('L')
    .map((point) => point.split(' ').map(Number));
}

function listVisibleSectors(orientation, viewport) {
  return Array.from({ length: SECTOR_COUNT }, (_, index) => {
    const sector = createLandscapeSector(PROFILE, index, viewport.focalLengthPx);
    return { ...sector, transform: getSectorTransform(sector.frame, orientation, viewport) };
  }).filter(({ transform }) => transform);
}

/** Returns the distance from each drawn point on the screen to the projected ridge, vertically. */
function listErrorsPx(orientation, viewport) {
  const camera = createCameraMatrix(orientation);
  return listVisibleSectors(orientation, viewport).flatMap(({ frame, ridgePaths, transform }) =>
    ridgePaths.flatMap((path, layerIndex) =>
      parsePoints(path)
        .slice(1, 14)
        .flatMap(([x, y], index) => {
          const bearingDeg = frame.startBearingDeg + index * BEARING_STEP_DEG;
          const elevationDeg = getProfileElevationDeg(RIDGE_LAYERS[layerIndex], bearingDeg);
          const expected = projectDirection(
            createDirection(bearingDeg, elevationDeg),
            camera,
            viewport,
          );
          const isOnScreen =
            expected.x >= 0 &&
            expected.x <= viewport.width &&
            expected.y >= 0 &&
            expected.y <= viewport.height;
          const errorX = x * transform.scaleX + transform.offsetX - expected.x;
          const errorY = y * transform.scaleY + transform.offsetY - expected.y;
          // Along a ridge, a sideways error counts only by the ridge's slope, at most 0.21 here.
          return isOnScreen ? [Math.abs(errorY) + 0.21 * Math.abs(errorX)] : [];
        }),
    ),
  );
}

describe.each([MIN_ZOOM, 1, MAX_ZOOM])('at zoom %d', (zoom) => {
  const viewport = { ...BASE_VIEWPORT, focalLengthPx: BASE_VIEWPORT.focalLengthPx * zoom };
  const pitchesDeg = [MIN_PITCH_DEG, 0, 8, 16, MAX_PITCH_DEG];
  const orientations = pitchesDeg.flatMap((pitchDeg) =>
    [0.4, 97, 358].map((headingDeg) => ({ headingDeg, pitchDeg, rollDeg: 0 })),
  );

  test('the drawn ridges stay within 2 px of the projection', () => {
    const errorsPx = orientations.flatMap((orientation) => listErrorsPx(orientation, viewport));
    expect(errorsPx.length).toBeGreaterThan(100);
    expect(Math.max(...errorsPx)).toBeLessThanOrEqual(2);
  });

  test('the sectors in view cover the width of the screen without gaps', () => {
    for (const orientation of orientations) {
      const spans = listVisibleSectors(orientation, viewport)
        .map(({ frame, transform }) => [
          transform.offsetX,
          transform.offsetX + frame.widthPx * transform.scaleX,
        ])
        .sort(([first], [second]) => first - second);
      expect(spans[0][0]).toBeLessThanOrEqual(0);
      expect(spans.at(-1)[1]).toBeGreaterThanOrEqual(viewport.width);
      spans.slice(1).forEach(([left], index) => expect(left).toBeCloseTo(spans[index][1]));
    }
  });

  test('a frame moves at most 25 sectors', () => {
    expect(listVisibleSectors(orientations[0], viewport).length).toBeLessThanOrEqual(25);
  });
});

test('the sectors around north are listed from left to right', () => {
  expect(listSectorIndexes(1, 5)).toEqual([118, 119, 0, 1, 2]);
});

test('the static skyline passes through the projected point on the centre column', () => {
  const paths = projectRidgePaths(
    PROFILE,
    { headingDeg: 0, pitchDeg: 0, rollDeg: 0 },
    BASE_VIEWPORT,
  );
  const [, y] = parsePoints(paths[1]).find(([x]) => x === BASE_VIEWPORT.width / 2);
  expect(y).toBeCloseTo(426 - BASE_VIEWPORT.focalLengthPx * Math.tan((4 * Math.PI) / 180), 0);
});
