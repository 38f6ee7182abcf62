import type { Position } from '~/lib/geo/position';

import type { AppSession } from '../../../test/browser/harness/app-session';
import { DEFAULT_POSITION } from '../../fixture/default-position';
import { createOwnProject, RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const PLAIN_PROJECT = createOwnProject({
  id: 'plain',
  name: 'Plain test',
  alternatives: { Field: [{ lat: 58.02, lon: 13 }] },
});
const RIDGE_START = { path: '/viewpoint?projectId=ridge', ownProjects: [RIDGE_PROJECT] };
const RIDGE_VIEW = { ...RIDGE_START, path: getViewPath('ridge', DEFAULT_POSITION) };

function getViewPath(projectId: string, { lat, lon }: Position): string {
  return `/viewpoint?projectId=${projectId}&lat=${lat}&lon=${lon}`;
}

function waitForView(app: AppSession): Promise<void> {
  return app.page.getByTestId('live-overlay').waitFor();
}

async function saveViewpoint(app: AppSession, name: string): Promise<void> {
  await waitForView(app);
  await app.page.getByTestId('save-viewpoint').click();
  await app.page.getByTestId('viewpoint-name').fill(name);
  await app.page.getByTestId('dialog-confirm').click();
}

export const scenarios: Scenario[] = [
  {
    name: 'start',
    ...RIDGE_START,
    prepare: (app) => app.getByText('viewpoint.saved.empty').waitFor(),
  },
  {
    name: 'start-without-map-or-location',
    ...RIDGE_START,
    state: { map: 'noToken', locationPermission: 'blocked' },
    prepare: (app) => app.getByText('viewpoint.chooser.location.blocked').waitFor(),
  },
  {
    name: 'picker',
    ...RIDGE_START,
    async prepare(app: AppSession): Promise<void> {
      await app.page.getByTestId('viewpoint-pick').click();
      await app.page.getByTestId('picker-coordinates').fill('59.2, 14.62');
    },
  },
  { name: 'view', path: getViewPath('{Tallåsen}', DEFAULT_POSITION), prepare: waitForView },
  {
    name: 'zoomed',
    ...RIDGE_VIEW,
    async prepare(app: AppSession): Promise<void> {
      await waitForView(app);
      await app.getByRole('button', 'viewpoint.view.zoomIn').click();
    },
  },
  {
    name: 'loading',
    ...RIDGE_VIEW,
    state: { bundledData: 'loading' },
    prepare: (app) => app.getByText('viewpoint.view.loading').waitFor(),
  },
  {
    name: 'no-terrain',
    path: getViewPath('plain', { lat: 58, lon: 13 }),
    ownProjects: [PLAIN_PROJECT],
    prepare: waitForView,
  },
  {
    name: 'out-of-range',
    path: getViewPath('plain', DEFAULT_POSITION),
    ownProjects: [PLAIN_PROJECT],
    prepare: (app) => app.page.getByTestId('out-of-range').waitFor(),
  },
  {
    name: 'save-failed',
    ...RIDGE_VIEW,
    async prepare(app: AppSession): Promise<void> {
      await waitForView(app);
      await app.setState({ database: 'writeFailing' });
      await saveViewpoint(app, 'Kyrktrappan');
      await app.getByText('viewpoint.name.saveFailed').waitFor();
    },
  },
  {
    name: 'saved',
    ...RIDGE_VIEW,
    async prepare(app: AppSession): Promise<void> {
      await saveViewpoint(app, 'Trappan till Östra Lingonbergets bygdegård');
      await app.page.getByTestId('change-viewpoint').click();
      await app.getByText('viewpoint.saved.title').waitFor();
    },
  },
];
