import { useCallback, useState } from 'react';

export interface TurbineListState {
  isOpen: boolean;
  /** The sheet opens on this turbine's details, and on the list when it is undefined. */
  initialTurbineId: string | undefined;
  openList: () => void;
  openDetails: (turbineId: string) => void;
  closeList: () => void;
}

/** Holds the state of a `TurbineListSheet`. */
export function useTurbineList(): TurbineListState {
  const [page, setPage] = useState<{ turbineId?: string } | null>(null);
  const openDetails = useCallback((turbineId: string) => setPage({ turbineId }), []);
  return {
    isOpen: page !== null,
    initialTurbineId: page?.turbineId,
    openList: () => setPage({}),
    openDetails,
    closeList: () => setPage(null),
  };
}
