import { COUNTRY_CODES, POSTAL_PATTERNS } from '../../domain/countries';
import { readCountryNames } from '../countryNames';
import { foldKey } from '../text/fold';

const WHOLE_CODES = new Map(
  COUNTRY_CODES.map((country) => [country, new RegExp(`^(?:${POSTAL_PATTERNS[country]})$`)]),
);
const SIGNS = readCountryNames();
const BRITISH = ['GB', 'GG', 'GI', 'IM', 'JE'];
export const AREA_LENGTH = 3;

/** Where a country parts a whole code, counted from its end, and with what. */
const SPACING: Record<string, [number, string]> = {
  ...Object.fromEntries(['CZ', 'GR', 'NL', 'SE', 'SK'].map((country) => [country, [2, ' ']])),
  ...Object.fromEntries(BRITISH.map((country) => [country, [3, ' ']])),
  IE: [4, ' '],
  MT: [4, ' '],
  PL: [3, '-'],
  PT: [3, '-'],
};

/** `code` is compact: upper case, with no spacing and no country. */
export function isWholeCode(code: string, country: string): boolean {
  return WHOLE_CODES.get(country)?.test(code) ?? false;
}

/** A stored code made compact: `LV-1234` gives `1234`, and `75008 CEDEX 2` gives `75008`. */
export function compactCode(stored: string, country: string): string {
  if (/^\d+$/.test(stored)) return stored;
  const code = foldKey(stored).toUpperCase();
  if (isWholeCode(code, country)) return code;
  const [, sign = '', rest = code] = /^([A-Z]{1,3})(\d.*)$/.exec(code) ?? [];
  const bare = SIGNS.get(sign.toLowerCase()) === country ? rest : code;
  const digits = /^\d*/.exec(bare)?.[0] ?? '';
  return isWholeCode(digits, country) ? digits : bare;
}

/** A compact code as its country writes it. */
export function formatCode(code: string, country: string): string {
  if (!isWholeCode(code, country)) return code;
  if (country === 'LV' || country === 'MD') return `${country}-${code}`;
  const spacing = SPACING[country];
  return spacing ? code.slice(0, -spacing[0]) + spacing[1] + code.slice(-spacing[0]) : code;
}

/** The postal area of a code: its first three characters, or the outward part of a British one. */
export function areaOf(code: string, country: string): string {
  if (!BRITISH.includes(country)) return code.slice(0, AREA_LENGTH);
  return isWholeCode(code, country) ? code.slice(0, -3) : code;
}
