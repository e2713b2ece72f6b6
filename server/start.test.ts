import { expect, test } from '@jest/globals';

import { newSite } from './testing/site';

test('it announces its address, and frees the port when closed', async () => {
  const site = newSite();
  const first = await site.start();
  const port = Number(new URL(first.url).port);
  expect(site.logged).toContain(`Listening on http://127.0.0.1:${port}`);
  await expect(site.start({ port })).rejects.toThrow(/EADDRINUSE/);
  await first.close();
  expect((await site.start({ port })).url).toBe(first.url);
});
