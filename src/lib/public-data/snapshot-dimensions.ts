import {
  type DerivedDimensions,
  deriveDimensions,
  type StatedDimensions,
} from '~/lib/projects/derive-dimensions';

import type { SnapshotTurbine } from './snapshot-schema';

type SnapshotDimensions = Pick<
  SnapshotTurbine,
  'hubHeightM' | 'rotorDiameterM' | 'dimensionsSource'
>;

/** Returns the size fields of a snapshot turbine. A turbine with no heights gets no fields. */
export function encodeSnapshotDimensions(stated: StatedDimensions): SnapshotDimensions {
  const { dimensionsSource, ...dimensions } = deriveDimensions(stated);
  if (dimensionsSource === 'default') return {};
  return dimensionsSource === 'derived' ? { ...dimensions, dimensionsSource } : dimensions;
}

/** Returns the dimensions to store for a snapshot turbine, completing absent values. */
export function decodeSnapshotDimensions(turbine: SnapshotDimensions): DerivedDimensions {
  const { hubHeightM, rotorDiameterM } = turbine;
  if (!hubHeightM || !rotorDiameterM) return deriveDimensions({ hubHeightM, rotorDiameterM });
  const dimensionsSource = turbine.dimensionsSource === 'derived' ? 'derived' : 'registered';
  return { hubHeightM, rotorDiameterM, dimensionsSource };
}
