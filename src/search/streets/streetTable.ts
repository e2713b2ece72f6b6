import type { PricedStation } from '../../domain/station';
import { addTo } from '../collections';
import { spellings } from '../text/fold';
import { buildKeyIndex } from '../text/keyIndex';
import type { KeyIndex } from '../text/keyIndex';
import type { Places } from '../towns/places';
import { localNameOf } from '../towns/townTable';
import { streetName } from './streetName';
import { identifies, streetWords } from './streetWords';
import type { StreetWord } from './streetWords';

/** A street within one town, or a national road as a whole. */
export interface Street {
  key: string;
  label: string;
  /** The town's row among the places; undefined for a whole road, or where the town is unknown. */
  town: number | undefined;
  wholeRoad: boolean;
  stations: PricedStation[];
  /** A bit for each word that identifies the street. */
  nameBits: number;
  /** The meanings of all words in its stations' addresses. */
  meanings: Set<string>;
  /** The kinds of street that its name holds. */
  kinds: string[];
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

/** Every word that identifies a street and every run of neighbours joined, with the name's words in each. */
function addKeys(keys: Map<string, number>, words: readonly StreetWord[], isName: boolean): void {
  let count = 0;
  const bits = words.map((word) => (isName && identifies(word) && count < NAME_BITS ? 1 << count++ : 0));
  for (let from = 0; from < words.length; from++) {
    let key = '';
    let spelled = 0;
    for (let to = from; to < words.length && to < from + (isName ? MAX_JOINED_WORDS : 1); to++) {
      const word = words[to];
      key += word.role === 'kind' && to > from ? word.meaning : word.text;
      spelled |= bits[to];
      if (to === from || spelled) keys.set(key, (keys.get(key) ?? 0) | spelled);
    }
  }
}

export function buildStreetTable(stations: readonly PricedStation[], places: Places): StreetTable {
  const byKey = new Map<string, Street>();
  const keysOf = new Map<Street, Map<string, number>>();

  function add(station: PricedStation, label: string, address: string, wholeRoad: boolean): StreetWord[] {
    const words = streetWords(label);
    const town = wholeRoad ? undefined : places.rowOf.get(station);
    const where =
      town === undefined ? station.id : `${localNameOf(places, town)}:${Math.round(places.lat[town] / 100)}`;
    const named = words.filter((word) => word.role !== 'filler').map((word) => word.meaning);
    const key = `street:${station.countryCode}:${wholeRoad ? '' : where}:${named.join('')}`;
    let street = byKey.get(key);
    if (!street) {
      const nameBits = (1 << Math.min(NAME_BITS, words.filter(identifies).length)) - 1;
      const kinds = words.filter((word) => word.role === 'kind').map((word) => word.meaning);
      street = { key, label, town, wholeRoad, stations: [], nameBits, meanings: new Set(), kinds };
      byKey.set(key, street);
      keysOf.set(street, new Map());
    }
    const keys = keysOf.get(street) as Map<string, number>;
    const all = address === label ? words : streetWords(address);
    if (!street.stations.includes(station)) street.stations.push(station);
    addKeys(keys, words, true);
    for (const other of spellings(label).slice(1)) addKeys(keys, streetWords(other), true);
    addKeys(keys, all.filter(identifies), false);
    for (const word of all) street.meanings.add(word.meaning);
    return all;
  }

  for (const station of stations) {
    const isStateRoad = station.countryCode === 'IT' && BARE_STATE_ROAD.test(station.street);
    const address = isStateRoad ? `SS ${station.street}` : station.street;
    const label = address && streetName(address);
    if (!label) continue;
    for (const { role, text } of add(station, label, address, false)) {
      if (role === 'road' && NATIONAL_ROAD.test(text)) add(station, text.toUpperCase(), text, true);
    }
  }

  const streets = [...byKey.values()];
  const refsByKey = new Map<string, number[]>();
  const byTown = new Map<number, number[]>();
  streets.forEach((street, at) => {
    keysOf.get(street)?.forEach((bits, key) => addTo(refsByKey, key, (at << NAME_BITS) | bits));
    if (street.town !== undefined) addTo(byTown, street.town, at);
  });
  return { streets, index: buildKeyIndex(refsByKey), byKey, byTown };
}
