import { distanceKm } from '../../domain/geo';
import type { PricedStation } from '../../domain/station';
import { addTo, mostCommon, positionsByGroup } from '../collections';
import { middleOf, stationScore } from '../ranking';
import { foldKey } from '../text/fold';
import { buildKeyIndex } from '../text/keyIndex';
import type { KeyIndex } from '../text/keyIndex';
import { builtUpKm, linkTown, SAME_NAME_KM } from './linkTown';
import { allKeys, wholeKeys } from './nameKeys';
import {
  countryOf,
  kmToTown,
  localNameOf,
  MAX_NAMES,
  packFacts,
  packRef,
  REF_TOWN_SHIFT,
  UNITS_PER_DEGREE,
} from './townTable';
import type { TownTable } from './townTable';

/** The listed towns joined with the stations. Cities that only stations name follow as further rows. */
export interface Places extends TownTable {
  /** The listed towns' keys, and those of the stations' own spellings. */
  indexes: KeyIndex[];
  stationsIn(row: number): PricedStation[];
  /** `stationScore` by row. */
  stationScores: Float32Array;
  /** By a station's position: the row of its city, or else of the town that it is near, or `NO_TOWN`. */
  rows: Int32Array;
}

export const NO_TOWN = -1;

/** Names a row alike in every build and on the backend. */
export function placeKey(places: Places, row: number): string {
  const name = localNameOf(places, row);
  return `city:${countryOf(places, row)}:${name}:${places.lat[row]},${places.lon[row]}`;
}

const UNLISTED_POPULATION = 1000;
/** Stations this close together that spell their city alike share one look-up. */
const SAME_LINK_KM = 5;

/** Stations that name one town in one way. */
interface Link {
  name: string;
  /** The first of them. */
  site: PricedStation;
  ref: number | null;
  row: number;
  /** The link before it that has the same name. */
  namesake: Link | undefined;
}

/** The links, and each station's own by its position. */
function linkStations(towns: TownTable, stations: readonly PricedStation[]): [Link[], (Link | null)[]] {
  const links: Link[] = [];
  const byName = new Map<string, Link>();
  const linkOf = stations.map((station) => {
    const name = station.city || station.nearTown;
    if (!name) return null;
    const namesake = byName.get(name);
    for (let known = namesake; known; known = known.namesake) {
      const { site } = known;
      if (site.countryCode === station.countryCode && distanceKm(site, station) < SAME_LINK_KM) return known;
    }
    const ref = linkTown(towns, name, station);
    const link = { name, site: station, ref, row: ref === null ? NO_TOWN : ref >> REF_TOWN_SHIFT, namesake };
    byName.set(name, link);
    links.push(link);
    return link;
  });
  return [links, linkOf];
}

/** Gathers the links of each city that is not listed, keeping distant namesakes apart. */
function unlistedCities(links: readonly Link[]): Link[][] {
  const cities = new Map<string, Link[][]>();
  for (const link of links) {
    const id = link.site.countryCode + [...wholeKeys(link.name).keys()].sort()[0];
    const city = cities.get(id)?.find(([first]) => distanceKm(first.site, link.site) < SAME_NAME_KM);
    if (city) city.push(link);
    else addTo(cities, id, [link]);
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
  const [links, linkOf] = linkStations(towns, stations);
  const listedCount = towns.lat.length;
  const cities = unlistedCities(links.filter(({ ref, name }) => ref === null && foldKey(name)));
  cities.forEach((city, i) => city.forEach((link) => (link.row = listedCount + i)));
  const rows = new Int32Array(linkOf.map((link) => link?.row ?? NO_TOWN));
  const unlisted = cities.map((): PricedStation[] => []);
  rows.forEach((row, at) => row >= listedCount && unlisted[row - listedCount].push(stations[at]));
  const points = unlisted.map(middleOf);
  const rowCount = listedCount + unlisted.length;
  const respelled = new Map<number, string>();
  const nameLine = (row: number): string =>
    respelled.get(row) ?? (row < listedCount ? towns.nameLine(row) : '');
  const refsByKey = new Map<string, number[]>();

  function addSpelling(row: number, spelling: string): void {
    const name = spelling.replace(/\s+/g, ' ').trim();
    const known = nameLine(row) ? nameLine(row).split('\t') : [];
    let position = known.indexOf(name);
    if (position < 0) position = known.push(name) - 1;
    if (position >= MAX_NAMES) return;
    respelled.set(row, known.join('\t'));
    for (const [key, flags] of allKeys(name)) addTo(refsByKey, key, packRef(row, position, flags));
  }

  for (const { name, ref, row } of links) {
    if (ref === null) continue;
    const local = localNameOf(towns, row);
    // The listed spelling has the accents right, so a station's own is added only when it folds otherwise.
    if (name !== local && !wholeKeys(local).has(foldKey(name))) addSpelling(row, name);
  }
  unlisted.forEach((members, i) => {
    const row = listedCount + i;
    const spelled = members.map((station) => station.city || (station.nearTown ?? ''));
    for (const name of new Set([mostCommon(spelled), ...spelled])) addSpelling(row, name);
  });

  const table: TownTable = {
    index: towns.index,
    nameLine,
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
  const ownRows = rows.map((row, at) => (liesIn(table, row, stations[at]) ? row : NO_TOWN));
  const positionsIn = positionsByGroup(ownRows, rowCount);
  return {
    ...table,
    indexes: [towns.index, buildKeyIndex(refsByKey)],
    stationsIn: (row) => positionsIn(row).map((at) => stations[at]),
    stationScores: scoreRows(ownRows, rowCount),
    rows,
  };
}

function scoreRows(ownRows: Int32Array, rowCount: number): Float32Array {
  const counts = new Int32Array(rowCount);
  const scores = new Float32Array(rowCount);
  ownRows.forEach((row) => row !== NO_TOWN && (scores[row] = stationScore(++counts[row])));
  return scores;
}

/** A station with no city counts for the town that it is near only when it lies among that town's streets. */
function liesIn(table: TownTable, row: number, station: PricedStation): boolean {
  if (row === NO_TOWN) return false;
  return station.city !== '' || kmToTown(table, row, station) <= builtUpKm(table, row);
}
