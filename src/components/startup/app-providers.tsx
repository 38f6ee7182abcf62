import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { loadSettingsStore, type SettingsStore } from '~/lib/settings/settings-store';
import { SettingsContext } from '~/lib/settings/use-setting';
import { useServices } from '~/services/services';
import { FONT_FILES } from '~/theme/fonts';

import { DatabaseProvider } from './database-provider';
import { PresentationProvider } from './presentation-provider';

/** Queries read local data, so they run offline, and change only when a write invalidates them. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides what every screen needs. It renders nothing until fonts, settings and data are ready. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const { keyValueStore } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [queryClient] = useState(createQueryClient);
  const [settingsStore, setSettingsStore] = useState<SettingsStore | null>(null);

  useEffect(() => {
    void loadSettingsStore(keyValueStore).then(setSettingsStore);
  }, [keyValueStore]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!settingsStore || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <SettingsContext value={settingsStore}>
            <PresentationProvider>
              <DatabaseProvider>{children}</DatabaseProvider>
            </PresentationProvider>
          </SettingsContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
