import { getDestination } from '~/lib/geo/great-circle';

import { createProjectSummary } from '../../../dev/fixture/project-summary';
import { findViewableProject, listNearestProjects } from './nearest-projects';

const origin = { lat: 59, lon: 15 };

function createProjectAt(name, distancesKm, overrides = {}) {
  const turbinePositions = distancesKm.map((distanceKm) =>
    getDestination(origin, 90, distanceKm * 1000),
  );
  return createProjectSummary(name, { turbinePositions, ...overrides });
}

const listNames = (projects, maxCount = 10) =>
  listNearestProjects(projects, origin, maxCount).map(({ project }) => project.name);

test('projects are ordered by their nearest turbine', () => {
  expect(listNames([createProjectAt('compact', [5]), createProjectAt('long', [30, 2])])).toEqual([
    'long',
    'compact',
  ]);
});

test('only planned, permitted and own projects are listed', () => {
  const projects = ['planned', 'permitted', 'rejected', 'built', 'unknown'].map((status) =>
    createProjectAt(status, [1], { status }),
  );
  projects.push(createProjectAt('own', [2], { source: 'own', status: 'unknown' }));
  expect(listNames(projects)).toEqual(['planned', 'permitted', 'own']);
});

test('a project without turbines is not listed', () => {
  expect(listNames([createProjectAt('empty', [])])).toEqual([]);
});

test('the list ends at maxCount', () => {
  expect(listNames([createProjectAt('far', [9]), createProjectAt('near', [1])], 1)).toEqual([
    'near',
  ]);
});

describe('findViewableProject', () => {
  const nearProject = createProjectAt('near', [1]);

  test('prefers the selected project within view range', () => {
    const selectedProject = createProjectAt('selected', [39]);
    expect(findViewableProject([nearProject], selectedProject, origin)).toBe(selectedProject);
  });

  test('takes the nearest project when the selected one is out of range', () => {
    expect(findViewableProject([nearProject], createProjectAt('selected', [41]), origin)).toBe(
      nearProject,
    );
  });

  test('returns null when no project is in range', () => {
    expect(findViewableProject([createProjectAt('far', [41])], null, origin)).toBeNull();
  });
});
