import type { TabsDescriptor, TabsSlotRenderOptions } from 'expo-router/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from 'react-native-screens';

/**
 * Lays the visited tabs over each other. The router's default puts them in a column and relies on
 * `display: none`, which a native screen ignores, so that they would share the height.
 */
export function renderTabScreen(
  descriptor: TabsDescriptor,
  { isFocused, loaded }: TabsSlotRenderOptions,
): ReactElement | null {
  if (!loaded && !isFocused) return null;
  return (
    <Screen
      enabled
      activityState={isFocused ? 2 : 0}
      aria-hidden={!isFocused}
      style={StyleSheet.absoluteFill}
    >
      {descriptor.render()}
    </Screen>
  );
}
