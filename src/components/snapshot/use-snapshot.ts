import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { SnapshotFrame } from '~/lib/ar/snapshot-frame';
import type { StampInput } from '~/lib/ar/snapshot-stamp';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { Photo } from '~/services/camera';
import { useServices } from '~/services/services';

const RENDER_TIMEOUT_MS = 8000;
const SAVED_MESSAGE_DURATION_MS = 3000;

export type SnapshotStatus = 'idle' | 'saving' | 'saved' | 'denied' | 'failed';

/** A frozen view: everything that its picture is drawn from. */
export interface SnapshotContent extends StampInput {
  viewport: Viewport;
  orientation: CameraOrientation;
  background:
    | { kind: 'photo'; photo: Photo }
    | { kind: 'drawn'; render: (frame: SnapshotFrame) => ReactNode };
}

export interface PendingSnapshot {
  content: SnapshotContent;
  viewRef: RefObject<View | null>;
  onRendered: () => void;
  onError: (error: Error) => void;
}

export interface SnapshotController {
  status: SnapshotStatus;
  /** Non-null while `SnapshotComposition` must be on screen. */
  pendingSnapshot: PendingSnapshot | null;
  /** Ignored while a snapshot is being saved. It never rejects: `status` has the outcome. */
  saveSnapshot: (createContent: () => SnapshotContent | Promise<SnapshotContent>) => Promise<void>;
  dismissStatus: () => void;
}

/** Composes, captures and saves a snapshot. Render `SnapshotComposition` and `SnapshotMessage`. */
export function useSnapshot(): SnapshotController {
  const { images, permissions } = useServices();
  const [status, setStatus] = useState<SnapshotStatus>('idle');
  const [pendingSnapshot, setPendingSnapshot] = useState<PendingSnapshot | null>(null);
  const viewRef = useRef<View>(null);
  const isSavingRef = useRef(false);

  useEffect(() => {
    if (status !== 'saved') return;
    const timer = setTimeout(() => setStatus('idle'), SAVED_MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function captureContent(content: SnapshotContent): Promise<string> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        timer = setTimeout(
          () => reject(new Error(`The snapshot did not render in ${RENDER_TIMEOUT_MS} ms`)),
          RENDER_TIMEOUT_MS,
        );
        setPendingSnapshot({ content, viewRef, onRendered: resolve, onError: reject });
      });
      return await images.captureView(viewRef);
    } finally {
      clearTimeout(timer);
      setPendingSnapshot(null);
    }
  }

  const saveSnapshot: SnapshotController['saveSnapshot'] = async (createContent) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setStatus('saving');
    const temporaryUris: string[] = [];
    try {
      const content = await createContent();
      if (content.background.kind === 'photo') temporaryUris.push(content.background.photo.uri);
      const snapshotUri = await captureContent(content);
      temporaryUris.push(snapshotUri);
      // The dialog comes last: it would spoil the aim, and on Android it stops the camera.
      const isAllowed = (await permissions.requestPermission('photos')) === 'granted';
      if (isAllowed) await images.saveToLibrary(snapshotUri);
      setStatus(isAllowed ? 'saved' : 'denied');
    } catch {
      setStatus('failed');
    } finally {
      isSavingRef.current = false;
      await Promise.all(temporaryUris.map((uri) => images.deleteTemporaryImage(uri)));
    }
  };

  return { status, pendingSnapshot, saveSnapshot, dismissStatus: () => setStatus('idle') };
}
