import { screen } from '@testing-library/react-native';

import { COPIED_PROJECT } from '../../dev/fixture/editor-projects';
import { NORTH_PROJECT, RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { renderApplication } from '../support/render-application';
import {
  enterText,
  fireOnView,
  pressText,
  pressViews,
  readProjects,
} from '../support/screen-driver';

async function openTurbineEditor(project = NORTH_PROJECT, testId = 'turbine-row-1', device = {}) {
  const app = await renderApplication({
    initialUrl: `/editor?projectId=${project.id}`,
    ownProjects: [project],
    device,
  });
  await pressViews(testId);
  return app;
}

async function saveAndReadTurbines(app) {
  await pressViews('save-turbine', 'save-project');
  const [project] = await readProjects(app, 'own');
  return project.alternatives[0].turbines;
}

const getCoordinateTexts = () =>
  ['lat', 'lon'].map((axis) => screen.getByTestId(`position-${axis}`).props.value);

test('shows the distance and bearing from the user', async () => {
  await openTurbineEditor();
  expect(screen.getByTestId('turbine-distance')).toHaveTextContent('2.0 km');
  expect(screen.getByTestId('turbine-bearing')).toHaveTextContent('N 0°');
});

test('shows the terrain elevation that an empty field stands for', async () => {
  await openTurbineEditor();
  expect(screen.getByPlaceholderText(/^\d+ from terrain$/)).toBeOnTheScreen();
});

test('lowering the hub puts the error at the rotor, and raising it removes the error', async () => {
  await openTurbineEditor();
  await enterText('hub-height', '80');
  expect(screen.getByTestId('rotor-diameter')).toHaveProp(
    'accessibilityHint',
    'Rotor diameter must be no more than 2 × hub height.',
  );
  await enterText('hub-height', '85');
  expect(screen.queryByText(/2 × hub height/)).toBeNull();
});

test.each(['position-lat', 'position-lon'])(
  'a SWEREF pair pasted into %s fills both fields',
  async (testId) => {
    await openTurbineEditor();
    await enterText(testId, '348083.148, 6989134.048');
    expect(getCoordinateTexts()).toEqual(['63', '12']);
  },
);

test('a typed pair is split when the field loses focus', async () => {
  await openTurbineEditor(NORTH_PROJECT, 'add-by-coordinates');
  const text = '59.5, 15.25';
  for (let length = 1; length <= text.length; length++)
    await enterText('position-lat', text.slice(0, length));
  await fireOnView('position-lat', 'blur');
  expect(getCoordinateTexts()).toEqual(['59.5', '15.25']);
});

test('Paste names the cause when the clipboard holds RT 90', async () => {
  const app = await openTurbineEditor();
  app.setClipboardText('6580994, 1628293');
  await pressViews('paste-coordinates');
  expect(screen.getByText(/RT.90/)).toBeOnTheScreen();
});

test('a position outside Sweden is a warning that does not block Save', async () => {
  await openTurbineEditor();
  await enterText('position-lat', '48,2');
  expect(screen.getByText(/outside Sweden/)).toBeOnTheScreen();
  expect(screen.getByTestId('save-turbine')).toBeEnabled();
});

test('without a map token a turbine is added by coordinates, in the size of the previous one', async () => {
  const app = await openTurbineEditor(NORTH_PROJECT, 'add-by-coordinates', { map: 'noToken' });
  await enterText('position-lat', `59°30'N`);
  await enterText('position-lon', '15,25');
  expect((await saveAndReadTurbines(app))[1]).toMatchObject({
    lat: 59.5,
    lon: 15.25,
    hubHeightM: 160,
    rotorDiameterM: 170,
  });
});

test('saving unchanged is no edit, so nothing is rounded and the assumed flag stays', async () => {
  await openTurbineEditor(COPIED_PROJECT, 'turbine-row-2');
  await pressViews('save-turbine');
  expect(screen.getByTestId('undo')).toBeDisabled();
});

test('a copied turbine outside the ranges shows its errors at once', async () => {
  await openTurbineEditor(COPIED_PROJECT);
  expect(screen.getByText('Hub height must be 30–300 m.')).toBeOnTheScreen();
  expect(screen.getByText('Rotor diameter must be 20–300 m.')).toBeOnTheScreen();
});

test("a preset's size can go to the whole alternative", async () => {
  const app = await openTurbineEditor(RIDGE_PROJECT);
  await pressText('N175');
  await pressViews('apply-size-to-all');
  expect(await saveAndReadTurbines(app)).toMatchObject(
    Array(5).fill({ hubHeightM: 179, rotorDiameterM: 175 }),
  );
});

test('going back with typed text asks first', async () => {
  await openTurbineEditor();
  await enterText('hub-height', '12');
  await pressViews('back-button');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await pressViews('dialog-confirm');
  expect(screen).toHavePathname('/editor');
});

test('deleting a turbine removes only that one', async () => {
  const app = await openTurbineEditor(RIDGE_PROJECT, 'turbine-row-2');
  await pressViews('delete-turbine', 'dialog-confirm', 'save-project');
  const [{ alternatives }] = await readProjects(app, 'own');
  expect(alternatives[0].turbines.map(({ id }) => id)).toEqual([
    'ridge-1-1',
    'ridge-1-3',
    'ridge-1-4',
    'ridge-1-5',
  ]);
});
