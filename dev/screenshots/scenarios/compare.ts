import type { AppSession } from '../../../test/browser/harness/app-session';
import { createOwnProject, NORTH_PROJECT, RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const RIDGE_OPTIONS = { path: '/compare?projectId=ridge', ownProjects: [RIDGE_PROJECT] };

const LONG_NAMES_PROJECT = createOwnProject({
  id: 'long',
  name: 'Vindkraftpark Norra Stensvattsmarken, etapp två, samråd 2027',
  alternatives: {
    'Huvudalternativ efter samrådet, 290 m': RIDGE_PROJECT.alternatives[0]!.turbines,
    Nollalternativ: [],
  },
});

function waitForPicture(app: AppSession): Promise<void> {
  return app.page.getByTestId('static-overlay').first().waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'alternatives', ...RIDGE_OPTIONS, prepare: waitForPicture },
  {
    name: 'distant',
    ...RIDGE_OPTIONS,
    state: { position: { lat: 59.196, lon: 14.545 } },
    async prepare(app: AppSession): Promise<void> {
      await waitForPicture(app);
      await app.getByText('overlay.terrainLimits.detailed').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'picker',
    ...RIDGE_OPTIONS,
    async prepare(app: AppSession): Promise<void> {
      await waitForPicture(app);
      await app.page.getByTestId('compare-picker-0').click();
      await app.getByText('compare.pickerTitle').waitFor();
    },
  },
  {
    name: 'long-names',
    path: '/compare?projectId=long',
    ownProjects: [LONG_NAMES_PROJECT],
    prepare: waitForPicture,
  },
  {
    name: 'no-viewpoint',
    ...RIDGE_OPTIONS,
    state: { locationPermission: 'blocked' },
    prepare: (app) => app.getByText('compare.noViewpoint').waitFor(),
  },
  {
    name: 'out-of-range',
    ...RIDGE_OPTIONS,
    state: { position: { lat: 57.7, lon: 12 } },
    prepare: (app) => app.getByText('compare.picture.outOfRange').first().waitFor(),
  },
  {
    name: 'loading',
    ...RIDGE_OPTIONS,
    state: { bundledData: 'loading' },
    prepare: (app) => app.getByText('viewpoint.chooser.myPosition').waitFor(),
  },
  {
    name: 'single-alternative',
    path: '/compare?projectId=north',
    ownProjects: [NORTH_PROJECT],
    prepare: (app) => app.getByText('compare.single.title').waitFor(),
  },
  {
    name: 'missing-project',
    path: '/compare?projectId=deleted',
    prepare: (app) => app.getByText('common.projectMissing.title').waitFor(),
  },
];
