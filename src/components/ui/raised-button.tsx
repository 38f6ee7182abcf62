import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '~/services/services';
import type { ColorToken } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

import { Typography } from './typography';

const EDGE_HEIGHT_PX = 3;
const PRESS_TIMING = { duration: 90 };

const VARIANT_COLORS = {
  primary: {
    top: 'primary',
    bottom: 'primary-gradient-end',
    edge: 'primary-shadow',
    content: 'on-primary',
  },
  secondary: { top: 'surface', bottom: 'surface-muted', edge: 'border', content: 'text-primary' },
  danger: { top: 'danger', bottom: 'danger', edge: 'danger-shadow', content: 'surface' },
} satisfies Record<string, Record<string, ColorToken>>;

interface RaisedButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Shows only `icon`. The label remains the accessible name. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

/** A button on a bottom edge that compresses when pressed. */
export function RaisedButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconOnly = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className,
  testID,
}: RaisedButtonProps): ReactElement {
  const { system } = useServices();
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  const offsetPx = useSharedValue(0);
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetPx.get() }] }));

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      testID={testID}
      onPress={onPress}
      onPressIn={() => {
        offsetPx.set(withTiming(EDGE_HEIGHT_PX, PRESS_TIMING));
        system.playSelectionHaptic();
      }}
      onPressOut={() => offsetPx.set(withTiming(0, PRESS_TIMING))}
      className={className}
      needsOffscreenAlphaCompositing={isDisabled}
      style={{ paddingBottom: EDGE_HEIGHT_PX, opacity: isDisabled ? 0.45 : 1 }}
    >
      <View
        className="absolute inset-x-0 bottom-0 rounded-md"
        style={{ top: EDGE_HEIGHT_PX, backgroundColor: palette[colors.edge] }}
      />
      <Animated.View style={[{ flexGrow: 1 }, faceStyle]}>
        <View
          className={clsx(
            'grow flex-row items-center justify-center gap-2 overflow-hidden rounded-md',
            isIconOnly ? 'size-[46px]' : 'min-h-[50px] px-3 py-1.5',
            variant === 'secondary' && 'border border-border',
          )}
          style={{ backgroundColor: palette[colors.bottom] }}
        >
          <LinearGradient
            colors={[palette[colors.top], palette[colors.bottom]]}
            style={StyleSheet.absoluteFill}
          />
          <View aria-hidden className={clsx(!isBusy && !Icon && 'hidden')}>
            {isBusy ? (
              <ActivityIndicator size={18} color={palette[colors.content]} />
            ) : (
              Icon && (
                <Icon
                  size={isIconOnly ? 22 : 18}
                  strokeWidth={2.2}
                  color={palette[colors.content]}
                />
              )
            )}
          </View>
          {!isIconOnly && (
            <Typography variant="button" color={colors.content} className="shrink text-center">
              {label}
            </Typography>
          )}
        </View>
      </Animated.View>
    </Pressable>
  );
}
