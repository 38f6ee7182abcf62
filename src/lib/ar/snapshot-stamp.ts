import type { TFunction } from 'i18next';

import type { Formatter } from '~/lib/i18n/formatter';
import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { getFovDeg } from '~/lib/projection/viewport';
import type { Scene, SceneTurbine } from '~/lib/scene/scene';

import { listSceneNotes } from './scene-notes';
import type { SnapshotFrame } from './snapshot-frame';

const MAX_NEARBY_NAME_COUNT = 8;

/** What only a snapshot from the camera has to state. The texts are the accuracy badge's. */
export interface CameraConditions {
  positionAccuracy: string;
  headingAccuracy: string;
  isPositionTooUncertain: boolean;
  isFovAssumed: boolean;
}

export interface StampInput {
  scene: Scene;
  alternativeName: string;
  /** The name of the saved viewpoint that a drawn view is from. */
  viewpointName?: string;
  timestampMs: number;
  /** Null for a drawn view. */
  conditions: CameraConditions | null;
}

export interface Stamp {
  title: string;
  facts: string[];
  notes: string[];
}

function listTurbinesInFrame(
  turbines: readonly SceneTurbine[],
  { viewport, orientation }: SnapshotFrame,
): SceneTurbine[] {
  const camera = createCameraMatrix(orientation);
  function isInFrame({ turbine, distanceM, baseDirection, hubDirection }: SceneTurbine): boolean {
    const marginPx = (viewport.focalLengthPx * turbine.rotorDiameterM) / (2 * distanceM);
    return [baseDirection, hubDirection].some((direction) => {
      const point = projectDirection(direction, camera, viewport);
      return (
        point !== null &&
        Math.abs(point.x - viewport.width / 2) < viewport.width / 2 + marginPx &&
        Math.abs(point.y - viewport.height / 2) < viewport.height / 2 + marginPx
      );
    });
  }
  return turbines.filter(isInFrame);
}

/** Explains the marks in the picture to someone who has never seen the app. */
function listLegend(
  scene: Scene,
  frame: SnapshotFrame,
  showsOutlines: boolean,
  translate: TFunction,
): string[] {
  const drawnTurbines = listTurbinesInFrame([...scene.turbines, ...scene.nearbyTurbines], frame);
  const hasOutlines =
    showsOutlines && drawnTurbines.some(({ occludedHeightM }) => occludedHeightM > 0);
  const hasMarkers = listTurbinesInFrame(scene.builtTurbines, frame).some(
    ({ visibility }) => visibility !== 'occluded',
  );
  return [
    ...(hasOutlines ? [translate('snapshot.stamp.outlines')] : []),
    ...(hasMarkers ? [translate('snapshot.stamp.builtMarkers')] : []),
  ];
}

export function createStamp(
  {
    scene,
    alternativeName,
    viewpointName,
    timestampMs,
    conditions,
    showsOutlines,
  }: StampInput & { showsOutlines: boolean },
  frame: SnapshotFrame,
  translate: TFunction,
  formatter: Formatter,
): Stamp {
  const { viewport, orientation } = frame;
  const formatFov = (extentPx: number): string =>
    formatter.formatNumber(getFovDeg(extentPx, viewport.focalLengthPx));
  const fov = { horizontal: formatFov(viewport.width), vertical: formatFov(viewport.height) };
  const { nearestTurbine } = scene;
  const position = formatter.formatPosition(scene.eye);
  const direction = translate('snapshot.stamp.direction', {
    bearing: formatter.formatBearing(orientation.headingDeg),
  });

  const facts = [
    conditions ? null : translate('snapshot.stamp.drawnView'),
    formatter.formatDateTime(timestampMs),
    conditions ? `${position} (${conditions.positionAccuracy})` : position,
    conditions ? `${direction} (${conditions.headingAccuracy})` : direction,
    translate('snapshot.stamp.eyeHeight', { height: formatter.formatHeight(scene.eye.eyeHeightM) }),
    translate(
      conditions?.isFovAssumed ? 'snapshot.stamp.assumedFieldOfView' : 'snapshot.stamp.fieldOfView',
      fov,
    ),
    nearestTurbine &&
      translate('snapshot.stamp.nearestTurbine', {
        distance: formatter.formatDistance(nearestTurbine.distanceM),
        height: formatter.formatHeight(nearestTurbine.tipHeightM),
      }),
  ];
  const nearby = {
    turbines: listTurbinesInFrame(scene.nearbyTurbines, frame),
    maxNameCount: MAX_NEARBY_NAME_COUNT,
  };
  const warnings = conditions?.isPositionTooUncertain
    ? [translate('ar.warnings.tooUncertain.title')]
    : [];

  const titleParts = [
    scene.project.name,
    scene.project.source === 'public' ? translate('common.asPlanned') : alternativeName,
    viewpointName && translate('snapshot.stamp.viewpoint', { name: viewpointName }),
  ];

  return {
    title: titleParts.filter(Boolean).join(' · '),
    facts: facts.filter((fact) => fact !== null),
    notes: [
      ...warnings,
      ...listSceneNotes(scene, nearby, translate),
      ...listLegend(scene, frame, showsOutlines, translate),
    ],
  };
}
