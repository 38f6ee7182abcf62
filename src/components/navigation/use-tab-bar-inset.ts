import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_ROW_HEIGHT_PX = 68;

/** How far the AR button rises above the tab bar. */
export const AR_BUTTON_OVERHANG_PX = 20;

/** Returns the height of the tab bar, which floats over the tab screens. */
export function useTabBarInset(): number {
  return TAB_ROW_HEIGHT_PX + useSafeAreaInsets().bottom;
}
