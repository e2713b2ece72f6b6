/** Sorted keys, each with a number that says what it stands for. A key may repeat. */
export interface KeyIndex {
  keys: readonly string[];
  refs: ArrayLike<number>;
}

/** Sorts after every letter, so `prefix + LAST` ends the keys that start with the prefix. */
export const LAST = '\uffff';

/** The position of the first key that is not less than `key`. */
export function lowerBound(keys: readonly string[], key: string, from = 0, to = keys.length): number {
  while (from < to) {
    const middle = (from + to) >> 1;
    if (keys[middle] < key) from = middle + 1;
    else to = middle;
  }
  return from;
}

/** Keys from `start` up to `exactEnd` equal a text, and those from there up to `end` only begin with it. */
export interface KeyRange {
  start: number;
  exactEnd: number;
  end: number;
}

export function keyRange(keys: readonly string[], text: string): KeyRange {
  const start = lowerBound(keys, text);
  let exactEnd = start;
  while (keys[exactEnd] === text) exactEnd++;
  const goesOn = exactEnd < keys.length && keys[exactEnd].startsWith(text);
  return { start, exactEnd, end: goesOn ? lowerBound(keys, text + LAST, exactEnd) : exactEnd };
}

export function buildKeyIndex(refsByKey: ReadonlyMap<string, readonly number[]>): KeyIndex {
  const keys: string[] = [];
  const refs: number[] = [];
  for (const key of [...refsByKey.keys()].sort()) {
    for (const ref of refsByKey.get(key) ?? []) {
      keys.push(key);
      refs.push(ref);
    }
  }
  // The copies hold no spare room.
  return { keys: keys.slice(), refs: Int32Array.from(refs) };
}
