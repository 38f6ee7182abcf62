import assert from 'node:assert/strict';

import { getDestination, getDistanceM } from '~/lib/geo/great-circle';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { NORTH_PROJECT, RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { dragPointer, getMapPoint, longPress } from './harness/map-driver';
import { swipeProjectRow } from './harness/project-list-driver';
import { testInBrowser } from './harness/test-in-browser';

const NORTH_TURBINE = NORTH_PROJECT.alternatives[0].turbines[0];
const northEditor = { path: '/editor?projectId=north', ownProjects: [NORTH_PROJECT] };

/** Saves, and returns the own turbines in the order of their alternatives. */
async function saveAndReadTurbines(app) {
  await app.page.getByTestId('save-project').click();
  await app.page.getByTestId('save-project').waitFor({ state: 'detached' });
  return app.queryDatabase(`
    SELECT lat, lon FROM turbine
    JOIN alternative ON alternative.id = alternativeId JOIN project ON project.id = projectId
    WHERE source = 'own' ORDER BY alternative."order", turbine."order"`);
}

testInBrowser(
  'acceptance 2: a long press creates a project at that point',
  { path: '/' },
  async (app) => {
    await app.page.getByTestId('project-card').first().waitFor();
    const pressedPoint = { x: 90, y: 480 };
    await getMapPoint(app.page, DEFAULT_POSITION);
    const { lat, lng } = await app.page.getByTestId('map-view').evaluate((element, { x, y }) => {
      const { left, top } = element.getBoundingClientRect();
      return element.map.unproject([x - left, y - top]);
    }, pressedPoint);
    await longPress(app.page, pressedPoint);
    await app.page.getByTestId('new-project-here').click();
    await app.page.getByTestId('project-name').fill('Ridge test');

    const turbines = await saveAndReadTurbines(app);
    assert.equal(turbines.length, 1);
    assert.ok(getDistanceM(turbines[0], { lat, lon: lng }) < 1);
  },
);

testInBrowser(
  'acceptance 4: dragging a pin moves it in the added alternative only',
  northEditor,
  async (app) => {
    await app.page.getByTestId('add-alternative').click();
    const destination = getDestination(NORTH_TURBINE, 250, 900);
    const from = await getMapPoint(app.page, NORTH_TURBINE);
    const to = await getMapPoint(app.page, destination);
    // The pin's head is above its position.
    await dragPointer(app.page, { ...from, y: from.y - 15 }, { ...to, y: to.y - 15 });

    const [first, second, ...others] = await saveAndReadTurbines(app);
    assert.deepEqual([first, ...others], [{ lat: NORTH_TURBINE.lat, lon: NORTH_TURBINE.lon }]);
    assert.ok(getDistanceM(second, destination) < 40);
  },
);

testInBrowser(
  'a turbine that is placed on the full map survives a reload',
  northEditor,
  async (app) => {
    await app.page.getByTestId('expand-map').click();
    await app.getByText('editor.mapTitle').waitFor();
    const position = getDestination(NORTH_TURBINE, 200, 800);
    const { x, y } = await getMapPoint(app.page, position);
    await app.page.mouse.click(x, y);
    await app.getByRole('button', 'editor.turbineTitle', { number: 2 }).waitFor();

    await app.restart();
    await app.page.getByTestId('continue-draft').click();
    const [, second] = await saveAndReadTurbines(app);
    assert.ok(getDistanceM(second, position) < 20);
  },
);

testInBrowser(
  'acceptance 12: a swipe-deleted project is gone after a reload',
  { path: '/projects', ownProjects: [RIDGE_PROJECT] },
  async (app) => {
    await swipeProjectRow(app.page, 'ridge');
    await app.page.getByTestId('delete-project-ridge').click();
    await app.page.getByTestId('dialog-confirm').click();
    await app.getByText('projects.empty').waitFor();

    await app.restart('/projects');
    await app.getByText('projects.empty').waitFor();
    assert.deepEqual(await app.queryDatabase("SELECT id FROM turbine WHERE id LIKE 'ridge%'"), []);
  },
);
