import { getDestination } from '~/lib/geo/great-circle';
import { DEFAULT_DIMENSIONS } from '~/lib/projects/project';

import { getInitialOrientation, MAX_PITCH_DEG, turnOrientation } from './look-direction';

const POSITION = { lat: 59.2, lon: 14.62 };

function createTurbine(bearingDeg, distanceM) {
  return { ...getDestination(POSITION, bearingDeg, distanceM), ...DEFAULT_DIMENSIONS };
}

test('the view starts on the middle of a project that lies across north', () => {
  const turbines = [createTurbine(350, 3000), createTurbine(14, 4000)];
  expect(getInitialOrientation(POSITION, turbines).headingDeg).toBeCloseTo(2);
});

test('inside a project the view starts on the nearest turbine', () => {
  const turbines = [createTurbine(10, 900), createTurbine(170, 600), createTurbine(260, 800)];
  expect(getInitialOrientation(POSITION, turbines).headingDeg).toBeCloseTo(170);
});

test('the view is level for a distant turbine', () => {
  expect(getInitialOrientation(POSITION, [createTurbine(0, 3000)]).pitchDeg).toBe(0);
});

test('the view tilts up for a near turbine', () => {
  expect(getInitialOrientation(POSITION, [createTurbine(0, 1000)]).pitchDeg).toBeCloseTo(3.77, 1);
});

test('without turbines the view faces north', () => {
  expect(getInitialOrientation(POSITION, [])).toEqual({ headingDeg: 0, pitchDeg: 0, rollDeg: 0 });
});

test('a turn wraps at north', () => {
  expect(turnOrientation({ headingDeg: 5, pitchDeg: 0, rollDeg: 0 }, -10, 0).headingDeg).toBe(355);
});

test('a turn stops at the pitch limit', () => {
  expect(turnOrientation({ headingDeg: 5, pitchDeg: 0, rollDeg: 0 }, 0, 90).pitchDeg).toBe(
    MAX_PITCH_DEG,
  );
});
