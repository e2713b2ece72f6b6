import { trailingCountry } from '../countryNames';
import type { CountryNames } from '../countryNames';
import { foldWords } from '../text/fold';

export interface PostalReading {
  /** Compact, and perhaps only the start of a code. */
  code: string;
  country?: string;
  /** The words around the code; empty when there are none. */
  town: string;
}

const DIGIT = /\d/;
const MIN_TOWN_LETTERS = 3;

function readingAt(words: string[], from: number, to: number, countries: CountryNames): PostalReading | null {
  const code = words.slice(from, to).join('').toUpperCase();
  const before = words.slice(0, from);
  const after = words.slice(to);
  // A code is never cut from the digits next to it; a house number before a long code is another matter.
  if (!DIGIT.test(code) || DIGIT.test(after[0] ?? '')) return null;
  if (code.length < 4 && before.some((word) => DIGIT.test(word))) return null;

  let country = countries.get(before[before.length - 1]);
  if (country) before.pop();
  const named = trailingCountry([code, ...after], countries);
  // One letter after four digits is a Dutch code being typed.
  if (named && after.join('').length > 1) {
    country ??= named.country;
    after.splice(-named.length);
  }
  const town = (after.length > 0 ? after : before).join(' ');
  // One or two letters may belong to the code, unless it is too long for a Dutch one.
  const mayBeCode = code.length < 3 || (town.length < MIN_TOWN_LETTERS && !/^\d{5}/.test(code));
  if (town && mayBeCode && !country) return null;
  return { code, country, town: town.length < MIN_TOWN_LETTERS ? '' : town };
}

/** Every way to find a code in typed text. `E1 6AN` and `E-16001` differ only in which codes exist. */
export function postalReadings(text: string, countries: CountryNames): PostalReading[] {
  const words = foldWords(text);
  if (!words.some((word) => DIGIT.test(word))) {
    return words.length === 1 ? [{ code: words[0].toUpperCase(), town: '' }] : [];
  }
  const [, sign, digits] = /^([a-z]{1,3})(\d{3,}[a-z]*)$/.exec(words[0]) ?? [];
  const splits = countries.has(sign) ? [words, [sign, digits, ...words.slice(1)]] : [words];
  return splits.flatMap((split) =>
    split.flatMap((_, from) =>
      [1, 2, 3].flatMap((length) =>
        from + length > split.length ? [] : (readingAt(split, from, from + length, countries) ?? []),
      ),
    ),
  );
}
