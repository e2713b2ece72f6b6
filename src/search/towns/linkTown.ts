import { distanceKm } from '../../domain/geo';
import type { LatLon } from '../../domain/geo';
import { minBy } from '../collections';
import { foldKey, foldWords } from '../text/fold';
import { keyRange } from '../text/keyIndex';
import { CONNECTIVES, SAINTS } from '../text/smallWords';
import { allowedTypos, corrections } from '../text/typos';
import { INNER, OTHER_NAME, shortNames, wholeKeys } from './nameKeys';
import { FACTS_COUNTRY_SHIFT, packCountry, pointOf, populationOf, REF_TOWN_SHIFT } from './townTable';
import type { TownTable } from './townTable';

/** A station can lie this far from the centre of the municipality that it names. */
export const SAME_NAME_KM = 40;
/** A name that only resembles a town's must come from much closer. */
const SIMILAR_NAME_KM = 8;

/** How far a town's streets reach: 2 km for a village, 4.5 km for 100,000 people, 11 km for a million. */
export function builtUpKm(towns: TownTable, town: number): number {
  return 1.5 + Math.sqrt(populationOf(towns, town)) / 105;
}

/** `Praha 4` gives `praha`, and `Berlin-Spandau` gives `berlin`: the longest first. */
function leadingWords(name: string): string[] {
  const words = foldWords(name);
  const keys: string[] = [];
  for (let length = words.length - 1; length > 0; length--) {
    const last = words[length - 1];
    if (!SAINTS.has(last) && !CONNECTIVES.has(last)) keys.push(words.slice(0, length).join(''));
  }
  return keys;
}

/** The ref of the town that a station's city names, however it is spelled; null when the table has none. */
export function linkTown(
  towns: TownTable,
  name: string,
  at: LatLon & { countryCode: string },
): number | null {
  const { keys, refs } = towns.index;
  const country = packCountry(at.countryCode);

  function among(texts: Iterable<string>, km: number, partly = false): number | null {
    const found: { ref: number; cost: number }[] = [];
    for (const text of texts) {
      const { start, exactEnd, end } = keyRange(keys, text);
      for (let i = start; i < (partly ? end : exactEnd); i++) {
        const ref = refs[i];
        const town = ref >> REF_TOWN_SHIFT;
        if (towns.facts[town] >> FACTS_COUNTRY_SHIFT !== country || (ref & INNER && !partly)) continue;
        const distance = distanceKm(at, pointOf(towns, town));
        const reach = builtUpKm(towns, town);
        if (distance > km + reach) continue;
        found.push({ ref, cost: (distance / reach + 1) * (ref & OTHER_NAME ? 2 : 1) });
      }
    }
    return found.length > 0 ? minBy(found, ({ cost }) => cost).ref : null;
  }

  const key = foldKey(name);
  if (!key) return null;
  const mayDiffer = allowedTypos(key) > 0;
  return (
    among([key], SIMILAR_NAME_KM) ??
    among(wholeKeys(name).keys(), SAME_NAME_KM) ??
    among(shortNames(name).map(foldKey), SIMILAR_NAME_KM) ??
    among(leadingWords(name), SIMILAR_NAME_KM) ??
    (mayDiffer ? (among([key], 0, true) ?? among(corrections(keys, key, 1), 0)) : null)
  );
}
