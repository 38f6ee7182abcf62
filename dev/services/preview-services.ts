import { domToJpeg } from 'modern-screenshot';
import initSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { ImageService } from '~/services/camera';
import type { Services } from '~/services/services';

import { createLandscapeCamera } from '../camera/landscape-camera';
import { createMapLibreView } from '../map/maplibre-view';
import type { PreviewSimulator } from '../preview/preview-simulator';
import { openFakeDatabase } from '../simulation/fake-database';
import { createFakeImages } from '../simulation/fake-images';
import { createFakeLocation } from '../simulation/fake-location';
import { createFakeMotion } from '../simulation/fake-motion';
import { createFakeOfflinePacks } from '../simulation/fake-offline-packs';
import { createFakePermissions } from '../simulation/fake-permissions';
import { createFakeSystem } from '../simulation/fake-system';
import { seedStorage } from '../simulation/seed-storage';
import { openSqlJsConnection } from '../storage/sql-js-connection';
import { createBrowserFiles } from './browser-files';
import { createBrowserStorage } from './browser-storage';
import { installFakeNetwork } from './fake-network';
import { addReadFailures, createServedData } from './served-data';

const CAPTURE_PIXEL_RATIO = 2;

// On the web, the ref of a view is its DOM element.
const renderView: ImageService['captureView'] = (viewRef) => {
  const element = viewRef.current as unknown as HTMLElement;
  // A phone captures a view at its own size, whatever transforms its parents have.
  const size = { width: element.offsetWidth, height: element.offsetHeight };
  return domToJpeg(element, { ...size, scale: CAPTURE_PIXEL_RATIO, quality: 0.92 });
};

export async function createPreviewServices(simulator: PreviewSimulator): Promise<Services> {
  const { device } = simulator;
  const { dataset, map } = device.getState();
  const { keyValueStore, databaseFile } = createBrowserStorage(dataset);
  const servedData = createServedData(dataset);

  // sql.js keeps the module of its first call, so later calls need no file location.
  await initSqlJs({ locateFile: () => sqliteWasmUrl });
  if (window.storageSeed && !(await databaseFile.readBytes())) {
    await seedStorage(keyValueStore, databaseFile, window.storageSeed);
  }
  simulator.queryDatabase = async (sql, parameters = []) => {
    const connection = await openSqlJsConnection(await databaseFile.readBytes());
    return connection.execute<never>(sql, parameters).finally(connection.close);
  };

  return {
    snapshotUrl: installFakeNetwork(simulator),
    keyValueStore,
    openSqlConnection: () => openFakeDatabase(device, databaseFile),
    bundledData: addReadFailures(servedData, simulator),
    map:
      map === 'noToken'
        ? null
        : {
            MapView: createMapLibreView(device),
            ...createFakeOfflinePacks(simulator, keyValueStore),
          },
    camera: createLandscapeCamera(simulator, servedData),
    images: createFakeImages(simulator, renderView),
    location: createFakeLocation(simulator),
    motion: createFakeMotion(simulator),
    permissions: createFakePermissions(simulator),
    files: createBrowserFiles(simulator),
    system: createFakeSystem(simulator),
  };
}
