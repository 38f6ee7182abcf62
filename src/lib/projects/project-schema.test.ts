import { deriveDimensions } from './derive-dimensions';
import { getTipHeightM } from './project';
import {
  dimensionsSchema,
  getTurbineIssueCode,
  projectSchema,
  totalHeightSchema,
} from './project-schema';

const turbine = { lat: 59, lon: 15, hubHeightM: 160, rotorDiameterM: 170, groundElevationM: null };
const alternative = { name: 'A', turbines: [turbine] };

function getProjectIssueCodes(changes) {
  const result = projectSchema.safeParse({
    name: 'Ridge',
    notes: '',
    alternatives: [alternative],
    ...changes,
  });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  { hubHeightM: 30, rotorDiameterM: 20 },
  { hubHeightM: 300, rotorDiameterM: 300 },
  { hubHeightM: 85, rotorDiameterM: 170 },
  { lat: 90, lon: 180 },
  { lat: -90, lon: -180 },
  { groundElevationM: -500 },
  { groundElevationM: 5000 },
])('accepts a turbine at the limit %j', (changes) => {
  expect(getTurbineIssueCode({ ...turbine, ...changes })).toBeNull();
});

test.each([
  [{ hubHeightM: 29.9, rotorDiameterM: 20 }, 'editor.hubHeightRange'],
  [{ hubHeightM: 300.1 }, 'editor.hubHeightRange'],
  [{ hubHeightM: NaN }, 'editor.hubHeightRange'],
  [{ rotorDiameterM: 19.9 }, 'editor.rotorDiameterRange'],
  [{ rotorDiameterM: 300.1 }, 'editor.rotorDiameterRange'],
  [{ hubHeightM: 85, rotorDiameterM: 170.1 }, 'editor.rotorExceedsHub'],
  [{ lat: 90.1 }, 'editor.latitudeRange'],
  [{ lat: -90.1 }, 'editor.latitudeRange'],
  [{ lon: 180.1 }, 'editor.longitudeRange'],
  [{ lon: -180.1 }, 'editor.longitudeRange'],
  [{ groundElevationM: -501 }, 'editor.groundElevationRange'],
  [{ groundElevationM: 5001 }, 'editor.groundElevationRange'],
])('rejects a turbine with %j as %s', (changes, expectedCode) => {
  expect(getTurbineIssueCode({ ...turbine, ...changes })).toBe(expectedCode);
});

test('reports only the hub height when it is too low for the rotor as well', () => {
  const { error } = dimensionsSchema.safeParse({ hubHeightM: 20, rotorDiameterM: 170 });
  expect(error.issues.map(({ path }) => path)).toEqual([['hubHeightM']]);
});

test.each([
  ['a name of 1 character', { name: 'Å' }],
  ['a name of 60 characters', { name: 'a'.repeat(60) }],
  ['a name of 60 emoji', { name: '🌲'.repeat(60) }],
  ['notes of 500 characters', { notes: 'a'.repeat(500) }],
  ['10 alternatives', { alternatives: Array(10).fill(alternative) }],
  ['100 turbines', { alternatives: [{ name: 'A', turbines: Array(100).fill(turbine) }] }],
])('accepts a project with %s', (_, changes) => {
  expect(getProjectIssueCodes(changes)).toEqual([]);
});

test.each([
  ['editor.nameRequired', { name: '   ' }],
  ['editor.nameTooLong', { name: 'a'.repeat(61) }],
  ['editor.notesTooLong', { notes: 'a'.repeat(501) }],
  ['editor.alternativeRequired', { alternatives: [] }],
  ['editor.alternativeLimit', { alternatives: Array(11).fill(alternative) }],
  ['editor.turbineLimit', { alternatives: [{ name: 'A', turbines: Array(101).fill(turbine) }] }],
])('rejects a project as %s', (expectedCode, changes) => {
  expect(getProjectIssueCodes(changes)).toEqual([expectedCode]);
});

test('every accepted total height derives to valid dimensions of that height', () => {
  const acceptedHeightsM = Array.from({ length: 1200 }, (_, index) => index / 2).filter(
    (heightM) => totalHeightSchema.safeParse(heightM).success,
  );
  expect([acceptedHeightsM[0], acceptedHeightsM.at(-1)]).toEqual([50, 420]);
  for (const totalHeightM of acceptedHeightsM) {
    const dimensions = dimensionsSchema.parse(deriveDimensions({ totalHeightM }));
    expect(getTipHeightM(dimensions)).toBeCloseTo(totalHeightM);
  }
});
