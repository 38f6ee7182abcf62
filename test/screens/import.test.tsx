import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { writeProjectGeoJson } from '~/lib/turbine-layouts/write-project-geojson';

import { CONSULTATION_TABLE, createLayoutTable } from '../../dev/fixture/layout-texts';
import { RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { renderApplication } from '../support/render-application';
import { pressViews, readProjects } from '../support/screen-driver';

const initialUrl = '/import?target=project';

async function pasteText(app, text) {
  app.setClipboardText(text);
  await pressViews('import-paste');
}

async function pickFile(app, name, text) {
  app.setPickedFile({ name, bytes: strToU8(text) });
  await pressViews('import-file');
}

it('previews rejected rows and assumed sizes before anything is saved', async () => {
  const app = await renderApplication({ initialUrl });
  await pickFile(app, 'Ljunghöjden.csv', CONSULTATION_TABLE);

  expect(screen.getByTestId('map-view').props.markers).toHaveLength(5);
  expect(screen.getByText(/looks like RT 90/)).toBeVisible();
  expect(screen.getByText('Hub height must be 30–300 m.')).toBeVisible();
  expect(screen.getByText(/^Row 6: hub height or rotor size is assumed/)).toBeVisible();
  expect(screen.getByText(/above sea level is not the turbine’s height/)).toBeVisible();
  expect(await readProjects(app, 'own')).toEqual([]);
});

it('saves one project, named after the file, on a double tap', async () => {
  const app = await renderApplication({ initialUrl });
  await pickFile(app, 'Ljunghöjden.csv', createLayoutTable(4));
  fireEvent.press(screen.getByTestId('import-confirm'));
  await pressViews('import-confirm');

  expect(await readProjects(app, 'own')).toMatchObject([
    { name: 'Ljunghöjden', alternatives: [{ turbines: { length: 4 } }] },
  ]);
  expect(screen).toHavePathname('/editor');
});

it('keeps the preview after a failed save, and saves on the next attempt', async () => {
  const app = await renderApplication({ initialUrl });
  await pasteText(app, createLayoutTable(4));
  await app.setDeviceState({ database: 'writeFailing' });
  await pressViews('import-confirm');
  expect(screen.getByText(/^Could not save/)).toBeVisible();

  await app.setDeviceState({ database: 'available' });
  await pressViews('import-confirm');
  expect(await readProjects(app, 'own')).toHaveLength(1);
});

it('restores a backup beside the project that it was made of', async () => {
  const original = { ...RIDGE_PROJECT, notes: 'Samråd i maj', activeAlternativeId: 'ridge-2' };
  const app = await renderApplication({ initialUrl, ownProjects: [original] });
  await pickFile(app, 'backup.geojson', writeProjectGeoJson(original).text);
  await pressViews('import-confirm');

  const projects = await readProjects(app, 'own');
  const restored = projects.find(({ id }) => id !== original.id);
  expect(projects).toHaveLength(2);
  expect(restored).toMatchObject({
    name: original.name,
    notes: original.notes,
    activeAlternativeId: restored.alternatives[1].id,
  });
});

it('refuses more than 100 turbines', async () => {
  const app = await renderApplication({ initialUrl });
  await pasteText(app, createLayoutTable(101));

  expect(screen.getByText(/at most 100 turbines, and this has 101/)).toBeVisible();
  expect(screen.getByTestId('import-confirm')).toBeDisabled();
});

it('says what to do when the clipboard is empty', async () => {
  const app = await renderApplication({ initialUrl });
  await pasteText(app, '');

  expect(screen.getByText(/^There is nothing to paste/)).toBeVisible();
});

it('shows no error when the picker is cancelled', async () => {
  await renderApplication({ initialUrl });
  await pressViews('import-file');

  expect(screen.queryByTestId('import-error')).toBeNull();
  expect(screen.getByText('Choose a file')).toBeVisible();
});
