import { wrapDegrees } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { Photo } from '~/services/camera';

/** The upright picture that a snapshot saves. It is landscape when the phone was held sideways. */
export interface SnapshotFrame {
  /** The multiple of 90° by which the phone was turned clockwise from portrait. */
  rotationDeg: number;
  viewport: Viewport;
  /** `rollDeg` is what remains after `rotationDeg`. */
  orientation: CameraOrientation;
}

export function isSideways(rotationDeg: number): boolean {
  return Math.abs(rotationDeg) === 90;
}

export function getSnapshotFrame(
  viewport: Viewport,
  orientation: CameraOrientation,
): SnapshotFrame {
  const rotationDeg = wrapDegrees(Math.round(orientation.rollDeg / 90) * 90);
  return {
    rotationDeg,
    viewport: isSideways(rotationDeg)
      ? { ...viewport, width: viewport.height, height: viewport.width }
      : viewport,
    orientation: { ...orientation, rollDeg: wrapDegrees(orientation.rollDeg - rotationDeg) },
  };
}

/**
 * Returns the clockwise rotation that makes `photo` upright in `frame`. The system has already
 * turned the photo by its own idea of the phone's pose, which differs from the frame's near 45°
 * and under an orientation lock. The photo's shape and the roll tell which turn it chose.
 */
export function getPhotoRotationDeg(photo: Photo, frame: SnapshotFrame): number {
  const rollDeg = wrapDegrees(frame.rotationDeg + frame.orientation.rollDeg);
  const sidewaysTurnDeg = rollDeg < 0 ? -90 : 90;
  const portraitTurnDeg = Math.abs(frame.rotationDeg) === 180 ? 180 : 0;
  const systemTurnDeg = photo.width > photo.height ? sidewaysTurnDeg : portraitTurnDeg;
  return wrapDegrees(frame.rotationDeg - systemTurnDeg);
}
