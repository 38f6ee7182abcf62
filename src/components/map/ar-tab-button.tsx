import { LinearGradient } from 'expo-linear-gradient';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { ModalDialog } from '~/components/ui/modal-dialog';
import { RaisedButton } from '~/components/ui/raised-button';
import { Typography } from '~/components/ui/typography';
import { useServices } from '~/services/services';
import { usePalette } from '~/theme/theme-provider';

import { useArShortcut } from './use-ar-shortcut';

/** The tab bar's raised button, which opens the selected project in AR, else the nearest. */
export function ArTabButton(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const palette = usePalette();
  const { state, openAr, dismiss } = useArShortcut();

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('map.arButton.label')}
        aria-busy={state === 'waiting'}
        onPressIn={system.playSelectionHaptic}
        onPress={openAr}
        testID="tab-ar"
        className="h-[65px] w-[62px] rounded-full bg-primary-shadow"
      >
        {({ pressed }) => (
          <View
            className="size-[62px] items-center justify-center overflow-hidden rounded-full"
            style={{ marginTop: pressed ? 3 : 0 }}
          >
            <LinearGradient
              colors={[palette.primary, palette['primary-gradient-end']]}
              style={StyleSheet.absoluteFill}
            />
            <View aria-hidden className="absolute">
              {state === 'waiting' ? (
                <ActivityIndicator color={palette['on-primary']} />
              ) : (
                <Scan size={40} strokeWidth={1.5} color={palette['on-primary']} />
              )}
            </View>
            {state !== 'waiting' && (
              <Typography variant="compact" color="on-primary" allowFontScaling={false}>
                {t('common.tabs.ar')}
              </Typography>
            )}
          </View>
        )}
      </Pressable>
      <ModalDialog
        isOpen={state === 'noProject'}
        onClose={dismiss}
        title={t('map.arButton.noProjectTitle')}
        message={t('map.arButton.noProjectBody')}
      >
        <RaisedButton label={t('common.close')} variant="secondary" onPress={dismiss} />
      </ModalDialog>
    </>
  );
}
