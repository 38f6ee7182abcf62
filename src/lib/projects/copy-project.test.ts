import { COPIED_PROJECT, createGrid } from '../../../dev/fixture/editor-projects';
import { createOwnProject } from '../../../dev/fixture/own-projects';
import { createIdSequence } from '../../../test/support/id-sequence';
import { getCaveats } from './caveats';
import { copyAsOwnProject } from './copy-project';

function createPublicProject(turbines, changes = {}) {
  const project = createOwnProject({
    id: 'public',
    name: 'Tallåsen',
    alternatives: { 'As planned': turbines },
  });
  return { ...project, source: 'public', externalId: 'SE-1', status: 'permitted', ...changes };
}

function createCopy(original, referencePosition = { lat: 59, lon: 14 }) {
  const options = { nameSuffix: '(copy)', alternativeName: 'As planned', referencePosition };
  return copyAsOwnProject(original, { ...options, createId: createIdSequence() });
}

const getTurbines = (project) => project.alternatives[0].turbines;
const getValues = (turbines) => turbines.map((turbine) => ({ ...turbine, id: undefined }));

test('a copy is an own project that a refresh cannot match', () => {
  expect(createCopy(createPublicProject(createGrid(2)))).toMatchObject({
    source: 'own',
    externalId: null,
    name: 'Tallåsen (copy)',
  });
});

test('a copy shares no id with its original', () => {
  const copy = createCopy(createPublicProject(createGrid(2)));
  const ids = [copy, ...copy.alternatives, ...getTurbines(copy)].map(({ id }) => id);
  expect(ids.sort()).toEqual(['id-1', 'id-2', 'id-3', 'id-4']);
});

test('turbines keep their values, also outside the ranges and when assumed', () => {
  const turbines = getTurbines(COPIED_PROJECT);
  expect(getValues(getTurbines(createCopy(createPublicProject(turbines))))).toEqual(
    getValues(turbines),
  );
});

test('a long name is shortened so that the suffix fits in 60 characters', () => {
  const { name } = createCopy(createPublicProject(createGrid(1), { name: 'å'.repeat(80) }));
  expect(name).toBe(`${'å'.repeat(52)}… (copy)`);
});

test('over 100 turbines, the 100 nearest are kept in their order', () => {
  const original = createPublicProject(createGrid(130));
  const farNorth = { lat: 65, lon: 14.66 };
  expect(getValues(getTurbines(createCopy(original, farNorth)))).toEqual(
    getValues(getTurbines(original).slice(30)),
  );
});

test.each([
  [
    'a planned placeholder turbine',
    createPublicProject(createGrid(1), { status: 'planned' }),
    ['incompleteLayout'],
  ],
  [
    'unpositioned turbines',
    createPublicProject(createGrid(3), { unpositionedTurbineCount: 4 }),
    ['incompleteLayout'],
  ],
  ['more than 100 turbines', createPublicProject(createGrid(101)), ['incompleteLayout']],
  ['a complete layout', createPublicProject(createGrid(100)), []],
])('the copy of a project with %s states its caveats', (_, original, expectedCaveats) => {
  const copy = createCopy(original);
  expect(getCaveats(copy, getTurbines(copy))).toEqual(expectedCaveats);
});
