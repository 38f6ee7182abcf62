import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '~/components/ui/icon-badge';
import { Typography } from '~/components/ui/typography';
import type { MapViewProps } from '~/services/map';
import { useServices } from '~/services/services';
import { useActiveColorScheme } from '~/theme/theme-provider';

/** The map in the current theme, filling its parent. Without a token it says what is wrong. */
export function ThemedMap(props: Omit<MapViewProps, 'colorScheme'>): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const colorScheme = useActiveColorScheme();
  if (map) return <map.MapView colorScheme={colorScheme} {...props} />;

  return (
    <View
      testID="map-unavailable"
      className="flex-1 items-center justify-center gap-1.5 bg-surface-muted px-8"
      style={{ paddingBottom: props.attributionInsetPx }}
    >
      <IconBadge icon={MapPinOff} color="warning" />
      <Typography variant="heading" className="text-center">
        {t('map.noToken.title')}
      </Typography>
      <Typography variant="caption" color="text-secondary" className="text-center">
        {t('map.noToken.body')}
      </Typography>
    </View>
  );
}
