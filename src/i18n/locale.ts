import { isLanguage } from '../domain/languages';
import type { Language } from '../domain/languages';

export interface Locale {
  language: Language;
  /** The tag for numbers and dates, such as `de-CH`. */
  tag: string;
}

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** The chosen language, or the device's first that the app speaks, in the device's region for that language. */
export function resolveLocale(choice: Language | 'system', device: readonly DeviceLocale[]): Locale {
  const language =
    choice === 'system' ? (device.map((l) => l.languageCode).find(isLanguage) ?? 'en') : choice;
  const region = device.find((l) => l.languageCode === language)?.regionCode ?? (language === 'en' && 'GB');
  return { language, tag: region ? `${language}-${region}` : language };
}
