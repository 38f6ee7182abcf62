import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { INTERFACE_SPRING } from '~/theme/motion';

interface SlidingHighlightProps {
  selectedIndex: number;
  itemCount: number;
  /** Sets the highlight's radius and margins. */
  className: string;
}

/** Lies behind a row of equally wide items, and springs to the selected one. */
export function SlidingHighlight({
  selectedIndex,
  itemCount,
  className,
}: SlidingHighlightProps): ReactElement {
  const [rowWidthPx, setRowWidthPx] = useState(0);
  const itemWidthPx = rowWidthPx / itemCount;
  const animatedIndex = useDerivedValue(() => withSpring(selectedIndex, INTERFACE_SPRING));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * itemWidthPx }],
  }));

  return (
    <View
      className="pointer-events-none absolute inset-0"
      onLayout={({ nativeEvent }) => setRowWidthPx(nativeEvent.layout.width)}
    >
      {rowWidthPx > 0 && selectedIndex >= 0 && (
        <Animated.View style={[{ width: itemWidthPx, flex: 1 }, positionStyle]}>
          <View className={clsx('flex-1 border border-primary/40 bg-primary/10', className)} />
        </Animated.View>
      )}
    </View>
  );
}
