import { COUNTRY_CODES } from '../../src/domain/countries';
import { LANGUAGES } from '../../src/domain/languages';
import { foldKey, spellings } from '../../src/search/text/fold';

/** Names in daily use that the standard ones leave out. */
const INFORMAL: Record<string, string[]> = {
  BA: ['Bosnia', 'Bosnien', 'Bosnie', 'Bosnia and Herzegovina'],
  CZ: ['Czech Republic', 'Tschechische Republik', 'Repubblica Ceca', 'République tchèque', 'Česká republika'],
  GB: [
    'England',
    'Scotland',
    'Wales',
    'Great Britain',
    'Großbritannien',
    'Inghilterra',
    'Angleterre',
    'Inglaterra',
  ],
  MK: ['Macedonia', 'Mazedonien', 'Macédoine'],
  NL: ['Holland', 'Olanda', 'Holanda', 'Hollande', 'The Netherlands'],
  TR: ['Turkey'],
};

/** The text that `readCountryNames` takes: each country in the app's languages and in its own. */
export function encodeCountries(): string {
  const pairs = COUNTRY_CODES.flatMap((code) => {
    const languages = [...LANGUAGES, new Intl.Locale(`und-${code}`).maximize().language];
    const names = languages.map(
      (language) => new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code,
    );
    return [...names, ...(INFORMAL[code] ?? [])].flatMap(spellings).map((name) => `${foldKey(name)}=${code}`);
  });
  return [...new Set(pairs)].join('\n');
}
