import { minBy } from '../collections';
import type { Scope } from '../modeIndex';
import { MATCH } from '../ranking';
import { foldWords } from '../text/fold';
import { keyRange } from '../text/keyIndex';
import { CONNECTIVES, SAINTS } from '../text/smallWords';
import { allowedTypos, corrections } from '../text/typos';
import { LOOSE, wholeKeys } from './nameKeys';
import type { Places } from './places';
import { Shortlist } from './shortlist';
import type { TownMatch } from './shortlist';
import { nameOfRef, namesOf, REF_TOWN_SHIFT, SIZE_PER_DECADE } from './townTable';

/** By the number of letters typed: one letter suggests towns of 50,000, two of 10,000, or with a station. */
const MIN_SIZE = [0, 50_000, 10_000].map((people) => SIZE_PER_DECADE * Math.log10(people));
/** Shorter text with a typo starts too many names to mean any of them. */
const MIN_TYPO_PREFIX = 5;
/** A word in more names than this does not single out a town. */
const MAX_WORD_NAMES = 300;
const VOWEL = /[aeiouy\d]/;

/** Tries ever more forgiving ways to match one text. Each step returns the best towns found so far. */
export class TownMatcher {
  private readonly list: Shortlist;
  private readonly keys: Map<string, number>;

  constructor(
    private readonly places: Places,
    private readonly text: string,
    private readonly scope: Scope,
  ) {
    this.list = new Shortlist(places, scope);
    this.keys = wholeKeys(text);
  }

  /** Names that equal the text, and unless it is `finished`, those that start with it. */
  spelled(finished = false): TownMatch[] {
    for (const [key, flags] of this.keys) {
      const minSize = this.scope.country ? 0 : MIN_SIZE[key.length];
      for (const { keys, refs } of this.places.indexes) {
        const { start, exactEnd, end } = keyRange(keys, key);
        this.list.offer(refs, start, exactEnd, MATCH.exact, flags === LOOSE);
        if (!finished) this.list.offer(refs, exactEnd, end, MATCH.prefix, flags === LOOSE, minSize);
      }
    }
    return this.list.matches;
  }

  /** Names in which each typed word starts a word, in any order: `Frankfurt a. M.`, `Castel Pietro`. */
  abbreviated(): TownMatch[] {
    const typed = foldWords(this.text).filter((word) => !CONNECTIVES.has(word) && !SAINTS.has(word));
    if (typed.length === 0) return this.list.matches;
    for (const { keys, refs } of this.places.indexes) {
      const ranges = typed
        .filter((word) => word.length > 2 && VOWEL.test(word))
        .map((word) => keyRange(keys, word));
      const rarest = minBy(ranges, ({ start, end }) => end - start);
      if (!rarest || rarest.end - rarest.start > MAX_WORD_NAMES) continue;
      for (let i = rarest.start; i < rarest.end; i++) {
        const names = namesOf(this.places, refs[i] >> REF_TOWN_SHIFT);
        const own = nameOfRef(refs[i]);
        // A key has one name per town, so the local name may hide behind a shorter one.
        if (startAll(typed, names[own]) || (own > 0 && startAll(typed, names[0])))
          this.list.offer(refs, i, i + 1, MATCH.inner);
      }
    }
    return this.list.matches;
  }

  /** Names within so many typos of the text, where its length allows them. */
  misspelled(typos: number): TownMatch[] {
    if (this.list.isFull) return this.list.matches;
    const [plain] = this.keys.keys();
    if (allowedTypos(plain ?? '') < typos) return this.list.matches;
    for (const [key, flags] of this.keys) {
      if (key.length < 4 || (typos > 1 && key !== plain)) continue;
      for (const { keys, refs } of this.places.indexes) {
        for (const correction of corrections(keys, key, typos)) {
          const { start, exactEnd, end } = keyRange(keys, correction);
          this.list.offer(refs, start, exactEnd, MATCH.typo, flags === LOOSE);
          if (key.length >= MIN_TYPO_PREFIX) this.list.offer(refs, exactEnd, end, MATCH.typoInPart);
        }
      }
    }
    return this.list.matches;
  }
}

/** `wlkp` is short for `wielkopolski`. */
function contracts(short: string, word: string): boolean {
  if (VOWEL.test(short) || short[0] !== word[0]) return false;
  let at = 0;
  return [...short].every((letter) => (at = word.indexOf(letter, at) + 1) > 0);
}

/** Whether each typed word starts a word of its own. */
function startAll(typed: readonly string[], name: string): boolean {
  const words = foldWords(name);
  return (
    words.length > 1 &&
    typed.every((start) => {
      const at = words.findIndex((word) => word.startsWith(start) || contracts(start, word));
      if (at >= 0) words[at] = '';
      return at >= 0;
    })
  );
}
