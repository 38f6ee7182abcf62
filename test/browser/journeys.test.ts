import assert from 'node:assert/strict';

import { findSeriousViolations } from './harness/accessibility';
import { testInBrowser } from './harness/test-in-browser';

const NO_PERMISSIONS = {
  cameraPermission: 'undetermined',
  locationPermission: 'undetermined',
  motionPermission: 'undetermined',
};

function getVisibleView(app, testId) {
  return app.page.getByTestId(testId).filter({ visible: true }).first();
}

async function clickInOrder(app, ...testIds) {
  for (const testId of testIds) await getVisibleView(app, testId).click();
}

testInBrowser(
  'a resident goes from the first launch to the nearest project in AR',
  { settings: { disclaimerAccepted: false }, state: NO_PERMISSIONS },
  async (app) => {
    await clickInOrder(app, 'accept-disclaimer', 'location-card');
    await app.page
      .getByTestId('project-card')
      .filter({ hasText: /Tallåsen.*km/ })
      .click();
    await clickInOrder(app, 'sheet-view-in-ar');
    const allowButtons = app.page.getByRole('button', { name: /^Allow/ });
    await allowButtons.last().click();
    await allowButtons.first().click();

    await app.page
      .getByText(/^2\.\d km · 270 m$/)
      .filter({ visible: true })
      .first()
      .waitFor();
  },
);

testInBrowser(
  'an official copies a project, raises an alternative and compares the two',
  { path: '/?projectId={Tallåsen}' },
  async (app) => {
    await clickInOrder(app, 'copy-project', 'add-alternative', 'set-total-height');
    await getVisibleView(app, 'total-height').fill('290');
    await clickInOrder(app, 'dialog-confirm', 'save-project', 'sheet-alternatives');

    const tipHeights = app.page.getByTestId(/^compare-maxTipHeight/);
    await tipHeights.first().waitFor();
    assert.deepEqual(await tipHeights.allInnerTexts(), ['270 m', '290 m']);
  },
);

testInBrowser('the main screens have no serious axe violation', { path: '/' }, async (app) => {
  const violations = [];
  const steps = [
    { clicks: [], expectedTestId: 'project-card' },
    { clicks: ['tab-info'], expectedTestId: 'refresh-public-data' },
    { clicks: ['tab-projects'], expectedTestId: 'new-project' },
    { clicks: ['tab-map', 'project-card'], expectedTestId: 'project-sheet' },
    { clicks: ['copy-project'], expectedTestId: 'save-project' },
    { clicks: ['turbine-row-1'], expectedTestId: 'save-turbine' },
  ];
  for (const { clicks, expectedTestId } of steps) {
    await clickInOrder(app, ...clicks);
    await getVisibleView(app, expectedTestId).waitFor();
    violations.push(...(await findSeriousViolations(app.page)));
  }
  assert.deepEqual(violations, []);
});
