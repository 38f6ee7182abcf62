import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStore } from '~/components/editor/draft-provider';
import { useAddAlternative } from '~/components/editor/use-add-alternative';
import {
  getDraftRoute,
  getEditorRoute,
  navigateBack,
  type ViewParameters,
} from '~/components/navigation/routes';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';
import { hasUnsavedChanges } from '~/lib/editor/draft-store';
import { getAlternative, type Project } from '~/lib/projects/project';

interface SingleAlternativeMessageProps extends Pick<ViewParameters, 'source'> {
  project: Project;
}

export function SingleAlternativeMessage({
  project,
  source,
}: SingleAlternativeMessageProps): ReactElement {
  const { t } = useTranslation();
  const draftStore = useDraftStore();
  const addDraftAlternative = useAddAlternative();

  /** The copy is added in the editor, so nothing is stored until the user saves there. */
  function addAlternative(): void {
    if (source === 'draft') {
      addDraftAlternative();
      navigateBack();
    } else if (hasUnsavedChanges(draftStore.getState())) {
      // The editor first asks what to do with the unsaved draft.
      router.navigate(getEditorRoute(project.id));
    } else {
      draftStore.getState().openProject(project, { isNew: false });
      addDraftAlternative();
      router.navigate(getDraftRoute());
    }
  }

  return (
    <MessageView
      icon={Columns2}
      title={t('compare.single.title')}
      message={t('compare.single.message', { name: getAlternative(project).name })}
    >
      {project.source === 'own' && (
        <RaisedButton label={t('compare.single.add')} icon={Plus} onPress={addAlternative} />
      )}
    </MessageView>
  );
}
