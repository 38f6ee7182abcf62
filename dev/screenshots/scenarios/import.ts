import type { ParseKeys } from 'i18next';

import { writeProjectGeoJson } from '~/lib/turbine-layouts/write-project-geojson';

import type { AppSession } from '../../../test/browser/harness/app-session';
import { pasteLayoutText, pickLayoutFile } from '../../../test/browser/harness/import-driver';
import { createWorkbook } from '../../../test/support/layout-files';
import { CONSULTATION_TABLE, createLayoutTable } from '../../fixture/layout-texts';
import { RIDGE_PROJECT } from '../../fixture/own-projects';
import type { Scenario } from '../scenario';

const path = '/import?target=project';

async function openPreview(
  app: AppSession,
  content: string | Uint8Array,
  name = 'Ljunghöjden.csv',
): Promise<void> {
  await pickLayoutFile(app, name, content);
  await app.page.getByTestId('import-confirm').waitFor();
}

async function scrollToSection(app: AppSession, key: ParseKeys): Promise<void> {
  await openPreview(app, CONSULTATION_TABLE);
  await app.getByRole('heading', key).evaluate((heading) => heading.scrollIntoView());
}

export const scenarios: Scenario[] = [
  { name: 'source', path, prepare: (app) => app.getByText('files.source.file').waitFor() },
  {
    name: 'no-draft',
    path: '/import?target=alternative',
    prepare: (app) => app.getByText('files.noDraft.title').waitFor(),
  },
  {
    name: 'reading',
    path,
    async prepare(app: AppSession): Promise<void> {
      await app.page.evaluate('File.prototype.arrayBuffer = () => new Promise(() => {}); null');
      await pickLayoutFile(app, 'layout.csv', createLayoutTable(4));
      await app.getByText('files.source.reading').waitFor();
    },
  },
  {
    name: 'refused',
    path,
    async prepare(app: AppSession): Promise<void> {
      await pickLayoutFile(app, 'Samrådsunderlag.pdf', '%PDF-1.7');
      await app.page.getByTestId('import-error').waitFor();
    },
  },
  { name: 'preview', path, prepare: (app) => openPreview(app, createLayoutTable(9)) },
  { name: 'warnings', path, prepare: (app) => openPreview(app, CONSULTATION_TABLE) },
  {
    name: 'rejected-rows',
    path,
    prepare: (app) => scrollToSection(app, 'files.preview.rejectedHeading'),
  },
  { name: 'columns', path, prepare: (app) => scrollToSection(app, 'files.columns.heading') },
  { name: 'turbines', path, prepare: (app) => scrollToSection(app, 'files.preview.turbines') },
  {
    name: 'column-role',
    path,
    async prepare(app: AppSession): Promise<void> {
      await openPreview(app, CONSULTATION_TABLE);
      await app.page.getByTestId('column-4').click();
      await app.getByRole('radio', 'files.roles.north').waitFor();
    },
  },
  { name: 'no-columns', path, prepare: (app) => openPreview(app, 'Verk;A;B\nV1;48;11') },
  { name: 'no-turbines', path, prepare: (app) => openPreview(app, 'X;Y\n6566310;1434950') },
  { name: 'too-many', path, prepare: (app) => openPreview(app, createLayoutTable(140)) },
  {
    name: 'no-map',
    path,
    state: { map: 'noToken' },
    prepare: (app) => openPreview(app, createLayoutTable(4)),
  },
  {
    name: 'sheets',
    path,
    prepare(app: AppSession): Promise<void> {
      const rows = createLayoutTable(6)
        .split('\r\n')
        .map((line) => line.split(';'));
      return openPreview(
        app,
        createWorkbook({ Huvudförslag: rows, Reducerad: rows.slice(0, 4) }),
        'Ljunghöjden.xlsx',
      );
    },
  },
  {
    name: 'backup',
    path,
    prepare: (app) => openPreview(app, writeProjectGeoJson(RIDGE_PROJECT).text, 'backup.geojson'),
  },
  {
    name: 'alternative',
    path: `/editor?projectId=${RIDGE_PROJECT.id}`,
    ownProjects: [RIDGE_PROJECT],
    async prepare(app: AppSession): Promise<void> {
      await app.page.getByTestId('project-menu').click();
      await app.page.getByTestId('import-alternative').click();
      await pasteLayoutText(app, createLayoutTable(5));
      await app.page.getByTestId('import-confirm').waitFor();
    },
  },
  {
    name: 'save-failed',
    path,
    async prepare(app: AppSession): Promise<void> {
      await openPreview(app, createLayoutTable(4));
      await app.setState({ database: 'writeFailing' });
      await app.page.getByTestId('import-confirm').click();
      await app.getByText('files.preview.saveFailed').waitFor();
    },
  },
];
