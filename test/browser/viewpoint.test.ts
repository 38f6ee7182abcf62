import assert from 'node:assert/strict';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { NORTH_PROJECT } from '../../dev/fixture/own-projects';
import type { AppSession } from './harness/app-session';
import { dragPointer, getMapPoint, waitForMaps } from './harness/map-driver';
import { retryAssertion } from './harness/overlay-waits';
import { testInBrowser } from './harness/test-in-browser';

const START = { path: '/viewpoint?projectId=north', ownProjects: [NORTH_PROJECT] };
const VIEW = { ...START, path: `${START.path}&lat=59.2&lon=14.62` };
const CENTER_X_PX = 393 / 2;
const SKY_Y_PX = 260;

async function getLabelCenterXPx({ page }: AppSession): Promise<number> {
  const box = await page.getByTestId('turbine-label-north-1-1').boundingBox();
  assert.ok(box);
  return box.x + box.width / 2;
}

testInBrowser('a point on the map opens a view that faces the project', START, async (app) => {
  await app.page.getByTestId('viewpoint-pick').click();
  await waitForMaps(app.page);
  const point = await getMapPoint(app.page, { ...DEFAULT_POSITION, lon: 14.66 });
  await app.page.mouse.click(point.x, point.y);
  await app.page.getByTestId('picker-confirm').click();
  await app.page
    .getByTestId('turbine-label-north-1-1')
    .getByText(/3\.0 km/)
    .waitFor();
  await retryAssertion(async () => {
    assert.ok(Math.abs((await getLabelCenterXPx(app)) - CENTER_X_PX) < 2);
  });
});

testInBrowser('a drag moves the turbine with the finger', VIEW, async (app) => {
  await app.page.getByTestId('live-overlay').waitFor();
  await dragPointer(app.page, { x: 60, y: SKY_Y_PX }, { x: 180, y: SKY_Y_PX });
  await retryAssertion(async () => {
    // The gesture starts only after the finger has moved a few points.
    const offsetPx = (await getLabelCenterXPx(app)) - CENTER_X_PX;
    assert.ok(offsetPx > 90 && offsetPx < 123, `The label moved ${offsetPx} px`);
  });
});

testInBrowser('a pinch outwards zooms in', VIEW, async ({ page }) => {
  await page.getByTestId('live-overlay').waitFor();
  const devTools = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', radiusPx: number) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: CENTER_X_PX + side * radiusPx,
        y: SKY_Y_PX,
      })),
    });
  await sendTouches('touchStart', 40);
  for (let radiusPx = 45; radiusPx <= 150; radiusPx += 5) await sendTouches('touchMove', radiusPx);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page
    .getByTestId('zoom-level')
    .getByText(/^[23](\.\d)?×$/)
    .waitFor();
});

testInBrowser('the shutter saves a picture of the drawn view', VIEW, async (app) => {
  await app.page.getByTestId('live-overlay').waitFor();
  await app.page.getByTestId('shutter').click();
  await app.getByText('snapshot.saved.title').waitFor();
  assert.equal((await app.getActivity()).savedImageUris.length, 1);
});
