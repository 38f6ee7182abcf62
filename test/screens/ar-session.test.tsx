import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NORTH_PROJECT } from '../../dev/fixture/own-projects';
import { openAr, queryOverlay } from '../support/ar-driver';
import { advanceTime, renderApplication } from '../support/render-application';

const HIDDEN = { includeHiddenElements: true };
const STOPPED_COUNTS = { rotation: 0, compass: 0, camera: 0, keepAwake: 0 };
const RUNNING_COUNTS = { position: 1, rotation: 1, compass: 1, camera: 1, keepAwake: 1 };

async function navigate(runNavigation) {
  act(runNavigation);
  await advanceTime(1000);
}

async function pressShutter() {
  fireEvent.press(screen.getByTestId('shutter'));
  await advanceTime(100);
}

async function loadPhoto() {
  fireEvent(screen.getByTestId('snapshot-photo', HIDDEN), 'load');
  await advanceTime(300);
}

describe('lifecycle', () => {
  test('the background stops the camera, the sensors and the wake lock', async () => {
    const app = await openAr();
    expect(app.activity.getState().activeCounts).toMatchObject(RUNNING_COUNTS);
    await app.setDeviceState({ isForeground: false });
    expect(app.activity.getState().activeCounts).toMatchObject({ ...STOPPED_COUNTS, position: 0 });
  });

  test('another screen stops the camera, and going back starts it again', async () => {
    const app = await openAr();
    await navigate(() => router.push('/licenses'));
    expect(app.activity.getState().activeCounts).toMatchObject(STOPPED_COUNTS);
    await navigate(() => router.back());
    expect(app.activity.getState().activeCounts).toMatchObject(RUNNING_COUNTS);
    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('AR above another screen above AR mounts one camera', async () => {
    await openAr();
    await navigate(() => router.push('/licenses'));
    await navigate(() => router.push('/ar?projectId=north'));
    expect(screen.getAllByTestId('camera-preview', HIDDEN)).toHaveLength(1);
    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('20 open and close cycles leave no subscription or timer', async () => {
    const app = await renderApplication({ initialUrl: '/projects', ownProjects: [NORTH_PROJECT] });
    async function openAndClose() {
      await navigate(() => router.push('/ar?projectId=north'));
      expect(queryOverlay()).toBeOnTheScreen();
      await navigate(() => router.back());
    }
    const { activeCounts } = app.activity.getState();
    // The first cycle fills the query cache, whose entries have expiry timers of their own.
    await openAndClose();
    const timerCount = jest.getTimerCount();

    for (let cycleIndex = 0; cycleIndex < 20; cycleIndex += 1) await openAndClose();

    expect(app.activity.getState().activeCounts).toEqual(activeCounts);
    expect(jest.getTimerCount()).toBeLessThanOrEqual(timerCount);
  });

  test('the focal length is not read again after a restart', async () => {
    const app = await openAr({ device: { focalLength35Mm: 26 } });
    await app.setDeviceState({ focalLength35Mm: 35 });
    await app.restart('/ar?projectId=north');
    await advanceTime(1000);
    await pressShutter();
    expect(screen.getByTestId('snapshot-stamp', HIDDEN)).toHaveTextContent(
      /Field of view \d+° × 67°/,
    );
  });
});

describe('snapshot', () => {
  test('is saved, and its temporary files are deleted', async () => {
    const app = await openAr();
    await pressShutter();
    await loadPhoto();
    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
    expect(app.activity.getState()).toMatchObject({
      savedImageUris: [expect.any(String)],
      temporaryImageUris: [],
    });
  });

  test('is stamped with the view, its assumptions and the disclaimer', async () => {
    await openAr();
    await pressShutter();
    for (const expectedText of [
      'North field · Field',
      /\d+ \w+ \d{4}, \d\d:\d\d/,
      '59.20000, 14.62000 (GPS ±5 m)',
      'Facing N 0° (compass within 20°)',
      /Field of view \d+° × 60° \(assumed\)/,
      'Nearest turbine 2.0 km, 245 m tall',
      'Trees and buildings are not modelled',
      'Not a legal, official or professional planning document',
    ]) {
      expect(screen.getByTestId('snapshot-stamp', HIDDEN)).toHaveTextContent(expectedText, {
        exact: false,
      });
    }
  });

  test('is not taken before the camera is ready', async () => {
    const app = await openAr({ device: { camera: 'starting' } });
    await pressShutter();
    expect(screen.getByTestId('shutter')).toBeDisabled();
    expect(app.activity.getState().photoCount).toBe(0);
  });

  test('is taken once for two presses within one render', async () => {
    const app = await openAr();
    act(() => {
      fireEvent.press(screen.getByTestId('shutter'));
      fireEvent.press(screen.getByTestId('shutter'));
    });
    await advanceTime(100);
    expect(screen.getByText('Saving snapshot…')).toBeOnTheScreen();
    await loadPhoto();
    expect(app.activity.getState()).toMatchObject({
      photoCount: 1,
      savedImageUris: [expect.any(String)],
    });
  });

  test("survives Android's permission dialog, which stops the camera", async () => {
    const app = await openAr({ device: { platform: 'android', photosPermission: 'undetermined' } });
    await pressShutter();
    await loadPhoto();
    expect(app.activity.getState().savedImageUris).toHaveLength(1);
  });

  test.each([
    [{ photosPermission: 'blocked' }, 'Snapshot not saved'],
    [{ photoLibrary: 'failing' }, 'Could not save the snapshot'],
  ])('with %j says "%s" and leaves no file', async (device, expectedTitle) => {
    const app = await openAr({ device });
    await pressShutter();
    await loadPhoto();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(app.activity.getState()).toMatchObject({ savedImageUris: [], temporaryImageUris: [] });
  });

  test('fails when the photo does not load in time', async () => {
    const app = await openAr();
    await pressShutter();
    await advanceTime(8000);
    expect(screen.getByText('Could not save the snapshot')).toBeOnTheScreen();
    expect(app.activity.getState().temporaryImageUris).toEqual([]);
  });
});
