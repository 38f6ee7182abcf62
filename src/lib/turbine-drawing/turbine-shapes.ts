import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import type { TurbineDimensions } from '~/lib/projects/project';

/** A point of the front elevation, in metres from the foot of the tower. */
export interface ShapePoint {
  rightM: number;
  heightM: number;
}

/** Clockwise polygons. `shade` lies inside `body`, on the side away from the light. */
export interface Shape {
  body: ShapePoint[][];
  shade: ShapePoint[][];
}

// Proportions of the IEA 3.4 MW reference turbine, scaled by the rotor diameter.
const REFERENCE_ROTOR_DIAMETER_M = 130;
const REFERENCE_HUB_HEIGHT_M = 110;
const REFERENCE_ROTOR_SPEED_RPM = 11.6;
const TOWER_BASE_WIDTH_M = 6;
const TOWER_TOP_WIDTH_M = 3;
const HUB_DIAMETER_M = 4;

/** Pairs of the position along the span, from 0 to 1, and the chord in metres. */
type BladeProfile = readonly (readonly [number, number])[];
const BLADE_PROFILE: BladeProfile = [
  [0, 2.6],
  [0.07, 2.6],
  [0.18, 3.9],
  [0.26, 4.3],
  [0.5, 3.1],
  [0.9, 1.65],
  [0.97, 1.05],
  [1, 0.2],
];
const COARSE_BLADE_PROFILE: BladeProfile = [
  [0, 2.6],
  [0.26, 4.3],
  [1, 0.6],
];

const HUB_VERTEX_COUNT = 16;
const BLADE_ANGLES_DEG = [0, 120, 240];

export function getTowerBaseWidthM({ hubHeightM, rotorDiameterM }: TurbineDimensions): number {
  const scale =
    (rotorDiameterM + hubHeightM) / (REFERENCE_ROTOR_DIAMETER_M + REFERENCE_HUB_HEIGHT_M);
  return TOWER_BASE_WIDTH_M * scale;
}

export function createTowerShape(dimensions: TurbineDimensions): Shape {
  const baseRadiusM = getTowerBaseWidthM(dimensions) / 2;
  const topRadiusM = (baseRadiusM * TOWER_TOP_WIDTH_M) / TOWER_BASE_WIDTH_M;
  const createStrip = (leftEdge: number): ShapePoint[] => [
    { rightM: leftEdge * baseRadiusM, heightM: 0 },
    { rightM: leftEdge * topRadiusM, heightM: dimensions.hubHeightM },
    { rightM: topRadiusM, heightM: dimensions.hubHeightM },
    { rightM: baseRadiusM, heightM: 0 },
  ];
  return { body: [createStrip(-1)], shade: [createStrip(0.25)] };
}

/** Returns the strip of a blade from its trailing edge to `chordShare` of the chord. */
function createBlade(
  { hubHeightM, rotorDiameterM }: TurbineDimensions,
  angleDeg: number,
  profile: BladeProfile,
  chordShare: number,
): ShapePoint[] {
  const scale = rotorDiameterM / REFERENCE_ROTOR_DIAMETER_M;
  const sinAngle = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosAngle = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const createEdge = (share: number): ShapePoint[] =>
    profile.map(([span, chordM]) => {
      // The leading edge is straight and on the clockwise side; the chord widens behind it.
      const leadingEdgeM = 1.3 - 1.2 * span;
      const acrossM = (leadingEdgeM - chordM * (1 - share)) * scale;
      const alongM = (span * rotorDiameterM) / 2;
      return {
        rightM: alongM * sinAngle + acrossM * cosAngle,
        heightM: hubHeightM + alongM * cosAngle - acrossM * sinAngle,
      };
    });
  return createEdge(0).concat(createEdge(chordShare).reverse());
}

/** Returns the three blades, with the first `angleDeg` clockwise from straight up. */
export function createBladesShape(dimensions: TurbineDimensions, angleDeg: number): Shape {
  const createBlades = (chordShare: number): ShapePoint[][] =>
    BLADE_ANGLES_DEG.map((offsetDeg) =>
      createBlade(dimensions, angleDeg + offsetDeg, BLADE_PROFILE, chordShare),
    );
  return { body: createBlades(1), shade: createBlades(0.35) };
}

export function createHubShape({ hubHeightM, rotorDiameterM }: TurbineDimensions): Shape {
  const radiusM = ((HUB_DIAMETER_M / 2) * rotorDiameterM) / REFERENCE_ROTOR_DIAMETER_M;
  const circle = Array.from({ length: HUB_VERTEX_COUNT }, (_unused, index) => {
    const angleRad = (2 * Math.PI * index) / HUB_VERTEX_COUNT;
    return {
      rightM: radiusM * Math.sin(angleRad),
      heightM: hubHeightM + radiusM * Math.cos(angleRad),
    };
  });
  return { body: [circle], shade: [circle.slice(2, HUB_VERTEX_COUNT / 2 + 2)] };
}

/** Returns the tower, the blades and the hub, in painting order. */
export function createTurbineShapes(dimensions: TurbineDimensions, rotorAngleDeg: number): Shape[] {
  return [
    createTowerShape(dimensions),
    createBladesShape(dimensions, rotorAngleDeg),
    createHubShape(dimensions),
  ];
}

/** Returns a silhouette with few vertices, for a turbine whose tower is about a pixel wide. */
export function createSilhouetteShape(dimensions: TurbineDimensions, rotorAngleDeg: number): Shape {
  const blades = BLADE_ANGLES_DEG.map((offsetDeg) =>
    createBlade(dimensions, rotorAngleDeg + offsetDeg, COARSE_BLADE_PROFILE, 1),
  );
  return { body: createTowerShape(dimensions).body.concat(blades), shade: [] };
}

/** Returns the time of one revolution at the reference turbine's tip speed. */
export function getRotorPeriodMs(rotorDiameterM: number): number {
  // Small rotors really spin faster than a display can show without strobing.
  const scale = Math.max(rotorDiameterM / REFERENCE_ROTOR_DIAMETER_M, 0.3);
  return (60_000 / REFERENCE_ROTOR_SPEED_RPM) * scale;
}

/** Returns a rotor angle in [0, 120) that is the same for `turbineId` in every view. */
export function getRotorPhaseDeg(turbineId: string): number {
  let phaseDeg = 0;
  for (let index = 0; index < turbineId.length; index++) {
    phaseDeg = ((phaseDeg + turbineId.charCodeAt(index)) * 47) % 113;
  }
  return phaseDeg;
}
