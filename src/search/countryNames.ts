import { COUNTRY_CODES } from '../domain/countries';

/** The signs on cars, and other habits, where they differ from the ISO code. */
const SIGNS = `
  a=AT and=AD b=BE bih=BA d=DE e=ES el=GR est=EE f=FR fin=FI fl=LI gbz=GI h=HU i=IT irl=IE l=LU m=MT mne=ME
  n=NO nmk=MK p=PT rks=XK rsm=SM s=SE slo=SI srb=RS uk=GB
`;

/** The ISO code for a folded country code, sign or name. */
export type CountryNames = ReadonlyMap<string, string>;

/** `names` holds more pairs in the form `italia=IT`, apart by white space. */
export function readCountryNames(names = ''): CountryNames {
  const pairs = `${SIGNS} ${names}`.trim().split(/\s+/);
  return new Map([
    ...pairs.map((pair) => pair.split('=') as [string, string]),
    ...COUNTRY_CODES.map((code): [string, string] => [code.toLowerCase(), code]),
  ]);
}

const MAX_NAME_WORDS = 3;

/** The country that the last words name, with the number of those words. They are never all the words. */
export function trailingCountry(
  words: readonly string[],
  names: CountryNames,
): { country: string; length: number } | null {
  for (let length = Math.min(MAX_NAME_WORDS, words.length - 1); length > 0; length--) {
    const country = names.get(words.slice(-length).join(''));
    if (country) return { country, length };
  }
  return null;
}
