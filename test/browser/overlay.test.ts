import assert from 'node:assert/strict';

import { getDestination } from '~/lib/geo/great-circle';
import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';

import { createOwnProject } from '../../dev/fixture/own-projects';
import { PHONE_VIEWPORT } from '../support/overlay-arbitraries';
import { createCrowd, createTestScene } from '../support/scenes';
import { retryAssertion, waitUntilDrawn } from './harness/overlay-waits';
import { measurePan, prepareForPan } from './harness/pan-measurement';
import { testInBrowser } from './harness/test-in-browser';

const PATH = '/ar?projectId=polar';

/** Outside the terrain model, so that the ground is level and nothing is cut off. */
const POSITION = { lat: 48, lon: 16 };

/** The first nine get turning rotors, and the rest are in still tiles. */
const ROW = Array.from({ length: 12 }, (_, index) => ({
  bearingDeg: 2 * index,
  distanceM: 600 + 150 * index,
}));

function createOptions(polarTurbines, state = {}) {
  const turbines = polarTurbines.map(({ bearingDeg, distanceM }) =>
    getDestination(POSITION, bearingDeg, distanceM),
  );
  return {
    path: PATH,
    ownProjects: [createOwnProject({ id: 'polar', name: 'Row', alternatives: { Row: turbines } })],
    settings: { isAlignmentHintDismissed: true },
    state: { position: POSITION, headingDeg: 12, ...state },
  };
}

function projectTurbine(index, part, orientation) {
  const direction = createTestScene(ROW).turbines[index][`${part}Direction`];
  return projectDirection(direction, createCameraMatrix(orientation), PHONE_VIEWPORT);
}

/** Returns where the browser puts the middle of the base and of the top of a tower's outline. */
function measureTower(page, index) {
  const towerPath = page
    .getByTestId(`drawn-turbine-polar-1-${index + 1}`)
    .locator('path')
    .first();
  return towerPath.evaluate((path) => {
    const [baseLeft, topLeft, topRight, baseRight] = [
      ...path.getAttribute('d').matchAll(/[ML](\S+) ([-\d.]+)/g),
    ];
    function measureMiddle(first, second) {
      const probe = document.createElementNS(path.namespaceURI, 'circle');
      probe.setAttribute('cx', (Number(first[1]) + Number(second[1])) / 2);
      probe.setAttribute('cy', (Number(first[2]) + Number(second[2])) / 2);
      probe.setAttribute('r', 0.05);
      path.after(probe);
      const { x, y } = probe.getBoundingClientRect();
      probe.remove();
      return { x, y };
    }
    return { base: measureMiddle(baseLeft, baseRight), hub: measureMiddle(topLeft, topRight) };
  });
}

/** Returns a rotor's transform before and after ten frames. */
async function readRotorTransforms(page) {
  const rotor = page.getByTestId('drawn-rotor-polar-1-6');
  await waitUntilDrawn(rotor);
  return rotor.evaluate(async ({ style }) => {
    await new Promise(requestAnimationFrame);
    const before = style.transform;
    for (let frameIndex = 0; frameIndex < 10; frameIndex++)
      await new Promise(requestAnimationFrame);
    return [before, style.transform];
  });
}

testInBrowser(
  'towers are drawn within 2 px of the projection, off-centre with pitch and roll',
  createOptions(ROW),
  async (app) => {
    await app.page.getByTestId('live-overlay').waitFor();
    for (const orientation of [
      { headingDeg: 12, pitchDeg: 27, rollDeg: 0 },
      { headingDeg: 356, pitchDeg: 9, rollDeg: 75 },
      { headingDeg: 20, pitchDeg: -10, rollDeg: -40 },
    ]) {
      await app.setState(orientation);
      await retryAssertion(async () => {
        for (const index of [0, 5, 11]) {
          for (const [part, drawn] of Object.entries(await measureTower(app.page, index))) {
            const expected = projectTurbine(index, part, orientation);
            const errorPx = Math.hypot(drawn.x - expected.x, drawn.y - expected.y);
            assert.ok(
              errorPx < 2,
              `${part} of turbine ${index} is ${errorPx} px off at ${JSON.stringify(orientation)}`,
            );
          }
        }
      });
    }
  },
);

testInBrowser(
  'a tap on a turbine in a crowd shows its label, which opens its details',
  createOptions(ROW, { pitchDeg: 8 }),
  async (app) => {
    await waitUntilDrawn(app.page.getByTestId('turbine-label-polar-1-1'));
    const labelCounts = await Promise.all(
      ROW.map((_, index) => app.page.getByTestId(`turbine-label-polar-1-${index + 1}`).count()),
    );
    const index = labelCounts.indexOf(0);
    assert.notEqual(index, -1, 'the crowd leaves a turbine without a label');

    const hub = projectTurbine(index, 'hub', { headingDeg: 12, pitchDeg: 8, rollDeg: 0 });
    await app.page.mouse.click(hub.x, hub.y + 10);
    await app.page.getByTestId(`turbine-label-polar-1-${index + 1}`).click();
    await app.getByText('overlay.turbineName', { number: index + 1 }).waitFor();
  },
);

testInBrowser(
  'a screen reader is told what is in view and where the rest is',
  createOptions(ROW, { headingDeg: 4 }),
  async (app) => {
    const name =
      '10 turbines in view. The nearest is 600 m away and 245 m tall. 2 turbines to the right.';
    await app.page.getByRole('img', { name }).waitFor();
  },
);

testInBrowser('rotors turn', createOptions(ROW), async ({ page }) => {
  assert.notEqual(...(await readRotorTransforms(page)));
});

testInBrowser(
  'rotors are still under reduced motion',
  { ...createOptions(ROW), reducedMotion: 'reduce' },
  async ({ page }) => {
    assert.equal(...(await readRotorTransforms(page)));
  },
);

testInBrowser(
  'a pan among 1,000 turbines updates at most 100 views a frame and no SVG',
  createOptions(createCrowd(1000)),
  async (app) => {
    await prepareForPan(app, `${PATH}&position=${POSITION.lat},${POSITION.lon}&rollDeg=90`);
    const { maxAnimatedViewCount, svgUpdateCount } = await measurePan(app, 3);
    assert.ok(
      maxAnimatedViewCount > 10 && maxAnimatedViewCount <= 100,
      `${maxAnimatedViewCount} views`,
    );
    assert.equal(svgUpdateCount, 0);
  },
);
