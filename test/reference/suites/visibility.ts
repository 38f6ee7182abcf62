import type { Position } from '~/lib/geo/position';
import { createEye, placeTurbine } from '~/lib/scene/place-turbine';
import type { SceneTurbine } from '~/lib/scene/scene';
import { createMemoryReader } from '~/lib/terrain/memory-reader';
import { createTerrainModel, type TerrainModel } from '~/lib/terrain/terrain-model';
import { TERRAIN_RANGE_M } from '~/lib/terrain/terrain-ray';

import { getMedian } from '../../../benchmarks/measure';
import { NORTH_PROJECT } from '../../../dev/fixture/own-projects';
import { buildTerrainModel } from '../../../scripts/terrain/build-terrain-model';
import type { SuiteContext, SuiteResult } from '../suite';

const EYE_HEIGHT_M = 1.6;
const MIN_AGREEMENT_PERCENT = 97;
const MAX_MEDIAN_ERROR_M = 3;

interface VisibilityCase {
  observer: Position;
  turbine: Position & { tipHeightM: number };
  /** From gdal_viewshed. `occludedHeightM` is at most the tip height. */
  expected: { occludedHeightM: number; isTipVisible: boolean };
}

/** Takes both elevations from the model, as the app does for a turbine without its own. */
async function placeCase(
  model: TerrainModel,
  { observer, turbine: { lat, lon, tipHeightM } }: VisibilityCase,
): Promise<SceneTurbine> {
  const area = await model.loadArea(observer, TERRAIN_RANGE_M);
  const turbine = {
    id: 'reference',
    lat,
    lon,
    hubHeightM: tipHeightM * 0.75,
    rotorDiameterM: tipHeightM * 0.5,
    groundElevationM: null,
    dimensionsSource: 'entered',
  } as const;
  const eye = createEye(observer, EYE_HEIGHT_M, area);
  return placeTurbine({ turbine, project: NORTH_PROJECT, role: 'viewed', number: 1 }, eye, area);
}

export async function runSuite(context: SuiteContext): Promise<SuiteResult> {
  const cases = context.readCases<VisibilityCase[]>('visibility.json');
  const modelBytes = await buildTerrainModel(context.getTerrainDirectory());
  const model = createTerrainModel(createMemoryReader(modelBytes));
  const errorsM: number[] = [];
  let agreementCount = 0;
  for (const visibilityCase of cases) {
    const { expected } = visibilityCase;
    const { visibility, occludedHeightM, tipHeightM } = await placeCase(model, visibilityCase);
    if ((visibility !== 'occluded') === expected.isTipVisible) agreementCount += 1;
    errorsM.push(Math.abs(Math.min(occludedHeightM, tipHeightM) - expected.occludedHeightM));
  }

  const agreementPercent = (100 * agreementCount) / cases.length;
  const medianErrorM = getMedian(errorsM);
  const percentile90M = errorsM.sort((first, second) => first - second)[
    Math.floor(0.9 * errorsM.length)
  ];
  const failures = [];
  if (!(agreementPercent >= MIN_AGREEMENT_PERCENT)) {
    failures.push(`isTipVisible agrees in under ${MIN_AGREEMENT_PERCENT}% of the cases`);
  }
  if (!(medianErrorM <= MAX_MEDIAN_ERROR_M)) {
    failures.push(`The median error of occludedHeightM is over ${MAX_MEDIAN_ERROR_M} m`);
  }
  return {
    summary:
      `${cases.length} cases, isTipVisible agrees in ${agreementPercent.toFixed(1)}%, ` +
      `occludedHeightM error median ${medianErrorM.toFixed(2)} m and 90th percentile ` +
      `${percentile90M?.toFixed(1)} m, model ${(modelBytes.length / 1e6).toFixed(1)} MB`,
    failures,
  };
}
