import { type RefObject, useEffect, useRef, useState } from 'react';

import { getTanHalfSensorFov, isPlausibleFocalLength } from '~/lib/ar/focal-length';
import type { CameraStatus } from '~/lib/ar/interruption';
import { useSetting, useUpdateSettings } from '~/lib/settings/use-setting';
import type { CameraHandle } from '~/services/camera';

const STARTUP_TIMEOUT_MS = 10_000;

interface CameraState {
  cameraStatus: CameraStatus;
  /** Undefined when the camera states no usable focal length, and the fallback applies. */
  tanHalfSensorFov: number | undefined;
  cameraRef: RefObject<CameraHandle | null>;
  onCameraReady: () => void;
  onCameraError: () => void;
}

/** Follows one mounted camera preview, and reads its focal length the first time that it runs. */
export function useCamera(): CameraState {
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const focalLength35Mm = useSetting((settings) => settings.focalLength35Mm);
  const updateSettings = useUpdateSettings();

  useEffect(() => {
    if (cameraStatus !== 'starting') return;
    const timer = setTimeout(() => setCameraStatus('failed'), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [cameraStatus]);

  useEffect(() => {
    if (cameraStatus !== 'measuring') return;
    const finishMeasuring = (): void =>
      setCameraStatus((status) => (status === 'measuring' ? 'ready' : status));
    // A failed photo stores nothing: this session uses the fallback and the next one tries again.
    cameraRef.current?.readFocalLength35Mm().then((value) => {
      updateSettings({ focalLength35Mm: isPlausibleFocalLength(value) ? value : 'absent' });
      finishMeasuring();
    }, finishMeasuring);
  }, [cameraStatus, updateSettings]);

  function onCameraReady(): void {
    // Android reports readiness again each time that it reopens the camera.
    const nextStatus = focalLength35Mm === 'unread' ? 'measuring' : 'ready';
    setCameraStatus((status) =>
      status === 'starting' || status === 'failed' ? nextStatus : status,
    );
  }

  return {
    cameraStatus,
    tanHalfSensorFov: isPlausibleFocalLength(focalLength35Mm)
      ? getTanHalfSensorFov(focalLength35Mm)
      : undefined,
    cameraRef,
    onCameraReady,
    onCameraError: () => setCameraStatus('failed'),
  };
}
