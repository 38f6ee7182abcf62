import type { AppSession } from '../../../test/browser/harness/app-session';
import { swipeProjectRow } from '../../../test/browser/harness/project-list-driver';
import { COPIED_PROJECT, LARGEST_PROJECT } from '../../fixture/editor-projects';
import { NORTH_PROJECT, RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const list = {
  path: '/projects',
  ownProjects: [RIDGE_PROJECT, COPIED_PROJECT, NORTH_PROJECT, LARGEST_PROJECT],
};

async function requestDelete(app: AppSession): Promise<void> {
  await swipeProjectRow(app.page, 'ridge');
  await app.page.getByTestId('delete-project-ridge').click();
  await app.getByText('projects.deleteBody').waitFor();
}

async function restartWithDraft(app: AppSession): Promise<void> {
  await app.page.getByTestId('project-row-ridge').click();
  await app.page.getByTestId('add-alternative').click();
  await app.restart('/projects');
  await app.page.getByTestId('continue-draft').waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'empty', path: '/projects', prepare: (app) => app.getByText('projects.empty').waitFor() },
  { name: 'list', ...list, prepare: (app) => app.page.getByTestId('project-row-ridge').waitFor() },
  { name: 'swiped', ...list, prepare: (app) => swipeProjectRow(app.page, 'ridge') },
  { name: 'delete', ...list, prepare: requestDelete },
  {
    name: 'delete-failed',
    ...list,
    prepare: async (app: AppSession): Promise<void> => {
      await requestDelete(app);
      await app.setState({ database: 'writeFailing' });
      await app.page.getByTestId('dialog-confirm').click();
      await app.getByText('projects.deleteFailed').waitFor();
    },
  },
  {
    name: 'loading',
    path: '/projects',
    state: { database: 'readPending' },
    prepare: (app) => app.getByLabel('common.loading').first().waitFor(),
  },
  {
    name: 'load-failed',
    path: '/projects',
    state: { database: 'readFailing' },
    prepare: (app) => app.getByText('common.loadFailed.title').waitFor(),
  },
  { name: 'draft-offer', ...list, prepare: restartWithDraft },
  {
    name: 'draft-card',
    ...list,
    prepare: async (app: AppSession): Promise<void> => {
      await restartWithDraft(app);
      await app.page.getByTestId('postpone-draft').click();
    },
  },
  {
    name: 'draft-conflict',
    ...list,
    prepare: async (app: AppSession): Promise<void> => {
      await restartWithDraft(app);
      await app.page.getByTestId('postpone-draft').click();
      await app.page.getByTestId('new-project').click();
      await app.page.getByTestId('continue-draft').waitFor();
    },
  },
  {
    name: 'copy-limit',
    path: '/?projectId={Stora Hjortronvidden}',
    prepare: async (app: AppSession): Promise<void> => {
      await app.page.getByTestId('copy-project').click();
      await app.page.getByTestId('dialog-confirm').waitFor();
    },
  },
];
