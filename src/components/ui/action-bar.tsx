import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PADDING_PX = 12;

interface ActionBarProps {
  /** Shown above the buttons, such as the reason for a failed save. */
  notice?: ReactNode;
  /** Buttons in a row. Give each `flex-1`. */
  children: ReactNode;
}

/** A screen's main actions, at its bottom edge or on top of the keyboard. */
export function ActionBar({ notice, children }: ActionBarProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PADDING_PX);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - PADDING_PX }}>
      <View className="gap-3 border-t border-border bg-surface px-5 pt-3" style={{ paddingBottom }}>
        {notice}
        <View className="flex-row gap-3">{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
