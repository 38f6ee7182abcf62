import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { getDestination } from '~/lib/geo/great-circle';
import { createViewport } from '~/lib/projection/viewport';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { getDrawnHub, openAr } from '../support/ar-driver';
import { advanceTime } from '../support/render-application';
import { pressByRole } from '../support/screen-driver';

const { width, height } = Dimensions.get('window');
const { focalLengthPx } = createViewport(width, height);

async function pickLandmarkToTheNorth(distanceM) {
  const { lat, lon } = getDestination(DEFAULT_POSITION, 0, distanceM);
  await pressByRole('button', 'Align');
  await pressByRole('button', 'Pick a landmark on the map');
  fireEvent.changeText(screen.getByTestId('picker-coordinates'), `${lat}, ${lon}`);
  fireEvent.press(screen.getByTestId('picker-confirm'));
  await advanceTime(100);
}

/** The phone faces the project's turbine and the landmark, which are both due north. */
async function openAlignedAr(compassErrorDeg = 12) {
  const app = await openAr({ device: { compassErrorDeg, sensorNoiseDeg: 0.3 } });
  await pickLandmarkToTheNorth(3000);
  await pressByRole('button', 'Align here');
  return app;
}

const getHubErrorDeg = () =>
  Math.atan(Math.abs(getDrawnHub().x - width / 2) / focalLengthPx) / RADIANS_PER_DEGREE;
const queryBadge = () => screen.queryByText(/aligned by landmark/);

test('a landmark moves the turbine to where it is, and the badge names the method', async () => {
  await openAlignedAr();
  expect(getHubErrorDeg()).toBeLessThan(0.5);
  expect(queryBadge()).toBeOnTheScreen();
});

test('the stamp names the method and the corrected direction', async () => {
  await openAlignedAr();
  fireEvent.press(screen.getByTestId('shutter'));
  await advanceTime(100);
  expect(screen.getByTestId('snapshot-stamp', { includeHiddenElements: true })).toHaveTextContent(
    /Facing N 0° \(aligned by landmark\)/,
  );
});

test('a landmark that is too near for the GPS accuracy is refused', async () => {
  await openAr();
  await pickLandmarkToTheNorth(300);
  expect(screen.getByText(/Pick a landmark at least 600 m away/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Align here' })).toBeDisabled();
});

test('a large correction is applied only after a confirmation', async () => {
  await openAlignedAr(40);
  expect(getDrawnHub()).toBeNull();
  await pressByRole('button', 'Use it anyway');
  expect(getHubErrorDeg()).toBeLessThan(0.5);
});

test('Reset returns the view to the compass', async () => {
  await openAlignedAr();
  await pressByRole('button', 'Align');
  await pressByRole('button', 'Reset');
  expect(getHubErrorDeg()).toBeCloseTo(12, 0);
});

test('after the background the alignment is paused until the user keeps it', async () => {
  const app = await openAlignedAr();
  await app.setDeviceState({ isForeground: false });
  await app.setDeviceState({ isForeground: true });
  await advanceTime(1000);
  expect(queryBadge()).toBeNull();
  await pressByRole('button', 'Keep it');
  expect(queryBadge()).toBeOnTheScreen();
});

test('a move asks about the alignment', async () => {
  const app = await openAlignedAr();
  await app.setDeviceState({ position: getDestination(DEFAULT_POSITION, 90, 60) });
  await advanceTime(2000);
  expect(screen.getByText(/You have moved/)).toBeOnTheScreen();
});

test('the hint is shown until the panel has been opened once', async () => {
  const app = await openAr();
  expect(screen.getByText('Turbines on the wrong hill?')).toBeOnTheScreen();
  await pressByRole('button', 'Align');
  await app.restart('/ar?projectId=north');
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Align' })).toBeOnTheScreen();
  expect(screen.queryByText('Turbines on the wrong hill?')).toBeNull();
});

test("a screen reader's slider moves the skyline", async () => {
  await openAr({ device: { compassErrorDeg: 2 } });
  await pressByRole('button', 'Align');
  await pressByRole('radio', 'Skyline');
  const slider = await screen.findByRole(
    'slider',
    { name: 'Computed skyline' },
    { timeout: 60_000 },
  );
  const decrement = { nativeEvent: { actionName: 'decrement' } };
  fireEvent(slider, 'accessibilityAction', decrement);
  fireEvent(slider, 'accessibilityAction', decrement);
  await pressByRole('button', 'Done');
  expect(getHubErrorDeg()).toBeLessThan(0.1);
});
