import { useTranslation } from 'react-i18next';

import { getNextAlternativeName } from '~/lib/editor/layout-edits';
import { getAlternative } from '~/lib/projects/project';

import { useDraftStore } from './draft-provider';

/** Returns the function that duplicates the draft's active alternative under the next free name. */
export function useAddAlternative(): () => void {
  const { t } = useTranslation();
  const store = useDraftStore();
  return () => {
    const { project, appendAlternatives } = store.getState();
    if (!project) return;
    const name = getNextAlternativeName(project, (letter) =>
      t('editor.alternativeName', { letter }),
    );
    appendAlternatives([{ name, turbines: getAlternative(project).turbines }]);
  };
}
