import assert from 'node:assert/strict';

import { getDestination } from '~/lib/geo/great-circle';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { createOwnProject, NORTH_PROJECT, RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import type { AppSession } from './harness/app-session';
import { retryAssertion, waitUntilDrawn } from './harness/overlay-waits';
import { measurePan, prepareForPan } from './harness/pan-measurement';
import { testInBrowser } from './harness/test-in-browser';

const [SCREEN_WIDTH, SCREEN_HEIGHT] = [393, 852];
const NORTH = { path: '/ar?projectId=north', ownProjects: [NORTH_PROJECT] };
/** Near enough for its tower to be several pixels wide. */
const NEAR_PROJECT = createOwnProject({
  id: 'north',
  name: 'Near field',
  alternatives: { Field: [getDestination(DEFAULT_POSITION, 0, 700)] },
});

async function getTowerBox({ page }: AppSession) {
  const tower = page.getByTestId('drawn-tower-north-1-1');
  await waitUntilDrawn(tower);
  const box = await tower.evaluate((element) => element.getBoundingClientRect().toJSON());
  return { ...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2 };
}

/** Saves a snapshot, and returns its size and a reader of its pixels, both in layout points. */
async function saveSnapshot(app: AppSession) {
  await app.page.getByTestId('shutter').click();
  await app.page.getByTestId('snapshot-saved').waitFor();
  const [uri] = (await app.getActivity()).savedImageUris;
  const canvas = await app.page.evaluateHandle(
    async ([imageUri, longSide]) => {
      const image = await createImageBitmap(await (await fetch(imageUri)).blob());
      const scale = longSide / Math.max(image.width, image.height);
      const result = new OffscreenCanvas(
        Math.round(image.width * scale),
        Math.round(image.height * scale),
      );
      result.getContext('2d').drawImage(image, 0, 0, result.width, result.height);
      return result;
    },
    [uri, SCREEN_HEIGHT],
  );

  async function readPixels(x, y, width = 1, height = 1) {
    const channels = await canvas.evaluate(
      (source, area) => [...source.getContext('2d').getImageData(...area).data],
      [x, y, width, height].map(Math.floor),
    );
    return Array.from({ length: channels.length / 4 }, (_, index) => {
      const [red, green, blue] = channels.slice(index * 4, index * 4 + 3);
      return { red, green, blue };
    });
  }
  return { ...(await canvas.evaluate(({ width, height }) => ({ width, height }))), readPixels };
}

const isSky = ({ red, blue }) => blue > red + 20;
const isGrass = ({ green, blue }) => green > blue + 20;
const isTurbine = ({ red, blue }) => red > 170 && Math.abs(blue - red) < 20;
const hasLightTextOnDark = (pixels) =>
  pixels.filter(({ green }) => green < 70).length > pixels.length / 2 &&
  pixels.filter(({ green }) => green > 120).length > pixels.length / 50;

testInBrowser(
  'acceptance 7: a turbine 2,000 m due north is drawn at centre-x with "2.0 km"',
  { ...NORTH, state: { headingDeg: 0 } },
  async (app) => {
    const tower = await getTowerBox(app);
    const labelText = app.page.getByText('2.0 km', { exact: true });
    await waitUntilDrawn(labelText);
    const label = await labelText.boundingBox();
    assert.ok(Math.abs(tower.centerX - SCREEN_WIDTH / 2) < 1, `tower at x = ${tower.centerX}`);
    assert.ok(
      label.y < tower.top && Math.abs(label.x - tower.centerX) < 60,
      'label above the tower',
    );
  },
);

testInBrowser(
  'acceptance 8: at heading 90° the turbine is off-screen with a left edge arrow',
  { ...NORTH, state: { headingDeg: 0 } },
  async (app) => {
    await getTowerBox(app);
    await app.setState({ headingDeg: 90 });
    const arrow = await app.page.getByTestId('edge-arrow-left').boundingBox();
    await app.page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid="drawn-tower-north-1-1"]')].every(
        (tower) => !tower.checkVisibility({ opacityProperty: true }),
      ),
    );
    assert.ok(arrow.x >= 0 && arrow.x + arrow.width < SCREEN_WIDTH / 2, `arrow at x = ${arrow.x}`);
    assert.equal(await app.page.getByTestId('edge-arrow-right').count(), 0);
  },
);

