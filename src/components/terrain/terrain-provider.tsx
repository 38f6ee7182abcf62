import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

import { createTerrainModel, type TerrainModel } from '~/lib/terrain/terrain-model';
import { useServices } from '~/services/services';
import type { BundledData, ByteReader } from '~/services/storage';

const TerrainModelContext = createContext<TerrainModel | null>(null);

/** Opens the file at the first read, so that a launch that needs no terrain does not wait for it. */
function createLazyReader(bundledData: BundledData): ByteReader {
  let opening: Promise<ByteReader> | null = null;
  return {
    async readBytes(offset, byteCount) {
      opening ??= bundledData.openTerrainModel().catch((error: unknown) => {
        opening = null;
        throw error;
      });
      return (await opening).readBytes(offset, byteCount);
    },
  };
}

/** Shares one terrain model, and so one tile cache, between all screens. */
export function TerrainProvider({ children }: { children: ReactNode }): ReactElement {
  const { bundledData } = useServices();
  const model = useMemo(() => createTerrainModel(createLazyReader(bundledData)), [bundledData]);
  return <TerrainModelContext value={model}>{children}</TerrainModelContext>;
}

export function useTerrainModel(): TerrainModel {
  const model = use(TerrainModelContext);
  if (!model) throw new Error('useTerrainModel requires a TerrainProvider');
  return model;
}
