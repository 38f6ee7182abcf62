import { createElevationPaths, TURBINE_COLORS } from '~/lib/turbine-drawing/shape-paths';
import { createTurbineShapes } from '~/lib/turbine-drawing/turbine-shapes';
import { PALETTES } from '~/theme/palettes';

// Every drawing is SVG markup on a canvas of 100 × 100 units.

const DIMENSIONS = { hubHeightM: 110, rotorDiameterM: 130 };
const ROTOR_ANGLE_DEG = 18;
const { light, dark } = PALETTES;

function createTurbinePaths(baseX: number, baseY: number, unitsPerMeter: number): string[] {
  return createTurbineShapes(DIMENSIONS, ROTOR_ANGLE_DEG).map(
    (shape) => createElevationPaths(shape, { x: baseX, y: baseY }, unitsPerMeter).body,
  );
}

/** True proportions vanish at icon size, so each part is widened by a stroke. */
function drawPaths(paths: string[], color: string, strokeWidth: number): string {
  const elements = paths.map((path) => `<path d="${path}"/>`).join('');
  return `<g fill="${color}" stroke="${color}" stroke-width="${strokeWidth}" stroke-linejoin="round">${elements}</g>`;
}

/** Scales `markup` about the centre of the canvas. */
export function scaleDrawing(markup: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${markup}</g>`;
}

/** The sky and the hills. They extend past the canvas, so that they can be scaled down. */
export function drawLandscape(): string {
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="80">
      <stop stop-color="${light['primary-shadow']}"/>
      <stop offset="0.55" stop-color="${light.primary}"/>
      <stop offset="1" stop-color="${dark['primary-gradient-end']}"/>
    </linearGradient>
    <rect x="-50" y="-50" width="200" height="200" fill="url(#sky)"/>
    <path d="M-50 80Q-20 82 0 72T40 69T100 66T150 70V150H-50Z" fill="${light['primary-gradient-end']}"/>
    <path d="M-50 86Q-10 90 20 80T70 77T150 84V150H-50Z" fill="${light['primary-shadow']}"/>`;
}

/** A turbine inside the corners of a viewfinder. */
export function drawEmblem(): string {
  const corners = [0, 90, 180, 270].map(
    (angleDeg) => `<path d="M14 27V21A7 7 0 0 1 21 14H27" transform="rotate(${angleDeg} 50 50)"/>`,
  );
  return `
    <g fill="none" stroke="${dark.primary}" stroke-width="3.2" stroke-linecap="round">${corners.join('')}</g>
    ${drawPaths(createTurbinePaths(50, 84, 0.39), TURBINE_COLORS.body, 1.5)}`;
}

/** The icon as a disc, which the round mask of Android's splash screen leaves whole. */
export function drawSplash(): string {
  return `
    <clipPath id="disc"><circle cx="50" cy="50" r="50"/></clipPath>
    <g clip-path="url(#disc)">${scaleDrawing(drawLandscape() + drawEmblem(), 0.82)}</g>`;
}

/**
 * A turbine as a signed distance field, which Mapbox can tint: alpha is 0.75 on the outline and
 * falls by 1/8 for each unit outwards. Ever narrower and lighter strokes build the gradient.
 */
export function drawMapRotor(): string {
  const paths = createTurbinePaths(50, 88, 0.45);
  const wideningUnits = 2.25;
  const layers: string[] = [];
  for (let distanceUnits = 6; distanceUnits >= -2; distanceUnits -= 0.25) {
    const level = Math.round(255 * (0.75 - distanceUnits / 8));
    const gray = `rgb(${level},${level},${level})`;
    layers.push(drawPaths(paths, gray, 2 * (wideningUnits + distanceUnits)));
  }
  return `<mask id="field">${layers.join('')}</mask><rect width="100" height="100" mask="url(#field)"/>`;
}
