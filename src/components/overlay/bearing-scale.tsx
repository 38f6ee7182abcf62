import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { normalizeDegrees, wrapDegrees } from '~/lib/geo/angles';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';

import { OVERLAY_PALETTE } from './overlay-colors';
import { useSampledOrientation } from './use-sampled-orientation';

const HEIGHT_PX = 44;
const PIXELS_PER_DEGREE = 9;
const READOUT_WIDTH_PX = 58;

/** The scale is cut into segments, since one SVG of 360° would be far wider than the screen. */
const SEGMENT_SPAN_DEG = 45;
const SEGMENT_WIDTH_PX = SEGMENT_SPAN_DEG * PIXELS_PER_DEGREE;
const SEGMENT_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const MAX_SEGMENT_OFFSET_DEG = 75;

const TICK_OFFSETS_DEG = Array.from({ length: SEGMENT_SPAN_DEG }, (_unused, index) => index - 22);
const NUMBERED_OFFSETS_DEG = TICK_OFFSETS_DEG.filter((offsetDeg) => offsetDeg % 5 === 0);

function getTickX(offsetDeg: number): number {
  return SEGMENT_WIDTH_PX / 2 + offsetDeg * PIXELS_PER_DEGREE;
}

const TICKS_PATH = TICK_OFFSETS_DEG.map(
  (offsetDeg) => `M${getTickX(offsetDeg)} 40v${offsetDeg % 5 === 0 ? -11 : -6}`,
).join('');

interface BearingScaleProps {
  orientation: SharedValue<CameraOrientation>;
}

const ScaleSegment = memo(function ScaleSegment({
  bearingDeg,
  orientation,
}: BearingScaleProps & { bearingDeg: number }): ReactElement {
  const { formatCompassPoint } = useFormatter();
  const offsetPx = useDerivedValue(() => {
    const offsetDeg = wrapDegrees(bearingDeg - orientation.get().headingDeg);
    return Math.abs(offsetDeg) < MAX_SEGMENT_OFFSET_DEG ? offsetDeg * PIXELS_PER_DEGREE : null;
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: offsetPx.get() === null ? 0 : 1,
    transform: [{ translateX: offsetPx.get() ?? 0 }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.segment, animatedStyle]}>
      <Svg width={SEGMENT_WIDTH_PX} height={HEIGHT_PX}>
        <Path d={TICKS_PATH} stroke={OVERLAY_PALETTE['text-muted']} />
        {NUMBERED_OFFSETS_DEG.map((offsetDeg) => (
          <SvgText
            key={offsetDeg}
            x={getTickX(offsetDeg)}
            y={21}
            textAnchor="middle"
            fontFamily="ChakraPetch_600SemiBold"
            fontSize={12}
            fill={OVERLAY_PALETTE[offsetDeg === 0 ? 'text-primary' : 'text-secondary']}
          >
            {offsetDeg === 0
              ? formatCompassPoint(bearingDeg)
              : normalizeDegrees(bearingDeg + offsetDeg)}
          </SvgText>
        ))}
      </Svg>
    </Animated.View>
  );
});

/** A scale of bearings that slides under the camera's heading. It fills its parent's width. */
export const BearingScale = memo(function BearingScale({
  orientation,
}: BearingScaleProps): ReactElement {
  const { t } = useTranslation();
  const { formatBearing } = useFormatter();
  const { headingDeg } = useSampledOrientation(orientation);
  return (
    <View
      accessible
      role="img"
      aria-label={t('overlay.facing', { bearing: formatBearing(headingDeg) })}
      testID="compass-strip"
      style={styles.strip}
    >
      {SEGMENT_BEARINGS_DEG.map((bearingDeg) => (
        <ScaleSegment key={bearingDeg} bearingDeg={bearingDeg} orientation={orientation} />
      ))}
      <Text allowFontScaling={false} testID="compass-heading" style={styles.readout}>
        {`${normalizeDegrees(Math.round(headingDeg))}°`}
      </Text>
      <View style={styles.needle} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    height: HEIGHT_PX + 2,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: 23,
    borderWidth: 1,
    borderColor: OVERLAY_PALETTE.border,
    backgroundColor: OVERLAY_PALETTE.surface,
  },
  segment: { position: 'absolute', top: 0, left: '50%', marginLeft: -SEGMENT_WIDTH_PX / 2 },
  readout: {
    width: READOUT_WIDTH_PX,
    marginTop: 5,
    textAlign: 'center',
    fontFamily: 'ChakraPetch_700Bold',
    fontSize: 16,
    lineHeight: 21,
    color: OVERLAY_PALETTE.primary,
    backgroundColor: OVERLAY_PALETTE.surface,
    boxShadow: `0 0 6px 5px ${OVERLAY_PALETTE.surface}`,
  },
  needle: { width: 2, height: 15, backgroundColor: OVERLAY_PALETTE.primary },
});
