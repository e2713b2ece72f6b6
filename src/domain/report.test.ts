import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { exceedsHourlyLimit, reportProblem } from './report';

const MINUTE = 60_000;

test.each([
  [{}, 'EUR', 'nothingReported'],
  [{ comment: 'Only words' }, 'EUR', 'nothingReported'],
  [{ status: 'broken' }, 'EUR', null],
  [{ price: 0, status: 'broken' }, 'EUR', 'priceNotPositive'],
  [{ price: NaN }, 'EUR', 'priceNotPositive'],
  [{ price: 10 }, 'EUR', null],
  [{ price: 10.001 }, 'EUR', 'priceTooHigh'],
  [{ price: 39.9 }, 'CZK', null],
  [{ price: 251 }, 'CZK', 'priceTooHigh'],
])('%j in %s has the problem %s', (fields, currency, problem) => {
  expect(reportProblem({ price: null, status: null, comment: null, ...fields }, currency)).toBe(problem);
});

test('a comment has at most 200 characters, and an emoji is one', () => {
  const problemAt = (length) =>
    reportProblem({ price: 1, status: null, comment: '🚧'.repeat(length) }, 'EUR');
  expect([problemAt(200), problemAt(201)]).toEqual([null, 'commentTooLong']);
});

test('a report exceeds the limit exactly when some hour would hold it and three others', () => {
  const time = fc.integer({ min: 0, max: 18 }).map((step) => step * 10 * MINUTE);
  fc.assert(
    fc.property(time, fc.array(time, { maxLength: 8 }), (createdAt, others) => {
      const crowded = [createdAt, ...others].some((start) => {
        const inHour = (each) => each >= start && each < start + 60 * MINUTE;
        return inHour(createdAt) && others.filter(inHour).length >= 3;
      });
      expect(exceedsHourlyLimit(createdAt, others)).toBe(crowded);
    }),
    { seed: 1, numRuns: 500 },
  );
});
