import { expect, test } from '@jest/globals';

import { launch } from '../../test/phone/app';
import { route } from '../../test/phone/records';

test('routes are kept newest first, and a deleted one is not brought back by its recalculation', async () => {
  const [second, third, first] = [2, 3, 1].map((day) =>
    route({ createdAt: `2027-01-0${day}T08:00:00.000Z` }),
  );
  const app = await launch();
  for (const each of [second, third, first]) await app.addRoute(each);
  await app.deleteRoute(second.id);
  await app.replaceRoute(second);
  const renamed = { ...first, name: `L'été "à" la mer 🌊` };
  await app.replaceRoute(renamed);
  expect(app.routeStore.getState().routes).toEqual([third, renamed]);
  const next = await launch();
  await next.loadRoutes();
  expect(next.routeStore.getState().routes).toEqual([third, renamed]);
});
