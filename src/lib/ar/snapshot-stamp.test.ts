import { getDestination } from '~/lib/geo/great-circle';
import { createI18n } from '~/lib/i18n/create-i18n';
import { createFormatter } from '~/lib/i18n/formatter';
import { createViewport } from '~/lib/projection/viewport';
import { addNearbyTurbines, buildScene } from '~/lib/scene/build-scene';

import { DEFAULT_POSITION } from '../../../dev/fixture/default-position';
import { createOwnProject, NORTH_PROJECT } from '../../../dev/fixture/own-projects';
import { describeHeadingAccuracy } from './accuracy';
import { getSnapshotFrame } from './snapshot-frame';
import { createStamp } from './snapshot-stamp';

const { t } = createI18n('en');
const EYE = { ...DEFAULT_POSITION, groundElevationM: null, eyeHeightM: 1.6 };
const CONDITIONS = {
  positionAccuracy: 'GPS ±5 m',
  headingAccuracy: 'compass within 20°',
  isPositionTooUncertain: false,
  isFovAssumed: false,
};

const createScene = (project) => buildScene(project, project.alternatives[0], EYE, null);
const SCENE = createScene(NORTH_PROJECT);

function createNearbyTurbine(name, bearingDeg, dimensionsSource = 'registered') {
  const turbine = { ...getDestination(EYE, bearingDeg, 5000), dimensionsSource };
  const project = createOwnProject({ id: name, name, alternatives: { Only: [turbine] } });
  return { ...createScene(project).turbines[0], role: 'nearby' };
}

function stampScene(scene, { conditions = CONDITIONS, rollDeg = 0 } = {}) {
  const frame = getSnapshotFrame(createViewport(390, 844), { headingDeg: 0, pitchDeg: 0, rollDeg });
  const input = {
    scene,
    alternativeName: 'Field',
    timestampMs: 0,
    conditions,
    showsOutlines: true,
  };
  return createStamp(input, frame, t, createFormatter('en', 'km', t));
}

test.each([
  [0, 'Field of view 30° × 60°'],
  [90, 'Field of view 60° × 30°'],
])('at a roll of %d° it states "%s"', (rollDeg, expectedFact) => {
  expect(stampScene(SCENE, { rollDeg }).facts).toContain(expectedFact);
});

test.each([
  ['detailed', []],
  ['approximate', ['Approximate terrain']],
  ['none', ['No terrain data here, so hills hide nothing']],
])('states the limits of %s terrain', (terrainQuality, expectedNotes) => {
  expect(stampScene({ ...SCENE, terrainQuality }).notes).toEqual([
    ...expectedNotes,
    'Trees and buildings are not modelled',
  ]);
});

test('states assumed dimensions and an incomplete layout', () => {
  const { notes } = stampScene({ ...SCENE, caveats: ['derivedDimensions', 'incompleteLayout'] });
  expect(notes.slice(0, 2)).toEqual([
    t('common.caveats.derivedDimensions'),
    t('common.caveats.incompleteLayout'),
  ]);
});

test('names only the nearby projects that are in the picture', () => {
  const scene = addNearbyTurbines(SCENE, [
    createNearbyTurbine('Ahead', 5),
    createNearbyTurbine('Aside', 40),
    createNearbyTurbine('Behind', 180),
  ]);
  expect(stampScene(scene).notes.at(-1)).toBe('Also shown: Ahead');
});

test("states that a nearby project's sizes are assumed", () => {
  const scene = addNearbyTurbines(SCENE, [createNearbyTurbine('Ahead', 5, 'derived')]);
  expect(stampScene(scene).notes).toContain('Some of their sizes are assumed');
});

test('explains the outline of what the terrain hides', () => {
  const turbines = [{ ...SCENE.turbines[0], occludedHeightM: 50 }];
  expect(stampScene({ ...SCENE, turbines }).notes).toContain('Faint outline: behind terrain');
});

test('explains the markers of built turbines', () => {
  const scene = addNearbyTurbines(SCENE, [{ ...createNearbyTurbine('Old', 5), role: 'built' }]);
  expect(stampScene(scene).notes).toContain('Violet arrow: turbine already built');
});

test('names the alignment method in place of an accuracy', () => {
  const headingAccuracy = describeHeadingAccuracy(
    { compassLevel: 3, headingAccuracyDeg: 20 },
    'sun',
    t,
  );
  expect(stampScene(SCENE, { conditions: { ...CONDITIONS, headingAccuracy } }).facts).toContain(
    'Facing N 0° (aligned by the sun)',
  );
});

test('repeats the warning about an uncertain position', () => {
  const conditions = { ...CONDITIONS, isPositionTooUncertain: true };
  expect(stampScene(SCENE, { conditions }).notes[0]).toBe('Position too uncertain');
});

test('marks a drawn view as one', () => {
  expect(stampScene(SCENE, { conditions: null }).facts[0]).toBe('Drawn view, not a photo');
});
