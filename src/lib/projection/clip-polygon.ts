import type { CameraMatrix } from './camera';
import { combineDirections, type Direction, getDotProduct } from './direction';
import type { Viewport } from './viewport';

/** Returns the part of `polygon` where the linear function `getInset` is positive (Sutherland–Hodgman). */
export function clipPolygon<Vertex>(
  polygon: Vertex[],
  getInset: (vertex: Vertex) => number,
  interpolate: (from: Vertex, to: Vertex, share: number) => Vertex,
): Vertex[] {
  const clipped: Vertex[] = [];
  let previous = polygon[polygon.length - 1];
  if (previous === undefined) return clipped;
  let previousInset = getInset(previous);
  for (const vertex of polygon) {
    const inset = getInset(vertex);
    if (inset > 0 !== previousInset > 0) {
      clipped.push(interpolate(previous, vertex, previousInset / (previousInset - inset)));
    }
    if (inset > 0) clipped.push(vertex);
    previous = vertex;
    previousInset = inset;
  }
  return clipped;
}

/** Returns the inward normals of the four planes through the eye and the viewport's edges. */
export function getFrustumNormals(
  camera: CameraMatrix,
  viewport: Viewport,
  marginPx = 0,
): Direction[] {
  const halfWidth = viewport.width / 2 + marginPx;
  const halfHeight = viewport.height / 2 + marginPx;
  return [
    combineDirections(camera.forward, halfWidth, camera.right, viewport.focalLengthPx),
    combineDirections(camera.forward, halfWidth, camera.right, -viewport.focalLengthPx),
    combineDirections(camera.forward, halfHeight, camera.down, viewport.focalLengthPx),
    combineDirections(camera.forward, halfHeight, camera.down, -viewport.focalLengthPx),
  ];
}

function interpolateDirections(from: Direction, to: Direction, share: number): Direction {
  return combineDirections(from, 1 - share, to, share);
}

/** Returns the part of a polygon or a segment that the camera sees, all of which is in front of it. */
export function clipToFrustum(polygon: Direction[], frustumNormals: Direction[]): Direction[] {
  return frustumNormals.reduce(
    (clipped, normal) =>
      clipPolygon(clipped, (vertex) => getDotProduct(vertex, normal), interpolateDirections),
    polygon,
  );
}
