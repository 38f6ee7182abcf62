import { getDestination } from '~/lib/geo/great-circle';

import { hasMoved } from './stable-position';

const START = { lat: 59.2, lon: 14.62 };

test.each([
  ['less than the accuracy', 7, 8, false],
  ['more than the accuracy', 9, 8, true],
  ['a few metres, in a fix without an accuracy', 5, null, false],
  ['one metre, in an exact position', 1, undefined, true],
])('a move of %s', (_name, distanceM, accuracyM, expected) => {
  expect(hasMoved(START, { ...getDestination(START, 40, distanceM), accuracyM })).toBe(expected);
});

test('an unchanged exact position has not moved', () => {
  expect(hasMoved(START, { ...START })).toBe(false);
});
