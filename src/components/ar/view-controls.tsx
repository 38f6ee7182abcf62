import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ViewControlsProps {
  top: ReactNode;
  /** A message that the user must deal with, centred in the free space. */
  center?: ReactNode;
  bottom: ReactNode;
  /** Reports the layout of the space between `top` and `bottom`. */
  onFreeAreaLayout: (event: LayoutChangeEvent) => void;
}

/** Stacks controls along the safe edges of a landscape. Touches between them reach the view. */
export function ViewControls({
  top,
  center,
  bottom,
  onFreeAreaLayout,
}: ViewControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 px-4"
      style={{ paddingTop: insets.top + 8, paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <View pointerEvents="box-none" className="gap-2">
        {top}
      </View>
      <View pointerEvents="box-none" className="flex-1 justify-center" onLayout={onFreeAreaLayout}>
        {center}
      </View>
      <View pointerEvents="box-none" className="gap-2">
        {bottom}
      </View>
    </View>
  );
}
