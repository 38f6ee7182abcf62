import { getSnapshotHeader, type Snapshot } from '~/lib/public-data/snapshot-schema';
import { createMemoryReader } from '~/lib/terrain/memory-reader';
import type { PickedFile } from '~/services/files';
import type { Services } from '~/services/services';

import { createFixtureSnapshot } from '../../dev/fixture/projects';
import { createFixtureTerrainModel } from '../../dev/fixture/terrain';
import { createActivityStore } from '../../dev/simulation/device-activity';
import { createDeviceStore, type DeviceState } from '../../dev/simulation/device-state';
import { type DatabaseFile, openFakeDatabase } from '../../dev/simulation/fake-database';
import { createFakeImages } from '../../dev/simulation/fake-images';
import { createFakeLocation } from '../../dev/simulation/fake-location';
import { createFakeMotion } from '../../dev/simulation/fake-motion';
import { createFakeOfflinePacks } from '../../dev/simulation/fake-offline-packs';
import { createFakePermissions } from '../../dev/simulation/fake-permissions';
import { createFakeShareSheet } from '../../dev/simulation/fake-share-sheet';
import { createFakeSystem } from '../../dev/simulation/fake-system';
import type { Simulator } from '../../dev/simulation/simulator';
import { createFakeCamera } from './fake-camera';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeMapView } from './fake-map-view';

export interface FakePhoneOptions {
  device?: Partial<DeviceState>;
  /** The bundled snapshot. The default is the fixture. */
  snapshot?: Snapshot;
  /** The bytes of the bundled terrain model. The default is the fixture's hills. */
  terrainModel?: Uint8Array;
  /** The default is null, so that nothing is downloaded. */
  snapshotUrl?: string | null;
}

export interface FakePhone extends Simulator {
  services: Services;
  databaseFile: DatabaseFile;
  /** Sets what the document picker returns. The default, null, is a cancelled pick. */
  setPickedFile(file: { name: string; bytes: Uint8Array } | null): void;
  setClipboardText(text: string): void;
}

let fixtureTerrainModel: Uint8Array | undefined;

export function createFakePhone(options: FakePhoneOptions = {}): FakePhone {
  const { snapshot = createFixtureSnapshot(), snapshotUrl = null, terrainModel } = options;
  const simulator = { device: createDeviceStore(options.device), activity: createActivityStore() };
  const { device } = simulator;
  const keyValueStore = createFakeKeyValueStore();
  let pickedFile: PickedFile | null = null;
  let clipboardText = '';
  let databaseBytes: Uint8Array | undefined;
  const databaseFile: DatabaseFile = {
    readBytes: async () => databaseBytes?.slice(),
    writeBytes: async (bytes) => void (databaseBytes = bytes),
  };

  const services: Services = {
    snapshotUrl,
    keyValueStore,
    openSqlConnection: () => openFakeDatabase(device, databaseFile),
    bundledData: {
      loadSnapshotHeader: async () => getSnapshotHeader(snapshot),
      loadSnapshot: async () => snapshot,
      openTerrainModel: async () =>
        createMemoryReader(terrainModel ?? (fixtureTerrainModel ??= createFixtureTerrainModel())),
    },
    map:
      device.getState().map === 'noToken'
        ? null
        : {
            MapView: createFakeMapView(device),
            ...createFakeOfflinePacks(simulator, keyValueStore),
          },
    camera: createFakeCamera(simulator),
    images: createFakeImages(
      simulator,
      async () => `file:///cache/view-${crypto.randomUUID()}.jpg`,
    ),
    location: createFakeLocation(simulator),
    motion: createFakeMotion(simulator),
    permissions: createFakePermissions(simulator),
    files: {
      pickFile: async () => pickedFile,
      shareFile: createFakeShareSheet(simulator),
      readClipboardText: async () => clipboardText,
    },
    system: createFakeSystem(simulator),
  };

  return {
    ...simulator,
    services,
    databaseFile,
    setPickedFile(file) {
      pickedFile = file && {
        name: file.name,
        sizeBytes: file.bytes.length,
        readBytes: async () => file.bytes,
      };
    },
    setClipboardText(text) {
      clipboardText = text;
    },
  };
}
