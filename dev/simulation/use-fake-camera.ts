import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps, Photo } from '~/services/camera';

import { trackResource } from './device-activity';
import { watchDeviceValue } from './device-state';
import { addTemporaryImage } from './fake-images';
import type { Simulator } from './simulator';

const STARTUP_DURATION_MS = 100;
const CAPTURE_DURATION_MS = 50;

/** The number of clockwise quarter turns of the physical phone, which a photo's pixels follow. */
export function getQuarterTurnCount(rollDeg: number): number {
  return Math.round(rollDeg / 90);
}

/** Gives a component the lifecycle, the handle and the failures of a phone's camera. */
export function useFakeCamera(
  { device, activity }: Simulator,
  { ref, onReady, onError }: CameraPreviewProps,
  createPhoto: () => Photo,
): void {
  const statusRef = useRef<'starting' | 'ready' | 'capturing'>('starting');

  const reportStatus = useEffectEvent(() => {
    const { camera } = device.getState();
    if (camera === 'failing') {
      onError();
    } else if (camera !== 'starting' && statusRef.current === 'starting') {
      statusRef.current = 'ready';
      onReady();
    }
  });

  useEffect(() => {
    const startupTimer = setTimeout(() => reportStatus(), STARTUP_DURATION_MS);
    const unsubscribe = watchDeviceValue(device, 'camera', () => reportStatus());
    return trackResource(activity, 'camera', () => {
      clearTimeout(startupTimer);
      unsubscribe();
    });
  }, [device, activity]);

  async function runCapture<Result>(getResult: () => Result): Promise<Result> {
    if (statusRef.current !== 'ready') {
      throw new Error(
        `A capture requires the status ready, but the camera is ${statusRef.current}`,
      );
    }
    const result = getResult();
    statusRef.current = 'capturing';
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_DURATION_MS));
    statusRef.current = 'ready';
    if (device.getState().camera === 'photoFailing') throw new Error('Simulated capture failure');
    return result;
  }

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await runCapture(createPhoto);
      addTemporaryImage(activity, photo.uri);
      activity.setState(({ photoCount }) => ({ photoCount: photoCount + 1 }));
      return photo;
    },
    readFocalLength35Mm: () => runCapture(() => device.getState().focalLength35Mm),
  }));
}
