import type { ReactElement } from 'react';

import { DraftProvider } from '~/components/editor/draft-provider';
import { UserLocationProvider } from '~/components/location/user-location-provider';
import { RootStack } from '~/components/navigation/root-stack';
import { OfflineMapsProvider } from '~/components/offline-maps/offline-maps-provider';
import { PublicDataProvider } from '~/components/public-data/public-data-provider';
import { AppProviders } from '~/components/startup/app-providers';
import { TerrainProvider } from '~/components/terrain/terrain-provider';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <AppProviders>
      <UserLocationProvider>
        <TerrainProvider>
          <DraftProvider>
            <PublicDataProvider>
              <OfflineMapsProvider>
                <RootStack />
              </OfflineMapsProvider>
            </PublicDataProvider>
          </DraftProvider>
        </TerrainProvider>
      </UserLocationProvider>
    </AppProviders>
  );
}
