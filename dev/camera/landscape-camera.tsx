import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { Position } from '~/lib/geo/position';
import type { CameraPreviewProps, CameraService, Photo } from '~/services/camera';
import type { BundledData } from '~/services/storage';

import type { PreviewSimulator } from '../preview/preview-simulator';
import type { DeviceState } from '../simulation/device-state';
import { getQuarterTurnCount, useFakeCamera } from '../simulation/use-fake-camera';
import { addDragToLook } from './drag-to-look';
import { type Landscape, loadLandscape } from './landscape';
import { paintFrame } from './paint-frame';

const PHOTO_PIXEL_RATIO = 2;

/** iOS crops a photo to the preview and Android keeps the 4:3 frame. Both turn it with the phone. */
function createPhoto(preview: HTMLCanvasElement, state: DeviceState, landscape: Landscape): Photo {
  const longSide = preview.clientHeight;
  const shortSide = state.platform === 'ios' ? preview.clientWidth : Math.round((longSide * 3) / 4);
  const quarterTurnCount = getQuarterTurnCount(state.rollDeg);
  const [width, height] =
    quarterTurnCount % 2 === 0 ? [shortSide, longSide] : [longSide, shortSide];

  const canvas = document.createElement('canvas');
  const rollDeg = state.rollDeg - 90 * quarterTurnCount;
  paintFrame(
    canvas,
    { width, height, pixelRatio: PHOTO_PIXEL_RATIO },
    { ...state, rollDeg },
    landscape,
  );
  return { uri: canvas.toDataURL('image/jpeg', 0.92), width: canvas.width, height: canvas.height };
}

/** Returns a camera that draws the terrain, the built turbines and the sun where they truly are. */
export function createLandscapeCamera(
  simulator: PreviewSimulator,
  data: BundledData,
): CameraService {
  const { device } = simulator;
  const landscapesByPosition = new WeakMap<Position, Promise<Landscape>>();

  function useLandscape(): Landscape | null {
    const position = useStore(device, (state) => state.position);
    const [landscape, setLandscape] = useState<Landscape | null>(null);
    useEffect(() => {
      const pendingLandscape = landscapesByPosition.get(position) ?? loadLandscape(data, position);
      landscapesByPosition.set(position, pendingLandscape);
      void pendingLandscape.then((loadedLandscape) => {
        if (device.getState().position === position) setLandscape(loadedLandscape);
      });
    }, [position]);
    return landscape;
  }

  function LandscapeCanvas({
    landscape,
    ...props
  }: CameraPreviewProps & { landscape: Landscape }): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useFakeCamera(simulator, props, () =>
      createPhoto(canvasRef.current!, device.getState(), landscape),
    );

    useEffect(() => addDragToLook(canvasRef.current!, device), []);

    useEffect(() => {
      const canvas = canvasRef.current!;
      let frameId = 0;
      function schedulePaint(): void {
        cancelAnimationFrame(frameId);
        frameId = requestAnimationFrame(() => {
          const size = {
            width: canvas.clientWidth,
            height: canvas.clientHeight,
            pixelRatio: window.devicePixelRatio,
          };
          paintFrame(canvas, size, device.getState(), landscape);
        });
      }

      const resizeObserver = new ResizeObserver(schedulePaint);
      resizeObserver.observe(canvas);
      const unsubscribe = device.subscribe(schedulePaint);
      return () => {
        cancelAnimationFrame(frameId);
        resizeObserver.disconnect();
        unsubscribe();
      };
    }, [landscape]);

    return (
      <canvas ref={canvasRef} data-testid="camera-preview" className="absolute inset-0 size-full" />
    );
  }

  /** The camera starts once its landscape has loaded. */
  function CameraPreview(props: CameraPreviewProps): ReactElement | null {
    const landscape = useLandscape();
    return landscape && <LandscapeCanvas {...props} landscape={landscape} />;
  }

  return { CameraPreview };
}
