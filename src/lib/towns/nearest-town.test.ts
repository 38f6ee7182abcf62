import { findNearestTown } from './nearest-town';

test('the nearest town to a point north of Lindesberg lies south of it', () => {
  const town = findNearestTown({ lat: 59.62, lon: 15.23 });
  expect(town.item.name).toBe('Lindesberg');
  expect(Math.abs(town.bearingDeg - 180)).toBeLessThan(20);
});

test('a position far from Sweden has no town', () => {
  expect(findNearestTown({ lat: 48.2, lon: 16.4 })).toBeNull();
});
