import { type CameraCapturedPicture, type CameraPictureOptions, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, Photo } from '~/services/camera';

import { imageService } from './images';

/** On Android a capture that starts before the camera is bound never settles. */
const CAPTURE_TIMEOUT_MS = 8000;

function capturePicture(
  camera: CameraView | null,
  options: CameraPictureOptions,
): Promise<CameraCapturedPicture> {
  if (!camera) return Promise.reject(new Error('The camera is not mounted'));
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      reject(new Error(`takePictureAsync did not settle within ${CAPTURE_TIMEOUT_MS} ms`));
    }, CAPTURE_TIMEOUT_MS);
    camera
      .takePictureAsync(options)
      .then((picture) =>
        hasTimedOut ? imageService.deleteTemporaryImage(picture.uri) : resolve(picture),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

async function takePhoto(camera: CameraView | null): Promise<Photo> {
  // With `exif: true`, Android would leave the pixels in the sensor's orientation.
  const { uri, width, height } = await capturePicture(camera, { exif: false, quality: 0.92 });
  return { uri, width, height };
}

async function readFocalLength35Mm(camera: CameraView | null): Promise<number | null> {
  const { uri, exif } = await capturePicture(camera, {
    exif: true,
    quality: 0.1,
    shutterSound: false,
  });
  await imageService.deleteTemporaryImage(uri);
  // The first key is iOS's and the second Android's, where 0 stands for an unknown value.
  const focalLengthMm = Number(exif?.FocalLenIn35mmFilm ?? exif?.FocalLengthIn35mmFilm);
  return focalLengthMm > 0 ? focalLengthMm : null;
}

/** The projection assumes the default frame, so `ratio`, `pictureSize` and `zoom` stay unset. */
export function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () => takePhoto(cameraRef.current),
      readFocalLength35Mm: () => readFocalLength35Mm(cameraRef.current),
    }),
    [],
  );
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      mode="picture"
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
