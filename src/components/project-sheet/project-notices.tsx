import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/ui/notice';
import { getCaveats } from '~/lib/projects/caveats';
import { getAlternative, type Project } from '~/lib/projects/project';

/** States which alternative the sheet describes, and what the data does not know about it. */
export function ProjectNotices({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const { name, turbines } = getAlternative(project);
  const messages: string[] = getCaveats(project, turbines).map((caveat) =>
    t(`common.caveats.${caveat}`),
  );
  const alternativeCount = project.alternatives.length;
  if (alternativeCount > 1)
    messages.unshift(t('map.sheet.shownAlternative', { name, alternativeCount }));
  if (project.source === 'public' && project.unpositionedTurbineCount > 0) {
    messages.push(t('map.sheet.unpositioned', { count: project.unpositionedTurbineCount }));
  }
  if (project.isAppealed) messages.push(t('map.sheet.appealedNote'));
  if (turbines.length === 0) messages.push(t('map.sheet.noTurbines'));
  if (messages.length === 0) return null;

  return (
    <View className="gap-1">
      {messages.map((message) => (
        <Notice key={message} message={message} />
      ))}
    </View>
  );
}
