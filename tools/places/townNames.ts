import { addTo } from '../../src/search/collections';
import { foldKey, isAscii } from '../../src/search/text/fold';
import { allKeys, INNER, LOOSE, OTHER_NAME, wholeKeys } from '../../src/search/towns/nameKeys';
import { MAX_NAMES } from '../../src/search/towns/townTable';
import { distanceKm } from '../../src/domain/geo';
import { localName } from './localNames';
import type { Town } from './towns';

/** A town's names, the local one first, and for each key the position of its name and its flags. */
export interface NamedTown {
  town: Town;
  names: string[];
  keys: Map<string, { name: number; flags: number }>;
}

const EUROPEAN_SCRIPT = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\P{L}]+$/u;
const GEORGIAN_SCRIPT = /^[\p{sc=Georgian}\P{L}]+$/u;
const CODE = /^[A-Z\d]{1,5}$/;
const SAME_CITY_KM = 25;
/** Leaves room for the spellings that stations add. */
const MAX_LISTED_NAMES = MAX_NAMES - 56;

/** Leaves out airport codes, other scripts, and GeoNames' romanisations of those, which are in lower case. */
function isUsable(name: string, country: string): boolean {
  if (CODE.test(name) || !/^[a-z\d]+$/.test(foldKey(name))) return false;
  if (country === 'GE' && GEORGIAN_SCRIPT.test(name)) return true;
  return EUROPEAN_SCRIPT.test(name) && name !== name.toLowerCase();
}

function nameTown(town: Town, isTaken: (key: string) => boolean): NamedTown {
  const names = [...new Set([localName(town), town.name])];
  const keys: NamedTown['keys'] = new Map();
  const add = (key: string, name: number, flags: number): void => {
    const held = keys.get(key);
    if (!held || (held.flags & INNER && !(flags & INNER))) keys.set(key, { name, flags });
  };
  names.forEach((main, at) => allKeys(main).forEach((flags, key) => add(key, at, flags)));

  const others = town.otherNames
    .filter((name) => !names.includes(name) && isUsable(name, town.countryCode) && !isTaken(foldKey(name)))
    .sort((a, b) => Number(isAscii(b)) - Number(isAscii(a)))
    .slice(0, MAX_LISTED_NAMES);
  for (const other of others) {
    const count = keys.size;
    const held = keys.get(foldKey(other));
    wholeKeys(other).forEach((flags, key) => add(key, names.length, flags | OTHER_NAME));
    // A name that adds no key is kept only for its accents or script, to show it as it was typed.
    const isBetter = held !== undefined && (held.flags & (INNER | LOOSE)) === INNER;
    if (keys.size > count || isBetter || !isAscii(other)) names.push(other);
  }
  return { town, names, keys };
}

/** Chooses each town's names. A district or suburb does not answer to the name of the larger town next to it. */
export function nameTowns(towns: readonly Town[]): NamedTown[] {
  const cities = new Map<string, Town[]>();
  for (const town of towns) {
    if (town.district) continue;
    for (const name of new Set([town.name, localName(town)])) addTo(cities, foldKey(name), town);
  }
  const outranks = (city: Town, town: Town): boolean =>
    (town.district || city.population > town.population) && distanceKm(city, town) < SAME_CITY_KM;
  return towns.map((town) =>
    nameTown(town, (key) => cities.get(key)?.some((city) => outranks(city, town)) ?? false),
  );
}
