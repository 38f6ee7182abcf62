import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '~/components/ui/icon-badge';
import { Typography } from '~/components/ui/typography';

const ITEMS = [
  { key: 'disclaimer', icon: Scale },
  { key: 'independence', icon: ShieldCheck },
] as const;

/** The disclaimer and the independence notice, for the first launch and the Info tab. */
export function DisclaimerItems(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      {ITEMS.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3">
          <IconBadge icon={icon} />
          <View className="flex-1 gap-0.5">
            <Typography variant="heading">{t(`common.${key}.title`)}</Typography>
            <Typography color="text-secondary">{t(`common.${key}.body`)}</Typography>
          </View>
        </View>
      ))}
    </View>
  );
}
