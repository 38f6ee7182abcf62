import { createThumbnailPath } from './thumbnail-path';

/** Returns the left edge and the middle of each dot. */
function getDotStarts(positions) {
  return [...createThumbnailPath(positions, 100).matchAll(/M([\d.]+) ([\d.]+)/g)].map((match) =>
    match.slice(1).map(Number),
  );
}

test('a single turbine is centred', () => {
  expect(getDotStarts([{ lat: 60, lon: 15 }])).toEqual([[46.5, 50]]);
});

test('a square on the ground is drawn square, with north up', () => {
  expect(
    getDotStarts([
      { lat: 59.99, lon: 14.98 },
      { lat: 60.01, lon: 15.02 },
    ]),
  ).toEqual([
    [15.5, 81],
    [77.5, 19],
  ]);
});
