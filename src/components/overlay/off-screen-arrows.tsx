import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Typography } from '~/components/ui/typography';
import type { FreeArea } from '~/lib/overlay/label-pose';
import { EDGE_SIDES, type EdgeSide } from '~/lib/overlay/view-summary';
import type { Viewport } from '~/lib/projection/viewport';

import { OVERLAY_PALETTE, PANEL_COLOR } from './overlay-colors';

const ICONS = { left: ChevronLeft, right: ChevronRight, up: ChevronUp, down: ChevronDown };

const MARGIN_PX = 8;

/** The side arrows sit low, where they cover the fewest turbines. */
const SIDE_STYLES: Record<EdgeSide, ViewStyle> = {
  left: { left: 0, bottom: 0 },
  right: { right: 0, bottom: 0, flexDirection: 'row-reverse' },
  up: { top: 0, alignSelf: 'center' },
  down: { bottom: 44, alignSelf: 'center' },
};

interface OffScreenArrowsProps {
  counts: Record<EdgeSide, number>;
  viewport: Viewport;
  freeArea: FreeArea;
  rollDeg: number;
}

/** One arrow for each side that has turbines beyond it, turned to the nearest quarter of the roll. */
export function OffScreenArrows({
  counts,
  viewport,
  freeArea,
  rollDeg,
}: OffScreenArrowsProps): ReactElement {
  const { t } = useTranslation();
  const quarterTurnCount = Math.round(rollDeg / 90);
  const freeWidth = viewport.width - 2 * MARGIN_PX;
  const freeBottom = freeArea.bottomPx - MARGIN_PX;
  const freeHeight = freeBottom - freeArea.topPx - MARGIN_PX;
  const [width, height] =
    quarterTurnCount % 2 === 0 ? [freeWidth, freeHeight] : [freeHeight, freeWidth];
  const frame = {
    width,
    height,
    left: (viewport.width - width) / 2,
    top: freeBottom - (freeHeight + height) / 2,
    transform: [{ rotate: `${-90 * quarterTurnCount}deg` }],
  };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {EDGE_SIDES.filter((side) => counts[side] > 0).map((side) => {
        const Icon = ICONS[side];
        return (
          <View key={side} testID={`edge-arrow-${side}`} style={[styles.arrow, SIDE_STYLES[side]]}>
            <Icon size={18} strokeWidth={2.5} color={OVERLAY_PALETTE['text-primary']} />
            <Typography variant="compact" style={styles.count}>
              {t('common.turbineCount', { count: counts[side] })}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  arrow: {
    position: 'absolute',
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: OVERLAY_PALETTE.border,
    backgroundColor: PANEL_COLOR,
  },
  count: { paddingHorizontal: 4, color: OVERLAY_PALETTE['text-primary'] },
});
