import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconParagraph } from '~/components/ui/icon-paragraph';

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
        <IconParagraph
          key={key}
          icon={icon}
          title={t(`common.${key}.title`)}
          body={t(`common.${key}.body`)}
        />
      ))}
    </View>
  );
}
