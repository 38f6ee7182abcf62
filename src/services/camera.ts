import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

/** A temporary image file. Its size and pixels follow the physical phone, not the interface. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Both methods reject after a timeout, and must not run before `onReady` or concurrently. */
export interface CameraHandle {
  takePhoto(): Promise<Photo>;
  /**
   * Takes a silent photo, deletes it, and resolves with its EXIF 35 mm equivalent focal length,
   * or null when it has none. The value is not range-checked.
   */
  readFocalLength35Mm(): Promise<number | null>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  /** The back camera's 4:3 frame, centre-cropped to fill its parent. Mount one at most. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}

export interface ImageService {
  /** Renders a mounted, opaque, non-collapsable view into a temporary JPEG and returns its URI. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  /** Requires the `photos` permission. */
  saveToLibrary(uri: string): Promise<void>;
  /** Accepts the URI of a photo or of a captured view, and never rejects. */
  deleteTemporaryImage(uri: string): Promise<void>;
}
