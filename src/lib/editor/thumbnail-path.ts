import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { getBounds, getBoundsCenter, type Position } from '~/lib/geo/position';

const CONTENT_FRACTION = 0.62;
const MAX_DOT_RADIUS_PX = 3.5;
/** Divided by the root of the dot count, it keeps the dots of a full grid apart. */
const DOT_SPACING_PX = 14;

/** Returns one SVG path with a dot for each position, centred and fitted in a square of `sizePx`. */
export function createThumbnailPath(positions: readonly Position[], sizePx: number): string {
  if (positions.length === 0) return '';
  const bounds = getBounds(positions);
  const center = getBoundsCenter(bounds);
  const lonScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const spanDeg = Math.max((bounds.east - bounds.west) * lonScale, bounds.north - bounds.south);
  const pixelsPerDegree = spanDeg === 0 ? 0 : (sizePx * CONTENT_FRACTION) / spanDeg;
  const fittedRadiusPx = Math.round((10 * DOT_SPACING_PX) / Math.sqrt(positions.length)) / 10;
  const radiusPx = Math.min(MAX_DOT_RADIUS_PX, fittedRadiusPx);
  const arc = `a${radiusPx} ${radiusPx} 0 1 0`;
  const circle = `${arc} ${2 * radiusPx} 0${arc} ${-2 * radiusPx} 0`;
  return positions
    .map(({ lat, lon }) => {
      const leftPx = sizePx / 2 + (lon - center.lon) * lonScale * pixelsPerDegree - radiusPx;
      const middlePx = sizePx / 2 - (lat - center.lat) * pixelsPerDegree;
      return `M${leftPx.toFixed(1)} ${middlePx.toFixed(1)}${circle}`;
    })
    .join('');
}
