import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '~/components/ui/round-button';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Typography } from '~/components/ui/typography';
import { useIosAnnouncement } from '~/components/ui/use-ios-announcement';
import { useSetting, useUpdateSettings } from '~/lib/settings/use-setting';
import { usePalette } from '~/theme/theme-provider';

const MAP_FILTERS = ['public', 'own', 'both'] as const;

/** From the top safe area to the bottom of the toolbar's first row. */
export const TOOLBAR_HEIGHT_PX = 54;

interface MapToolbarProps {
  isOffline: boolean;
  onSearch: () => void;
}

export function MapToolbar({ isOffline, onSearch }: MapToolbarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const mapFilter = useSetting((settings) => settings.mapFilter);
  const updateSettings = useUpdateSettings();
  useIosAnnouncement(isOffline ? t('map.offline') : undefined);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-5 gap-2"
      style={{ top: insets.top + 8 }}
    >
      <View pointerEvents="box-none" className="flex-row items-center gap-2">
        <SegmentedControl
          label={t('map.filter.label')}
          options={MAP_FILTERS.map((value) => ({ value, label: t(`map.filter.${value}`) }))}
          value={mapFilter}
          onChange={(value) => updateSettings({ mapFilter: value })}
          className="flex-1"
        />
        <RoundButton
          icon={Search}
          label={t('map.search.open')}
          onPress={onSearch}
          testID="open-search"
        />
      </View>
      {isOffline && (
        <View
          role="alert"
          aria-live="polite"
          className="max-w-full flex-row items-center gap-2 self-center rounded-md border border-warning/50 bg-surface/95 px-3 py-1.5"
        >
          <CloudOff size={14} color={palette.warning} />
          <Typography variant="caption" color="warning" className="shrink">
            {t('map.offline')}
          </Typography>
        </View>
      )}
    </View>
  );
}
