import { deriveDimensions, isTotalConsistent } from '~/lib/projects/derive-dimensions';
import {
  DEFAULT_DIMENSIONS,
  type DimensionsSource,
  type TurbineDimensions,
} from '~/lib/projects/project';
import {
  dimensionsSchema,
  findIssueCode,
  hubHeightSchema,
  rotorDiameterSchema,
  totalHeightSchema,
  type ValidationCode,
} from '~/lib/projects/project-schema';

import { getAssumedFields, type ImportedTurbine } from './layout';

export interface StatedSize {
  hubHeightM: number | null;
  rotorDiameterM: number | null;
  totalHeightM: number | null;
  /** The cell that an exported CSV file has for `dimensionsSource`. */
  sourceText: string;
}

export interface ResolvedSize extends Pick<ImportedTurbine, 'assumedFields' | 'hasTotalMismatch'> {
  dimensions: TurbineDimensions & { dimensionsSource: DimensionsSource };
}

function parseDimensionsSource(text: string, size: TurbineDimensions): DimensionsSource {
  const source = text.toLowerCase();
  if (source === 'registered' || source === 'derived') return source;
  const isDefaultSize =
    size.hubHeightM === DEFAULT_DIMENSIONS.hubHeightM &&
    size.rotorDiameterM === DEFAULT_DIMENSIONS.rotorDiameterM;
  return source === 'default' && isDefaultSize ? source : 'entered';
}

function keepStatedSize(
  size: TurbineDimensions,
  stated: StatedSize,
): ResolvedSize | ValidationCode {
  const dimensionsSource = parseDimensionsSource(stated.sourceText, size);
  // A turbine that was copied from the registry and exported may be outside the editor's ranges.
  const isExported =
    dimensionsSource !== 'entered' && size.hubHeightM > 0 && size.rotorDiameterM > 0;
  const issue = isExported ? null : findIssueCode(dimensionsSchema, size);
  if (issue) return issue;
  return {
    dimensions: { ...size, dimensionsSource },
    assumedFields: getAssumedFields(dimensionsSource),
    hasTotalMismatch: !isTotalConsistent(size, stated.totalHeightM),
  };
}

function completePartialSize(stated: StatedSize): ResolvedSize | ValidationCode {
  const { hubHeightM, rotorDiameterM, totalHeightM } = stated;
  const dimensions = deriveDimensions(stated);
  const issue =
    (hubHeightM === null ? null : findIssueCode(hubHeightSchema, hubHeightM)) ??
    (rotorDiameterM === null ? null : findIssueCode(rotorDiameterSchema, rotorDiameterM)) ??
    (totalHeightM === null ? null : findIssueCode(totalHeightSchema, totalHeightM)) ??
    findIssueCode(dimensionsSchema, dimensions);
  if (issue) return issue;
  const assumedFields = (['hubHeightM', 'rotorDiameterM'] as const).filter(
    (field) => stated[field] !== dimensions[field],
  );
  return { dimensions, assumedFields, hasTotalMismatch: false };
}

/** Returns a turbine's dimensions, or the code of the rule that the stated values break. */
export function resolveSize(stated: StatedSize): ResolvedSize | ValidationCode {
  const { hubHeightM, rotorDiameterM } = stated;
  return hubHeightM !== null && rotorDiameterM !== null
    ? keepStatedSize({ hubHeightM, rotorDiameterM }, stated)
    : completePartialSize(stated);
}
