import { addTo } from '../../src/search/collections';
import { buildKeyIndex } from '../../src/search/text/keyIndex';
import { packFacts, packRef, UNITS_PER_DEGREE } from '../../src/search/towns/townTable';
import { nameTowns } from './townNames';
import type { Town } from './towns';

/** A district may carry its city's population, so it ranks as a small town at most. */
const MAX_DISTRICT_POPULATION = 9000;
/** GeoNames gives 0 where it does not know. */
const MIN_POPULATION = 200;

function rankedPopulation({ population, district }: Town): number {
  return Math.max(MIN_POPULATION, district ? Math.min(population, MAX_DISTRICT_POPULATION) : population);
}

/** The three parts that `readTownTable` takes. */
export function encodeTowns(towns: readonly Town[]): { keys: string; names: string; numbers: Uint8Array } {
  const named = nameTowns([...towns].sort((a, b) => a.lat - b.lat || a.id - b.id));
  const refsByKey = new Map<string, number[]>();
  named.forEach(({ keys }, row) => {
    keys.forEach(({ name, flags }, key) => addTo(refsByKey, key, packRef(row, name, flags)));
  });
  const { keys, refs } = buildKeyIndex(refsByKey);
  const numbers = Array.from(refs).concat(
    named.map(({ town }) => Math.round(town.lat * UNITS_PER_DEGREE)),
    named.map(({ town }) => Math.round(town.lon * UNITS_PER_DEGREE)),
    named.map(({ town }) => packFacts(town.countryCode, rankedPopulation(town))),
  );
  return {
    keys: keys.join('\n'),
    names: named.map(({ names }) => names.join('\t')).join('\n'),
    numbers: new Uint8Array(Int32Array.from(numbers).buffer),
  };
}
