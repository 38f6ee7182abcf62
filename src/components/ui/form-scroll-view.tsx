import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room for the `ActionBar`, which rides on the keyboard, and for a field's error. */
const KEYBOARD_OFFSET_PX = 130;

/** A form's scrolling body, with the screen margin. It keeps the focused field above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET_PX}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 4, paddingBottom: 24, gap: 14 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
