import { distanceKm } from '../../domain/geo';
import type { PricedStation } from '../../domain/station';
import { addTo, groupBy, mostCommon } from '../collections';
import { middleOf, stationScore } from '../ranking';
import { foldKey } from '../text/fold';
import { buildKeyIndex } from '../text/keyIndex';
import type { KeyIndex } from '../text/keyIndex';
import { builtUpKm, linkTown, SAME_NAME_KM } from './linkTown';
import { allKeys, wholeKeys } from './nameKeys';
import {
  countryOf,
  localNameOf,
  MAX_NAMES,
  packFacts,
  packRef,
  pointOf,
  REF_TOWN_SHIFT,
  UNITS_PER_DEGREE,
} from './townTable';
import type { TownTable } from './townTable';

/** The listed towns joined with the stations. Cities that only stations name follow as further rows. */
export interface Places extends TownTable {
  /** The listed towns' keys, and those of the stations' own spellings. */
  indexes: KeyIndex[];
  stations: Map<number, PricedStation[]>;
  /** `stationScore` by row. */
  stationScores: Float32Array;
  /** The row of a station's city, or else of the town that it is near. */
  rowOf: Map<PricedStation, number>;
}

/** Names a row alike in every build and on the backend. */
export function placeKey(places: Places, row: number): string {
  const name = localNameOf(places, row);
  return `city:${countryOf(places, row)}:${name}:${places.lat[row]},${places.lon[row]}`;
}

const UNLISTED_POPULATION = 1000;
/** Stations this close together that spell their city alike share one look-up. */
const SAME_LINK_KM = 5;

interface Link {
  name: string;
  ref: number | null;
  stations: PricedStation[];
}

function linkStations(towns: TownTable, stations: readonly PricedStation[]): Link[] {
  const links = new Map<string, Link[]>();
  for (const station of stations) {
    const name = station.city || station.nearTown;
    if (!name) continue;
    const id = station.countryCode + name;
    const link = links.get(id)?.find((other) => distanceKm(other.stations[0], station) < SAME_LINK_KM);
    if (link) link.stations.push(station);
    else addTo(links, id, { name, ref: linkTown(towns, name, station), stations: [station] });
  }
  return [...links.values()].flat();
}

/** Gathers the stations of each city that is not listed, keeping distant namesakes apart. */
function unlistedCities(links: readonly Link[]): PricedStation[][] {
  const cities = new Map<string, PricedStation[][]>();
  for (const { name, stations } of links) {
    const id = stations[0].countryCode + [...wholeKeys(name).keys()].sort()[0];
    const city = cities.get(id)?.find(([first]) => distanceKm(first, stations[0]) < SAME_NAME_KM);
    if (city) city.push(...stations);
    else addTo(cities, id, [...stations]);
  }
  return [...cities.values()].flat();
}

function extended(column: Int32Array, more: number[]): Int32Array {
  const longer = new Int32Array(column.length + more.length);
  longer.set(column);
  longer.set(more, column.length);
  return longer;
}

export function joinPlaces(towns: TownTable, stations: readonly PricedStation[]): Places {
  const links = linkStations(towns, stations);
  const unlisted = unlistedCities(links.filter(({ ref, name }) => ref === null && foldKey(name)));
  const points = unlisted.map(middleOf);
  const names = towns.names.concat(unlisted.map(() => ''));
  const rowOf = new Map<PricedStation, number>();
  const refsByKey = new Map<string, number[]>();

  function addSpelling(row: number, spelling: string): void {
    const name = spelling.replace(/\s+/g, ' ').trim();
    const known = names[row] ? names[row].split('\t') : [];
    let position = known.indexOf(name);
    if (position < 0) position = known.push(name) - 1;
    if (position >= MAX_NAMES) return;
    names[row] = known.join('\t');
    for (const [key, flags] of allKeys(name)) addTo(refsByKey, key, packRef(row, position, flags));
  }

  for (const { name, ref, stations: linked } of links) {
    if (ref === null) continue;
    const row = ref >> REF_TOWN_SHIFT;
    for (const station of linked) rowOf.set(station, row);
    const local = localNameOf(towns, row);
    // The listed spelling has the accents right, so a station's own is added only when it folds otherwise.
    if (name !== local && !wholeKeys(local).has(foldKey(name))) addSpelling(row, name);
  }
  unlisted.forEach((members, i) => {
    const row = towns.names.length + i;
    const spelled = members.map((station) => station.city || (station.nearTown ?? ''));
    for (const name of new Set([mostCommon(spelled), ...spelled])) addSpelling(row, name);
    for (const station of members) rowOf.set(station, row);
  });

  const table: TownTable = {
    index: towns.index,
    names,
    lat: extended(
      towns.lat,
      points.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
    ),
    lon: extended(
      towns.lon,
      points.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE)),
    ),
    facts: extended(
      towns.facts,
      unlisted.map(([first]) => packFacts(first.countryCode, UNLISTED_POPULATION)),
    ),
  };
  const own = groupBy(
    stations.filter((station) => liesIn(table, rowOf.get(station), station)),
    (station) => rowOf.get(station) as number,
  );
  const stationScores = new Float32Array(names.length);
  own.forEach((members, row) => (stationScores[row] = stationScore(members.length)));
  return { ...table, indexes: [towns.index, buildKeyIndex(refsByKey)], stations: own, stationScores, rowOf };
}

/** A station with no city counts for the town that it is near only when it lies among that town's streets. */
function liesIn(table: TownTable, row: number | undefined, station: PricedStation): boolean {
  if (row === undefined) return false;
  return station.city !== '' || distanceKm(station, pointOf(table, row)) <= builtUpKm(table, row);
}
