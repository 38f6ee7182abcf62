import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { FONT_FILES } from '~/theme/fonts';
import { ThemeProvider } from '~/theme/theme-provider';

import { SCREEN_SIZES } from '../preview/screen-sizes';
import { ControlPanel } from './control-panel';
import { usePreviewValue } from './fields';

const BEZEL_WIDTH_PX = 10;
const PAGE_MARGIN_PX = 16;

/** The page of a wide window. In its own frame, the app gets a phone's window size. */
export function PreviewPage(): ReactElement {
  useFonts(FONT_FILES);
  const { width, height, cornerRadiusPx } = SCREEN_SIZES[usePreviewValue('screenSize')];
  const colorScheme = usePreviewValue('colorScheme');
  const isForeground = usePreviewValue('isForeground');
  const availableHeight = useWindowDimensions().height - 2 * (PAGE_MARGIN_PX + BEZEL_WIDTH_PX);
  const scale = Math.min(1, availableHeight / height);

  return (
    <ThemeProvider colorScheme="dark">
      <div
        className="flex h-screen items-center justify-center gap-8 bg-background px-6"
        style={{ colorScheme: 'dark' }}
      >
        <div
          className="box-content shrink-0 overflow-hidden border-black bg-black ring-2 ring-border"
          style={{
            width: width * scale,
            height: height * scale,
            borderWidth: BEZEL_WIDTH_PX,
            borderRadius: cornerRadiusPx * scale + BEZEL_WIDTH_PX,
          }}
        >
          <iframe
            title="Vindsikt"
            src={window.location.href}
            width={width}
            height={height}
            inert={!isForeground}
            className="origin-top-left"
            // The frame's prefers-color-scheme follows this element's color-scheme.
            style={{
              scale,
              opacity: isForeground ? 1 : 0.15,
              colorScheme: colorScheme === 'system' ? 'light dark' : colorScheme,
            }}
          />
        </div>
        <ControlPanel />
      </div>
    </ThemeProvider>
  );
}
