import { fireEvent, screen, within } from '@testing-library/react-native';

import { getDestination } from '~/lib/geo/great-circle';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { createOwnProject, NORTH_PROJECT } from '../../dev/fixture/own-projects';
import { openAr, queryOverlay } from '../support/ar-driver';
import { advanceTime, renderApplication } from '../support/render-application';
import { pressViews } from '../support/screen-driver';

describe('the access gate', () => {
  test('asks for nothing until "Allow" is pressed', async () => {
    const app = await openAr({ device: { cameraPermission: 'undetermined' } });
    expect(screen.getByRole('button', { name: 'Allow: Camera' })).toBeOnTheScreen();
    expect(app.activity.getState().permissionRequests).toEqual([]);
  });

  test('opens once camera, location and motion are all allowed', async () => {
    await openAr({
      device: {
        cameraPermission: 'undetermined',
        locationPermission: 'undetermined',
        motionPermission: 'undetermined',
      },
    });
    for (const permission of ['Camera', 'Location', 'Motion']) {
      expect(screen.queryByTestId('camera-preview')).toBeNull();
      fireEvent.press(screen.getByRole('button', { name: `Allow: ${permission}` }));
      await advanceTime(1000);
    }
    expect(queryOverlay()).toBeOnTheScreen();
  });

  test.each(['location', 'motion'])('offers only the settings when %s is blocked', async (name) => {
    const app = await openAr({ device: { [`${name}Permission`]: 'blocked' } });
    fireEvent.press(within(screen.getByTestId(`access-${name}`)).getByRole('button'));
    expect(app.activity.getState()).toMatchObject({ openSettingsCount: 1, permissionRequests: [] });
  });

  test('stays closed on approximate location, and says why', async () => {
    await openAr({ device: { locationPermission: 'approximate' } });
    expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
  });

  test("does not ask again when Android's dialog returns from the background", async () => {
    const app = await openAr({
      device: {
        platform: 'android',
        cameraPermission: 'undetermined',
        permissionResponse: 'denied',
      },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Allow: Camera' }));
    await app.setDeviceState({ isForeground: false });
    await app.setDeviceState({ isForeground: true });
    await advanceTime(3000);
    expect(app.activity.getState().permissionRequests).toEqual(['camera']);
  });

  test('returns when a permission was revoked in the background', async () => {
    const app = await openAr();
    await app.setDeviceState({ isForeground: false, cameraPermission: 'blocked' });
    await app.setDeviceState({ isForeground: true });
    expect(screen.getByTestId('access-gate')).toBeOnTheScreen();
  });
});

describe('a message replaces the overlay', () => {
  test.each([
    [{ motion: 'missing' }, 0, 'This phone cannot show AR'],
    [{ motion: 'silent' }, 2000, 'The motion sensors are silent'],
    [{ camera: 'failing' }, 0, 'The camera did not start'],
    [{ camera: 'starting' }, 10_000, 'The camera did not start'],
    [{ location: 'noFix' }, 0, 'Finding your position…'],
    [{ location: 'noFix' }, 20_000, 'Still no position'],
    [{ location: 'servicesDisabled' }, 0, 'Location services are off'],
  ])('with %j after %d ms', async (device, delayMs, expectedTitle) => {
    await openAr({ device });
    await advanceTime(delayMs);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(queryOverlay()).toBeNull();
  });

  test('for as long as the motion sensors are silent', async () => {
    const app = await openAr();
    await app.setDeviceState({ motion: 'silent' });
    await advanceTime(2000);
    expect(queryOverlay()).toBeNull();
    await app.setDeviceState({ motion: 'available' });
    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('until "Try again" finds location services on', async () => {
    const app = await openAr({ device: { location: 'servicesDisabled' } });
    await app.setDeviceState({ location: 'available' });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(1000);
    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('when the project no longer exists', async () => {
    await openAr({ ownProjects: [] });
    expect(screen.getByText('This project is gone')).toBeOnTheScreen();
  });
});

describe('accuracy', () => {
  test.each([
    [50, 'view-badge'],
    [51, 'view-badge-warning'],
  ])('of %d m shows the %s with the overlay on', async (accuracyM, expectedTestId) => {
    await openAr({ device: { accuracyM } });
    expect(screen.getByTestId(expectedTestId)).toHaveTextContent(
      `GPS ±${accuracyM} m · compass within 20°`,
    );
    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('past 200 m gives "Position too uncertain"', async () => {
    const app = await openAr({ device: { accuracyM: 200 } });
    expect(screen.queryByText('Position too uncertain')).toBeNull();
    await app.setDeviceState({ accuracyM: 201 });
    expect(screen.getByText('Position too uncertain')).toBeOnTheScreen();
  });

  test('is no longer stated when the fixes stop', async () => {
    const app = await openAr();
    await app.setDeviceState({ location: 'noFix' });
    await advanceTime(20_000);
    expect(screen.getByTestId('view-badge-warning')).toHaveTextContent(/^GPS signal lost/);
  });

  test('of the compass is not given in degrees on Android', async () => {
    await openAr({ device: { platform: 'android' } });
    expect(screen.getByTestId('view-badge')).toHaveTextContent('GPS ±5 m · compass calibrated');
  });

  test('of the compass worse than 20° gives a hint that can be dismissed', async () => {
    await openAr({ device: { compassAccuracyLevel: 2 } });
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss: Calibrate compass' }));
    expect(screen.queryByText('Calibrate compass')).toBeNull();
  });
});

describe('the scene', () => {
  test('out of range says how far away it is, and leads to the drawn view', async () => {
    await openAr({ device: { position: getDestination(DEFAULT_POSITION, 180, 50_000) } });
    expect(screen.getByText('The project is 52.0 km away')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Open the drawn view' }));
    expect(screen).toHavePathname('/viewpoint');
  });

  test('states assumed heights and that trees are not modelled', async () => {
    const turbine = { ...getDestination(DEFAULT_POSITION, 0, 2000), dimensionsSource: 'default' };
    await openAr({
      ownProjects: [
        createOwnProject({ id: 'own', name: 'Own', alternatives: { Only: [turbine] } }),
      ],
    });
    expect(screen.getByTestId('scene-notices')).toHaveTextContent(
      /Height not registered, drawn at 245 m.*Trees and buildings are not modelled/,
    );
  });

  test('follows the alternative chosen from ten', async () => {
    const alternatives = Object.fromEntries(
      Array.from({ length: 10 }, (_, index) => [
        `Layout ${index + 1} along the northern ridge`,
        [getDestination(DEFAULT_POSITION, 0, 1100 + index * 100)],
      ]),
    );
    await openAr({ ownProjects: [createOwnProject({ id: 'own', name: 'Own', alternatives })] });
    fireEvent.press(screen.getByTestId('choose-alternative'));
    await advanceTime(500);
    fireEvent.press(screen.getByText('Layout 7 along the northern ridge'));
    await advanceTime(500);
    expect(screen.getByText(/^1\.7 km/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("has a switcher for an unsaved draft's alternatives", async () => {
    await renderApplication({
      initialUrl: '/editor?projectId=north',
      ownProjects: [NORTH_PROJECT],
    });
    await pressViews('add-alternative', 'view-draft-in-ar');
    await advanceTime(2000);
    fireEvent.press(
      within(screen.getByTestId('ar-screen')).getByRole('radio', { name: 'Field', checked: false }),
    );
    expect(screen.getByRole('radio', { name: 'Field' })).toBeChecked();
  });
});
