import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { isProspective } from '~/lib/projects/project';

import { NORTH_PROJECT, RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { advanceTime, renderApplication } from '../support/render-application';
import {
  doublePressView,
  dragPin,
  enterText,
  fireOnView,
  pressText,
  pressViews,
  readProjects,
} from '../support/screen-driver';

const EMPTY_STATE = 'No projects yet – long-press the map to place a turbine.';
const POSITION = { lat: 59.251234567891, lon: 14.701234567891 };

async function openPublicProjectSheet(name) {
  const app = await renderApplication();
  const areaParts = await readProjects(app, 'public', name);
  const original = areaParts.find(isProspective);
  await app.restart(`/?projectId=${original.id}`);
  return { app, original };
}

test('acceptance 1: a fresh install shows the empty state and no sample data', async () => {
  const app = await renderApplication({ settings: { disclaimerAccepted: false } });
  await pressText('I understand');
  await advanceTime(1000);
  await pressText('My projects');

  expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  expect(await readProjects(app, 'own')).toEqual([]);
});

test('acceptance 2: a long press creates a project with one turbine at that point', async () => {
  const app = await renderApplication({ initialUrl: '/' });
  await fireOnView('map-view', 'longPress', POSITION);
  await pressText('New project here');
  await enterText('project-name', 'Ridge test');
  await pressText('Save');
  await pressText('My projects');

  expect(screen.getByLabelText(/^Ridge test, 1 turbine · 1 alternative/)).toBeOnTheScreen();
  expect(await readProjects(app, 'own')).toMatchObject([
    { alternatives: [{ turbines: [POSITION] }] },
  ]);
});

test('acceptance 3: a hub of 20 m is refused, and 120 m with a 150 m rotor is 195 m tall', async () => {
  await renderApplication({ initialUrl: '/editor?projectId=north', ownProjects: [NORTH_PROJECT] });
  await pressViews('turbine-row-1');

  await enterText('hub-height', '20');
  expect(screen.getByText('Hub height must be 30–300 m.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await enterText('hub-height', '120');
  await enterText('rotor-diameter', '150');
  expect(screen.getByTestId('tip-height')).toHaveTextContent('195 m');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('acceptance 4: moving a pin of an added alternative leaves the first unchanged', async () => {
  const app = await renderApplication({
    initialUrl: '/editor?projectId=north',
    ownProjects: [NORTH_PROJECT],
  });
  await pressText('Add alternative');
  await dragPin(1, POSITION);
  await pressText('Save');

  const [{ alternatives }] = await readProjects(app, 'own');
  expect(alternatives).toMatchObject([
    NORTH_PROJECT.alternatives[0],
    { name: 'Alternative B', turbines: [POSITION] },
  ]);
});

test('acceptance 11: editing a copy leaves the public original as it was', async () => {
  const { app, original } = await openPublicProjectSheet('Tallåsen');
  await pressText('Copy as own project');
  await advanceTime(300);
  await pressViews('turbine-row-1');
  await enterText('hub-height', '120');
  await pressViews('save-turbine', 'save-project');

  const [copy] = await readProjects(app, 'own', 'Tallåsen (copy)');
  expect(copy.alternatives[0].turbines[0].hubHeightM).toBe(120);
  expect(await readProjects(app, 'public', 'Tallåsen')).toEqual([original]);
});

test('acceptance 12: a swipe-deleted project and its turbines are gone after a restart', async () => {
  const app = await renderApplication({ initialUrl: '/projects', ownProjects: [RIDGE_PROJECT] });
  // Jest has no layout to swipe across, so this presses the button that the swipe reveals.
  fireEvent.press(screen.getByTestId('delete-project-ridge', { includeHiddenElements: true }));
  await pressViews('dialog-confirm');
  await app.restart('/projects');

  expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  const database = await app.readDatabase();
  for (const table of ['project', 'alternative', 'turbine']) {
    expect(
      await database.selectFrom(table).select('id').where('id', 'like', 'ridge%').execute(),
    ).toEqual([]);
  }
});

test('a double tap on Copy makes one project', async () => {
  const { app } = await openPublicProjectSheet('Tallåsen');
  await doublePressView('copy-project');
  expect(await readProjects(app, 'own')).toHaveLength(1);
});

test('copying over 100 turbines asks first, and then takes 100', async () => {
  const { app } = await openPublicProjectSheet('Stora Hjortronvidden');
  await pressViews('copy-project');
  expect(screen.getByText('Copy 100 of 124 turbines?')).toBeOnTheScreen();
  expect(await readProjects(app, 'own')).toEqual([]);

  await pressViews('dialog-confirm');
  const [copy] = await readProjects(app, 'own');
  expect(copy.alternatives[0].turbines).toHaveLength(100);
});

test('a failed copy says so', async () => {
  const { app } = await openPublicProjectSheet('Tallåsen');
  await app.setDeviceState({ database: 'writeFailing' });
  await pressViews('copy-project');
  expect(screen.getByText('Could not make the copy. Try again.')).toBeOnTheScreen();
});

test('a screen reader deletes a project without the swipe', async () => {
  const app = await renderApplication({
    initialUrl: '/projects',
    ownProjects: [RIDGE_PROJECT, NORTH_PROJECT],
  });
  await fireOnView('project-row-ridge', 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressViews('dialog-confirm');
  expect(await readProjects(app, 'own')).toEqual([NORTH_PROJECT]);
});

test('the project that was saved last is listed first', async () => {
  const editedAt = (project, updatedAt) => ({ ...project, updatedAt });
  await renderApplication({
    initialUrl: '/projects',
    ownProjects: [
      editedAt(RIDGE_PROJECT, '2020-01-02T00:00:00.000Z'),
      editedAt(NORTH_PROJECT, '2020-01-01T00:00:00.000Z'),
    ],
  });
  await pressViews('project-row-north', 'add-alternative', 'save-project');
  expect(screen.UNSAFE_getByType(FlashList).props.data.map(({ id }) => id)).toEqual([
    'north',
    'ridge',
  ]);
});
