import { trailingCountry } from '../countryNames';
import type { CountryNames } from '../countryNames';
import { foldKey, foldWords } from '../text/fold';

export interface CityReading {
  name: string;
  country?: string;
  /** The name must be whole, since what follows it could as well be the rest of another name. */
  finished?: boolean;
}

/** Where two letters after a town's name are its province or canton. */
const PROVINCE_COUNTRIES = ['IT', 'CH'];
const POSTAL_CODE = /(^|\s)([a-z]{1,2}-)?\d[\d -]{2,}\d(?=[\s,]|$)/i;
/** A district's number or part of town, as in `Praha 4`, `Paris 15e` and `Milano Centro`. */
const DISTRICT =
  /^(\d\d?(e|er|eme)?|[ivx]{2,5}|bezirk|arrondissement|[cz]entr(o|um|e|u)|center|ville|mitte|nord|sud|est|ost|ovest|west)$/;
/** Capitals after a name in small letters are a code, not the start of another word. */
const ENDS_IN_CODE = /[a-z]\S*\s+[A-Z]{2}\s*$/;
/** With the rest of the text cut away, fewer letters than this say too little to guess a town from. */
const MIN_CUT_NAME = 3;

/** The ways to read typed text as a town with something after it, the likeliest first. */
export function cityReadings(typed: string, countries: CountryNames): CityReading[] {
  const text = typed.replace(POSTAL_CODE, ' ');
  const readings = withRegion(text, countries).map((reading) =>
    reading.name !== text && foldKey(reading.name).length < MIN_CUT_NAME
      ? { ...reading, finished: true }
      : reading,
  );
  return [...readings, ...readings.flatMap(withoutDistrict)];
}

function withoutDistrict(reading: CityReading): CityReading[] {
  const words = foldWords(reading.name);
  let length = words.length;
  while (length > 1 && DISTRICT.test(words[length - 1])) length--;
  const name = words.slice(0, length).join(' ');
  return length < words.length && name.length >= MIN_CUT_NAME ? [{ ...reading, name, finished: true }] : [];
}

function withRegion(text: string, countries: CountryNames): CityReading[] {
  const whole = { name: text };
  const inProvince = (name: string, suffix: string): CityReading[] =>
    suffix.length === 2 ? PROVINCE_COUNTRIES.map((country) => ({ name, country })) : [];

  const parts = text.split(/[,(]/).filter((part) => foldKey(part));
  if (parts.length > 1) {
    const suffix = foldKey(parts[parts.length - 1]);
    const country = countries.get(suffix);
    if (!country) return [whole, ...inProvince(parts[0], suffix), { name: parts[0] }];
    const inCountry = [...new Set([parts.slice(0, -1).join(' '), parts[0]])].map((name) => ({
      name,
      country,
    }));
    const others = inProvince(parts[0], suffix);
    // One letter is as likely to start the rest of a name, as in `Frankfurt (M`, as to be a country's sign.
    return suffix.length === 1 ? [whole, ...inCountry, { name: parts[0] }] : [...inCountry, ...others, whole];
  }

  const words = foldWords(text);
  if (words.length < 2) return [whole];
  const named = trailingCountry(words, countries);
  const last = words[words.length - 1];
  const shorter = [
    ...(named ? [{ name: words.slice(0, -named.length).join(' '), country: named.country }] : []),
    ...inProvince(words.slice(0, -1).join(' '), last),
  ];
  const others = shorter.map((reading) => ({ ...reading, finished: last.length <= 2 }));
  return ENDS_IN_CODE.test(text) ? [...others, whole] : [whole, ...others];
}
