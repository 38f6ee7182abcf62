import type { PreviewState } from './preview-state';

export interface ScreenSize {
  width: number;
  height: number;
  topInsetPx: number;
  bottomInsetPx: number;
  cornerRadiusPx: number;
}

export const SCREEN_SIZES: Record<PreviewState['screenSize'], ScreenSize> = {
  '393x852': { width: 393, height: 852, topInsetPx: 59, bottomInsetPx: 34, cornerRadiusPx: 48 },
  '360x640': { width: 360, height: 640, topInsetPx: 24, bottomInsetPx: 16, cornerRadiusPx: 18 },
};
