import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ModalDialog } from '~/components/ui/modal-dialog';
import { RaisedButton } from '~/components/ui/raised-button';
import { alternativeNameFormSchema } from '~/lib/editor/form-schemas';
import { renameActiveAlternative } from '~/lib/editor/layout-edits';

import { useDraftStore } from './draft-provider';
import { FormTextField } from './form-text-field';

interface RenameAlternativeDialogProps {
  currentName: string;
  onClose: () => void;
}

export function RenameAlternativeDialog({
  currentName,
  onClose,
}: RenameAlternativeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { editLayout } = useDraftStore().getState();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(alternativeNameFormSchema),
    mode: 'onChange',
    defaultValues: { name: currentName },
  });
  const submitName = handleSubmit(({ name }) => {
    if (name !== currentName) editLayout((project) => renameActiveAlternative(project, name));
    onClose();
  });

  return (
    <ModalDialog isOpen title={t('editor.renameTitle')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.alternativeNameLabel')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
        testID="alternative-name"
      />
      <RaisedButton
        label={t('editor.rename')}
        onPress={() => void submitName()}
        testID="dialog-confirm"
      />
      <RaisedButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </ModalDialog>
  );
}
