import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps, CameraService } from '~/services/camera';

import type { Simulator } from '../../dev/simulation/simulator';
import { getQuarterTurnCount, useFakeCamera } from '../../dev/simulation/use-fake-camera';

export function createFakeCamera(simulator: Simulator): CameraService {
  function CameraPreview(props: CameraPreviewProps): ReactElement {
    useFakeCamera(simulator, props, () => {
      const isLandscape = getQuarterTurnCount(simulator.device.getState().rollDeg) % 2 !== 0;
      const size = isLandscape ? { width: 4032, height: 3024 } : { width: 3024, height: 4032 };
      return { uri: `file:///cache/photo-${crypto.randomUUID()}.jpg`, ...size };
    });
    return <View testID="camera-preview" />;
  }

  return { CameraPreview };
}
