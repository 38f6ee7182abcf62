import type { CameraMatrix } from '~/lib/projection/camera';
import { combineDirections, getDotProduct } from '~/lib/projection/direction';
import type { Viewport } from '~/lib/projection/viewport';

/**
 * A tile is a still picture from a fixed camera with the viewport's focal length. Turning a camera
 * maps one image plane onto another by a homography, so a tile never needs redrawing.
 */
export interface TileFrame {
  camera: CameraMatrix;
  /** The largest angle between the tile's axis and its content. */
  radiusRad: number;
}

/** The homography from a tile's plane to the screen, about the point on the tile's axis. */
export interface TilePose {
  x: number;
  y: number;
  /** The direction away from the screen's centre, on the screen and in the tile. */
  screenAngleRad: number;
  tileAngleRad: number;
  /** The angle between the two cameras' axes. */
  tiltRad: number;
}

export type ViewTransform = (
  | { translateX: number }
  | { translateY: number }
  | { rotate: string }
  | { rotateX: string }
  | { rotateY: string }
  | { scaleX: number }
  | { scaleY: number }
  | { perspective: number }
)[];

/** Returns null when no part of the tile is on the screen. */
export function getTilePose(
  tile: TileFrame,
  camera: CameraMatrix,
  viewport: Viewport,
): TilePose | null {
  'worklet';
  const { width, height, focalLengthPx } = viewport;
  const depth = getDotProduct(tile.camera.forward, camera.forward);
  if (depth < 0.1) return null;
  const right = getDotProduct(tile.camera.forward, camera.right);
  const down = getDotProduct(tile.camera.forward, camera.down);

  // The cone around the content must reach past each pair of the frustum's side planes.
  const reach = Math.sin(tile.radiusRad);
  const sideGap =
    (Math.abs(right) * focalLengthPx - (depth * width) / 2) / Math.hypot(focalLengthPx, width / 2);
  const topGap =
    (Math.abs(down) * focalLengthPx - (depth * height) / 2) / Math.hypot(focalLengthPx, height / 2);
  if (sideGap > reach || topGap > reach) return null;

  const screenAngleRad = Math.atan2(down, right);
  // The hinge lies in both planes. Deriving the tile's angle from it stays exact at zero tilt.
  const hinge = combineDirections(
    camera.right,
    -Math.sin(screenAngleRad),
    camera.down,
    Math.cos(screenAngleRad),
  );
  return {
    x: width / 2 + (right / depth) * focalLengthPx,
    y: height / 2 + (down / depth) * focalLengthPx,
    screenAngleRad,
    tileAngleRad: Math.atan2(
      -getDotProduct(hinge, tile.camera.right),
      getDotProduct(hinge, tile.camera.down),
    ),
    tiltRad: Math.acos(Math.min(1, depth)),
  };
}

/** Fixed notation, since React Native's angle parsers differ on exponents. */
export function formatAngle(angleRad: number): string {
  'worklet';
  return `${angleRad.toFixed(6)}rad`;
}

/** Android's conversion makes a perspective distance 0.6% longer than on iOS. This splits the error. */
export function createPerspective(distancePx: number): { perspective: number } {
  'worklet';
  return { perspective: distancePx / 1.003 };
}

/*
 * The homography takes three nested views: position, tilt and spin, from the outside in. Android
 * decomposes each view's matrix and drops its skew and its z translation, which one combined
 * matrix would have. Each of these three survives the decomposition whole.
 */

export function getPositionTransform(pose: TilePose): ViewTransform {
  'worklet';
  return [
    { translateX: pose.x },
    { translateY: pose.y },
    { rotate: formatAngle(pose.screenAngleRad) },
  ];
}

export function getTiltTransform(pose: TilePose, focalLengthPx: number): ViewTransform {
  'worklet';
  const secant = 1 / Math.cos(pose.tiltRad);
  return [
    createPerspective(focalLengthPx * secant * secant),
    { rotateY: formatAngle(-pose.tiltRad) },
    { scaleX: secant * secant * secant },
    { scaleY: secant },
  ];
}

export function getSpinTransform(pose: TilePose): ViewTransform {
  'worklet';
  return [{ rotate: formatAngle(-pose.tileAngleRad) }];
}
