import { addTo } from '../../src/search/collections';
import { foldKey, isAscii } from '../../src/search/text/fold';
import { allKeys, CONTESTED, INNER, LOOSE, OTHER_NAME, wholeKeys } from '../../src/search/towns/nameKeys';
import { MAX_NAMES } from '../../src/search/towns/townTable';
import { distanceKm } from '../../src/domain/geo';
import { localName } from './localNames';
import type { Town } from './towns';
import { isInHomeScript, usableNames } from './usableNames';

/** A town's names, the local one first, and for each key the position of its name and its flags. */
export interface NamedTown {
  town: Town;
  names: string[];
  keys: Map<string, { name: number; flags: number }>;
}

type TownsByKey = Map<string, Town[]>;

const SIZEABLE_POPULATION = 40_000;
const SAME_CITY_KM = 25;
/** Leaves room for the spellings that stations add. */
const MAX_LISTED_NAMES = MAX_NAMES - 56;

/** A district or suburb does not answer to the name of the larger town next to it. */
function isTaken(town: Town, rivals: readonly Town[] = []): boolean {
  return rivals.some(
    (city) => (town.district || city.population > town.population) && distanceKm(city, town) < SAME_CITY_KM,
  );
}

function isContested(town: Town, rivals: readonly Town[] = []): boolean {
  return rivals.some((rival) => rival !== town && rival.population >= SIZEABLE_POPULATION);
}

function nameTown(town: Town, byMainName: TownsByKey): NamedTown {
  const names = [...new Set([localName(town), town.name])];
  const keys: NamedTown['keys'] = new Map();
  const add = (key: string, name: number, flags: number): void => {
    const held = keys.get(key);
    if (!held || (held.flags & INNER && !(flags & INNER))) keys.set(key, { name, flags });
  };
  names.forEach((main, at) => allKeys(main).forEach((flags, key) => add(key, at, flags)));

  const others = usableNames(town)
    .filter((name) => !names.includes(name) && !isTaken(town, byMainName.get(foldKey(name))))
    .sort((a, b) => Number(isAscii(b)) - Number(isAscii(a)))
    .slice(0, MAX_LISTED_NAMES);
  for (const other of others) {
    wholeKeys(other).forEach((flags, key) => {
      add(key, names.length, flags | OTHER_NAME | (isContested(town, byMainName.get(key)) ? CONTESTED : 0));
    });
    // In Sofia or Athens the local name is one of the other names.
    const held = keys.get(foldKey(other));
    if (held && held.flags & OTHER_NAME && isInHomeScript(other, town)) held.flags = LOOSE;
    const isUsed = [...keys.values()].some(({ name }) => name === names.length);
    // A name that adds no key is kept only for its accents or script, to show it as it was typed.
    if (isUsed || !isAscii(other)) names.push(other);
  }
  return { town, names, keys };
}

/** Chooses each town's names, weighing its other names against the main names of the rest. */
export function nameTowns(towns: readonly Town[]): NamedTown[] {
  const byMainName: TownsByKey = new Map();
  for (const town of towns) {
    if (town.district) continue;
    for (const name of new Set([localName(town), ...town.name.split('/')]))
      addTo(byMainName, foldKey(name), town);
  }
  return towns.map((town) => nameTown(town, byMainName));
}
