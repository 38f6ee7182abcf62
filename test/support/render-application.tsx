import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { openDatabase } from '~/lib/database/open-database';
import type { Database } from '~/lib/database/schema';
import { type Services, ServicesContext } from '~/services/services';

import type { DeviceState } from '../../dev/simulation/device-state';
import { seedStorage, type StorageSeed } from '../../dev/simulation/seed-storage';
import { openSqlJsConnection } from '../../dev/storage/sql-js-connection';
import { createFakePhone, type FakePhone, type FakePhoneOptions } from '../fakes/fake-phone';

const TIME_STEP_MS = 100;
const STARTUP_DURATION_MS = 1000;

export interface RenderOptions extends FakePhoneOptions, StorageSeed {
  initialUrl?: string;
  /** Replaces whole services. */
  services?: Partial<Services>;
}

export interface RenderedApplication extends FakePhone {
  /** Changes the simulated phone, then lets 100 ms pass. */
  setDeviceState(changes: Partial<DeviceState>): Promise<void>;
  /** Opens a copy of everything that has been committed so far. */
  readDatabase(): Promise<Database>;
  /** Kills the app and starts it again on the same database and key-value store. */
  restart(initialUrl?: string): Promise<void>;
}

/** Advances the fake timers that `renderRouter` installs, rendering between the steps. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
}

/** Renders the real routes on a fake phone. The disclaimer is accepted unless `settings` differs. */
export async function renderApplication(options: RenderOptions = {}): Promise<RenderedApplication> {
  const phone = createFakePhone(options);
  const services = { ...phone.services, ...options.services };

  function ServicesProvider({ children }: { children: ReactNode }): ReactElement {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  async function startApplication(initialUrl = '/'): Promise<void> {
    renderRouter('./src/app', { initialUrl, wrapper: ServicesProvider });
    await advanceTime(STARTUP_DURATION_MS);
  }

  // Compiling SQLite takes real time, which advancing fake timers would not wait for.
  await (await openSqlJsConnection()).close();
  await seedStorage(services.keyValueStore, phone.databaseFile, {
    settings: { disclaimerAccepted: true, ...options.settings },
    ownProjects: options.ownProjects,
    viewpoints: options.viewpoints,
  });
  await startApplication(options.initialUrl);

  return {
    ...phone,
    services,
    async setDeviceState(changes) {
      act(() => phone.device.setState(changes));
      await advanceTime(TIME_STEP_MS);
    },
    readDatabase: async () =>
      openDatabase(await openSqlJsConnection(await phone.databaseFile.readBytes())),
    async restart(initialUrl) {
      screen.unmount();
      await startApplication(initialUrl);
    },
  };
}
