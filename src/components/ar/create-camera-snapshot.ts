import type { TFunction } from 'i18next';

import type { SnapshotContent } from '~/components/snapshot/use-snapshot';
import {
  type AlignmentMethod,
  describeHeadingAccuracy,
  describePositionAccuracy,
  getPositionGrade,
} from '~/lib/ar/accuracy';
import type { SensorState } from '~/lib/ar/sensor-store';
import type { Formatter } from '~/lib/i18n/formatter';
import { applyOffset, type OrientationOffset } from '~/lib/orientation/orientation-offset';
import type { CameraHandle } from '~/services/camera';

interface CameraView extends Pick<SnapshotContent, 'scene' | 'viewport' | 'alternativeName'> {
  camera: CameraHandle | null;
  sensorState: SensorState;
  correction: OrientationOffset;
  alignmentMethod: AlignmentMethod | null;
  isFovAssumed: boolean;
}

/** Freezes the pose, the position and the time, and then takes the photo. */
export async function createCameraSnapshot(
  { camera, sensorState, correction, alignmentMethod, isFovAssumed, ...view }: CameraView,
  translate: TFunction,
  formatter: Formatter,
): Promise<SnapshotContent> {
  const { sample } = sensorState;
  if (!camera || !sample)
    throw new Error('A snapshot requires a mounted camera and a sensor sample');
  return {
    ...view,
    orientation: applyOffset(sample, correction),
    timestampMs: sample.timestamp,
    conditions: {
      positionAccuracy: describePositionAccuracy(sensorState, translate, formatter),
      headingAccuracy: describeHeadingAccuracy(sensorState, alignmentMethod, translate),
      isPositionTooUncertain: getPositionGrade(sensorState) === 'tooUncertain',
      isFovAssumed,
    },
    background: { kind: 'photo', photo: await camera.takePhoto() },
  };
}
