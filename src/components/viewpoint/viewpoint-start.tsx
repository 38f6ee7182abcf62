import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { Typography } from '~/components/ui/typography';

import { ViewpointOptions, type ViewpointOptionsProps } from './viewpoint-options';

/** Asks for a viewpoint when the route names none. */
export function ViewpointStart({
  projectName,
  ...optionsProps
}: ViewpointOptionsProps & { projectName: string }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <TitleBar overline={projectName} title={t('viewpoint.chooser.title')} onBack={navigateBack} />
      <ScrollView
        // The dialogs and the picker are children, and their buttons must work with the keyboard up.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 16,
          paddingHorizontal: 20,
          paddingBottom: insets.bottom + 20,
        }}
      >
        <Typography color="text-secondary">{t('viewpoint.chooser.intro')}</Typography>
        <ViewpointOptions {...optionsProps} />
      </ScrollView>
    </View>
  );
}
