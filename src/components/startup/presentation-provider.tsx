import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createI18n, resolveLanguage } from '~/lib/i18n/create-i18n';
import { createFormatter } from '~/lib/i18n/formatter';
import { FormatterContext } from '~/lib/i18n/use-formatter';
import { useSetting } from '~/lib/settings/use-setting';
import { useServices } from '~/services/services';
import { ThemeProvider } from '~/theme/theme-provider';

/** Turns the appearance, language and unit settings into the theme, the texts and the formatter. */
export function PresentationProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const appearance = useSetting((settings) => settings.appearance);
  const languageSetting = useSetting((settings) => settings.language);
  const distanceUnit = useSetting((settings) => settings.distanceUnit);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const language = resolveLanguage(languageSetting, system.getLanguageCodes());
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(language, distanceUnit, i18n.t),
    [language, distanceUnit, i18n],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>
        <ThemeProvider colorScheme={colorScheme}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}
