import { act, fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { router } from 'expo-router';

import { getArRoute, getMapRoute } from '~/components/navigation/routes';

import { createFixtureSnapshot } from '../../dev/fixture/projects';
import { findProjectByName } from '../data/storage-harness';
import { advanceTime, renderApplication } from '../support/render-application';

// React Native's Jest environment has no network, so axios is stubbed here. The same cases run
// against the fake server in test/data/refresh.test.ts and test/browser/info.test.ts.
const snapshotUrl = 'http://127.0.0.1/public-snapshot.json';

afterEach(() => jest.restoreAllMocks());

/** Opens Tallåsen at `getRoute`, then completes the first-run download with `projects`. */
async function refreshWhileViewing(getRoute, projects) {
  let resolveRequest;
  jest.spyOn(axios, 'get').mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
  const app = await renderApplication({ snapshotUrl });
  const { id } = await findProjectByName(await app.readDatabase(), 'Tallåsen');
  act(() => router.navigate(getRoute(id)));
  await advanceTime(1000);

  resolveRequest({ data: JSON.stringify({ ...createFixtureSnapshot(), projects }) });
  await advanceTime(1000);
}

test('acceptance 9: in airplane mode a refresh fails with the previous date and keeps the projects', async () => {
  const request = jest.spyOn(axios, 'get');
  request.mockResolvedValue({ data: JSON.stringify(createFixtureSnapshot()) });
  const app = await renderApplication({ initialUrl: '/info', snapshotUrl });
  expect(screen.queryByText(/Could not update/)).toBeNull();
  request.mockRejectedValue(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  await app.setDeviceState({ isOnline: false });

  fireEvent.press(screen.getByRole('button', { name: 'Refresh public data' }));
  await advanceTime(500);

  expect(screen.getByText('Could not update – using data from 20 Nov 2026')).toBeOnTheScreen();
  act(() => router.navigate(getMapRoute()));
  await advanceTime(1000);
  expect(screen.getByText('Tallåsen')).toBeOnTheScreen();
});

describe.each([
  ['project sheet', getMapRoute],
  ['AR view', (projectId) => getArRoute({ projectId })],
])('an open %s', (_, getRoute) => {
  const [viewedProject, ...otherProjects] = createFixtureSnapshot().projects;

  test('follows its project through a refresh', async () => {
    await refreshWhileViewing(getRoute, [{ ...viewedProject, name: 'Renamed' }, ...otherProjects]);

    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  test('says that a refresh has removed its project', async () => {
    await refreshWhileViewing(getRoute, otherProjects);

    expect(screen.getByText('This project is gone')).toBeOnTheScreen();
  });
});
