import { getDestination } from '~/lib/geo/great-circle';
import { ZERO_OFFSET } from '~/lib/orientation/orientation-offset';

import {
  createAlignmentStore,
  markStale,
  markStaleIfMoved,
  selectCorrection,
  setAlignment,
  shiftDraft,
} from './alignment-store';

const POSITION = { lat: 59.2, lon: 14.62 };

function createAlignedStore() {
  const store = createAlignmentStore();
  setAlignment(store, {
    method: 'sun',
    correction: { headingDeg: -8, pitchDeg: 1 },
    position: POSITION,
  });
  return store;
}

test.each([
  { distanceM: 20, accuracyM: 5, expectedReason: null },
  { distanceM: 40, accuracyM: 5, expectedReason: 'move' },
  { distanceM: 40, accuracyM: 60, expectedReason: null },
])(
  'a move of $distanceM m at ±$accuracyM m gives $expectedReason',
  ({ distanceM, accuracyM, expectedReason }) => {
    const store = createAlignedStore();
    markStaleIfMoved(store, getDestination(POSITION, 90, distanceM), accuracyM);
    expect(store.getState().staleReason).toBe(expectedReason);
  },
);

test('a stale alignment is not applied', () => {
  const store = createAlignedStore();
  markStale(store, 'restart');
  expect(selectCorrection(store.getState())).toEqual(ZERO_OFFSET);
});

test('a drag starts from the alignment and keeps its pitch', () => {
  const store = createAlignedStore();
  shiftDraft(store, 1);
  shiftDraft(store, 2);
  expect(selectCorrection(store.getState())).toEqual({ headingDeg: -11, pitchDeg: 1 });
});

test('a reset also discards a drag', () => {
  const store = createAlignedStore();
  shiftDraft(store, 1);
  setAlignment(store, null);
  expect(selectCorrection(store.getState())).toEqual(ZERO_OFFSET);
});
