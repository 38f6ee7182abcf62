import { useTranslation } from 'react-i18next';

import { useDraft } from './draft-provider';

/** Returns the draft's name for display, which a project that is not yet named also needs. */
export function useDraftName(): string {
  const { t } = useTranslation();
  return useDraft(({ project }) => project?.name.trim()) || t('editor.untitled');
}
