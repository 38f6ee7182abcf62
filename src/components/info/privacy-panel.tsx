import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconParagraph } from '~/components/ui/icon-paragraph';
import { Panel } from '~/components/ui/panel';

const ITEMS = [
  { key: 'phone', icon: Smartphone },
  { key: 'mapbox', icon: MapIcon },
  { key: 'refresh', icon: RefreshCw },
] as const;

export function PrivacyPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel className="gap-4 p-4">
      {ITEMS.map(({ key, icon }) => (
        <IconParagraph
          key={key}
          icon={icon}
          title={t(`info.privacy.${key}.title`)}
          body={t(`info.privacy.${key}.body`)}
        />
      ))}
    </Panel>
  );
}
