import type { PricedStation } from '../../domain/station';
import { addTo, remembered } from '../collections';
import { spellings } from '../text/fold';
import { buildKeyIndex } from '../text/keyIndex';
import type { KeyIndex } from '../text/keyIndex';
import { placeKey } from '../towns/places';
import type { Places } from '../towns/places';
import { COMPASS_ENDING } from './streetTypes';
import { streetName } from './streetName';
import { identifies, streetWords } from './streetWords';
import type { StreetWord } from './streetWords';

/** A street within one town, or a national road as a whole. */
export interface Street {
  position: number;
  key: string;
  label: string;
  /** The town's row among the places; undefined for a whole road, or where the town is unknown. */
  town: number | undefined;
  wholeRoad: boolean;
  stations: PricedStation[];
  /** A bit for each word that identifies the street. */
  nameBits: number;
  /** The meanings of all words in its stations' addresses. */
  meanings: string[];
  /** The kinds of street that its name holds. */
  kinds: string[];
  /** `meaningOf` each address that says more than the name and a house number. */
  addresses: string[];
}

export interface StreetTable {
  streets: Street[];
  /** Words and runs of joined words. A ref holds a street's position above the bits of the words it spells. */
  index: KeyIndex;
  byKey: Map<string, Street>;
  byTown: Map<number, number[]>;
}

export const NAME_BITS = 8;
const MAX_JOINED_WORDS = 4;
/** Roads whose number means the same road throughout a country. */
const NATIONAL_ROAD = /^(ss|n|rn|dn|dk)\d/;
/** Italy's ministry writes a state road as `16 Adriatica, Km. 12`. */
const BARE_STATE_ROAD = /^\d{1,3} \D+, km/i;

/** A name's words, and its keys: every word and every run of neighbours joined, each with the bits it spells. */
function nameOf(label: string): { words: StreetWord[]; keys: Map<string, number> } {
  const spelled = spellings(label).map(streetWords);
  const keys = new Map<string, number>();
  for (const words of spelled) {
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
  return { words: spelled[0], keys };
}

/** The same for every way to write an address. */
export function meaningOf(words: readonly StreetWord[]): string {
  let meaning = '';
  for (const word of words) if (word.role !== 'filler') meaning += word.meaning;
  return meaning;
}

export function buildStreetTable(stations: readonly PricedStation[], places: Places): StreetTable {
  const byKey = new Map<string, Street>();
  const byTown = new Map<number, number[]>();
  const refsByKey = new Map<string, number[]>();
  const readName = remembered(nameOf);
  const townKey = remembered((town: number) => placeKey(places, town));

  function addKey(key: string, { position }: Street, bits: number): void {
    addTo(refsByKey, key, (position << NAME_BITS) | bits);
  }

  function streetFor(station: PricedStation, label: string, words: StreetWord[], wholeRoad: boolean): Street {
    const town = wholeRoad ? undefined : places.rowOf.get(station);
    const where = town === undefined ? station.id : townKey(town);
    const key = `street:${wholeRoad ? station.countryCode : where}:${meaningOf(words)}`;
    let street = byKey.get(key);
    if (!street) {
      const nameBits = (1 << Math.min(NAME_BITS, words.filter(identifies).length)) - 1;
      const kinds = words.filter((word) => word.role === 'kind').map((word) => word.meaning);
      street = {
        position: byKey.size,
        key,
        label,
        town,
        wholeRoad,
        stations: [],
        nameBits,
        kinds,
        meanings: [],
        addresses: [],
      };
      byKey.set(key, street);
      if (town !== undefined) addTo(byTown, town, street.position);
    }
    if (street.stations[street.stations.length - 1] !== station) street.stations.push(station);
    return street;
  }

  /** `rest` holds the other words of the station's address, which find the street but need not be typed. */
  function add(station: PricedStation, label: string, rest: StreetWord[], wholeRoad = false): Street {
    const { words, keys } = readName(label);
    const street = streetFor(station, label, words, wholeRoad);
    keys.forEach((bits, key) => addKey(key, street, bits));
    for (const word of rest) if (identifies(word) && !keys.has(word.text)) addKey(word.text, street, 0);
    street.meanings = [
      ...new Set(street.meanings.concat((rest.length > 0 ? rest : words).map((word) => word.meaning))),
    ];
    return street;
  }

  for (const station of stations) {
    const isStateRoad = station.countryCode === 'IT' && BARE_STATE_ROAD.test(station.street);
    const address = isStateRoad ? `SS ${station.street}` : station.street;
    const words = streetWords(address);
    if (words.length === 0) continue;
    const label = streetName(address);
    const street = add(station, label, words);
    if (
      words.some((word) => word.text === 'km') ||
      words.filter(identifies).length > Math.log2(street.nameBits + 1)
    ) {
      street.addresses.push(meaningOf(words), meaningOf(isStateRoad ? streetWords(station.street) : words));
    }
    const whole = label.replace(COMPASS_ENDING, '');
    if (whole !== label && streetWords(whole).some(identifies)) add(station, whole, []);
    for (const { role, text } of words) {
      if (role === 'road' && NATIONAL_ROAD.test(text)) add(station, text.toUpperCase(), [], true);
    }
  }

  return { streets: [...byKey.values()], index: buildKeyIndex(refsByKey), byKey, byTown };
}
