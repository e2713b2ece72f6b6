import { MATCH } from '../ranking';
import { TownMatcher } from '../towns/matchTowns';
import type { Places } from '../towns/places';
import { identifies } from './streetWords';
import type { StreetWord } from './streetWords';

/** A run of typed words that names a town. */
export interface TownSpan {
  from: number;
  to: number;
  /** By row: how the town matched, as one of `MATCH`. */
  towns: Map<number, number>;
}

const MAX_TOWN_WORDS = 8;
const MAX_TOWNS = 40;

/** Every run of words that names a town. The last may be unfinished, and one at either end may have a typo. */
export function findTownSpans(
  places: Places,
  folded: readonly string[],
  words: readonly StreetWord[],
  withTypos: boolean,
): TownSpan[] {
  const spans: TownSpan[] = [];
  const scope = { near: null, country: undefined, limit: MAX_TOWNS };
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + MAX_TOWN_WORDS); to++) {
      const isLast = to === words.length;
      const isAtEnd = isLast || from === 0;
      if (!isAtEnd && !words.slice(from, to).some(identifies)) continue;
      const text = folded.slice(words[from].first, words[to - 1].last + 1).join(' ');
      const matcher = new TownMatcher(places, text, scope);
      let found = matcher.spelled(!isLast || from === 0);
      if (found.length === 0 && withTypos && isAtEnd) found = matcher.misspelled(1);
      found = found.filter(({ match }) => match >= MATCH.typo);
      if (found.length > 0)
        spans.push({ from, to, towns: new Map(found.map(({ row, match }) => [row, match])) });
    }
  }
  return spans;
}
