import { afterEach, expect, jest, test } from '@jest/globals';

import { newSite } from '../testing/site';
import { createWorkerPool } from './pool';

const entry = newSite().write(
  'moody.js',
  `require(${JSON.stringify(require.resolve('./serveJobs'))}).serveJobs(async (job) => {
     if (job === 'crash') process.kill(process.pid, 'SIGKILL');
     if (job === 'hang') for (;;);
     if (job === 'throw') throw new RangeError('secret');
     return process.pid;
   });`,
);

let pool, logged;

function startPool(size = 1) {
  logged = [];
  pool = createWorkerPool({ entry, size, timeoutMs: 50_000, log: (line) => logged.push(line) });
}

afterEach(() => {
  jest.useRealTimers();
  return pool.close();
});

test('it grows only when busy, and only to its size', async () => {
  startPool(2);
  expect(await pool.run('work')).toBe(await pool.run('work'));
  expect(new Set(await Promise.all(Array(6).fill('work').map(pool.run))).size).toBe(2);
});

test('a job that throws fails alone, and its message is not logged', async () => {
  startPool();
  expect(await Promise.all(['throw', 'work'].map(pool.run))).toEqual([null, expect.any(Number)]);
  expect(logged.join()).toContain('moody failed: RangeError');
  expect(logged.join()).not.toContain('secret');
});

test('a crashed worker is replaced', async () => {
  startPool();
  expect(await pool.run('crash')).toBeNull();
  expect(logged).toEqual(['moody stopped (SIGKILL).']);
  expect(await pool.run('work')).toEqual(expect.any(Number));
});

test('a stuck worker is replaced at the time limit', async () => {
  startPool();
  const first = await pool.run('work');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const stuck = pool.run('hang');
  jest.advanceTimersByTime(50_000);
  expect(await stuck).toBeNull();
  expect([first, null]).not.toContain(await pool.run('work'));
});

test('closing ends the workers, even a busy one, and starts no more', async () => {
  startPool();
  const pid = await pool.run('work');
  const stuck = pool.run('hang');
  await pool.close();
  expect([await stuck, await pool.run('work')]).toEqual([null, null]);
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});
