import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useFormatter } from '~/lib/i18n/use-formatter';
import type { PlacedLabel } from '~/lib/overlay/label-layout';

import { OVERLAY_PALETTE, PANEL_COLOR, ROLE_COLORS } from './overlay-colors';
import { useLabelFontScale } from './use-labels';

const FONT_SIZE_PX = 12;
const STEM_GAP_PX = 3;

interface TurbineLabelProps {
  label: PlacedLabel;
  isSelected?: boolean;
}

/** A turbine's distance and tip height, in a box of the laid-out size with a stem below it. */
export function TurbineLabel({ label, isSelected = false }: TurbineLabelProps): ReactElement {
  const { formatDistance, formatHeight } = useFormatter();
  // The text has the scale that its box was laid out for.
  const fontSize = FONT_SIZE_PX * useLabelFontScale();
  const { sceneTurbine, widthPx, heightPx, stemLengthPx } = label;
  const { turbine, role, visibility, distanceM, tipHeightM } = sceneTurbine;
  const roleColor = role === 'viewed' ? null : ROLE_COLORS[role];
  const borderColor = isSelected ? OVERLAY_PALETTE.primary : (roleColor ?? OVERLAY_PALETTE.border);
  return (
    <View
      testID={`turbine-label-${turbine.id}`}
      style={[styles.box, { width: widthPx, height: heightPx, borderColor }]}
    >
      {visibility === 'occluded' && <EyeOff size={12} color={OVERLAY_PALETTE['text-secondary']} />}
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { fontSize }]}>
        <Text style={[styles.distance, roleColor !== null && { color: roleColor }]}>
          {formatDistance(distanceM)}
        </Text>
        {' · '}
        <Text>{formatHeight(Math.round(tipHeightM))}</Text>
      </Text>
      <View
        style={[
          styles.stem,
          { left: widthPx / 2 - 1.5, top: heightPx - 1, height: stemLengthPx - STEM_GAP_PX },
          isSelected && { backgroundColor: OVERLAY_PALETTE.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 10,
    borderWidth: 1,
    backgroundColor: PANEL_COLOR,
  },
  text: {
    fontFamily: 'ChakraPetch_600SemiBold',
    color: OVERLAY_PALETTE['text-secondary'],
  },
  distance: { fontFamily: 'ChakraPetch_700Bold', color: OVERLAY_PALETTE['text-primary'] },
  // A light stem would read as a taller tower.
  stem: {
    position: 'absolute',
    width: 1,
    backgroundColor: `${OVERLAY_PALETTE.surface}73`,
    pointerEvents: 'none',
  },
});
