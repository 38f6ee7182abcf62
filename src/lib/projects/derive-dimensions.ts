import {
  DEFAULT_DIMENSIONS,
  type DimensionsSource,
  getTipHeightM,
  type TurbineDimensions,
} from './project';

/** Medians of the registry's turbines that state all three values. */
const HUB_TO_TOTAL_RATIO = 0.645;
const ROTOR_TO_TOTAL_RATIO = 0.71;

const MAX_ROTOR_TO_TOTAL_RATIO = 0.9;
const MIN_HUB_TO_TOTAL_RATIO = 0.55;
const MAX_HUB_TO_TOTAL_RATIO = 0.9;
const TOTAL_TOLERANCE_M = 1;

/** The registry writes small numbers, such as 0 and 1, for an unknown value. */
const MIN_TOTAL_HEIGHT_M = 10;
const MAX_PLACEHOLDER_SIZE_M = 1;

export interface StatedDimensions {
  totalHeightM?: number | null;
  hubHeightM?: number | null;
  rotorDiameterM?: number | null;
  /** A built turbine's hub and rotor outrank its total height, which may be the permit's limit. */
  isBuilt?: boolean;
}

export interface DerivedDimensions extends TurbineDimensions {
  /** `registered` means that the stated hub height and rotor diameter were both kept. */
  dimensionsSource: Exclude<DimensionsSource, 'entered'>;
}

/** Whether `totalHeightM` is absent, or agrees with the tip height of `dimensions`. */
export function isTotalConsistent(
  dimensions: TurbineDimensions,
  totalHeightM: number | null,
): boolean {
  return (
    totalHeightM === null || Math.abs(getTipHeightM(dimensions) - totalHeightM) <= TOTAL_TOLERANCE_M
  );
}

/** Completes partial or contradictory heights, preserving the total height that a permit fixes. */
export function deriveDimensions(stated: StatedDimensions): DerivedDimensions {
  const hubHeightM = discardPlaceholderSize(stated.hubHeightM);
  const rotorDiameterM = discardPlaceholderSize(stated.rotorDiameterM);
  const statedTotalM =
    stated.totalHeightM && stated.totalHeightM >= MIN_TOTAL_HEIGHT_M ? stated.totalHeightM : null;

  if (hubHeightM !== null && rotorDiameterM !== null && rotorDiameterM < 2 * hubHeightM) {
    if (isTotalConsistent({ hubHeightM, rotorDiameterM }, statedTotalM) || stated.isBuilt) {
      return { hubHeightM, rotorDiameterM, dimensionsSource: 'registered' };
    }
  }

  const totalHeightM = statedTotalM ?? estimateTotalHeightM(hubHeightM, rotorDiameterM);
  if (totalHeightM === null) return { ...DEFAULT_DIMENSIONS, dimensionsSource: 'default' };

  const derivedHubHeightM = deriveHubHeightM(totalHeightM, hubHeightM, rotorDiameterM);
  return {
    hubHeightM: roundToCentimeters(derivedHubHeightM),
    rotorDiameterM: roundToCentimeters(2 * (totalHeightM - derivedHubHeightM)),
    dimensionsSource: 'derived',
  };
}

function discardPlaceholderSize(sizeM: number | null | undefined): number | null {
  return sizeM && sizeM > MAX_PLACEHOLDER_SIZE_M ? sizeM : null;
}

function estimateTotalHeightM(
  hubHeightM: number | null,
  rotorDiameterM: number | null,
): number | null {
  if (hubHeightM !== null) return roundToDecimeters(hubHeightM / HUB_TO_TOTAL_RATIO);
  if (rotorDiameterM !== null) return roundToDecimeters(rotorDiameterM / ROTOR_TO_TOTAL_RATIO);
  return null;
}

function deriveHubHeightM(
  totalHeightM: number,
  hubHeightM: number | null,
  rotorDiameterM: number | null,
): number {
  if (rotorDiameterM !== null && rotorDiameterM <= MAX_ROTOR_TO_TOTAL_RATIO * totalHeightM) {
    return totalHeightM - rotorDiameterM / 2;
  }
  const hubRatio = (hubHeightM ?? 0) / totalHeightM;
  if (hubHeightM && hubRatio >= MIN_HUB_TO_TOTAL_RATIO && hubRatio <= MAX_HUB_TO_TOTAL_RATIO) {
    return hubHeightM;
  }
  return roundToDecimeters(HUB_TO_TOTAL_RATIO * totalHeightM);
}

function roundToDecimeters(lengthM: number): number {
  return Math.round(lengthM * 10) / 10;
}

function roundToCentimeters(lengthM: number): number {
  return Math.round(lengthM * 100) / 100;
}
