import { MATCH } from '../ranking';
import type { Street } from './streetTable';
import { identifies } from './streetWords';
import type { StreetWord } from './streetWords';
import type { WordHit } from './wordHits';

/** How well words fit a street: one of `MATCH`, and points within that class. */
export interface StreetFit {
  match: number;
  points: number;
}

/** `Viale Europa` goes before any `Via Europa`, however close that is. */
const OTHER_KIND_COST = 12;
const MISSING_KIND_COST = 1;
const SMALL_WORD_POINTS = 0.5;

/** Weighs the typed words outside `skipFrom..skipTo`, which name the town. Null when the street lacks one. */
export function fitStreet(
  street: Street,
  words: readonly StreetWord[],
  hits: readonly (WordHit | undefined)[],
  skipFrom = 0,
  skipTo = 0,
): StreetFit | null {
  let match: number = MATCH.exact;
  let points = 0;
  let spelled = 0;
  let named = false;
  let strays = false;
  for (let at = 0; at < words.length; at++) {
    if (at >= skipFrom && at < skipTo) continue;
    const word = words[at];
    const hit = hits[at];
    if (identifies(word) && !hit) {
      // `Guglielmo Marconi` is stored as `G. Marconi`.
      const isInitial = word.role === 'name' && hits[at + 1] && street.meanings.has(word.text[0]);
      if (!isInitial || (at + 1 >= skipFrom && at + 1 < skipTo)) return null;
      match = Math.min(match, MATCH.prefix);
    } else if (hit && (identifies(word) || hit.bits)) {
      match = Math.min(match, hit.match);
      spelled |= hit.bits;
      named = true;
      if (word.role === 'kind') points += SMALL_WORD_POINTS;
    } else if (street.meanings.has(word.meaning)) {
      points += SMALL_WORD_POINTS;
    } else {
      strays ||= !hit;
      if (word.role === 'kind') points -= street.kinds.length > 0 ? OTHER_KIND_COST : MISSING_KIND_COST;
    }
  }
  if (!named && strays) return null;
  if ((spelled & street.nameBits) !== street.nameBits) {
    match = Math.min(match, spelled & 1 ? MATCH.prefix : MATCH.inner);
    points -= named ? SMALL_WORD_POINTS : 3 * OTHER_KIND_COST;
  } else if (!named && points === 0) {
    match = MATCH.inner;
  }
  return { match, points };
}
