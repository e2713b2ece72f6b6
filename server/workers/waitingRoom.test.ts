import { expect, test } from '@jest/globals';

import { waitingRoom } from './waitingRoom';

test('it refuses past its capacity without waiting, and frees the place of a failed task', async () => {
  const admit = waitingRoom(1, () => new Error('full'));
  let fail;
  const first = admit(() => new Promise((_resolve, reject) => (fail = reject)));
  await expect(admit(async () => 2)).rejects.toThrow('full');
  fail(new Error('failed'));
  await expect(first).rejects.toThrow('failed');
  expect(await admit(async () => 3)).toBe(3);
});
