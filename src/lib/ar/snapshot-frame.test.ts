import { getPhotoRotationDeg, getSnapshotFrame } from './snapshot-frame';

const VIEWPORT = { width: 390, height: 844, focalLengthPx: 731 };
const PORTRAIT_PHOTO = { uri: 'photo', width: 3000, height: 4000 };
const LANDSCAPE_PHOTO = { uri: 'photo', width: 4000, height: 3000 };

const createFrame = (rollDeg) =>
  getSnapshotFrame(VIEWPORT, { headingDeg: 38, pitchDeg: 2, rollDeg });

test('an upright phone gives a portrait frame', () => {
  expect(createFrame(4)).toMatchObject({
    rotationDeg: 0,
    viewport: VIEWPORT,
    orientation: { rollDeg: 4 },
  });
});

test.each([
  [86, -4],
  [-95, -5],
])('a roll of %d° gives a landscape frame with a roll of %d°', (rollDeg, expectedRollDeg) => {
  expect(createFrame(rollDeg)).toMatchObject({
    viewport: { width: 844, height: 390, focalLengthPx: 731 },
    orientation: { rollDeg: expectedRollDeg },
  });
});

test.each([
  ['a portrait photo from an upright phone', PORTRAIT_PHOTO, 3, 0],
  ['a landscape photo from a phone turned clockwise', LANDSCAPE_PHOTO, 90, 0],
  ['a landscape photo from a phone turned anticlockwise', LANDSCAPE_PHOTO, -90, 0],
  ['a portrait photo from a phone turned clockwise', PORTRAIT_PHOTO, 90, 90],
  ['a portrait photo from a phone turned anticlockwise', PORTRAIT_PHOTO, -90, -90],
  ['a landscape photo from a phone turned only 40°', LANDSCAPE_PHOTO, 40, -90],
])('%s is rotated upright', (_description, photo, rollDeg, expectedRotationDeg) => {
  expect(getPhotoRotationDeg(photo, createFrame(rollDeg))).toBe(expectedRotationDeg);
});
