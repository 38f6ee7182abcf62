import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEditorMapRoute } from '~/components/navigation/routes';
import { RoundButton } from '~/components/ui/round-button';
import { useServices } from '~/services/services';

import { LayoutMap } from './layout-map';

export function LayoutMapCard(): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  return (
    <View className="h-64 overflow-hidden rounded-lg border border-border">
      <LayoutMap>
        {map && (
          <RoundButton
            icon={Maximize}
            label={t('editor.expandMap')}
            onPress={() => router.navigate(getEditorMapRoute())}
            testID="expand-map"
          />
        )}
      </LayoutMap>
    </View>
  );
}
