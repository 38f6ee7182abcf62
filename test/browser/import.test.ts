import assert from 'node:assert/strict';

import { createLayoutTable } from '../../dev/fixture/layout-texts';
import { RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { createWorkbook } from '../support/layout-files';
import { pasteLayoutText, pickLayoutFile } from './harness/import-driver';
import { testInBrowser } from './harness/test-in-browser';

const EDITOR_OPTIONS = {
  path: `/editor?projectId=${RIDGE_PROJECT.id}`,
  ownProjects: [RIDGE_PROJECT],
};

testInBrowser(
  'a workbook is saved with the column role that the user chose',
  { path: '/import?target=project' },
  async (app) => {
    const workbook = createWorkbook({
      Layout: [
        ['Nord', 'Öst', 'Höjd'],
        [6564210, 480120, 290],
      ],
    });
    await pickLayoutFile(app, 'layout.xlsx', workbook);
    await app.page.getByTestId('column-3').click();
    await app.getByRole('radio', 'files.roles.totalHeight').click();
    await app.page.getByTestId('import-tip-height').getByText('290 m').waitFor();
    await app.page.getByTestId('import-confirm').click();
    await app.getByText('editor.editTitle').waitFor();

    const rows = await app.queryDatabase(
      `SELECT round(hubHeightM + rotorDiameterM / 2, 1) AS tipHeightM, dimensionsSource FROM turbine
     JOIN alternative ON alternative.id = alternativeId JOIN project ON project.id = projectId
     WHERE project.name = 'layout'`,
    );
    assert.deepEqual(rows, [{ tipHeightM: 290, dimensionsSource: 'derived' }]);
  },
);

testInBrowser(
  'a pasted table becomes the active alternative of the draft',
  EDITOR_OPTIONS,
  async (app) => {
    await app.page.getByTestId('project-menu').click();
    await app.page.getByTestId('import-alternative').click();
    await pasteLayoutText(app, createLayoutTable(7));
    await app.getByLabel('files.preview.alternativeName').fill('Samråd');
    await app.page.getByTestId('import-confirm').click();

    await app.page.getByRole('tab', { name: 'Samråd, 7 turbines', selected: true }).waitFor();
  },
);

testInBrowser('exporting shares the project as GeoJSON', EDITOR_OPTIONS, async (app) => {
  await app.page.getByTestId('project-menu').click();
  await app.page.getByTestId('export-project').click();

  const [file] = (await app.getActivity()).sharedFiles;
  assert.equal(file.name, 'Ridge test.geojson');
  assert.equal(JSON.parse(file.text).features.length, 8);
});

testInBrowser(
  'a failed export says so',
  { ...EDITOR_OPTIONS, state: { shareSheet: 'failing' } },
  async (app) => {
    await app.page.getByTestId('project-menu').click();
    await app.page.getByTestId('export-project').click();

    await app.getByText('files.export.failed').waitFor();
  },
);
