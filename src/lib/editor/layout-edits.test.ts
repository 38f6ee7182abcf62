import fc from 'fast-check';

import { createAlternative } from '~/lib/projects/create-project';
import { getAlternative } from '~/lib/projects/project';

import { COPIED_PROJECT, LARGEST_PROJECT } from '../../../dev/fixture/editor-projects';
import { createOwnProject, NORTH_PROJECT, RIDGE_PROJECT } from '../../../dev/fixture/own-projects';
import { createIdSequence } from '../../../test/support/id-sequence';
import {
  addAlternatives,
  addTurbineAt,
  getNextAlternativeName,
  moveTurbine,
  putTurbine,
  removeActiveAlternative,
  removeTurbine,
  renameActiveAlternative,
  resizeAllTurbines,
} from './layout-edits';

const POSITION = { lat: 59.3, lon: 14.7 };
const SIZE = { hubHeightM: 100, rotorDiameterM: 90, dimensionsSource: 'entered' };

test('the first turbine gets the default size', () => {
  const project = createOwnProject({ id: 'empty', name: 'Empty', alternatives: { A: [] } });
  expect(getAlternative(addTurbineAt(project, 'new', POSITION)).turbines).toMatchObject([
    { ...POSITION, hubHeightM: 160, rotorDiameterM: 170 },
  ]);
});

test("a new turbine takes the previous one's size but not its elevation", () => {
  expect(getAlternative(addTurbineAt(COPIED_PROJECT, 'new', POSITION)).turbines[2]).toMatchObject({
    hubHeightM: 174.2,
    rotorDiameterM: 191.6,
    dimensionsSource: 'derived',
    groundElevationM: null,
  });
});

test('a 101st turbine is refused', () => {
  expect(addTurbineAt(LARGEST_PROJECT, 'new', POSITION)).toBe(LARGEST_PROJECT);
});

test('an 11th alternative is refused', () => {
  expect(addAlternatives(LARGEST_PROJECT, NORTH_PROJECT.alternatives)).toBe(LARGEST_PROJECT);
});

test('moving a turbine clears its ground elevation', () => {
  const { turbines } = getAlternative(moveTurbine(COPIED_PROJECT, 'copied-1-2', POSITION));
  expect(turbines[1]).toMatchObject({ ...POSITION, groundElevationM: null });
});

test('putting back an equal turbine is no edit', () => {
  expect(putTurbine(RIDGE_PROJECT, { ...RIDGE_PROJECT.alternatives[0].turbines[1] })).toBe(
    RIDGE_PROJECT,
  );
});

test('resizing from one turbine leaves the others in their positions', () => {
  const { turbines } = getAlternative(RIDGE_PROJECT);
  const resizedProject = resizeAllTurbines(RIDGE_PROJECT, { ...turbines[0], ...SIZE });
  expect(getAlternative(resizedProject).turbines).toEqual(
    turbines.map((turbine) => ({ ...turbine, ...SIZE })),
  );
});

test('removing the active alternative activates another', () => {
  expect(getAlternative(removeActiveAlternative(RIDGE_PROJECT)).name).toBe('Valley');
});

test('the last alternative cannot be removed', () => {
  expect(removeActiveAlternative(NORTH_PROJECT)).toBe(NORTH_PROJECT);
});

test('a new alternative skips a name that is in use', () => {
  const project = createOwnProject({ id: 'named', name: 'Named', alternatives: { B: [] } });
  expect(getNextAlternativeName(project, (letter) => letter)).toBe('C');
});

test('editing one alternative never changes another', () => {
  const EDITS = {
    add: (project, _, createId) => addTurbineAt(project, createId(), POSITION),
    move: (project, turbine) => moveTurbine(project, turbine?.id, POSITION),
    put: (project, turbine) => (turbine ? putTurbine(project, { ...turbine, ...SIZE }) : project),
    remove: (project, turbine) => removeTurbine(project, turbine?.id),
    resizeAll: (project) => resizeAllTurbines(project, SIZE),
    rename: (project) => renameActiveAlternative(project, 'Renamed'),
    duplicate: (project, _, createId) =>
      addAlternatives(project, [createAlternative(getAlternative(project), createId)]),
    removeAlternative: removeActiveAlternative,
  };
  const step = fc.record({
    editName: fc.constantFrom(...Object.keys(EDITS)),
    alternativeIndex: fc.nat(),
    turbineIndex: fc.nat(),
  });

  const property = fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
    const createId = createIdSequence();
    let project = RIDGE_PROJECT;
    for (const { editName, alternativeIndex, turbineIndex } of steps) {
      const { id, turbines } = project.alternatives[alternativeIndex % project.alternatives.length];
      const others = project.alternatives.filter((alternative) => alternative.id !== id);
      const expectedJson = JSON.stringify(others);
      project = EDITS[editName](
        { ...project, activeAlternativeId: id },
        turbines[turbineIndex % turbines.length],
        createId,
      );
      expect(JSON.stringify(others.map((other) => getAlternative(project, other.id)))).toBe(
        expectedJson,
      );
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
});
