import { getDestination } from '~/lib/geo/great-circle';

import type { AppSession } from '../../../test/browser/harness/app-session';
import { getMapPoint, longPress } from '../../../test/browser/harness/map-driver';
import { DEFAULT_POSITION } from '../../fixture/default-position';
import { RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

function waitForCards({ page }: AppSession): Promise<void> {
  return page.getByTestId('project-card').first().waitFor();
}

function waitForSheet({ page }: AppSession): Promise<void> {
  return page.getByTestId('project-sheet').waitFor();
}

async function enterSearch(app: AppSession, query: string): Promise<void> {
  await waitForCards(app);
  await app.page.getByTestId('open-search').click();
  await app.page.getByTestId('search-field').fill(query);
}

export const scenarios: Scenario[] = [
  { name: 'nearby', ownProjects: [RIDGE_PROJECT], prepare: waitForCards },
  {
    name: 'without-location',
    state: { locationPermission: 'undetermined' },
    prepare: waitForCards,
  },
  { name: 'offline', state: { isOnline: false }, prepare: waitForCards },
  { name: 'no-token', state: { map: 'noToken' }, prepare: waitForCards },
  {
    name: 'loading',
    state: { bundledData: 'loading' },
    prepare: (app) => app.getByLabel('common.loading').first().waitFor(),
  },
  {
    name: 'import-failed',
    state: { bundledData: 'failing', snapshotScenario: 'none' },
    prepare: (app) => app.getByText('map.nearest.importFailed').waitFor(),
  },
  {
    name: 'no-own-projects',
    settings: { mapFilter: 'own' },
    prepare: (app) => app.getByText('map.nearest.noOwnProjects').waitFor(),
  },
  { name: 'sheet', path: '/?projectId={Tallåsen}', prepare: waitForSheet },
  { name: 'sheet-caveats', path: '/?projectId={Östra Lingonberget}', prepare: waitForSheet },
  {
    name: 'sheet-own',
    path: '/?projectId=ridge',
    ownProjects: [RIDGE_PROJECT],
    prepare: waitForSheet,
  },
  {
    name: 'sheet-end',
    path: '/?projectId={Stora Hjortronvidden}',
    async prepare(app: AppSession): Promise<void> {
      await app.getByText('map.sheet.sameArea').waitFor();
      await app.page.waitForTimeout(1000);
      await app.getByText('map.sheet.sameArea').scrollIntoViewIfNeeded();
    },
  },
  { name: 'search-empty', prepare: (app) => enterSearch(app, '') },
  { name: 'search-results', prepare: (app) => enterSearch(app, 'berg') },
  { name: 'search-no-match', prepare: (app) => enterSearch(app, 'xyz') },
  {
    name: 'status-filter',
    settings: { mapStatuses: ['planned', 'permitted'] },
    async prepare(app: AppSession): Promise<void> {
      await waitForCards(app);
      await app.page.getByTestId('open-status-filter').click();
    },
  },
  {
    name: 'choice',
    path: '/?projectId=ridge',
    ownProjects: [RIDGE_PROJECT],
    async prepare(app: AppSession): Promise<void> {
      await waitForSheet(app);
      await app.page.waitForTimeout(1000);
      const { x, y } = await getMapPoint(app.page, getDestination(DEFAULT_POSITION, 40, 2250));
      await app.page.mouse.click(x, y);
      await app.getByText('map.choice.title').waitFor();
    },
  },
  {
    name: 'long-press',
    async prepare(app: AppSession): Promise<void> {
      await waitForCards(app);
      await longPress(
        app.page,
        await getMapPoint(app.page, getDestination(DEFAULT_POSITION, 300, 5000)),
      );
      await app.page.getByTestId('new-project-here').waitFor();
    },
  },
];
