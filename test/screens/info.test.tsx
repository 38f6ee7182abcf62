import { fireEvent, screen } from '@testing-library/react-native';

import { RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { advanceTime, renderApplication } from '../support/render-application';
import { pressByRole } from '../support/screen-driver';

const RIDGE_SHEET = { initialUrl: '/?projectId=ridge', ownProjects: [RIDGE_PROJECT] };
const PACK_DOWNLOAD_DURATION_MS = 4000;

async function typeEyeHeight(text) {
  await pressByRole('button', /Eye height/);
  fireEvent.changeText(screen.getByLabelText('Height above the ground'), text);
}

test('an eye height with a decimal comma is saved', async () => {
  const app = await renderApplication({ initialUrl: '/info' });
  await typeEyeHeight('1,85');

  await pressByRole('button', 'Save');
  await app.restart('/info');

  expect(screen.getByText('1.85 m')).toBeOnTheScreen();
});

test('an eye height outside the range cannot be saved', async () => {
  await renderApplication({ initialUrl: '/info' });

  await typeEyeHeight('160');

  expect(
    screen.getByRole('alert', { name: 'Enter a height from 0.5 m to 100 m.' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the language setting takes effect at once', async () => {
  await renderApplication({ initialUrl: '/info' });

  await pressByRole('radio', 'Svenska');

  expect(screen.getByText('Datakällor')).toBeOnTheScreen();
});

test('a cancelled map download leaves no pack', async () => {
  const app = await renderApplication(RIDGE_SHEET);
  await pressByRole('button', /Save map for offline/);

  await pressByRole('button', 'Cancel saving the map');
  await advanceTime(PACK_DOWNLOAD_DURATION_MS);

  expect(screen.getByText('Save map for offline')).toBeOnTheScreen();
  expect(await app.services.map.listOfflinePacks()).toEqual([]);
});

test('a saved map is listed on Info, where it can be deleted', async () => {
  const app = await renderApplication(RIDGE_SHEET);
  await pressByRole('button', /Save map for offline/);
  await advanceTime(PACK_DOWNLOAD_DURATION_MS);
  await app.restart('/info');
  expect(screen.getByText(/^Light map · [\d.]+ MB$/)).toBeOnTheScreen();

  await pressByRole('button', 'Delete the saved map of Ridge test');
  await pressByRole('button', 'Delete');

  expect(screen.getByText('No saved maps')).toBeOnTheScreen();
});
