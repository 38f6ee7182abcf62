import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import type { MapService, MapViewProps } from '~/services/map';

import { MapboxView } from './mapbox-view';
import { deleteOfflinePack, downloadOfflinePack, listOfflinePacks } from './offline-packs';

/** On Android a map created before the token is set crashes natively, so every use awaits it. */
export function createMapService(accessToken: string): MapService {
  // `setTelemetryEnabled` constructs a map on Android.
  const initialization = setAccessToken(accessToken).then(() => setTelemetryEnabled(false));

  function MapView(props: MapViewProps): ReactElement {
    return <MapboxView {...props} initialization={initialization} />;
  }

  return {
    MapView,
    downloadOfflinePack: (request) => initialization.then(() => downloadOfflinePack(request)),
    listOfflinePacks: () => initialization.then(listOfflinePacks),
    deleteOfflinePack: (name) => initialization.then(() => deleteOfflinePack(name)),
  };
}
