import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { ThemeProvider, useActiveColorScheme } from '~/theme/theme-provider';

interface FullScreenModalProps {
  /** The accessible name. */
  label: string;
  /** Called by Android's back button and by the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

/** Covers the whole screen while mounted, for a task that returns a value to the screen below. */
export function FullScreenModal({
  label,
  onClose,
  children,
  testID,
}: FullScreenModalProps): ReactElement {
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeProvider colorScheme={useActiveColorScheme()}>
        <View testID={testID} onAccessibilityEscape={onClose} className="flex-1 bg-background">
          {children}
        </View>
      </ThemeProvider>
    </Modal>
  );
}
