import { skipToken, useQuery } from '@tanstack/react-query';

import type { Position } from '~/lib/geo/position';
import { useSetting } from '~/lib/settings/use-setting';
import { computeHorizonProfile, type HorizonProfile } from '~/lib/terrain/horizon-profile';
import { canServeAsPlaceholder, type MeasuredPosition } from '~/lib/terrain/stable-position';
import type { TerrainObserver } from '~/lib/terrain/terrain-ray';

import { useStablePosition } from './use-stable-position';
import { TERRAIN_QUERY_OPTIONS, useTerrainArea } from './use-terrain-area';

export interface HorizonProfileState {
  /** Null while loading, without a position, and where the observer has no terrain. */
  horizonProfile: HorizonProfile | null;
  isLoading: boolean;
}

interface ObservedProfile {
  observer: Position;
  horizonProfile: HorizonProfile;
}

/** Pass a fix with its `accuracyM`: a move of less than that recomputes nothing. */
export function useHorizonProfile(measuredPosition: MeasuredPosition | null): HorizonProfileState {
  const eyeHeightM = useSetting((settings) => settings.eyeHeightM);
  const position = useStablePosition(measuredPosition);
  const { area, isLoading: isLoadingArea } = useTerrainArea(position);
  const groundElevationM = position && area?.getElevationM(position);
  const observer: TerrainObserver | null =
    position && typeof groundElevationM === 'number'
      ? { lat: position.lat, lon: position.lon, eyeElevationM: groundElevationM + eyeHeightM }
      : null;

  const { data, isLoading } = useQuery<ObservedProfile>({
    ...TERRAIN_QUERY_OPTIONS,
    queryKey: ['horizonProfile', observer, area?.range],
    queryFn:
      area && observer
        ? async ({ signal }) => ({
            observer,
            horizonProfile: await computeHorizonProfile(area, observer, signal),
          })
        : skipToken,
    placeholderData: (previous) =>
      previous && observer && canServeAsPlaceholder(previous.observer, observer)
        ? previous
        : undefined,
  });
  return { horizonProfile: data?.horizonProfile ?? null, isLoading: isLoadingArea || isLoading };
}
