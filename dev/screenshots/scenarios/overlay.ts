import { getDestination } from '~/lib/geo/great-circle';

import type { AppSession } from '../../../test/browser/harness/app-session';
import { DEFAULT_POSITION } from '../../fixture/default-position';
import { createOwnProject, NORTH_PROJECT, RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const DISTANT_PROJECT = createOwnProject({
  id: 'distant',
  name: 'Distant ridge',
  alternatives: {
    Ridge: [36_000, 43_000].map((distanceM) => getDestination(DEFAULT_POSITION, 38, distanceM)),
  },
});

const SETTINGS = { isAlignmentHintDismissed: true };
const RIDGE_VIEW = {
  path: '/ar?projectId=ridge',
  ownProjects: [RIDGE_PROJECT],
  settings: SETTINGS,
};

function waitForOverlay(app: AppSession): Promise<void> {
  return app.page.getByTestId('live-overlay').waitFor();
}

async function openList(app: AppSession): Promise<void> {
  await waitForOverlay(app);
  await app.getByRole('button', 'ar.turbineList').click();
  await app.getByRole('switch', 'overlay.list.nearbySwitch').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'nearby-projects',
    ...RIDGE_VIEW,
    settings: { ...SETTINGS, showsNearbyProjects: true },
    prepare: (app) => app.page.getByTestId('built-markers').first().waitFor({ state: 'attached' }),
  },
  {
    name: 'below-tower',
    path: '/ar?projectId=north',
    ownProjects: [NORTH_PROJECT],
    settings: SETTINGS,
    state: { position: getDestination(DEFAULT_POSITION, 0, 1950), headingDeg: 3, pitchDeg: 58 },
    prepare: waitForOverlay,
  },
  {
    name: 'sideways',
    ...RIDGE_VIEW,
    state: { rollDeg: -90, headingDeg: 10 },
    prepare: waitForOverlay,
  },
  { name: 'list', ...RIDGE_VIEW, prepare: openList },
  {
    name: 'list-out-of-range',
    path: '/ar?projectId=distant',
    ownProjects: [DISTANT_PROJECT],
    prepare: openList,
  },
  {
    name: 'details',
    ...RIDGE_VIEW,
    async prepare(app: AppSession): Promise<void> {
      await openList(app);
      await app.page.getByTestId('turbine-row-ridge-1-1').click();
      await app.page.getByTestId('turbine-details').waitFor();
    },
  },
];
