import { getDestination } from '~/lib/geo/great-circle';

import {
  alignBy,
  openAlignment,
  pickLandmark,
} from '../../../test/browser/harness/alignment-driver';
import type { AppSession } from '../../../test/browser/harness/app-session';
import { DEFAULT_POSITION } from '../../fixture/default-position';
import { createOwnProject, RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const RIDGE = { path: '/ar?projectId=ridge', ownProjects: [RIDGE_PROJECT] };
/** In this pose the cross is on the sun. */
const FACING_SUN = { time: '2027-06-21T04:45', headingDeg: 49, pitchDeg: 4.4, compassErrorDeg: 8 };

/** The fixture has no terrain and no built turbine this far from the default position. */
const REMOTE_POSITION = { lat: 66.2, lon: 16.5 };
const REMOTE = {
  path: '/ar?projectId=remote',
  state: { position: REMOTE_POSITION },
  ownProjects: [
    createOwnProject({
      id: 'remote',
      name: 'Fjällmyren',
      alternatives: { A: [getDestination(REMOTE_POSITION, 38, 2500)] },
    }),
  ],
};

export const scenarios: Scenario[] = [
  {
    name: 'hint',
    ...RIDGE,
    settings: { isAlignmentHintDismissed: false },
    prepare: (app) => app.getByText('alignment.hint.title').waitFor(),
  },
  {
    name: 'landmark',
    ...RIDGE,
    state: { headingDeg: 76, compassErrorDeg: 8 },
    async prepare(app: AppSession): Promise<void> {
      await openAlignment(app, 'landmark');
      await app.getByRole('button', 'alignment.landmark.next').waitFor();
    },
  },
  {
    name: 'landmark-none',
    ...REMOTE,
    async prepare(app: AppSession): Promise<void> {
      await openAlignment(app, 'landmark');
      await app.getByText('alignment.landmark.none').waitFor();
    },
  },
  {
    name: 'landmark-too-near',
    ...RIDGE,
    async prepare(app: AppSession): Promise<void> {
      await openAlignment(app, 'landmark');
      await pickLandmark(app, getDestination(DEFAULT_POSITION, 38, 200));
    },
  },
  { name: 'sun', ...RIDGE, state: FACING_SUN, prepare: (app) => openAlignment(app, 'sun') },
  {
    name: 'sun-below-horizon',
    ...RIDGE,
    state: { time: '2027-01-10T20:00' },
    prepare: (app) => openAlignment(app, 'sun'),
  },
  {
    name: 'horizon',
    ...RIDGE,
    state: { compassErrorDeg: 4 },
    async prepare(app: AppSession): Promise<void> {
      await openAlignment(app, 'horizon');
      await app.getByRole('button', 'alignment.horizon.moveRight').click();
    },
  },
  {
    name: 'horizon-no-terrain',
    ...REMOTE,
    async prepare(app: AppSession): Promise<void> {
      await openAlignment(app, 'horizon');
      await app.getByText('alignment.horizon.noTerrain').waitFor();
    },
  },
  {
    name: 'large-correction',
    ...RIDGE,
    state: { ...FACING_SUN, headingDeg: 90 },
    async prepare(app: AppSession): Promise<void> {
      await openAlignment(app, 'sun');
      await app.getByRole('button', 'alignment.apply').click();
      await app.getByText('alignment.implausible.title').waitFor();
    },
  },
  { name: 'aligned', ...RIDGE, state: FACING_SUN, prepare: (app) => alignBy(app, 'sun') },
  {
    name: 'stale',
    ...RIDGE,
    state: FACING_SUN,
    async prepare(app: AppSession): Promise<void> {
      await alignBy(app, 'sun');
      await app.setState({ position: getDestination(DEFAULT_POSITION, 90, 60) });
      await app.getByText('alignment.stale.move').waitFor();
    },
  },
];
