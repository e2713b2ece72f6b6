import { EARTH_RADIUS_KM, RADIANS } from '../../domain/geo';
import type { LatLon } from '../../domain/geo';
import type { KeyIndex } from '../text/keyIndex';

/** Towns in columns, from south to north. A town is known by its row. */
export interface TownTable {
  /** Each ref is made by `packRef`. */
  index: KeyIndex;
  /** A town's names, apart by tabs, the local one first. */
  nameLine(town: number): string;
  /** In `UNITS_PER_DEGREE`. */
  lat: Int32Array;
  lon: Int32Array;
  /** Made by `packFacts`. */
  facts: Int32Array;
}

export const UNITS_PER_DEGREE = 10_000;
export const KM_PER_UNIT = (EARTH_RADIUS_KM * RADIANS) / UNITS_PER_DEGREE;

/** A ref holds a town's row, the position of a name among the town's names, and the key's flags. */
export const REF_TOWN_SHIFT = 12;
const REF_NAME_SHIFT = 4;
export const MAX_NAMES = 256;

export function packRef(town: number, name: number, flags: number): number {
  return (town << REF_TOWN_SHIFT) | (name << REF_NAME_SHIFT) | flags;
}

export function nameOfRef(ref: number): number {
  return (ref >> REF_NAME_SHIFT) % MAX_NAMES;
}

/** Facts hold the country's two letters above a byte with the logarithm of the population. */
export const FACTS_COUNTRY_SHIFT = 8;
export const SIZE_MASK = 255;
export const SIZE_PER_DECADE = 30;

export function packCountry(code: string): number {
  return (code.charCodeAt(0) << 8) | code.charCodeAt(1);
}

export function packFacts(countryCode: string, population: number): number {
  return (
    (packCountry(countryCode) << FACTS_COUNTRY_SHIFT) | Math.round(SIZE_PER_DECADE * Math.log10(population))
  );
}

export function countryOf(towns: TownTable, town: number): string {
  const letters = towns.facts[town] >> FACTS_COUNTRY_SHIFT;
  return String.fromCharCode(letters >> 8, letters & 255);
}

const POPULATIONS = Array.from({ length: SIZE_MASK + 1 }, (_, size) => 10 ** (size / SIZE_PER_DECADE));

/** Roughly: within 4%. */
export function populationOf(towns: TownTable, town: number): number {
  return POPULATIONS[towns.facts[town] & SIZE_MASK];
}

export function pointOf(towns: TownTable, town: number): LatLon {
  return { lat: towns.lat[town] / UNITS_PER_DEGREE, lon: towns.lon[town] / UNITS_PER_DEGREE };
}

/** On a flat earth, which is exact enough within a town's reach and several times quicker. */
export function kmToTown(towns: TownTable, town: number, { lat, lon }: LatLon): number {
  const north = towns.lat[town] - lat * UNITS_PER_DEGREE;
  const east = (towns.lon[town] - lon * UNITS_PER_DEGREE) * Math.cos(lat * RADIANS);
  return KM_PER_UNIT * Math.sqrt(north * north + east * east);
}

export function namesOf(towns: TownTable, town: number): string[] {
  return towns.nameLine(town).split('\t');
}

export function localNameOf(towns: TownTable, town: number): string {
  const names = towns.nameLine(town);
  const end = names.indexOf('\t');
  return end < 0 ? names : names.slice(0, end);
}

/** Where each line starts, and where one more would. Few names are ever read, so the text is not split. */
function lineStarts(text: string): Int32Array {
  const starts = [0];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) starts.push(at + 1);
  if (text) starts.push(text.length + 1);
  return new Int32Array(starts);
}

/** `numbers` holds 32-bit integers: a ref per key, then the columns `lat`, `lon` and `facts`. */
export function readTownTable(keyLines: string, nameLines: string, numbers: Uint8Array): TownTable {
  const keys = keyLines ? keyLines.split('\n') : [];
  const starts = lineStarts(nameLines);
  const count = starts.length - 1;
  if (numbers.length !== 4 * (keys.length + 3 * count)) {
    throw new Error('The town files do not belong together. Build the data again.');
  }
  // The copy starts at a multiple of four bytes, which a reader's buffer may not.
  const integers = new Int32Array(new Uint8Array(numbers).buffer);
  const column = (n: number): Int32Array =>
    integers.subarray(keys.length + n * count, keys.length + (n + 1) * count);
  return {
    index: { keys, refs: integers.subarray(0, keys.length) },
    nameLine: (town) => nameLines.slice(starts[town], starts[town + 1] - 1),
    lat: column(0),
    lon: column(1),
    facts: column(2),
  };
}
