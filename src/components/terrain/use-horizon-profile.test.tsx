import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { getDestination } from '~/lib/geo/great-circle';
import { loadSettingsStore } from '~/lib/settings/settings-store';
import { SettingsContext } from '~/lib/settings/use-setting';
import { ServicesContext } from '~/services/services';

import { DEFAULT_POSITION } from '../../../dev/fixture/default-position';
import { createSyntheticModel } from '../../../dev/fixture/synthetic-terrain';
import { createFakePhone } from '../../../test/fakes/fake-phone';
import { TerrainProvider } from './terrain-provider';
import { useHorizonProfile } from './use-horizon-profile';

const WAIT_OPTIONS = { timeout: 30_000 };

function createFix(movedDistanceM) {
  return { ...getDestination(DEFAULT_POSITION, 90, movedDistanceM), accuracyM: 10 };
}

async function renderLoadedProfile() {
  const terrainModel = createSyntheticModel({
    center: DEFAULT_POSITION,
    radiusM: 1000,
    getElevationM: () => 100,
  });
  const { services } = createFakePhone({ terrainModel });
  const settingsStore = await loadSettingsStore(services.keyValueStore);
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SettingsContext value={settingsStore}>
          <TerrainProvider>{children}</TerrainProvider>
        </SettingsContext>
      </QueryClientProvider>
    </ServicesContext>
  );
  const hook = renderHook(useHorizonProfile, { wrapper, initialProps: createFix(0) });
  await waitFor(() => expect(hook.result.current.horizonProfile).not.toBeNull(), WAIT_OPTIONS);
  return { ...hook, queryClient, firstProfile: hook.result.current.horizonProfile };
}

test('a move of less than the GPS accuracy starts no computation', async () => {
  const { result, rerender, queryClient, firstProfile } = await renderLoadedProfile();
  rerender(createFix(9));
  expect(queryClient.isFetching()).toBe(0);
  expect(result.current.horizonProfile === firstProfile).toBe(true);
});

test('a longer move keeps the profile until the next one is computed', async () => {
  const { result, rerender, firstProfile } = await renderLoadedProfile();
  rerender(createFix(20));
  expect(result.current.horizonProfile === firstProfile).toBe(true);
  await waitFor(
    () => expect(result.current.horizonProfile === firstProfile).toBe(false),
    WAIT_OPTIONS,
  );
});

test('a move to another place never shows the previous profile', async () => {
  const { result, rerender } = await renderLoadedProfile();
  rerender(createFix(500));
  expect(result.current).toEqual({ horizonProfile: null, isLoading: true });
});
