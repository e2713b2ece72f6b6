import { MATCH } from '../ranking';
import { meaningOf } from './nameFacts';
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
/** Lists a town's other streets below those that have the town's name. */
const NO_NAME_COST = 35;
const SMALL_WORD_POINTS = 0.5;
/** An address typed in full, with its kilometre or remark, beats reading its last words as a town. */
const WHOLE_ADDRESS_POINTS = 20;

function hasWord({ name, extras }: Street, meaning: string): boolean {
  return name.meanings.includes(meaning) || extras.includes(meaning);
}

/** The `G.` of `G. Marconi` spells the stored `Guglielmo`: the bit of the word before the hit, or else 0. */
function initialBit({ name }: Street, typed: StreetWord, { bits }: WordHit): number {
  const before = (bits & -bits) >> 1;
  return before && typed.role === 'filler' && typed.text === name.initials[Math.log2(before)] ? before : 0;
}

/** Weighs the typed words outside `skipFrom..skipTo`, which name the town. Null when the street lacks one. */
export function fitStreet(
  street: Street,
  words: readonly StreetWord[],
  hits: readonly (WordHit | undefined)[],
  skipFrom = 0,
  skipTo = 0,
): StreetFit | null {
  const isTown = (at: number): boolean => at >= skipFrom && at < skipTo;
  const nameBits = (1 << street.name.initials.length) - 1;
  let match: number = MATCH.exact;
  let points = 0;
  let spelled = 0;
  let kinds = 0;
  let named = false;
  let strays = false;
  for (let at = 0; at < words.length; at++) {
    if (isTown(at)) continue;
    const word = words[at];
    const hit = isTown(hits[at]?.joinedTo ?? at) ? undefined : hits[at];
    if (identifies(word) && !hit) {
      // `Guglielmo Marconi` is stored as `G. Marconi`.
      const isInitial = word.role === 'name' && hits[at + 1] && hasWord(street, word.text[0]);
      if (!isInitial || isTown(at + 1)) return null;
      match = Math.min(match, MATCH.prefix);
    } else if (hit && (identifies(word) || hit.bits)) {
      // A word from a remark, such as `dir. Modena`, is weaker than one from the name.
      match = Math.min(match, hit.match, hit.bits ? MATCH.exact : MATCH.inner);
      spelled |= hit.bits;
      if (at > 0 && !isTown(at - 1)) spelled |= initialBit(street, words[at - 1], hit);
      named = true;
      if (word.role === 'kind' && hasWord(street, word.meaning)) kinds++;
    } else if (hasWord(street, word.meaning)) {
      if (word.role === 'kind') kinds++;
      else points += SMALL_WORD_POINTS;
    } else {
      strays ||= !hit;
      if (word.role === 'kind') points -= street.name.kinds.length > 0 ? OTHER_KIND_COST : MISSING_KIND_COST;
    }
  }
  if (street.addresses.length > 0) {
    const typed = meaningOf(words.filter((_, at) => !isTown(at)));
    if (street.addresses.includes(typed)) return { match: MATCH.exact, points: WHOLE_ADDRESS_POINTS };
  }
  const untypedKinds = Math.max(0, street.name.kinds.length - kinds);
  points -= untypedKinds * SMALL_WORD_POINTS;
  if (!named) {
    // Only a street with no name of its own, such as `Strada Statale`, is spelled by small words alone.
    const isSpelled =
      nameBits === 0 && untypedKinds === 0 && (kinds > 0 ? points >= 0 : !strays && points > 0);
    if (isSpelled) return { match, points };
    return strays ? null : { match: MATCH.inner, points: points - NO_NAME_COST };
  }
  if ((spelled & nameBits) !== nameBits) match = Math.min(match, spelled & 1 ? MATCH.prefix : MATCH.inner);
  return { match, points };
}
