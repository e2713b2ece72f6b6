import { spellings } from '../text/fold';
import { COMPASS_ENDING } from './streetTypes';
import { identifies } from './streetWords';
import type { StreetWord, streetWords } from './streetWords';

/** What all streets of one name share. */
export interface NameFacts {
  label: string;
  /** `meaningOf` its words. */
  meaning: string;
  /** The meaning of each word. */
  meanings: readonly string[];
  /** The kinds of street that it holds. */
  kinds: readonly string[];
  /** The first letter of each word that identifies the street. A word's bit is `1 <<` its position here. */
  initials: string;
}

/** A name, with what only building the index needs. */
export interface ParsedName {
  facts: NameFacts;
  /** Every word and every run of neighbours joined, each with the bits of the words it spells. */
  keys: Map<string, number>;
  /** The long street that it is a part of: `Via Emilia` for `Via Emilia Est`. */
  partOf: string | null;
  roads: string[];
}

export const NAME_BITS = 8;
const MAX_JOINED_WORDS = 4;
/** Roads whose number means the same road throughout a country. */
const NATIONAL_ROAD = /^(ss|n|rn|dn|dk)\d/;

/** The same for every way to write an address. */
export function meaningOf(words: readonly StreetWord[]): string {
  let meaning = '';
  for (const word of words) if (word.role !== 'filler') meaning += word.meaning;
  return meaning;
}

export function nationalRoads(words: readonly StreetWord[]): string[] {
  return words
    .filter(({ role, text }) => role === 'road' && NATIONAL_ROAD.test(text))
    .map(({ text }) => text.toUpperCase());
}

function addKeys(words: readonly StreetWord[], keys: Map<string, number>): void {
  let count = 0;
  const bitOf = words.map((word) => (identifies(word) && count < NAME_BITS ? 1 << count++ : 0));
  for (let from = 0; from < words.length; from++) {
    let key = '';
    let bits = 0;
    for (let to = from; to < Math.min(words.length, from + MAX_JOINED_WORDS); to++) {
      key += to > from && words[to].role === 'kind' ? words[to].meaning : words[to].text;
      bits |= bitOf[to];
      if (to === from || bits) keys.set(key, (keys.get(key) ?? 0) | bits);
    }
  }
}

export function parseName(label: string, read: typeof streetWords): ParsedName {
  const words = read(label);
  const keys = new Map<string, number>();
  for (const spelling of spellings(label)) addKeys(read(spelling), keys);
  const initials = words.filter(identifies).map((word) => word.text[0]);
  const whole = label.replace(COMPASS_ENDING, '');
  return {
    facts: {
      label,
      meaning: meaningOf(words),
      meanings: words.map((word) => word.meaning),
      kinds: words.filter((word) => word.role === 'kind').map((word) => word.meaning),
      initials: initials.slice(0, NAME_BITS).join(''),
    },
    keys,
    partOf: whole !== label && read(whole).some(identifies) ? whole : null,
    roads: nationalRoads(words),
  };
}
