import { expect, it } from '@jest/globals';
import fc from 'fast-check';

import { corrections } from './typos';

/** The edit distance in which swapping two neighbours counts once. */
function distance(a, b) {
  const d = Array.from({ length: a.length + 1 }, (_, i) =>
    Array.from({ length: b.length + 1 }, (_, j) => i + j),
  );
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      d[i][j] = Math.min(d[i - 1][j] + 1, d[i][j - 1] + 1, d[i - 1][j - 1] + Number(a[i - 1] !== b[j - 1]));
      if (i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1])
        d[i][j] = Math.min(d[i][j], d[i - 2][j - 2] + 1);
    }
  }
  return d[a.length][b.length];
}

it('reaches the same keys as comparing the text with the start of every key', () => {
  const word = (minLength) => fc.string({ unit: fc.constantFrom(...'abcd'), minLength, maxLength: 7 });
  const property = fc.property(
    fc.array(word(1), { maxLength: 60, size: 'max' }),
    word(3),
    fc.constantFrom(1, 2),
    (keys, typed, typos) => {
      keys.sort();
      const starts = [typed, ...corrections(keys, typed, typos)];
      const isClose = (key) => [...key].some((_, end) => distance(typed, key.slice(0, end + 1)) <= typos);
      expect(keys.filter((key) => starts.some((start) => key.startsWith(start)))).toEqual(
        keys.filter(isClose),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
