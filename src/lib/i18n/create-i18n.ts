import { createInstance, type i18n } from 'i18next';

import type { Settings } from '~/lib/settings/settings';

import { en } from './en';
import { sv } from './sv';
import type { Language } from './translation';

export function resolveLanguage(setting: Settings['language'], systemCodes: string[]): Language {
  if (setting !== 'system') return setting;
  return systemCodes.find((code) => code === 'sv' || code === 'en') ?? 'en';
}

/**
 * Where `Intl.PluralRules` is missing, as it may be on Hermes, i18next selects `_one` for a count
 * of 1 and `_other` otherwise. That is the rule of both languages.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, sv: { translation: sv } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