testInBrowser(
  'a roll of ±90° keeps the bearing and the size, and the tower upright',
  { ...NORTH, ownProjects: [NEAR_PROJECT], state: { headingDeg: 355, pitchDeg: 5 } },
  async (app) => {
    const upright = await getTowerBox(app);
    for (const rollSign of [1, -1]) {
      await app.setState({ rollDeg: 90 * rollSign });
      await retryAssertion(async () => {
        const sideways = await getTowerBox(app);
        const rightOffsetPx = rollSign * (SCREEN_HEIGHT / 2 - sideways.centerY);
        assert.ok(
          Math.abs(rightOffsetPx - (upright.centerX - SCREEN_WIDTH / 2)) < 1,
          'same bearing',
        );
        assert.ok(Math.abs(sideways.width - upright.height) < 1, 'same height');
        assert.ok(Math.abs(sideways.height - upright.width) < 1, 'no lean');
      });
    }
  },
);

for (const rollDeg of [0, 90, -90]) {
  testInBrowser(
    `a snapshot at a roll of ${rollDeg}° is upright, with the landscape, the turbine, the stamp and the footer`,
    { ...NORTH, ownProjects: [NEAR_PROJECT], state: { headingDeg: 355, pitchDeg: 3, rollDeg } },
    async (app) => {
      const tower = await getTowerBox(app);
      const { width, height, readPixels } = await saveSnapshot(app);
      const [offsetX, offsetY] = [
        tower.centerX - SCREEN_WIDTH / 2,
        tower.centerY - SCREEN_HEIGHT / 2,
      ];
      const [sinRoll, cosRoll] = [Math.sin, Math.cos].map((ratio) =>
        ratio((rollDeg * Math.PI) / 180),
      );
      const towerX = width / 2 + offsetX * cosRoll - offsetY * sinRoll;
      const towerY = height / 2 + offsetX * sinRoll + offsetY * cosRoll;

      assert.deepEqual(
        [width, height],
        rollDeg === 0 ? [SCREEN_WIDTH, SCREEN_HEIGHT] : [SCREEN_HEIGHT, SCREEN_WIDTH],
      );
      assert.ok((await readPixels(10, 10)).every(isSky), 'sky at the top');
      assert.ok((await readPixels(10, height / 2 + 70)).every(isGrass), 'grass below the horizon');
      assert.ok(
        (await readPixels(towerX, towerY)).every(isTurbine),
        'the tower where the overlay had it',
      );
      assert.ok((await readPixels(towerX - 12, towerY)).every(isSky), 'sky beside the tower');
      assert.ok(hasLightTextOnDark(await readPixels(0, height - 55, 300, 35)), 'stamp');
      assert.ok(
        hasLightTextOnDark(await readPixels(width / 2 - 150, height - 16, 300, 16)),
        'footer',
      );
    },
  );
}

testInBrowser(
  'a pan with a new GPS accuracy each second takes at most 4 React commits a second',
  NORTH,
  async (app) => {
    await prepareForPan(app, `${NORTH.path}&headingDeg=0`);
    const { reactCommitsPerSecond } = await measurePan(app, 6);
    assert.ok(
      reactCommitsPerSecond > 0 && reactCommitsPerSecond <= 4,
      `${reactCommitsPerSecond} commits a second`,
    );
  },
);

testInBrowser(
  'on a small phone with large text, no control covers a label or an edge arrow',
  {
    path: '/ar?projectId=ridge',
    ownProjects: [RIDGE_PROJECT],
    state: { screenSize: '360x640', textScale: 1.3, headingDeg: 44 },
  },
  async (app) => {
    const { page } = app;
    await retryAssertion(async () => {
      const badge = await page.getByTestId('view-badge').boundingBox();
      const hint = await page.getByRole('alert').boundingBox();
      const boxes = await page
        .getByTestId(/^(turbine-label|edge-arrow)-/)
        .evaluateAll((elements) =>
          elements
            .filter((element) => element.checkVisibility({ opacityProperty: true }))
            .map((element) => element.getBoundingClientRect().toJSON()),
        );
      assert.ok(boxes.length >= 2, `${boxes.length} labels and arrows`);
      assert.deepEqual(
        boxes.filter(({ top, bottom }) => top < badge.y + badge.height || bottom > hint.y),
        [],
      );
    });
  },
);
