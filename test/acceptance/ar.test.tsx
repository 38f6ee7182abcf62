import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getDestination } from '~/lib/geo/great-circle';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { NORTH_PROJECT } from '../../dev/fixture/own-projects';
import { getDrawnHub, openAr, queryOverlay } from '../support/ar-driver';
import { advanceTime, renderApplication } from '../support/render-application';

const { width, height } = Dimensions.get('window');
/** The fallback lens: 60° across the long side. */
const FOCAL_LENGTH_PX = height / (2 * Math.tan(Math.PI / 6));
const HIDDEN = { includeHiddenElements: true };

test('acceptance 6: with the camera denied, "View in AR" shows "Open settings" and no camera', async () => {
  await renderApplication({
    initialUrl: '/?projectId=north',
    ownProjects: [NORTH_PROJECT],
    device: { cameraPermission: 'denied' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'View in AR' }));
  await advanceTime(1000);

  expect(within(screen.getByTestId('access-camera')).getByText('Open settings')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-preview', HIDDEN)).toBeNull();
});

test('acceptance 7: a turbine 2,000 m due north is at centre-x with the label "2.0 km"', async () => {
  await openAr({ device: { headingDeg: 0 } });

  expect(getDrawnHub().x).toBeCloseTo(width / 2, 0);
  expect(screen.getByText('2.0 km', HIDDEN)).toBeOnTheScreen();
});

test('acceptance 8: at heading 90° the turbine is off-screen with a left edge arrow', async () => {
  await openAr({ device: { headingDeg: 90 } });

  expect(getDrawnHub()).toBeNull();
  expect(screen.getByTestId('edge-arrow-left', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('edge-arrow-right', HIDDEN)).toBeNull();
});

test('acceptance 10: within 3 s of 30 s in the background, the overlay is redrawn for the new pose', async () => {
  const app = await openAr({ device: { headingDeg: 0 } });
  await app.setDeviceState({ isForeground: false });
  expect(queryOverlay()).toBeNull();
  await advanceTime(30_000);

  await app.setDeviceState({
    isForeground: true,
    headingDeg: 355,
    position: getDestination(DEFAULT_POSITION, 180, 500),
  });
  await advanceTime(2900);

  expect(getDrawnHub().x).toBeCloseTo(width / 2 + FOCAL_LENGTH_PX * Math.tan(Math.PI / 36), 0);
  expect(screen.getByText('2.5 km', HIDDEN)).toBeOnTheScreen();
});

test.each(['ios', 'android'])(
  'on %s, north is still north after AR opens facing 137°',
  async (platform) => {
    const app = await openAr({ device: { platform, headingDeg: 137 } });
    expect(screen.getByTestId('compass-heading')).toHaveTextContent('137°');

    await app.setDeviceState({ headingDeg: 0 });
    await advanceTime(2000);
    expect(getDrawnHub().x).toBeCloseTo(width / 2, 0);
  },
);

test("turbines are scaled by the camera's own focal length", async () => {
  await openAr({ device: { headingDeg: 355, focalLength35Mm: 24 } });

  const focalLengthPx = (height * 24) / (2 * 17.31);
  expect(getDrawnHub().x).toBeCloseTo(width / 2 + focalLengthPx * Math.tan(Math.PI / 36), 0);
});

test.each([0, 4, 250])(
  'a reported focal length of %d mm gives the fallback scale',
  async (focalLength35Mm) => {
    await openAr({ device: { headingDeg: 355, focalLength35Mm } });

    expect(getDrawnHub().x).toBeCloseTo(width / 2 + FOCAL_LENGTH_PX * Math.tan(Math.PI / 36), 0);
  },
);
