import { remembered } from '../../domain/remembered';
import type { PricedStation } from '../../domain/station';
import { addTo, positionsByGroup } from '../collections';
import { buildKeyIndex } from '../text/keyIndex';
import type { KeyIndex } from '../text/keyIndex';
import { NO_TOWN } from '../towns/places';
import type { Places } from '../towns/places';
import { meaningOf, NAME_BITS, nationalRoads, parseName } from './nameFacts';
import type { NameFacts, ParsedName } from './nameFacts';
import { streetName } from './streetName';
import { identifies, streetWords } from './streetWords';

/** A street within one town, or a national road as a whole. There is about one per station, so it is kept small. */
export interface Street {
  name: NameFacts;
  /** The town's row among the places, or `NO_TOWN`, or `WHOLE_ROAD`. */
  town: number;
  stations: readonly PricedStation[];
  /** The meanings of the words that its stations' addresses have beyond the name. */
  extras: readonly string[];
  /** `meaningOf` each address that says more than the name and a house number. */
  addresses: readonly string[];
}

export interface StreetTable {
  streets: Street[];
  /** Words and runs of joined words. A ref holds a street's position above the bits of the words it spells. */
  index: KeyIndex;
  /** The positions of a town's streets. */
  inTown(row: number): number[];
}

export const WHOLE_ROAD = -2;
const NONE: readonly string[] = [];
/** Italy's ministry writes a state road as `16 Adriatica, Km. 12`. */
const BARE_STATE_ROAD = /^\d{1,3} \D+, km/i;
const HOUSE_NUMBER = /^(?:,? (\d+))?$/;

function union(held: readonly string[], more: readonly string[]): readonly string[] {
  return held.length === 0 ? more : held.concat(more.filter((word) => !held.includes(word)));
}

export function buildStreetTable(stations: readonly PricedStation[], places: Places): StreetTable {
  const streets: Street[] = [];
  const positions = new Map<string, number>();
  const refsByKey = new Map<string, number[]>();
  const read = remembered(streetWords);
  const nameOf = remembered((label: string) => parseName(label, read));
  const listOf = remembered((number: string | undefined) => (number ? [number] : NONE));

  /** Adds the station to the street of that name in that town, and gives the street's position. */
  function add(station: PricedStation, { facts, keys }: ParsedName, town: number): number {
    const where = town === WHOLE_ROAD ? station.countryCode : town === NO_TOWN ? `id ${station.id}` : town;
    const id = `${where}:${facts.meaning}`;
    const at = positions.get(id) ?? streets.length;
    const street: Street | undefined = streets[at];
    if (!street) {
      positions.set(id, at);
      streets.push({ name: facts, town, stations: [station], extras: NONE, addresses: NONE });
    } else {
      if (!street.stations.includes(station)) street.stations = street.stations.concat(station);
      if (street.name === facts) return at;
      street.extras = union(street.extras, facts.meanings);
    }
    keys.forEach((bits, key) => addTo(refsByKey, key, (at << NAME_BITS) | bits));
    return at;
  }

  /** The other words of an address find the street, but need not be typed. */
  function addRemarks(at: number, name: ParsedName, address: string, stored: string): void {
    const street = streets[at];
    const words = read(address);
    const naming = words.filter(identifies);
    for (const { text } of naming) if (!name.keys.has(text)) addTo(refsByKey, text, at << NAME_BITS);
    const extras = words.map((word) => word.meaning).filter((word) => !street.name.meanings.includes(word));
    street.extras = union(street.extras, extras);
    if (naming.length > street.name.initials.length || words.some((word) => word.text === 'km'))
      street.addresses = street.addresses.concat(
        meaningOf(words),
        address === stored ? [] : meaningOf(read(stored)),
      );
  }

  stations.forEach((station, position) => {
    const isStateRoad = station.countryCode === 'IT' && BARE_STATE_ROAD.test(station.street);
    const address = isStateRoad ? `SS ${station.street}` : station.street;
    const label = streetName(address, read);
    const name = nameOf(label);
    if (name.keys.size === 0) return;
    const town = places.rows[position];
    const at = add(station, name, town);
    // Most addresses are a name and a house number, and need no second reading.
    const plain = address.startsWith(label) && HOUSE_NUMBER.exec(address.slice(label.length));
    if (plain) streets[at].extras = union(streets[at].extras, listOf(plain[1]));
    else addRemarks(at, name, address, station.street);
    if (name.partOf) add(station, nameOf(name.partOf), town);
    for (const road of plain ? name.roads : nationalRoads(read(address)))
      add(station, nameOf(road), WHOLE_ROAD);
  });

  const inTown = positionsByGroup(
    streets.map(({ town }) => town),
    places.lat.length,
  );
  return { streets, index: buildKeyIndex(refsByKey), inTown };
}
