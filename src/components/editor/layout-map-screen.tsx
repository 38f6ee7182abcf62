import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';

import { AlternativeTabs } from './alternative-tabs';
import { DraftMissingScreen } from './draft-missing-screen';
import { useDraft } from './draft-provider';
import { LayoutMap } from './layout-map';
import { useDraftName } from './use-draft-name';

/** The editor's map at full size. It edits the same draft, so leaving it loses nothing. */
export function LayoutMapScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const name = useDraftName();
  const alternativeCount = useDraft(({ project }) => project?.alternatives.length);
  if (!alternativeCount) return <DraftMissingScreen />;

  return (
    <View className="flex-1">
      <TitleBar overline={name} title={t('editor.mapTitle')} onBack={navigateBack} />
      {alternativeCount > 1 && (
        <View className="flex-row px-5 pb-3">
          <AlternativeTabs />
        </View>
      )}
      <View className="flex-1 border-t border-border">
        <LayoutMap attributionInsetPx={insets.bottom} />
      </View>
    </View>
  );
}
