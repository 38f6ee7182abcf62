import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsavedDraftCard } from '~/components/editor/draft-recovery';
import { getImportRoute, getNewProjectRoute } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { RaisedButton } from '~/components/ui/raised-button';
import { RoundButton } from '~/components/ui/round-button';

import { OwnProjectList } from './own-project-list';

export function MyProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <TitleBar overline={t('projects.overline')} title={t('common.tabs.projects')}>
        <RoundButton
          icon={FileInput}
          label={t('projects.importLayout')}
          onPress={() => router.navigate(getImportRoute('project'))}
          testID="import-project"
        />
        <RaisedButton
          label={t('projects.newProject')}
          icon={Plus}
          isIconOnly
          onPress={() => router.navigate(getNewProjectRoute())}
          testID="new-project"
        />
      </TitleBar>
      <UnsavedDraftCard />
      <OwnProjectList />
    </View>
  );
}
