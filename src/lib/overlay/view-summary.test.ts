import { PHONE_VIEWPORT } from '../../../test/support/overlay-arbitraries';
import { createTestTurbine } from '../../../test/support/scenes';
import { summarizeView } from './view-summary';

const NO_ARROWS = { left: 0, right: 0, up: 0, down: 0 };

function countOffScreen(orientation, distanceM = 2000) {
  const turbine = createTestTurbine({ bearingDeg: 0, distanceM });
  return summarizeView(
    [turbine],
    { headingDeg: 0, pitchDeg: 0, rollDeg: 0, ...orientation },
    PHONE_VIEWPORT,
  ).offScreenCounts;
}

test.each([
  ['left', { headingDeg: 90 }],
  ['right', { headingDeg: 270 }],
  ['left', { headingDeg: 16 }],
  ['up', { pitchDeg: -50 }],
  ['down', { pitchDeg: 50 }],
  ['left', { headingDeg: 90, rollDeg: 90 }],
])('a turbine due north is %s of the view %j', (side, orientation) => {
  expect(countOffScreen(orientation)).toEqual({ ...NO_ARROWS, [side]: 1 });
});

test.each([{ headingDeg: 14 }, { headingDeg: 359 }, { headingDeg: 28, rollDeg: -90 }])(
  'a turbine due north has no arrow in the view %j',
  (orientation) => {
    expect(countOffScreen(orientation)).toEqual(NO_ARROWS);
  },
);

test('a tower that crosses the screen has no arrow, although its base and tip are outside', () => {
  expect(countOffScreen({ pitchDeg: 40 }, 30)).toEqual(NO_ARROWS);
});
