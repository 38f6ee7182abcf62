import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { FormTextField } from '~/components/editor/form-text-field';
import { ModalDialog } from '~/components/ui/modal-dialog';
import { Notice } from '~/components/ui/notice';
import { RaisedButton } from '~/components/ui/raised-button';
import type { Position } from '~/lib/geo/position';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { nameSchema } from '~/lib/projects/project-schema';
import type { Viewpoint } from '~/lib/viewpoints/viewpoint';
import { useSaveViewpoint } from '~/lib/viewpoints/viewpoint-queries';
import { useServices } from '~/services/services';

const formSchema = z.object({ name: nameSchema });

interface ViewpointNameDialogProps {
  /** A saved viewpoint is renamed, and a bare position becomes a new one. */
  target: Viewpoint | Position;
  onClose: () => void;
}

export function ViewpointNameDialog({ target, onClose }: ViewpointNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatter();
  const { system } = useServices();
  const { mutate: saveViewpoint, isPending, isError } = useSaveViewpoint();
  const savedViewpoint = 'id' in target ? target : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { name: savedViewpoint?.name ?? '' },
  });

  const submitName = handleSubmit(({ name }) => {
    if (isPending) return;
    const id = savedViewpoint?.id ?? system.createId();
    const createdAt = savedViewpoint?.createdAt ?? new Date().toISOString();
    saveViewpoint(
      { id, name, lat: target.lat, lon: target.lon, createdAt },
      { onSuccess: onClose },
    );
  });

  return (
    <ModalDialog
      isOpen
      title={t(savedViewpoint ? 'viewpoint.name.renameTitle' : 'viewpoint.name.saveTitle')}
      message={formatPosition(target)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('viewpoint.name.label')}
        placeholder={t('viewpoint.name.placeholder')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
        testID="viewpoint-name"
      />
      {isError && <Notice tone="danger" message={t('viewpoint.name.saveFailed')} />}
      <RaisedButton
        label={t('common.save')}
        isBusy={isPending}
        onPress={() => void submitName()}
        testID="dialog-confirm"
      />
      <RaisedButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </ModalDialog>
  );
}
