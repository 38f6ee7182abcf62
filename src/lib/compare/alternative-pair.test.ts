import { getAlternativePair, selectAlternativeId } from './alternative-pair';

function createProject(alternativeIds, activeAlternativeId = alternativeIds[0]) {
  return {
    activeAlternativeId,
    alternatives: alternativeIds.map((id) => ({ id, name: id, turbines: [] })),
  };
}

function getPairIds(project, ids) {
  return getAlternativePair(project, ids).map(({ id }) => id);
}

test('the first two alternatives are compared by default', () => {
  expect(getPairIds(createProject(['a', 'b', 'c']), [])).toEqual(['a', 'b']);
});

test('an active alternative is compared with the first', () => {
  expect(getPairIds(createProject(['a', 'b', 'c'], 'c'), [])).toEqual(['a', 'c']);
});

test('a deleted alternative gives way to one that is not on the other side', () => {
  expect(getPairIds(createProject(['a', 'b']), ['a', 'deleted'])).toEqual(['a', 'b']);
});

test('a project with one alternative has no pair', () => {
  expect(getAlternativePair(createProject(['a']), [])).toBeNull();
});

test('selecting an alternative leaves the other side unchanged', () => {
  expect(selectAlternativeId(['a', 'b'], 1, 'c')).toEqual(['a', 'c']);
});

test.each([
  [0, 'b'],
  [1, 'a'],
])('selecting on side %i the alternative of the other side swaps them', (side, alternativeId) => {
  expect(selectAlternativeId(['a', 'b'], side, alternativeId)).toEqual(['b', 'a']);
});
