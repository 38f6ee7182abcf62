import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack, type ViewParameters } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { UnavailableProject } from '~/components/projects/unavailable-project';
import { useViewedProject } from '~/components/projects/use-viewed-project';
import { getAlternativePair, type Pair } from '~/lib/compare/alternative-pair';

import { AlternativeComparison } from './alternative-comparison';
import { SingleAlternativeMessage } from './single-alternative-message';

export function CompareScreen({ projectId, alternativeId, source }: ViewParameters): ReactElement {
  const { t } = useTranslation();
  const { project, ...projectState } = useViewedProject({ projectId, source });
  const [selectedIds, setSelectedIds] = useState<Pair<string | undefined>>([
    alternativeId,
    undefined,
  ]);
  const alternatives = project && getAlternativePair(project, selectedIds);

  return (
    <View className="flex-1">
      <TitleBar
        overline={project?.name ?? t('common.appName')}
        title={t('compare.title')}
        onBack={navigateBack}
      />
      {!project && <UnavailableProject {...projectState} />}
      {project && !alternatives && <SingleAlternativeMessage project={project} source={source} />}
      {project && alternatives && (
        <AlternativeComparison
          project={project}
          source={source}
          alternatives={alternatives}
          onSelectIds={setSelectedIds}
        />
      )}
    </View>
  );
}
