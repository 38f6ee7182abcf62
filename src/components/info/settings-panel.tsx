import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '~/components/ui/list-row';
import { RowPanel } from '~/components/ui/panel';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { useSetting, useUpdateSettings } from '~/lib/settings/use-setting';

import { EyeHeightDialog } from './eye-height-dialog';

const DISTANCE_UNIT_OPTIONS = [
  { value: 'm', label: 'm' },
  { value: 'km', label: 'km' },
] as const;

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'sv', label: 'Svenska' },
  { value: 'en', label: 'English' },
] as const;

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsPanel(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useSetting((allSettings) => allSettings);
  const updateSettings = useUpdateSettings();
  const [isEyeHeightDialogOpen, setIsEyeHeightDialogOpen] = useState(false);

  return (
    <>
      <RowPanel>
        <ListRow
          title={t('info.settings.distances')}
          trailing={
            <SegmentedControl
              label={t('info.settings.distances')}
              options={DISTANCE_UNIT_OPTIONS}
              value={settings.distanceUnit}
              onChange={(distanceUnit) => updateSettings({ distanceUnit })}
              className="w-32"
            />
          }
        />
        <ListRow
          title={t('info.settings.eyeHeight')}
          value={`${formatter.formatNumber(settings.eyeHeightM, 2)} m`}
          onPress={() => setIsEyeHeightDialogOpen(true)}
          testID="eye-height-row"
        />
        <StackedRow title={t('info.settings.appearance')}>
          <SegmentedControl
            label={t('info.settings.appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(`info.settings.${value}`) }))}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
        </StackedRow>
        <StackedRow title={t('info.settings.language')}>
          <SegmentedControl
            label={t('info.settings.language')}
            options={[{ value: 'system', label: t('info.settings.system') }, ...LANGUAGE_OPTIONS]}
            value={settings.language}
            onChange={(language) => updateSettings({ language })}
          />
        </StackedRow>
      </RowPanel>
      {isEyeHeightDialogOpen && <EyeHeightDialog onClose={() => setIsEyeHeightDialogOpen(false)} />}
    </>
  );
}

function StackedRow({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 py-3">
      <Typography>{title}</Typography>
      {children}
    </View>
  );
}
