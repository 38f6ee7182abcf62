import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useNearbyTurbines } from '~/components/overlay/use-scene';
import { useTerrainArea } from '~/components/terrain/use-terrain-area';
import type { AlignmentStore } from '~/lib/alignment/alignment-store';
import {
  createPointLandmark,
  getMinLandmarkDistanceM,
  type Landmark,
  listTurbineLandmarks,
  type TurbineLandmark,
} from '~/lib/alignment/landmarks';
import type { SensorStore } from '~/lib/ar/sensor-store';
import type { Position } from '~/lib/geo/position';
import type { Eye } from '~/lib/projection/placement';

export interface LandmarkChoice {
  /** The picked point, else the suggested turbine, else null. */
  landmark: Landmark | TurbineLandmark | null;
  isLoading: boolean;
  minDistanceM: number;
  isTooNear: boolean;
  /** Absent when there is no other turbine to suggest. */
  suggestNextTurbine?: () => void;
  pickPosition: (position: Position) => void;
}

export function useLandmarkChoice(
  eye: Eye,
  alignmentStore: AlignmentStore,
  sensorStore: SensorStore,
): LandmarkChoice {
  const { area } = useTerrainArea(eye);
  const nearbyTurbines = useNearbyTurbines(eye, area);
  const minDistanceM = useStore(sensorStore, ({ accuracyM }) => getMinLandmarkDistanceM(accuracyM));
  const pickedPosition = useStore(alignmentStore, (state) => state.pickedPosition);
  const suggestions = useMemo(
    () => listTurbineLandmarks(nearbyTurbines ?? [], minDistanceM),
    [nearbyTurbines, minDistanceM],
  );

  // The suggestion is held by id, so that it stays when a change of accuracy changes the list.
  const [turbineId, setTurbineId] = useState<string>();
  const suggestion =
    suggestions.find((landmark) => landmark.turbineId === turbineId) ?? suggestions[0];
  if (suggestion && suggestion.turbineId !== turbineId) setTurbineId(suggestion.turbineId);

  function suggestNextTurbine(): void {
    if (pickedPosition) return alignmentStore.setState({ pickedPosition: null });
    const index = suggestions.findIndex((landmark) => landmark === suggestion);
    setTurbineId(suggestions[(index + 1) % suggestions.length]?.turbineId);
  }

  const landmark = pickedPosition ? createPointLandmark(eye, pickedPosition) : (suggestion ?? null);
  const hasOtherTurbine = suggestions.some((other) => other !== landmark);
  return {
    landmark,
    isLoading: nearbyTurbines === null,
    minDistanceM,
    isTooNear: landmark !== null && landmark.distanceM < minDistanceM,
    suggestNextTurbine: hasOtherTurbine ? suggestNextTurbine : undefined,
    pickPosition: (position) => alignmentStore.setState({ pickedPosition: position }),
  };
}
