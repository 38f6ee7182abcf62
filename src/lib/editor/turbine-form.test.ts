import { COPIED_PROJECT } from '../../../dev/fixture/editor-projects';
import { turbineFormSchema } from './form-schemas';
import {
  applyTurbineForm,
  createTurbineFormTexts,
  findPastedPair,
  isElevationStale,
} from './turbine-form';

const turbine = COPIED_PROJECT.alternatives[0].turbines[1];
const texts = createTurbineFormTexts(turbine, ',');

function submitForm(changes) {
  return applyTurbineForm(turbine, turbineFormSchema.parse({ ...texts, ...changes }));
}

function getIssues(changes) {
  const { error } = turbineFormSchema.safeParse({ ...texts, ...changes });
  return Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));
}

test('saving unchanged keeps every digit and the assumed flag', () => {
  expect({ ...submitForm({}), id: turbine.id }).toEqual(turbine);
});

test('a typed size is no longer assumed', () => {
  expect(
    submitForm({ dimensions: { hubHeightM: '175', rotorDiameterM: '191.6' } }).dimensionsSource,
  ).toBe('entered');
});

test('a decimal comma works in every field', () => {
  expect(
    submitForm({
      position: { lat: '59,5', lon: '15,25' },
      dimensions: { hubHeightM: '120,5', rotorDiameterM: ' 150,5 ' },
      groundElevationM: '−2,5',
    }),
  ).toMatchObject({
    lat: 59.5,
    lon: 15.25,
    hubHeightM: 120.5,
    rotorDiameterM: 150.5,
    groundElevationM: -2.5,
  });
});

test('an emptied ground elevation is stored as unknown', () => {
  expect(submitForm({ groundElevationM: ' ' }).groundElevationM).toBeNull();
});

test.each([
  { lat: '6989134.048', lon: '348083.148' },
  { lat: `63°0'0"N`, lon: `12°0'0"Ö` },
  { lat: '', lon: '63.0, 12.0' },
])('reads the position %j', (position) => {
  expect(submitForm({ position })).toMatchObject({
    lat: expect.closeTo(63, 6),
    lon: expect.closeTo(12, 6),
  });
});

test.each([
  [
    { dimensions: { hubHeightM: '120abc', rotorDiameterM: '150' } },
    { 'dimensions.hubHeightM': 'editor.numberInvalid' },
  ],
  [
    { dimensions: { hubHeightM: '120', rotorDiameterM: '' } },
    { 'dimensions.rotorDiameterM': 'editor.numberRequired' },
  ],
  [
    { dimensions: { hubHeightM: '20', rotorDiameterM: '150' } },
    { 'dimensions.hubHeightM': 'editor.hubHeightRange' },
  ],
  [{ groundElevationM: '12abc' }, { groundElevationM: 'editor.numberInvalid' }],
  [{ position: { lat: '12abc', lon: '15' } }, { 'position.lat': 'coordinates.unknownText' }],
  [{ position: { lat: '59', lon: '195' } }, { 'position.lon': 'coordinates.longitudeRange' }],
  [{ position: { lat: '6580994', lon: '1628293' } }, { 'position.lon': 'coordinates.rt90' }],
  [{ position: { lat: '6580994, 1628293', lon: '15' } }, { 'position.lat': 'coordinates.rt90' }],
])('names the field and the cause for %j', (changes, expectedIssues) => {
  expect(getIssues(changes)).toEqual(expectedIssues);
});

test('the rotor is checked against the hub while the position is invalid', () => {
  const issues = getIssues({
    position: { lat: '', lon: '' },
    dimensions: { hubHeightM: '60', rotorDiameterM: '150' },
  });
  expect(issues['dimensions.rotorDiameterM']).toBe('editor.rotorExceedsHub');
});

test.each([
  ['into an empty field', '', '59.61, 15.08'],
  ['over a text that it starts with', '59.6', '59.61, 15.08'],
  ['after the old text', '58.25', '58.2559.61, 15.08'],
])('finds a pair that is pasted %s', (_, previousText, text) => {
  expect(findPastedPair(previousText, text)).toEqual({ lat: 59.61, lon: 15.08 });
});

test('a pair that is being typed is left alone', () => {
  expect(findPastedPair('59.61, 1', '59.61, 15')).toBeNull();
});

test.each([
  [true, { lat: 59.3, lon: 14.7 }, texts.groundElevationM],
  [false, { lat: 59.3, lon: 14.7 }, '150'],
  [false, turbine, texts.groundElevationM],
])('isElevationStale is %s at %j with the text %s', (expected, position, elevationText) => {
  expect(isElevationStale(turbine, position, elevationText)).toBe(expected);
});
