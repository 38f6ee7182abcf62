import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import type { Position } from '~/lib/geo/position';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createCameraMatrix, projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import { createViewport } from '~/lib/projection/viewport';
import type { TurbineDimensions } from '~/lib/projects/project';
import { placeTurbine } from '~/lib/scene/place-turbine';

import { NORTH_PROJECT } from '../../../dev/fixture/own-projects';
import type { SuiteContext, SuiteResult } from '../suite';

interface ProjectionCase {
  observer: Position & { elevationM: number | null; eyeHeightM: number };
  turbine: Position & TurbineDimensions & { groundElevationM: number | null };
  orientation: CameraOrientation;
  viewport: { width: number; height: number; sensorFovDeg: number };
  expected: { distanceM: number; bearingDeg: number } & Record<'base' | 'hub' | 'tip', ScreenPoint>;
}

const TOLERANCES = { pointPx: 0.5, distanceM: 0.05, bearingDeg: 0.001 };
type Errors = typeof TOLERANCES;
const QUANTITIES = Object.keys(TOLERANCES) as (keyof Errors)[];

function measureErrors({
  observer,
  turbine,
  orientation,
  viewport: frame,
  expected,
}: ProjectionCase): Errors {
  const sceneTurbine = placeTurbine(
    {
      turbine: { ...turbine, id: 'case', dimensionsSource: 'entered' },
      project: NORTH_PROJECT,
      role: 'viewed',
      number: 1,
    },
    { ...observer, groundElevationM: observer.elevationM },
    null,
  );
  const camera = createCameraMatrix(orientation);
  const viewport = createViewport(
    frame.width,
    frame.height,
    Math.tan((frame.sensorFovDeg / 2) * RADIANS_PER_DEGREE),
  );
  const pointErrorsPx = (['base', 'hub', 'tip'] as const).map((part) => {
    const point = projectDirection(sceneTurbine[`${part}Direction`], camera, viewport);
    return point ? Math.hypot(point.x - expected[part].x, point.y - expected[part].y) : Infinity;
  });
  return {
    pointPx: Math.max(...pointErrorsPx),
    distanceM: Math.abs(sceneTurbine.distanceM - expected.distanceM),
    bearingDeg: Math.abs(wrapDegrees(sceneTurbine.bearingDeg - expected.bearingDeg)),
  };
}

export async function runSuite(context: SuiteContext): Promise<SuiteResult> {
  const caseErrors = context.readCases<ProjectionCase[]>('projection.json').map(measureErrors);
  const failures = caseErrors.flatMap((errors, index) =>
    QUANTITIES.filter((quantity) => !(errors[quantity] <= TOLERANCES[quantity])).map(
      (quantity) =>
        `case ${index}: ${quantity} error ${errors[quantity]} exceeds ${TOLERANCES[quantity]}`,
    ),
  );
  const largestErrors = QUANTITIES.map(
    (quantity) =>
      `${quantity} ${Math.max(...caseErrors.map((errors) => errors[quantity])).toPrecision(2)}`,
  );
  return {
    summary: `${caseErrors.length} cases; largest errors: ${largestErrors.join(', ')}`,
    failures,
  };
}
