import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '~/components/navigation/routes';
import { ConfirmDialog } from '~/components/ui/confirm-dialog';

interface DiscardGuardOptions {
  hasChanges: boolean;
  /** Says what would be lost. */
  message: string;
  onDiscard?: () => void;
}

export interface DiscardGuard {
  discardDialog: ReactElement;
  /** Goes back without the question, after a save. */
  leaveScreen: () => void;
  isLeaving: boolean;
}

/** Asks "Discard changes?" on every way out: the header, the swipe and Android's back button. */
export function useDiscardGuard({
  hasChanges,
  message,
  onDiscard,
}: DiscardGuardOptions): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, ({ data }) => setBlockedAction(data.action));

  // Navigating from an effect ensures that the guard has rendered as off.
  useEffect(() => {
    if (isLeaving) navigateBack();
  }, [isLeaving]);

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('editor.discardTitle')}
      message={message}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
        onDiscard?.();
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen: () => setIsLeaving(true), isLeaving };
}
