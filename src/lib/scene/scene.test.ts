import { openDatabase } from '~/lib/database/open-database';
import { getDistanceM } from '~/lib/geo/great-circle';
import { saveOwnProject } from '~/lib/projects/project-repository';
import { TerrainArea } from '~/lib/terrain/terrain-area';
import { getTileRange, TILE_COLUMN_COUNT, TILE_ROW_COUNT } from '~/lib/terrain/terrain-grid';

import { DEFAULT_POSITION } from '../../../dev/fixture/default-position';
import { openSqlJsConnection } from '../../../dev/storage/sql-js-connection';
import {
  createPolarProject,
  createTestScene,
  createTestTurbine,
  TEST_EYE,
} from '../../../test/support/scenes';
import { listNearbyTurbines } from './nearby-turbines';
import { createEye } from './place-turbine';
import { classifyVisibility } from './visibility';

/** A plain at 100 m, with a flat-topped ridge that runs from east to west about 1 km north. */
function createArea({ ridgeHeightM = 0, sourceResolutionM = 30 } = {}) {
  const area = new TerrainArea(getTileRange(DEFAULT_POSITION, 5000));
  const elevationsM = new Int16Array(TILE_ROW_COUNT * TILE_COLUMN_COUNT).fill(100);
  for (let index = 0; index < area.range.tileRowCount * area.range.tileColumnCount; index++) {
    area.setTile(index, { elevationsM, sourceResolutionM });
  }
  const ridgeRow = Math.round(area.getRow(DEFAULT_POSITION.lat + 0.009));
  area.elevationsM.fill(
    100 + ridgeHeightM,
    ridgeRow * area.columnCount,
    (ridgeRow + 2) * area.columnCount,
  );
  return area;
}

const NORTH_TURBINE = { bearingDeg: 0, distanceM: 2000 };

describe('elevations', () => {
  test('the observer stands on the terrain, whatever the GPS altitude', () => {
    expect(
      createEye({ ...DEFAULT_POSITION, altitudeM: 130 }, 1.6, createArea()).groundElevationM,
    ).toBe(100);
  });

  test('without terrain the eye is at the GPS altitude', () => {
    expect(createEye({ ...DEFAULT_POSITION, altitudeM: 130 }, 2, null).groundElevationM).toBe(128);
  });

  test('without either the observer has no elevation', () => {
    expect(
      createEye({ ...DEFAULT_POSITION, altitudeM: null }, 1.6, null).groundElevationM,
    ).toBeNull();
  });

  test.each([
    [140, 140],
    [null, 100],
  ])(
    'a turbine with groundElevationM %p stands at %d m on the terrain',
    (groundElevationM, expectedM) => {
      expect(
        createTestTurbine({ ...NORTH_TURBINE, groundElevationM }, TEST_EYE, createArea())
          .groundElevationM,
      ).toBe(expectedM);
    },
  );
});

describe('visibility', () => {
  test.each([
    [0, 'full'],
    [53, 'partial'],
    [161, 'bladesOnly'],
    [245, 'occluded'],
  ])('%d m occluded of 245 m is %s', (occludedHeightM, expected) => {
    expect(classifyVisibility({ hubHeightM: 160, rotorDiameterM: 170 }, occludedHeightM)).toBe(
      expected,
    );
  });

  test('a ridge halfway hides about twice its height', () => {
    const { occludedHeightM } = createTestTurbine(
      NORTH_TURBINE,
      TEST_EYE,
      createArea({ ridgeHeightM: 40 }),
    );
    expect(Math.abs(occludedHeightM - 78)).toBeLessThan(5);
  });

  test('a hidden turbine is not counted as visible', () => {
    const turbines = [NORTH_TURBINE, { bearingDeg: 180, distanceM: 2000 }];
    expect(
      createTestScene(turbines, TEST_EYE, createArea({ ridgeHeightM: 140 })).visibleCount,
    ).toBe(1);
  });

  test('without terrain nothing is cut off, but curvature decides what is visible', () => {
    const smallTurbine = createTestTurbine({
      bearingDeg: 0,
      distanceM: 39_000,
      hubHeightM: 40,
      rotorDiameterM: 40,
    });
    expect(smallTurbine).toMatchObject({
      occludedHeightM: 0,
      visibility: 'occluded',
      terrainQuality: 'none',
    });
  });

  test.each([
    ['detailed', createArea()],
    ['approximate', createArea({ sourceResolutionM: 460 })],
    ['none', null],
  ])('the scene states %s terrain', (expected, area) => {
    expect(createTestScene([NORTH_TURBINE], TEST_EYE, area).terrainQuality).toBe(expected);
  });
});

test('turbines past 40 km are out of range, and both lists start with the nearest', () => {
  const scene = createTestScene(
    [40_100, 39_900, 50_000, 900].map((distanceM) => ({ bearingDeg: 0, distanceM })),
  );
  expect(scene.turbines.map(({ number }) => number)).toEqual([4, 2]);
  expect(scene.outOfRangeTurbines.map(({ number }) => number)).toEqual([1, 3]);
});

describe('nearby projects', () => {
  async function listTurbinesOf(source, status, turbines) {
    const database = await openDatabase(await openSqlJsConnection());
    await saveOwnProject(database, createPolarProject(turbines));
    await database.updateTable('project').set({ source, status, externalId: 'area' }).execute();
    return listNearbyTurbines(database, DEFAULT_POSITION);
  }

  test.each([
    ['public', 'planned', ['nearby']],
    ['public', 'permitted', ['nearby']],
    ['public', 'built', ['built']],
    ['public', 'rejected', []],
    ['own', 'planned', []],
  ])('a turbine of a %s, %s project has the roles %p', async (source, status, expectedRoles) => {
    const turbines = await listTurbinesOf(source, status, [NORTH_TURBINE]);
    expect(turbines.map(({ role }) => role)).toEqual(expectedRoles);
  });

  test('the range is 40 km in every direction', async () => {
    const ring = [0, 45, 90, 180, 270].flatMap((bearingDeg) =>
      [39_990, 40_010].map((distanceM) => ({ bearingDeg, distanceM })),
    );
    const turbines = await listTurbinesOf('public', 'planned', ring);
    expect(
      turbines.map(({ turbine }) => Math.round(getDistanceM(DEFAULT_POSITION, turbine))),
    ).toEqual(Array(5).fill(39_990));
  });
});
