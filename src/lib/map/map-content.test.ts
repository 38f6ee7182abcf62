import { polygonContains } from 'd3-polygon';

import { getDestination } from '~/lib/geo/great-circle';
import { SWEDEN_BOUNDS } from '~/lib/geo/position';
import { PALETTES } from '~/theme/palettes';

import { createProjectSummary } from '../../../dev/fixture/project-summary';
import { createMapContent } from './map-content';
import { resolveMarkerTap } from './marker-tap';
import { createProjectIndex } from './project-index';

const palette = PALETTES.light;
const center = { lat: 59, lon: 15 };
const turbinePositions = [0, 120, 240].map((bearingDeg) => getDestination(center, bearingDeg, 800));
const planned = createProjectSummary('planned', { turbinePositions });
const built = createProjectSummary('built', { turbinePositions: [center], status: 'built' });
const permitted = createProjectSummary('permitted', { turbinePositions, status: 'permitted' });
const rejected = createProjectSummary('rejected', { turbinePositions, status: 'rejected' });
const own = createProjectSummary('own', { turbinePositions: [center], source: 'own' });

function createContent(projects, zoom, selectedProject = null) {
  const region = { bounds: SWEDEN_BOUNDS, center, zoom };
  return createMapContent(createProjectIndex(projects), region, selectedProject, palette);
}

function tapEveryMarker(content) {
  return resolveMarkerTap(
    content,
    content.markers.map(({ id }) => id),
    center,
  );
}

test('nearby planned and permitted projects form one counted cluster at a low zoom level', () => {
  expect(createContent([planned, permitted], 5).markers).toMatchObject([
    { text: '2', color: palette['public-project'] },
  ]);
});

test('an own project is blue and stays out of the cluster', () => {
  expect(createContent([planned, permitted, own], 5).markers).toMatchObject([
    { text: '2' },
    { color: palette['own-project'] },
  ]);
});

test('built and rejected projects form an uncounted ring below a planned project', () => {
  expect(createContent([planned, built, rejected], 5).markers).toMatchObject([
    { text: undefined, color: palette.surface },
    { id: 'planned:0', color: palette['public-project'] },
  ]);
});

test('a built project is hollow', () => {
  expect(createContent([built], 5).markers).toMatchObject([
    { color: palette.surface, strokeColor: palette['public-project'] },
  ]);
});

test('each turbine has a marker at a high zoom level', () => {
  expect(createContent([planned], 12).markers.map(({ position }) => position)).toEqual(
    turbinePositions,
  );
});

test('the outline encloses every turbine', () => {
  const ring = createContent([planned], 12).shapes[0].positions.map(({ lat, lon }) => [lon, lat]);
  expect(turbinePositions.map(({ lat, lon }) => polygonContains(ring, [lon, lat]))).toEqual([
    true,
    true,
    true,
  ]);
});

test('the selected project is drawn although the filter excludes it', () => {
  expect(createContent([], 12, built).markers).toMatchObject([{ strokeColor: palette.primary }]);
});

test('a project without turbines draws nothing', () => {
  const emptyProject = { ...own, turbinePositions: [] };
  expect(createContent([emptyProject], 12, emptyProject).markers).toEqual([]);
});

test('a tap on a cluster resolves to the cluster', () => {
  expect(tapEveryMarker(createContent([planned, permitted], 5))).toMatchObject({
    cluster: { projectCount: 2 },
  });
});

test('a tap on a planned project ignores the cluster of others below it', () => {
  expect(tapEveryMarker(createContent([planned, built, rejected], 5))).toEqual({
    projects: [planned],
  });
});

test('a tap on several markers lists each project once, topmost first', () => {
  expect(tapEveryMarker(createContent([planned, built], 12))).toEqual({
    projects: [planned, built],
  });
});
