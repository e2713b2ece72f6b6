import { LAST, lowerBound } from './keyIndex';

/** No typo under 4 letters, one under 8, else two, and none where there is a number. */
export function allowedTypos(key: string): number {
  if (key.length < 4 || /\d/.test(key)) return 0;
  return key.length < 8 ? 1 : 2;
}

/**
 * Every text within `typos` edits of `typed` that is a key, or starts one. An edit adds, drops or changes a
 * letter, or swaps two neighbours.
 *
 * The sorted keys are walked as a trie, so only letters that some key has are tried, and once the edits are
 * spent a single binary search settles the rest of the text.
 */
export function corrections(keys: readonly string[], typed: string, typos: number): string[] {
  const found = new Set<string>();
  const tails = Array.from({ length: typed.length + 1 }, (_, at) => typed.slice(at));

  /** `keys[from..to)` start with `head`, which stands for the letters typed before `at`. */
  function walk(head: string, from: number, to: number, at: number, left: number): void {
    if (left === 0 || at === typed.length) {
      const text = head + tails[at];
      const first = lowerBound(keys, text, from, to);
      if (first < to && keys[first].startsWith(text)) found.add(text);
      return;
    }
    const depth = head.length;
    const letter = typed[at];
    const next = typed[at + 1];
    walk(head, from, to, at + 1, left - 1);
    while (from < to && keys[from].length === depth) from++;
    while (from < to) {
      const branch = keys[from][depth];
      const longer = head + branch;
      const end = keys[to - 1][depth] === branch ? to : lowerBound(keys, longer + LAST, from + 1, to);
      if (branch === letter) {
        walk(longer, from, end, at + 1, left);
      } else {
        walk(longer, from, end, at + 1, left - 1);
        walk(longer, from, end, at, left - 1);
        if (branch === next) {
          const swapped = longer + letter;
          const start = lowerBound(keys, swapped, from, end);
          const stop = lowerBound(keys, swapped + LAST, start, end);
          if (start < stop) walk(swapped, start, stop, at + 2, left - 1);
        }
      }
      from = end;
    }
  }

  walk('', 0, keys.length, 0, typos);
  found.delete(typed);
  return [...found];
}
