import { groupBy } from '../collections';
import type { Suggestion } from '../suggestion';
import { foldKey } from '../text/fold';
import { nearestTown } from './nearestTown';
import { localNameOf } from './townTable';
import type { TownTable } from './townTable';

/** A well-known town says most. Where two namesakes lie by the same one, a smaller and closer town is tried. */
const LANDMARK_POPULATIONS = [20_000, 5000, 0];
const LANDMARK_KM = 100;
/** Keeps a town from being its own landmark. */
const LARGER = 1.2;

/** Sets `nearTown` on the suggestions that have a namesake of the same country in the list. */
export function markNamesakes(suggestions: Suggestion[], populations: number[], towns: TownTable): void {
  let alike = suggestions.map((suggestion, at) => ({ suggestion, population: populations[at] }));
  for (const least of LANDMARK_POPULATIONS) {
    const groups = groupBy(
      alike,
      ({ suggestion: s }) => `${s.countryCode}:${foldKey(s.label)}:${s.nearTown}`,
    );
    alike = [...groups.values()].filter((group) => group.length > 1).flat();
    for (const { suggestion, population } of alike) {
      const landmark = nearestTown(towns, suggestion, LANDMARK_KM, Math.max(least, LARGER * population));
      if (landmark !== null) suggestion.nearTown = localNameOf(towns, landmark);
    }
  }
}
