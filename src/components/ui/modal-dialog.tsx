import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider, useActiveColorScheme } from '~/theme/theme-provider';

import { Typography } from './typography';

interface ModalDialogProps {
  isOpen: boolean;
  /** Called by Android's back button. A tap outside does nothing, so typed text is not lost. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Fields and buttons, in a column. */
  children: ReactNode;
}

/** A centred card for a decision or a short form. iOS can show only one at a time. */
export function ModalDialog({
  isOpen,
  onClose,
  title,
  message,
  children,
}: ModalDialogProps): ReactElement | null {
  const colorScheme = useActiveColorScheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeProvider colorScheme={colorScheme}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: '#00000099' }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: 'center',
              paddingHorizontal: 20,
              paddingTop: insets.top + 12,
              paddingBottom: insets.bottom + 12,
            }}
          >
            <View
              onAccessibilityEscape={onClose}
              className="w-full max-w-[400px] gap-3 self-center rounded-xl border border-border bg-surface p-5"
            >
              <Typography variant="figure" role="heading">
                {title}
              </Typography>
              {message ? (
                <Typography color="text-secondary" className="mb-1">
                  {message}
                </Typography>
              ) : null}
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeProvider>
    </Modal>
  );
}
