import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getLicensesRoute } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { AR_BUTTON_OVERHANG_PX, useTabBarInset } from '~/components/navigation/use-tab-bar-inset';
import { OfflinePackList } from '~/components/offline-maps/offline-pack-list';
import { DisclaimerItems } from '~/components/startup/disclaimer-items';
import { ListRow } from '~/components/ui/list-row';
import { Panel, RowPanel } from '~/components/ui/panel';
import { TitledSection } from '~/components/ui/titled-section';
import { useServices } from '~/services/services';

import { CreditsPanel, PublicDataPanel } from './data-source-panels';
import { PrivacyPanel } from './privacy-panel';
import { SettingsPanel } from './settings-panel';

export function InfoScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const paddingBottom = useTabBarInset() + AR_BUTTON_OVERHANG_PX + 12;

  return (
    <View className="flex-1 bg-background" testID="info-screen">
      <TitleBar overline={t('common.appName')} title={t('common.tabs.info')} />
      {/* Without this, the first tap in a child dialog would only dismiss the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
        <View className="gap-5 px-5 pt-1">
          <TitledSection title={t('info.sections.dataSources')}>
            <PublicDataPanel />
          </TitledSection>
          <TitledSection title={t('info.sections.settings')}>
            <SettingsPanel />
          </TitledSection>
          <TitledSection title={t('info.sections.offlineMaps')}>
            <OfflinePackList />
          </TitledSection>
          <TitledSection title={t('info.sections.views')}>
            <Panel className="p-4">
              <DisclaimerItems />
            </Panel>
          </TitledSection>
          <TitledSection title={t('info.sections.otherSources')}>
            <CreditsPanel />
          </TitledSection>
          <TitledSection title={t('info.sections.privacy')}>
            <PrivacyPanel />
          </TitledSection>
          <TitledSection title={t('info.sections.app')}>
            <RowPanel>
              <ListRow title={t('info.version')} value={system.appVersion} />
              <ListRow
                title={t('info.licenses.title')}
                onPress={() => router.navigate(getLicensesRoute())}
                testID="licenses-row"
              />
            </RowPanel>
          </TitledSection>
        </View>
      </ScrollView>
    </View>
  );
}
