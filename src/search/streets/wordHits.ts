import { MATCH } from '../ranking';
import { keyRange } from '../text/keyIndex';
import { allowedTypos, corrections } from '../text/typos';
import { NAME_BITS } from './nameFacts';
import type { StreetTable } from './streetTable';
import { identifies } from './streetWords';
import type { StreetWord } from './streetWords';

/** How a typed word matches a street: one of `MATCH`, and the bits of the street's words that it spells. */
export interface WordHit {
  match: number;
  bits: number;
  /** The position of the typed word that this one matches only together with. */
  joinedTo?: number;
}

/** By the street's position, the hit of each typed word. */
export type WordHits = Map<number, (WordHit | undefined)[]>;

/** Looks up the typed words that `needed` marks, alone and joined with their neighbours. */
export function findWordHits(
  { index: { keys, refs } }: StreetTable,
  words: readonly StreetWord[],
  needed: readonly boolean[],
  withTypos: boolean,
): WordHits {
  const hits: WordHits = new Map();

  function record(from: number, to: number, match: number, first: number, last: number): void {
    for (let i = from; i < to; i++) {
      const street = refs[i] >> NAME_BITS;
      const bits = refs[i] & ((1 << NAME_BITS) - 1);
      let list = hits.get(street);
      if (!list) hits.set(street, (list = []));
      for (let at = first; at <= last; at++) {
        const held = list[at];
        if (!held || match > held.match)
          list[at] = { match, bits, joinedTo: first === last ? undefined : first + last - at };
        // Of several keys that start alike, the one with the earliest word says most.
        else if (match === held.match) held.bits |= match === MATCH.exact ? bits : bits & -bits;
      }
    }
  }

  function lookUp(text: string, first: number, last: number): void {
    const { start, exactEnd, end } = keyRange(keys, text);
    record(start, exactEnd, MATCH.exact, first, last);
    if (!/\d/.test(text)) record(exactEnd, end, MATCH.prefix, first, last);
    const typos = withTypos ? allowedTypos(text) : 0;
    if (typos === 0) return;
    for (const correction of corrections(keys, text, typos)) {
      const range = keyRange(keys, correction);
      record(range.start, range.exactEnd, MATCH.typo, first, last);
    }
  }

  words.forEach((word, at) => needed[at] && lookUp(word.text, at, at));
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (!next || !(identifies(word) || identifies(next))) return;
    // Typos are counted by the length of what was typed as one word.
    const { start, exactEnd } = keyRange(keys, word.text + next.text);
    record(start, exactEnd, MATCH.exact, at, at + 1);
    if (withTypos && next.role === 'kind' && next.first === word.last)
      lookUp(word.text + next.meaning, at, at + 1);
  });
  return hits;
}
