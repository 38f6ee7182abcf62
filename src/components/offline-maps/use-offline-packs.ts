import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Formatter } from '~/lib/i18n/formatter';
import type { OfflinePack } from '~/services/map';
import { useServices } from '~/services/services';

export const OFFLINE_PACKS_QUERY_KEY = ['offlinePacks'];

export function useOfflinePacks(): UseQueryResult<OfflinePack[]> {
  const { map } = useServices();
  return useQuery({
    queryKey: OFFLINE_PACKS_QUERY_KEY,
    queryFn: () => map?.listOfflinePacks() ?? [],
  });
}

export function formatPackSize({ sizeBytes }: OfflinePack, formatter: Formatter): string {
  return `${formatter.formatNumber(sizeBytes / 1e6, 1)} MB`;
}
