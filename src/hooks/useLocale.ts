import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { Language } from '../domain/languages';
import { i18n } from '../i18n';
import { formatsFor } from '../i18n/formats';
import type { Formats } from '../i18n/formats';
import { resolveLocale } from '../i18n/locale';
import type { Locale } from '../i18n/locale';
import { usePreference } from './usePreferences';

const localeStore = createStore<Locale>(() => resolveLocale('system', []));

/** Keeps the app in the language that Settings or the device asks for. Called once, at the root. */
export function useLocaleSync(): void {
  const { language, tag } = resolveLocale(usePreference('language'), useLocales());
  useLayoutEffect(() => {
    localeStore.setState({ language, tag });
    void i18n.changeLanguage(tag);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language, tag]);
}

export function useLanguage(): Language {
  return useStore(localeStore, (locale) => locale.language);
}

export function useFormats(): Formats {
  return formatsFor(useStore(localeStore, (locale) => locale.tag));
}
