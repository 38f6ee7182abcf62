import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RaisedButton } from '~/components/ui/raised-button';
import { Typography } from '~/components/ui/typography';
import { useUpdateSettings } from '~/lib/settings/use-setting';
import { ThemeProvider } from '~/theme/theme-provider';

import { DisclaimerItems } from './disclaimer-items';
import { WelcomeIllustration } from './welcome-illustration';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      {/* The button scrolls with the text, so that it follows the whole disclaimer on a small screen. */}
      <ScrollView bounces={false} className="bg-background" contentContainerClassName="grow">
        <WelcomeIllustration />
        <View className="-mt-4 gap-4 px-5" style={{ paddingBottom: insets.bottom + 16 }}>
          <View className="gap-1.5">
            <Typography variant="overline" color="primary">
              {t('common.appName')}
            </Typography>
            <Typography variant="hero" role="heading">
              {t('startup.headline')}
            </Typography>
          </View>
          <DisclaimerItems />
          <RaisedButton
            label={t('startup.accept')}
            onPress={() => updateSettings({ disclaimerAccepted: true })}
            testID="accept-disclaimer"
          />
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}
