import type { AppSession } from '../../../test/browser/harness/app-session';
import { RIDGE_PROJECT } from '../../fixture/own-projects';
import type { SnapshotScenario } from '../../snapshot-server/scenario-names';
import type { Scenario } from '../scenario';

type TextKey = Parameters<AppSession['getByText']>[0];

const INFO = { path: '/info' };
const SHEET_OPENING_DURATION_MS = 1500;
const RIDGE_SHEET = { path: '/?projectId=ridge', ownProjects: [RIDGE_PROJECT] };

function scrollToSection(key: TextKey): Scenario['prepare'] {
  return (app) => app.getByRole('heading', key).evaluate((heading) => heading.scrollIntoView());
}

function refreshFrom(snapshotScenario: SnapshotScenario, testId: string): Scenario['prepare'] {
  return async (app) => {
    await app.getByText('info.refresh.unchanged').waitFor();
    await app.setState({ snapshotScenario });
    await app.page.getByTestId('refresh-public-data').click();
    await app.page.getByTestId(testId).waitFor();
  };
}

/** Scrolling to the button while the sheet is still opening would displace the whole sheet. */
async function startPackDownload({ page }: AppSession): Promise<void> {
  await page.getByTestId('project-sheet').waitFor();
  await page.waitForTimeout(SHEET_OPENING_DURATION_MS);
  await page.getByTestId('offline-map-button').click();
}

async function saveOfflineMap(app: AppSession): Promise<void> {
  await startPackDownload(app);
  await app.page.getByTestId('offline-map-saved').scrollIntoViewIfNeeded();
}

export const scenarios: Scenario[] = [
  {
    name: 'top',
    ...INFO,
    state: { snapshotScenario: 'none' },
    prepare: (app) => app.page.getByText('Fictional sample registry').waitFor(),
  },
  {
    name: 'importing',
    ...INFO,
    state: { bundledData: 'loading' },
    prepare: (app) => app.getByText('info.refresh.importing').waitFor(),
  },
  {
    name: 'import-failed',
    ...INFO,
    state: { bundledData: 'failing', isOnline: false },
    prepare: (app) => app.page.getByTestId('refresh-failed').waitFor(),
  },
  {
    name: 'offline',
    ...INFO,
    state: { isOnline: false },
    prepare: (app) => app.page.getByTestId('refresh-failed').waitFor(),
  },
  { name: 'refreshing', ...INFO, prepare: refreshFrom('slowTransfer', 'refresh-progress') },
  {
    name: 'skipped-projects',
    ...INFO,
    prepare: refreshFrom('fewInvalidProjects', 'refresh-skipped'),
  },
  { name: 'settings', ...INFO, prepare: scrollToSection('info.sections.settings') },
  { name: 'notices', ...INFO, prepare: scrollToSection('info.sections.offlineMaps') },
  { name: 'credits', ...INFO, prepare: scrollToSection('info.sections.otherSources') },
  { name: 'privacy', ...INFO, prepare: scrollToSection('info.sections.privacy') },
  {
    name: 'eye-height-invalid',
    ...INFO,
    async prepare(app: AppSession): Promise<void> {
      await app.page.getByTestId('eye-height-row').click();
      await app.page.getByTestId('eye-height-field').fill('160');
    },
  },
  {
    name: 'pack-downloading',
    ...RIDGE_SHEET,
    async prepare(app: AppSession): Promise<void> {
      await startPackDownload(app);
      await app.getByRole('button', 'info.offlineMaps.cancel').waitFor();
    },
  },
  {
    name: 'pack-failed',
    ...RIDGE_SHEET,
    state: { map: 'failing' },
    async prepare(app: AppSession): Promise<void> {
      await startPackDownload(app);
      await app.page.getByTestId('offline-map-error').scrollIntoViewIfNeeded();
    },
  },
  { name: 'pack-saved', ...RIDGE_SHEET, prepare: saveOfflineMap },
  {
    name: 'pack-list',
    ...RIDGE_SHEET,
    async prepare(app: AppSession): Promise<void> {
      await saveOfflineMap(app);
      await app.getByRole('button', 'common.close').click();
      await app.getByRole('tab', 'common.tabs.info').click();
      await scrollToSection('info.sections.offlineMaps')(app);
    },
  },
  {
    name: 'licenses',
    path: '/licenses',
    prepare: (app) => app.page.getByTestId('license-row').first().waitFor(),
  },
  {
    name: 'license-text',
    path: '/licenses',
    async prepare(app: AppSession): Promise<void> {
      await app.page.getByTestId('license-row').first().click();
      await app.page.getByTestId('license-sheet').waitFor();
    },
  },
];
