import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStore } from '~/components/editor/draft-provider';
import { ModalDialog } from '~/components/ui/modal-dialog';
import { Notice } from '~/components/ui/notice';
import { RaisedButton } from '~/components/ui/raised-button';
import type { ProjectSummary } from '~/lib/projects/project';
import { deleteOwnProject } from '~/lib/projects/project-repository';

import { useProjectWrite } from './use-project-write';

interface DeleteProjectDialogProps {
  summary: ProjectSummary;
  onClose: () => void;
}

export function DeleteProjectDialog({ summary, onClose }: DeleteProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const draftStore = useDraftStore();
  const { runWrite, isBusy, hasFailed } = useProjectWrite();

  async function deleteProject(): Promise<void> {
    if (!(await runWrite((database) => deleteOwnProject(database, summary.id)))) return;
    const draft = draftStore.getState();
    if (draft.project?.id === summary.id) draft.discardChanges();
    onClose();
  }

  return (
    <ModalDialog
      isOpen
      title={t('projects.deleteTitle', { name: summary.name })}
      message={t('projects.deleteBody')}
      onClose={onClose}
    >
      {hasFailed && <Notice tone="danger" message={t('projects.deleteFailed')} />}
      <RaisedButton
        label={t('common.delete')}
        variant="danger"
        isBusy={isBusy}
        onPress={() => void deleteProject()}
        testID="dialog-confirm"
      />
      <RaisedButton
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
        testID="dialog-cancel"
      />
    </ModalDialog>
  );
}
