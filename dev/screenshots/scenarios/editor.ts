import type { AppSession } from '../../../test/browser/harness/app-session';
import { COPIED_PROJECT, LARGEST_PROJECT } from '../../fixture/editor-projects';
import { RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const ridge = { path: '/editor?projectId=ridge', ownProjects: [RIDGE_PROJECT] };
const copied = { path: '/editor?projectId=copied', ownProjects: [COPIED_PROJECT] };
const largest = { path: '/editor?projectId=largest', ownProjects: [LARGEST_PROJECT] };

/** Returns the step that clicks each of `testIds` in turn, once the editor is open. */
function clickInOrder(...testIds: string[]): Scenario['prepare'] {
  return async ({ page }) => {
    await page.getByTestId('save-project').waitFor();
    for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).click();
  };
}

async function fillTurbineFields(
  app: AppSession,
  rowTestId: string,
  texts: Record<string, string>,
): Promise<void> {
  await clickInOrder(rowTestId)(app);
  for (const [testId, text] of Object.entries(texts)) await app.page.getByTestId(testId).fill(text);
  await app.page.getByTestId('ground-elevation').focus();
}

export const scenarios: Scenario[] = [
  { name: 'project', ...ridge, prepare: clickInOrder() },
  { name: 'notes', ...ridge, prepare: clickInOrder('project-notes') },
  { name: 'new', path: '/editor', prepare: clickInOrder() },
  {
    name: 'name-required',
    path: '/editor',
    state: { locationPermission: 'denied' },
    prepare: clickInOrder('save-project'),
  },
  { name: 'no-token', ...ridge, state: { map: 'noToken' }, prepare: clickInOrder() },
  { name: 'offline', ...ridge, state: { isOnline: false }, prepare: clickInOrder() },
  { name: 'needs-correction', ...copied, prepare: clickInOrder() },
  { name: 'largest', ...largest, prepare: clickInOrder() },
  { name: 'alternative-limit', ...largest, prepare: clickInOrder('add-alternative') },
  { name: 'turbine-limit', ...largest, prepare: clickInOrder('add-by-coordinates') },
  { name: 'full-map', ...ridge, prepare: clickInOrder('expand-map') },
  { name: 'project-menu', ...ridge, prepare: clickInOrder('project-menu') },
  { name: 'alternative-menu', ...ridge, prepare: clickInOrder('alternative-menu') },
  { name: 'rename', ...ridge, prepare: clickInOrder('alternative-menu', 'rename-alternative') },
  { name: 'total-height', ...ridge, prepare: clickInOrder('set-total-height') },
  { name: 'discard', ...ridge, prepare: clickInOrder('add-alternative', 'back-button') },
  {
    name: 'save-failed',
    ...ridge,
    prepare: async (app: AppSession): Promise<void> => {
      await clickInOrder('add-alternative')(app);
      await app.setState({ database: 'writeFailing' });
      await clickInOrder('save-project')(app);
      await app.getByText('editor.saveFailed').waitFor();
    },
  },
  {
    name: 'loading',
    ...ridge,
    state: { database: 'readPending' },
    prepare: (app) => app.getByLabel('common.loading').first().waitFor(),
  },
  {
    name: 'load-failed',
    ...ridge,
    state: { database: 'readFailing' },
    prepare: (app) => app.getByText('common.loadFailed.title').waitFor(),
  },
  {
    name: 'missing',
    path: '/editor?projectId=deleted',
    prepare: (app) => app.getByText('common.projectMissing.title').waitFor(),
  },
  { name: 'turbine', ...ridge, prepare: clickInOrder('turbine-row-3') },
  { name: 'turbine-new', ...ridge, prepare: clickInOrder('add-by-coordinates') },
  { name: 'turbine-out-of-range', ...copied, prepare: clickInOrder('correct-turbines') },
  {
    name: 'turbine-errors',
    ...ridge,
    prepare: (app) =>
      fillTurbineFields(app, 'turbine-row-3', { 'hub-height': '60', 'position-lon': '195.08' }),
  },
  {
    name: 'turbine-warnings',
    ...copied,
    prepare: (app) => fillTurbineFields(app, 'turbine-row-2', { 'position-lat': '48.2' }),
  },
];
