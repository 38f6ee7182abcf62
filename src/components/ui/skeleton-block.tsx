import { clsx } from 'clsx';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A pulsing placeholder. `className` gives it the size and radius of the content to come. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      className={clsx('overflow-hidden', className)}
    >
      <Animated.View style={[{ flex: 1 }, pulseStyle]}>
        <View className="flex-1 bg-border/60" />
      </Animated.View>
    </View>
  );
}
