import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';

import { getBoundsCenter, SWEDEN_BOUNDS } from '~/lib/geo/position';
import type { MapRegion } from '~/services/map';

const SWEDEN_REGION: MapRegion = {
  bounds: SWEDEN_BOUNDS,
  center: getBoundsCenter(SWEDEN_BOUNDS),
  zoom: 4,
};

interface MapSelection {
  /** Outlives the project's sheet, so that the tab bar's AR button can open it. */
  selectedProjectId: string | null;
  setSelectedProjectId: (projectId: string | null) => void;
  region: MapRegion;
  setRegion: (region: MapRegion) => void;
}

const MapSelectionContext = createContext<MapSelection | null>(null);

/** Shares the Map tab's selection and region with the tab bar. */
export function MapSelectionProvider({ children }: { children: ReactNode }): ReactElement {
  const [selectedProjectId, setSelectedProjectId] = useState<string | null>(null);
  const [region, setRegion] = useState(SWEDEN_REGION);
  const selection = useMemo(
    () => ({ selectedProjectId, setSelectedProjectId, region, setRegion }),
    [selectedProjectId, region],
  );
  return <MapSelectionContext value={selection}>{children}</MapSelectionContext>;
}

export function useMapSelection(): MapSelection {
  const selection = use(MapSelectionContext);
  if (!selection) throw new Error('useMapSelection requires a MapSelectionProvider');
  return selection;
}
