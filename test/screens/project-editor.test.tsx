import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getBoundsCenter } from '~/lib/geo/position';
import { getTipHeightM } from '~/lib/projects/project';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { COPIED_PROJECT, LARGEST_PROJECT } from '../../dev/fixture/editor-projects';
import { NORTH_PROJECT, RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { renderApplication } from '../support/render-application';
import {
  doublePressView,
  dragPin,
  enterText,
  fireOnView,
  pressText,
  pressViews,
  readProjects,
} from '../support/screen-driver';

const POSITION = { lat: 59.22, lon: 14.64 };

async function openEditor(project = RIDGE_PROJECT) {
  const app = await renderApplication({
    initialUrl: '/projects',
    ownProjects: [project, NORTH_PROJECT],
  });
  await pressViews(`project-row-${project.id}`);
  return app;
}

async function openNewProject(device = {}) {
  const app = await renderApplication({ initialUrl: '/projects', device });
  await pressViews('new-project');
  return app;
}

const getMapProps = () => screen.getByTestId('map-view').props;

describe('a new project', () => {
  test('opens centred on the user', async () => {
    await openNewProject();
    expect(getBoundsCenter(getMapProps().camera.bounds)).toEqual({
      lat: expect.closeTo(DEFAULT_POSITION.lat, 4),
      lon: expect.closeTo(DEFAULT_POSITION.lon, 4),
    });
  });

  test('can be laid out with location denied, and shows no distance', async () => {
    await openNewProject({ locationPermission: 'denied' });
    await fireOnView('map-view', 'press', POSITION);
    expect(screen.getByText('Tip 245 m · —')).toBeOnTheScreen();
  });

  test('is not saved without a name', async () => {
    const app = await openNewProject();
    await pressViews('save-project');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(await readProjects(app, 'own')).toEqual([]);
  });

  test('is saved once after a double tap', async () => {
    const app = await openNewProject();
    await enterText('project-name', '  Ridge test ');
    await doublePressView('save-project');
    expect(await readProjects(app, 'own')).toMatchObject([{ name: 'Ridge test' }]);
  });

  test('opens in AR straight after a turbine is placed', async () => {
    await openNewProject();
    await fireOnView('map-view', 'press', POSITION);
    await pressViews('view-draft-in-ar');
    expect(screen).toHavePathname('/ar');
    expect(screen.getByText('Untitled project')).toBeOnTheScreen();
  });
});

describe('unsaved changes', () => {
  test('going back without any asks nothing', async () => {
    await openEditor();
    await pressViews('back-button');
    expect(screen).toHavePathname('/projects');
  });

  test("the system's back action asks, and the editor stays", async () => {
    await openEditor();
    await enterText('project-notes', 'Ask the landowner');
    act(() => router.back());
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    await pressText('Keep editing');
    expect(screen.getByDisplayValue('Ask the landowner')).toBeOnTheScreen();
  });

  test('discarding leaves the stored project as it was', async () => {
    const app = await openEditor();
    await pressViews('add-alternative', 'back-button', 'dialog-confirm');
    expect(screen).toHavePathname('/projects');
    expect(await readProjects(app, 'own', 'Ridge test')).toEqual([RIDGE_PROJECT]);
  });

  test('survive a failed save, which says so', async () => {
    const app = await openEditor();
    await enterText('project-name', 'Renamed');
    await app.setDeviceState({ database: 'writeFailing' });
    await pressViews('save-project');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await app.setDeviceState({ database: 'available' });
    await pressViews('save-project');
    expect(await readProjects(app, 'own', 'Renamed')).toHaveLength(1);
  });

  test('are offered again after the app was killed', async () => {
    const app = await openEditor();
    await enterText('project-notes', 'Ask the landowner');
    await app.restart();
    await pressText('Continue editing');
    expect(screen.getByDisplayValue('Ask the landowner')).toBeOnTheScreen();
  });

  test('are asked about before another project opens', async () => {
    const app = await openEditor();
    await enterText('project-notes', 'Ask the landowner');
    await app.restart('/projects');
    await pressViews('postpone-draft', 'project-row-north');
    expect(screen.getByText(/“Ridge test” has changes that were never saved/)).toBeOnTheScreen();

    await pressViews('discard-draft');
    expect(screen.getByDisplayValue('North field')).toBeOnTheScreen();
  });
});

describe('the layout', () => {
  test('moving one pin re-renders only that pin and its row', async () => {
    await openEditor(LARGEST_PROJECT);
    await pressViews('show-all-turbines');
    // The first edit also enables Undo and the question on leaving.
    await dragPin(1, POSITION);
    const getFormViews = () =>
      screen.getAllByTestId(/^(turbine-row-|project-name|add-|save-project)/);
    // A view receives a new props object whenever its component renders.
    const previousProps = new Set(getFormViews().map(({ props }) => props));
    const previousPins = new Set(getMapProps().pins);

    await dragPin(42, POSITION);

    const renderedViews = getFormViews().filter(({ props }) => !previousProps.has(props));
    expect(renderedViews.map(({ props }) => props.testID)).toEqual(['turbine-row-42']);
    expect(getMapProps().pins.filter((pin) => !previousPins.has(pin))).toMatchObject([
      { label: '42' },
    ]);
  });

  test('undo puts a moved pin back', async () => {
    await openEditor();
    const previousPins = getMapProps().pins;
    await dragPin(2, POSITION);
    await pressViews('undo');
    expect(getMapProps().pins).toEqual(previousPins);
  });

  test('a move says that it cleared the ground elevation', async () => {
    await openEditor(COPIED_PROJECT);
    await dragPin(2, POSITION);
    expect(screen.getByText(/ground elevation now comes from the terrain/)).toBeOnTheScreen();
  });

  test('one action sets the total height of the active alternative', async () => {
    const app = await openEditor();
    await pressViews('set-total-height');
    await pressText('290 m');
    await pressViews('dialog-confirm', 'save-project');
    const [{ alternatives }] = await readProjects(app, 'own', 'Ridge test');
    expect(alternatives.map(({ turbines }) => turbines.map(getTipHeightM))).toEqual([
      [290, 290, 290, 290, 290],
      [195, 195, 195],
    ]);
  });

  test('an alternative can be renamed', async () => {
    await openEditor();
    await pressViews('alternative-menu', 'rename-alternative');
    await enterText('alternative-name', 'Hilltop');
    await pressViews('dialog-confirm');
    expect(screen.getByRole('tab', { name: 'Hilltop, 5 turbines' })).toBeSelected();
  });

  test('alternatives can be deleted, except the last', async () => {
    await openEditor();
    await pressViews(
      'alternative-menu',
      'delete-alternative',
      'dialog-confirm',
      'alternative-menu',
    );
    expect(screen.queryByText('Ridge')).toBeNull();
    expect(screen.getByText('The last alternative cannot be deleted.')).toBeOnTheScreen();
  });

  test('both limits explain themselves', async () => {
    await openEditor(LARGEST_PROJECT);
    await fireOnView('map-view', 'press', POSITION);
    expect(screen.getByText(/at most 100 turbines/)).toBeOnTheScreen();
    await pressViews('dialog-confirm', 'add-alternative');
    expect(screen.getByText(/at most 10 alternatives/)).toBeOnTheScreen();
  });

  test('a copied turbine outside the ranges blocks Save until it is corrected', async () => {
    await openEditor(COPIED_PROJECT);
    expect(screen.getByText('Needs correction')).toBeOnTheScreen();
    expect(screen.getByTestId('save-project')).toBeDisabled();
    await pressViews('correct-turbines');
    await pressText('V162');
    await pressViews('save-turbine');
    expect(screen.getByTestId('save-project')).toBeEnabled();
  });
});

test('"Show on map" opens the sheet of the project', async () => {
  await openEditor();
  await pressViews('project-menu', 'show-on-map');
  expect(screen).toHavePathname('/');
  expect(screen.getByTestId('sheet-turbine-count')).toHaveTextContent('5');
});

test.each([
  ['project-menu', 'export-project', /\.geojson$/],
  ['alternative-menu', 'export-alternative', /\.csv$/],
])('%s offers %s', async (menuTestId, rowTestId, expectedName) => {
  const app = await openEditor();
  await pressViews(menuTestId, rowTestId);
  expect(app.activity.getState().sharedFiles).toMatchObject([
    { name: expect.stringMatching(expectedName) },
  ]);
});
