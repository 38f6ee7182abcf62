import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '~/components/navigation/routes';
import { TitleBar } from '~/components/navigation/title-bar';
import { ListRow } from '~/components/ui/list-row';
import { Sheet } from '~/components/ui/sheet';
import { Typography } from '~/components/ui/typography';
import type { LicenseList, PackageLicense } from '~/lib/licenses/license-list';
import licensesJson from '~/lib/licenses/licenses.json';

const { packages, texts }: LicenseList = licensesJson;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense | null>(null);

  return (
    <View className="flex-1 bg-background" testID="licenses-screen">
      <TitleBar
        overline={t('common.tabs.info')}
        title={t('info.licenses.title')}
        onBack={navigateBack}
      />
      <FlashList
        data={packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 20 }}
        ListHeaderComponent={
          <Typography color="text-secondary" className="pb-3">
            {t('info.licenses.intro')}
          </Typography>
        }
        renderItem={({ item }) => (
          <View className="border-t border-border">
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setSelectedPackage(item)}
              testID="license-row"
            />
          </View>
        )}
      />
      {selectedPackage && (
        <Sheet
          isOpen
          overline={selectedPackage.license}
          title={selectedPackage.name}
          onClose={() => setSelectedPackage(null)}
          testID="license-sheet"
        >
          {selectedPackage.copyright ? <Typography>{selectedPackage.copyright}</Typography> : null}
          <Typography variant="caption" color="text-secondary">
            {texts[selectedPackage.license]}
          </Typography>
        </Sheet>
      )}
    </View>
  );
}
