import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTurbineEditorRoute } from '~/components/navigation/routes';
import { Notice } from '~/components/ui/notice';
import { TextButton } from '~/components/ui/text-button';
import { findInvalidTurbines } from '~/lib/editor/invalid-turbines';

import { useDraftProject, useDraftStore } from './draft-provider';

/** Counts the turbines outside the editor's ranges, and leads to the first of them. */
export function CorrectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const store = useDraftStore();
  const count = useDraftProject((project) => findInvalidTurbines(project).length);
  if (count === 0) return null;

  function openFirstInvalidTurbine(): void {
    const { project, selectAlternative } = store.getState();
    const reference = project && findInvalidTurbines(project)[0];
    if (!reference) return;
    selectAlternative(reference.alternativeId);
    router.navigate(getTurbineEditorRoute(reference.turbineId));
  }

  return (
    <View className="flex-row items-center gap-3">
      <Notice tone="danger" message={t('editor.correctionNotice', { count })} className="flex-1" />
      <TextButton
        label={t('editor.correct')}
        onPress={openFirstInvalidTurbine}
        testID="correct-turbines"
      />
    </View>
  );
}
