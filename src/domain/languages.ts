export const LANGUAGES = ['de', 'en', 'es', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A station's text, keyed by language code. */
export type LocalizedText = Record<string, string>;

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.includes(code as Language);
}

/** The text in the wanted language, else in English, else in any language. */
export function pickText(text: LocalizedText | null, language: Language): string | null {
  return (text && (text[language] || text.en || Object.values(text).find(Boolean))) || null;
}
