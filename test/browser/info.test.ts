import assert from 'node:assert/strict';

import { testInBrowser } from './harness/test-in-browser';

// In Chromium axios uses its XHR adapter, as it does on a phone.
async function refreshWithState(app, state) {
  await app.getByText('info.refresh.unchanged').waitFor();
  await app.setState(state);
  await app.getByRole('button', 'info.refresh.button').click();
}

testInBrowser(
  'acceptance 9: offline, a refresh fails with the previous date and keeps the projects',
  { path: '/info' },
  async (app) => {
    await refreshWithState(app, { isOnline: false });

    await app.page.getByText('Could not update – using data from 20 Nov 2026').waitFor();
    await app.getByRole('tab', 'common.tabs.map').click();
    await app.page.getByText('Tallåsen').first().waitFor();
  },
);

testInBrowser('an oversized download is refused', { path: '/info' }, async (app) => {
  await refreshWithState(app, { snapshotScenario: 'oversizedBody' });

  await app.getByText('info.refresh.causes.tooLarge').waitFor();
});

testInBrowser('a refresh replaces the projects on the map', { path: '/info' }, async (app) => {
  await refreshWithState(app, { snapshotScenario: 'updated' });

  await app.page.getByText('Updated – using data from 20 Dec 2026').waitFor();
  await app.getByRole('tab', 'common.tabs.map').click();
  await app.page.getByText('Nyponbacken').first().waitFor();
  assert.equal(await app.page.getByText('Tallåsen').count(), 0);
});
