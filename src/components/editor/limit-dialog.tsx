import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalDialog } from '~/components/ui/modal-dialog';
import { RaisedButton } from '~/components/ui/raised-button';

import { useErrorMessage } from './use-error-message';

interface LimitDialogProps {
  isOpen: boolean;
  code: 'editor.turbineLimit' | 'editor.alternativeLimit';
  onClose: () => void;
}

/** Explains why a turbine or an alternative was not added. */
export function LimitDialog({ isOpen, code, onClose }: LimitDialogProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <ModalDialog
      isOpen={isOpen}
      title={t('editor.limitTitle')}
      message={getErrorMessage(code)}
      onClose={onClose}
    >
      <RaisedButton label={t('common.close')} onPress={onClose} testID="dialog-confirm" />
    </ModalDialog>
  );
}
