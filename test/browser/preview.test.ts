import assert from 'node:assert/strict';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { NORTH_PROJECT } from '../../dev/fixture/own-projects';
import { dragPointer, getMapPoint } from './harness/map-driver';
import { testInBrowser } from './harness/test-in-browser';

const FIRST_LAUNCH = { settings: { disclaimerAccepted: false } };
const AR_VIEW = { path: '/ar?projectId=north', ownProjects: [NORTH_PROJECT] };
// The fallback lens spans 60° over the screen's height of 852 points.
const FOCAL_LENGTH_PX = 426 / Math.tan(Math.PI / 6);

function waitForWhiteCameraPixel(page, point) {
  return page.waitForFunction(({ x, y }) => {
    const context = document.querySelector('[data-testid=camera-preview]')?.getContext('2d');
    return context?.getImageData(x, y, 1, 1).data.every((channel) => channel === 255);
  }, point);
}

testInBrowser('a newcomer sees turbines after two taps', FIRST_LAUNCH, async (app) => {
  await app.getByRole('button', 'startup.accept').click();
  await app.page.getByText('Tallåsen').first().waitFor();
  await app.page.getByTestId('tab-ar').click();

  await app.page
    .getByTestId(/^turbine-label-/)
    .first()
    .waitFor();
});

testInBrowser('settings survive a reload', FIRST_LAUNCH, async (app) => {
  await app.getByRole('button', 'startup.accept').click();
  await app.getByRole('tab', 'common.tabs.map').waitFor();

  await app.restart('/projects');

  await app.getByRole('tab', 'common.tabs.map').waitFor();
});

testInBrowser('the map keeps its camera when the theme changes', { path: '/map' }, async (app) => {
  await app.page.getByTestId('project-card').first().waitFor();
  const lightPoint = await getMapPoint(app.page, DEFAULT_POSITION);
  const lightMap = await app.page.locator('canvas').elementHandle();

  await app.page.emulateMedia({ colorScheme: 'dark' });
  await lightMap.waitForElementState('hidden');

  const darkPoint = await getMapPoint(app.page, DEFAULT_POSITION);
  assert.ok(Math.hypot(darkPoint.x - lightPoint.x, darkPoint.y - lightPoint.y) < 1);
});

testInBrowser(
  'on a wide window the panel controls the app in its frame',
  { viewport: { width: 1400, height: 920 } },
  async (app) => {
    const phone = app.page.frameLocator('iframe');
    await phone.getByTestId('tab-ar').waitFor();

    await app.page.getByLabel('Online').uncheck();

    await phone.getByText('Offline – map may be incomplete').waitFor();
  },
);

testInBrowser(
  'dragging the camera picture to the left turns the phone to the right',
  { ...AR_VIEW, state: { headingDeg: 0 } },
  async (app) => {
    await app.page.getByTestId('live-overlay').waitFor();

    await dragPointer(app.page, { x: 300, y: 560 }, { x: 200, y: 560 });

    const headingDeg = await app.page.evaluate(() => window.simulator.device.getState().headingDeg);
    assert.equal(Math.round(headingDeg), 8);
  },
);

// At solar noon on the summer solstice the sun is due south, at 90° − 59.2° + 23.44°.
const SOLSTICE_STATE = { time: '2027-06-21T11:03:00Z', headingDeg: 180, pitchDeg: 54.24 - 10 };
const SUN_OFFSET_PX = FOCAL_LENGTH_PX * Math.tan(Math.PI / 18);

testInBrowser(
  'the camera draws the sun where it is, also when the phone is sideways',
  { ...AR_VIEW, state: SOLSTICE_STATE },
  async (app) => {
    await waitForWhiteCameraPixel(app.page, { x: 196, y: 426 - SUN_OFFSET_PX });

    await app.setState({ rollDeg: 90, time: '2027-06-21T11:03:01Z' });

    await waitForWhiteCameraPixel(app.page, { x: 196 - SUN_OFFSET_PX, y: 426 });
  },
);
