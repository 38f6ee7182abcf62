import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFormatter } from '~/lib/i18n/use-formatter';
import { layOutLabels, type PlacedLabel } from '~/lib/overlay/label-layout';
import type { Viewport } from '~/lib/projection/viewport';
import type { SceneTurbine } from '~/lib/scene/scene';
import { useSetting } from '~/lib/settings/use-setting';
import { MAX_FONT_SCALE } from '~/theme/fonts';

// The layout precedes rendering, so it sizes each box from the font's mean advance.
const CHARACTER_WIDTH_PX = 6.1;
const LINE_HEIGHT_PX = 16;
const HORIZONTAL_PADDING_PX = 12;
const VERTICAL_PADDING_PX = 8;
const ICON_WIDTH_PX = 16;

export function useLabelFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useLabels(
  turbines: readonly SceneTurbine[],
  viewport: Viewport,
  topInsetPx: number,
  selectedTurbineId?: string | null,
): PlacedLabel[] {
  const { formatDistance, formatHeight } = useFormatter();
  const showsOutlines = useSetting((settings) => settings.showsOccludedOutlines);
  const fontScale = useLabelFontScale();
  return useMemo(
    () =>
      layOutLabels(turbines, {
        viewport,
        topInsetPx,
        showsOutlines,
        selectedTurbineId,
        heightPx: Math.ceil(LINE_HEIGHT_PX * fontScale) + VERTICAL_PADDING_PX,
        getWidthPx({ distanceM, tipHeightM, visibility }) {
          const text = `${formatDistance(distanceM)} · ${formatHeight(Math.round(tipHeightM))}`;
          const iconWidthPx = visibility === 'occluded' ? ICON_WIDTH_PX : 0;
          return (
            Math.ceil(text.length * CHARACTER_WIDTH_PX * fontScale) +
            HORIZONTAL_PADDING_PX +
            iconWidthPx
          );
        },
      }),
    [
      turbines,
      viewport,
      topInsetPx,
      showsOutlines,
      selectedTurbineId,
      fontScale,
      formatDistance,
      formatHeight,
    ],
  );
}
