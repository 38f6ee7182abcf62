import { getDestination } from '~/lib/geo/great-circle';

import type { AppSession } from '../../../test/browser/harness/app-session';
import { DEFAULT_POSITION } from '../../fixture/default-position';
import { createOwnProject, RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const settings = { isAlignmentHintDismissed: true };
const RIDGE = { path: '/ar?projectId=ridge', ownProjects: [RIDGE_PROJECT], settings };

const LONG_NAMES_PROJECT = createOwnProject({
  id: 'long-names',
  name: 'Vindpark Norra Tallåsen och Stora Björkmossen, samrådsförslag',
  alternatives: Object.fromEntries(
    Array.from({ length: 10 }, (_, index) => [
      `Alternativ ${index + 1}: färre och högre verk längs den norra åsryggen`,
      RIDGE_PROJECT.alternatives[0]?.turbines
        .slice(index % 4)
        .map(({ lat, lon }) => ({ lat, lon })) ?? [],
    ]),
  ),
});
const LONG_NAMES = {
  path: '/ar?projectId=long-names',
  ownProjects: [LONG_NAMES_PROJECT],
  settings,
};

/** Outside the fixture's terrain. */
const REMOTE_POSITION = { lat: 66.5, lon: 20.5 };
const REMOTE_PROJECT = createOwnProject({
  id: 'remote',
  name: 'Northern site',
  alternatives: {
    A: [{ ...getDestination(REMOTE_POSITION, 38, 2000), dimensionsSource: 'default' }],
  },
});
const REMOTE = { path: '/ar?projectId=remote', ownProjects: [REMOTE_PROJECT], settings };

function waitForTestId(testId: string): Scenario['prepare'] {
  return (app) => app.page.getByTestId(testId).waitFor();
}

function waitForText(key: Parameters<AppSession['getByText']>[0]): Scenario['prepare'] {
  return (app) => app.getByText(key).waitFor();
}

const waitForOverlay = waitForTestId('scene-notices');

function saveSnapshot(status: 'saved' | 'denied' | 'failed'): Scenario['prepare'] {
  return async (app) => {
    await waitForOverlay(app);
    await app.page.getByTestId('shutter').click();
    await app.page.getByTestId(`snapshot-${status}`).waitFor();
  };
}

export const scenarios: Scenario[] = [
  { name: 'own-project', ...RIDGE, prepare: waitForOverlay },
  { name: 'public-project', path: '/ar?projectId={Tallåsen}', prepare: waitForOverlay },
  {
    name: 'nearby-projects',
    path: '/ar?projectId={Tallåsen}',
    settings: { ...settings, showsNearbyProjects: true },
    prepare: waitForOverlay,
  },
  { name: 'no-terrain', ...REMOTE, state: { position: REMOTE_POSITION }, prepare: waitForOverlay },
  {
    name: 'no-turbines',
    path: '/ar?projectId=empty',
    ownProjects: [createOwnProject({ id: 'empty', name: 'New site', alternatives: { A: [] } })],
    prepare: waitForText('ar.noTurbines.title'),
  },
  {
    name: 'position-silent',
    ...RIDGE,
    async prepare(app: AppSession): Promise<void> {
      await waitForOverlay(app);
      await app.setState({ location: 'noFix' });
      await app.getByText('ar.warnings.positionSilent.body').waitFor();
    },
  },
  { name: 'sideways', ...RIDGE, state: { rollDeg: -90 }, prepare: waitForOverlay },
  { name: 'long-names', ...LONG_NAMES, prepare: waitForOverlay },
  {
    name: 'alternative-list',
    ...LONG_NAMES,
    async prepare(app: AppSession): Promise<void> {
      await waitForOverlay(app);
      await app.page.getByTestId('choose-alternative').click();
      await app.page.getByRole('radio').first().waitFor();
    },
  },
  {
    name: 'gate',
    ...RIDGE,
    state: { cameraPermission: 'blocked', locationPermission: 'undetermined' },
    prepare: waitForTestId('access-gate'),
  },
  {
    name: 'gate-restricted',
    ...RIDGE,
    state: {
      cameraPermission: 'denied',
      locationPermission: 'approximate',
      motionPermission: 'undetermined',
    },
    prepare: waitForTestId('access-gate'),
  },
  {
    name: 'unsupported-phone',
    ...RIDGE,
    state: { motion: 'missing' },
    prepare: waitForText('ar.unsupported.title'),
  },
  {
    name: 'missing-project',
    path: '/ar?projectId=deleted',
    prepare: waitForText('common.projectMissing.title'),
  },
  {
    name: 'starting',
    ...RIDGE,
    state: { camera: 'starting' },
    prepare: waitForText('ar.interruptions.starting.title'),
  },
  {
    name: 'camera-failed',
    ...RIDGE,
    state: { camera: 'failing' },
    prepare: waitForText('ar.interruptions.cameraFailed.title'),
  },
  {
    name: 'waiting-for-position',
    ...RIDGE,
    state: { location: 'noFix' },
    prepare: waitForText('ar.interruptions.positionWaiting.title'),
  },
  {
    name: 'location-off',
    ...RIDGE,
    state: { location: 'servicesDisabled' },
    prepare: waitForText('ar.interruptions.servicesDisabled.title'),
  },
  {
    name: 'no-position',
    ...RIDGE,
    state: { location: 'unavailable' },
    prepare: waitForText('ar.interruptions.positionUnavailable.title'),
  },
  {
    name: 'motion-silent',
    ...RIDGE,
    state: { motion: 'silent' },
    prepare: waitForText('ar.interruptions.motionSilent.title'),
  },
  { name: 'poor-accuracy', ...RIDGE, state: { accuracyM: 80 }, prepare: waitForOverlay },
  {
    name: 'too-uncertain',
    ...RIDGE,
    state: { accuracyM: 350 },
    prepare: waitForText('ar.warnings.tooUncertain.title'),
  },
  {
    name: 'calibrate-compass',
    ...RIDGE,
    state: { compassAccuracyLevel: 1 },
    prepare: waitForText('ar.warnings.calibrate.title'),
  },
  {
    name: 'out-of-range',
    ...RIDGE,
    state: { position: getDestination(DEFAULT_POSITION, 200, 60_000) },
    prepare: waitForTestId('out-of-range'),
  },
  { name: 'snapshot-saved', ...RIDGE, prepare: saveSnapshot('saved') },
  {
    name: 'snapshot-denied',
    ...RIDGE,
    state: { photosPermission: 'blocked' },
    prepare: saveSnapshot('denied'),
  },
  {
    name: 'snapshot-failed',
    ...RIDGE,
    state: { photoLibrary: 'failing' },
    prepare: saveSnapshot('failed'),
  },
];
