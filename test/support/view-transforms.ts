import type { ViewTransform } from '~/lib/overlay/tile-pose';
import type { ScreenPoint } from '~/lib/projection/camera';

type Vector = [x: number, y: number, z: number, w: number];

/** Android multiplies by √5 / 160 and Skia by 72, so its perspective distance is this much longer. */
export const ANDROID_PERSPECTIVE_RATIO = (Math.sqrt(5) * 72) / 160;

/** Applies one function as CSS Transforms defines it, which is also React Native's convention. */
function applyFunction(
  [x, y, z, w]: Vector,
  step: ViewTransform[number],
  perspectiveRatio: number,
): Vector {
  if ('translateX' in step) return [x + step.translateX * w, y, z, w];
  if ('translateY' in step) return [x, y + step.translateY * w, z, w];
  if ('scaleX' in step) return [x * step.scaleX, y, z, w];
  if ('scaleY' in step) return [x, y * step.scaleY, z, w];
  if ('perspective' in step) return [x, y, z, w - z / (step.perspective * perspectiveRatio)];
  const angleRad = parseFloat(String(Object.values(step)[0]));
  const [sin, cos] = [Math.sin(angleRad), Math.cos(angleRad)];
  if ('rotateX' in step) return [x, y * cos - z * sin, y * sin + z * cos, w];
  if ('rotateY' in step) return [x * cos + z * sin, y, z * cos - x * sin, w];
  return [x * cos - y * sin, x * sin + y * cos, z, w];
}

export function applyTransform(
  vector: Vector,
  transform: ViewTransform,
  perspectiveRatio = 1,
): Vector {
  return transform.reduceRight(
    (result, step) => applyFunction(result, step, perspectiveRatio),
    vector,
  );
}

/** Maps `point` through nested views, outermost first. Each flattens its content into its parent. */
export function applyNestedTransforms(
  point: ScreenPoint,
  transforms: ViewTransform[],
  perspectiveRatio = 1,
): ScreenPoint {
  return transforms.reduceRight((inner, transform) => {
    const [x, y, , w] = applyTransform([inner.x, inner.y, 0, 1], transform, perspectiveRatio);
    return { x: x / w, y: y / w };
  }, point);
}
