import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useSampledOrientation } from '~/components/overlay/use-sampled-orientation';
import { useHorizonProfile } from '~/components/terrain/use-horizon-profile';
import type { AlignmentStore } from '~/lib/alignment/alignment-store';
import { hasEnoughRelief } from '~/lib/alignment/horizon-match';
import type { Position } from '~/lib/geo/position';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';

export type HorizonMatch =
  | { status: 'ready'; horizonProfile: HorizonProfile }
  | { status: 'computing' | 'noTerrain' | 'tooFlat' };

/** With a null `position` nothing is computed. */
export function useHorizonMatch(
  position: Position | null,
  alignmentStore: AlignmentStore,
  orientation: SharedValue<CameraOrientation>,
  viewport: Viewport,
): HorizonMatch {
  const { horizonProfile, isLoading } = useHorizonProfile(position);
  const sampledOrientation = useSampledOrientation(orientation, position !== null);
  // A drag must not lose its skyline when it brings a flat stretch into view.
  const hasDraft = useStore(alignmentStore, (state) => state.draftCorrection !== null);

  if (!horizonProfile) return { status: isLoading ? 'computing' : 'noTerrain' };
  if (!hasDraft && !hasEnoughRelief(horizonProfile, sampledOrientation, viewport))
    return { status: 'tooFlat' };
  return { status: 'ready', horizonProfile };
}
