import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalDialog } from './modal-dialog';
import { RaisedButton } from './raised-button';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalDialog isOpen={isOpen} title={title} message={message} onClose={onCancel}>
      <RaisedButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
        testID="dialog-confirm"
      />
      <RaisedButton
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
        testID="dialog-cancel"
      />
    </ModalDialog>
  );
}
