import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ViewControlsProps {
  top: ReactNode;
  /** A message that the user must deal with, centred in the free space. */
  center?: ReactNode;
  bottom: ReactNode;
}

/** Stacks controls along the safe edges of a landscape. Touches between them reach the view. */
export function ViewControls({ top, center, bottom }: ViewControlsProps): ReactElement {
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
      <View pointerEvents="box-none" className="flex-1 justify-center">
        {center}
      </View>
      <View pointerEvents="box-none" className="gap-2">
        {bottom}
      </View>
    </View>
  );
}

interface ShutterRowProps {
  left?: ReactNode;
  /** The shutter, which stays centred whatever is beside it. */
  children: ReactNode;
  right?: ReactNode;
}

export function ShutterRow({ left, children, right }: ShutterRowProps): ReactElement {
  return (
    <View pointerEvents="box-none" className="min-h-[104px] flex-row items-center gap-2">
      <View pointerEvents="box-none" className="flex-1 items-start">
        {left}
      </View>
      {children}
      <View pointerEvents="box-none" className="flex-1 items-end">
        {right}
      </View>
    </View>
  );
}
