import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { createOwnProject, NORTH_PROJECT } from '../../dev/fixture/own-projects';
import { createSyntheticModel } from '../../dev/fixture/synthetic-terrain';
import { advanceTime, renderApplication } from '../support/render-application';
import { pressByRole } from '../support/screen-driver';

const START_URL = '/viewpoint?projectId=north';
const VIEW_URL = `${START_URL}&lat=59.2&lon=14.62`;

/** A plain at 100 m. `ridgeHeightM` raises a ridge halfway to the turbine. */
function createTerrain({ ridgeHeightM = 0, ...overrides } = {}) {
  return createSyntheticModel({
    center: DEFAULT_POSITION,
    radiusM: 3000,
    getElevationM: ({ lat }) => 100 + (Math.abs(lat - 59.209) < 0.002 ? ridgeHeightM : 0),
    ...overrides,
  });
}

async function openScreen(options = {}) {
  const app = await renderApplication({
    initialUrl: VIEW_URL,
    ownProjects: [NORTH_PROJECT],
    terrainModel: createTerrain(),
    ...options,
  });
  await advanceTime(500);
  return app;
}

async function submitName(name) {
  fireEvent.changeText(screen.getByTestId('viewpoint-name'), name);
  await pressByRole('button', 'Save');
}

async function openWithSavedViewpoint() {
  const app = await openScreen();
  await pressByRole('button', 'Save viewpoint');
  await submitName('  Church steps ');
  await app.restart(START_URL);
  return app;
}

const getNotices = () => screen.getByTestId('scene-notices');

test('the view is marked as drawn, and needs no permission', async () => {
  const device = {
    cameraPermission: 'blocked',
    locationPermission: 'blocked',
    motionPermission: 'blocked',
  };
  await openScreen({ device });
  expect(screen.getByText('Drawn view, not a photo')).toBeOnTheScreen();
  expect(screen.getByTestId('live-overlay')).toBeOnTheScreen();
});

test('a ridge hides the turbine, and the view says so', async () => {
  await openScreen({ terrainModel: createTerrain({ ridgeHeightM: 150 }) });
  expect(getNotices()).toHaveTextContent(/Hidden from here: 1 of 1/);
});

test.each([
  ['a coarse source', { getSourceResolutionM: () => 463 }, /Approximate terrain/],
  ['missing tiles within range', {}, /Some terrain data is missing/],
  ['no tiles', { getSourceResolutionM: () => null }, /No terrain data here/],
])('the view states the limit of %s', async (_name, terrain, expected) => {
  await openScreen({ terrainModel: createTerrain(terrain) });
  expect(getNotices()).toHaveTextContent(expected);
});

test('a tap on the notices lists those that the summary leaves out', async () => {
  await openScreen({ terrainModel: createTerrain({ ridgeHeightM: 150 }) });
  expect(getNotices()).not.toHaveTextContent(/Trees and buildings/);
  await pressByRole('button', '+1');
  expect(screen.getByTestId('scene-notes')).toHaveTextContent(/Trees and buildings/);
});

test('an unreadable terrain file counts as no terrain', async () => {
  await openScreen({ terrainModel: new Uint8Array(40) });
  expect(getNotices()).toHaveTextContent(/No terrain data here/);
});

test('a project out of range gives its distance and a way to a nearer point', async () => {
  const project = createOwnProject({
    id: 'north',
    name: 'Far',
    alternatives: { A: [{ lat: 60.2, lon: 14.62 }] },
  });
  await openScreen({ ownProjects: [project] });
  expect(screen.getByTestId('out-of-range')).toHaveTextContent(/111 km.*Choose a nearer point/);
});

test('a link with invalid coordinates asks for a viewpoint', async () => {
  await openScreen({ initialUrl: `${START_URL}&lat=north&lon=14` });
  expect(screen.getByText('Choose a viewpoint')).toBeOnTheScreen();
});

test('without a map, typed coordinates open the view', async () => {
  await openScreen({ initialUrl: START_URL, device: { map: 'noToken' } });
  await pressByRole('button', /Enter coordinates/);
  fireEvent.changeText(screen.getByTestId('picker-coordinates'), '59,2 14,62');
  await pressByRole('button', 'Use this point');
  expect(screen.getByTestId('change-viewpoint')).toHaveTextContent(/59\.20000, 14\.62000/);
});

test('"My position" opens the view from there', async () => {
  await openScreen({ initialUrl: START_URL });
  await pressByRole('button', /My position/);
  expect(screen.getByTestId('change-viewpoint')).toHaveTextContent(/My position.*Ground 100 m/);
});

test('a screen reader can turn the view', async () => {
  await openScreen();
  const control = screen.getByTestId('direction-control');
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTime(500);
  expect(control.props['aria-valuenow']).toBeGreaterThan(10);
  expect(control.props['aria-valuenow']).toBeLessThan(25);
});

test('the zoom button doubles the zoom', async () => {
  await openScreen();
  await pressByRole('button', 'Zoom in');
  expect(screen.getByTestId('zoom-level')).toHaveTextContent('2×');
});

test('the stamp says that the view is drawn, and names a saved viewpoint', async () => {
  await openWithSavedViewpoint();
  await pressByRole('button', /^Church steps/);
  fireEvent.press(screen.getByTestId('shutter'));
  const stamp = await screen.findByTestId(
    'snapshot-stamp',
    { includeHiddenElements: true },
    { interval: 1 },
  );
  expect(stamp).toHaveTextContent(
    /from Church steps.*Drawn view, not a photo.*Trees and buildings/,
  );
});

describe('saved viewpoints', () => {
  test('one survives a restart, with its name trimmed', async () => {
    const app = await openWithSavedViewpoint();
    const rows = await (await app.readDatabase()).selectFrom('viewpoint').selectAll().execute();
    expect(rows).toMatchObject([{ name: 'Church steps', ...DEFAULT_POSITION }]);
    expect(screen.getByText('2.0 km from the nearest turbine')).toBeOnTheScreen();
  });

  test('one can be renamed', async () => {
    await openWithSavedViewpoint();
    await pressByRole('button', 'Rename Church steps');
    await submitName('Porch');
    expect(screen.getByText('Porch')).toBeOnTheScreen();
    expect(screen.queryByText('Church steps')).toBeNull();
  });

  test('one is deleted only after a confirmation', async () => {
    await openWithSavedViewpoint();
    await pressByRole('button', 'Delete Church steps');
    expect(screen.getByText('Church steps', { includeHiddenElements: true })).toBeOnTheScreen();
    await pressByRole('button', 'Delete');
    expect(screen.getByText(/None yet/)).toBeOnTheScreen();
  });

  test('an empty name is refused', async () => {
    await openScreen();
    await pressByRole('button', 'Save viewpoint');
    await submitName('  ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a failed save says so and keeps the typed name', async () => {
    const app = await openScreen();
    await app.setDeviceState({ database: 'writeFailing' });
    await pressByRole('button', 'Save viewpoint');
    await submitName('Porch');
    expect(screen.getByText(/Could not save the viewpoint/)).toBeOnTheScreen();
    expect(screen.getByTestId('viewpoint-name')).toHaveDisplayValue('Porch');
  });
});
