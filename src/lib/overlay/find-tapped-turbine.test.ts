import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';

import { PHONE_VIEWPORT } from '../../../test/support/overlay-arbitraries';
import { createTestScene } from '../../../test/support/scenes';
import { findTappedTurbine } from './find-tapped-turbine';

const ORIENTATION = { headingDeg: 2, pitchDeg: 6, rollDeg: 20 };
const { turbines } = createTestScene([
  { bearingDeg: 0, distanceM: 1000 },
  { bearingDeg: 1.5, distanceM: 20_000 },
]);

function tapBeside(direction, offsetXPx, orientation = ORIENTATION) {
  const { x, y } = projectDirection(direction, createCameraMatrix(ORIENTATION), PHONE_VIEWPORT);
  return findTappedTurbine(turbines, { x: x + offsetXPx, y }, orientation, PHONE_VIEWPORT)?.number;
}

test('a tap on a rotor finds its turbine', () => {
  expect(tapBeside(turbines[0].hubDirection, 50)).toBe(1);
});

test('a tap beside a distant turbine finds it, and not the near one within reach', () => {
  expect(tapBeside(turbines[1].hubDirection, -3)).toBe(2);
});

test('a tap on the sky finds none', () => {
  expect(tapBeside(turbines[0].tipDirection, 150)).toBeUndefined();
});

test('a turbine behind the camera is never found', () => {
  expect(
    tapBeside(turbines[0].baseDirection, 0, { headingDeg: 182, pitchDeg: -6, rollDeg: -20 }),
  ).toBeUndefined();
});
