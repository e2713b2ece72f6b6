import type { LatLon } from '../../domain/geo';
import { foldKey, foldWords } from '../text/fold';
import { lowerBound } from '../text/keyIndex';
import { CONNECTIVES, SAINTS, TOWN_TITLES } from '../text/smallWords';
import { allowedTypos, corrections } from '../text/typos';
import { INNER, OTHER_NAME, shortNames, wholeKeys } from './nameKeys';
import { FACTS_COUNTRY_SHIFT, packCountry, kmToTown, populationOf, REF_TOWN_SHIFT } from './townTable';
import type { TownTable } from './townTable';

/** A station can lie this far from the centre of the municipality that it names. */
export const SAME_NAME_KM = 40;

/** How far a town's streets reach: 2 km for a village, 4.5 km for 100,000 people, 11 km for a million. */
export function builtUpKm(towns: TownTable, town: number): number {
  return 1.5 + Math.sqrt(populationOf(towns, town)) / 105;
}

/** The names within a name: `praha` in `Praha 4`, `berlin` in `Berlin-Spandau`, `sofiya` in `гр. София`. */
function partsOf(name: string): string[] {
  const words = foldWords(name);
  const keys = words.length > 1 && TOWN_TITLES.has(words[0]) ? [words.slice(1).join('')] : [];
  for (let length = words.length - 1; length > 0; length--) {
    const last = words[length - 1];
    if (!SAINTS.has(last) && !CONNECTIVES.has(last)) keys.push(words.slice(0, length).join(''));
  }
  return keys;
}

type Site = LatLon & { countryCode: string };

/** How far from its centre a town may be named: so many kilometres, and so many times the reach of its streets. */
interface Leeway {
  km: number;
  reaches: number;
  /** Also takes a name that only starts with the text, or holds it. */
  partly?: boolean;
}

const SAME_NAME: Leeway = { km: SAME_NAME_KM, reaches: 5 };
const NEARBY: Leeway = { km: 8, reaches: 1 };
const WITHIN: Leeway = { km: 0, reaches: 1 };

function closestNamed(towns: TownTable, texts: string[], site: Site, leeway: Leeway): number | null {
  const { keys, refs } = towns.index;
  const country = packCountry(site.countryCode);
  let closest: number | null = null;
  let lowest = Infinity;
  for (let at = 0; at < texts.length; at++) {
    const text = texts[at];
    for (let i = lowerBound(keys, text); leeway.partly ? keys[i]?.startsWith(text) : keys[i] === text; i++) {
      const ref = refs[i];
      const town = ref >> REF_TOWN_SHIFT;
      if (towns.facts[town] >> FACTS_COUNTRY_SHIFT !== country || (ref & INNER && !leeway.partly)) continue;
      const distance = kmToTown(towns, town, site);
      const reach = builtUpKm(towns, town);
      const cost = (distance / reach + 1) * (ref & OTHER_NAME ? 2 : 1);
      if (cost < lowest && distance <= leeway.km + leeway.reaches * reach) {
        lowest = cost;
        closest = ref;
      }
    }
  }
  return closest;
}

/**
 * The ref of the town that a station's city names, however it is spelled; null when the table has none. The less
 * the names agree, the closer the town must be.
 */
export function linkTown(towns: TownTable, name: string, site: Site): number | null {
  const key = foldKey(name);
  if (!key) return null;
  const named =
    closestNamed(towns, [key], site, NEARBY) ??
    closestNamed(towns, [...wholeKeys(name).keys()], site, SAME_NAME) ??
    closestNamed(towns, shortNames(name).map(foldKey), site, NEARBY) ??
    closestNamed(towns, partsOf(name), site, NEARBY);
  if (named !== null || allowedTypos(key) === 0) return named;
  return (
    closestNamed(towns, [key], site, { ...WITHIN, partly: true }) ??
    closestNamed(towns, corrections(towns.index.keys, key, 1), site, WITHIN)
  );
}
