import assert from 'node:assert/strict';

import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { createViewport } from '~/lib/projection/viewport';

import { NORTH_PROJECT } from '../../dev/fixture/own-projects';
import { applyAlignment, openAlignment } from './harness/alignment-driver';
import { testInBrowser } from './harness/test-in-browser';

const NORTH = { path: '/ar?projectId=north', ownProjects: [NORTH_PROJECT] };
const { focalLengthPx } = createViewport(393, 852);
const toPixels = (angleDeg) => focalLengthPx * Math.tan(angleDeg * RADIANS_PER_DEGREE);

/** Turns the phone to face the turbine, and returns the centre of its label once that is at rest. */
async function measureLabel(app) {
  await app.setState({ headingDeg: 0, pitchDeg: 0, sensorNoiseDeg: 0 });
  const label = app.page.getByText('2.0 km').first();
  let previousBox = null;
  for (;;) {
    await app.page.waitForTimeout(500);
    const box = await label.boundingBox();
    if (box && previousBox && Math.hypot(box.x - previousBox.x, box.y - previousBox.y) < 0.1)
      return box;
    previousBox = box;
  }
}

function assertWithinHalfDegree(actual, expected) {
  const distancePx = Math.hypot(actual.x - expected.x, actual.y - expected.y);
  assert.ok(distancePx < toPixels(0.5), `The label is ${distancePx} px from its true position`);
}

testInBrowser('the sun corrects heading and pitch', NORTH, async (app) => {
  const trueLabel = await measureLabel(app);
  const sensorErrors = { compassErrorDeg: 12, pitchErrorDeg: 2, sensorNoiseDeg: 0.3 };
  await app.setState({
    time: '2027-06-21T04:45',
    headingDeg: 49.27,
    pitchDeg: 4.49,
    ...sensorErrors,
  });
  await openAlignment(app, 'sun');
  // The filtered heading, with its error, has arrived at the sun.
  await app.page.getByText('61°', { exact: true }).waitFor();
  await applyAlignment(app, 'sun');
  assertWithinHalfDegree(await measureLabel(app), trueLabel);
});

testInBrowser('a diagonal skyline drag corrects heading and leaves pitch', NORTH, async (app) => {
  const trueLabel = await measureLabel(app);
  await app.setState({ headingDeg: 38, compassErrorDeg: 8 });
  await openAlignment(app, 'horizon');
  await app.getByRole('slider', 'alignment.horizon.slider').waitFor();
  await app.page.mouse.move(100, 400);
  await app.page.mouse.down();
  // The movement that activates the gesture is not part of the drag.
  await app.page.mouse.move(102, 400);
  await app.page.mouse.move(102 + toPixels(8), 360, { steps: 8 });
  await app.page.mouse.up();
  await applyAlignment(app, 'horizon');
  assertWithinHalfDegree(await measureLabel(app), trueLabel);
});
