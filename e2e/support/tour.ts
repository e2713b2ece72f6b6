import { expect } from '@playwright/test';

import { STATIONS } from './world';

/** Walks through every screen, sheet and search mode, and calls `inspect` on each. */
export async function tour(app, inspect) {
  const { t } = app;
  const stop = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    // A trial tap waits until the landmark has stopped moving.
    await landmark.tap({ trial: true });
    await inspect(name);
  };

  await app.open();
  await expect.poll(app.pins).toContain('Daytime-Gas');
  await stop('map', app.button(t.map.nearMe));
  await app.tapMap(STATIONS[0], 20);
  await stop('pin', app.button(t.station.details));
  await app.tap(t.station.details);
  await stop('station', app.button(t.report.open));
  await app.tap(t.report.open);
  await app.tap(t.report.send);
  await stop('report', app.button(t.report.send));
  await app.role('radio', t.status.working).tap();
  await app.tap(t.report.send);
  await stop('thanks', app.text(t.report.sent));
  await app.tap(t.action.done);
  await app.closeSheet();
  await app.tap(t.action.close);
  await app.tap(t.map.nearMe);
  await stop('near me', app.button(t.map.expand));
  await app.button(new RegExp(`^${t.nav.filters}, `)).tap();
  await app.role('checkbox', t.filters.open24h).tap();
  await stop('quick filters', app.button(t.filters.reset));
  await app.closeSheet();

  await app.tap(t.action.menu);
  await stop('menu', app.role('link', t.nav.search));
  await app.role('link', t.nav.search).tap();
  await stop('radius', app.button(t.results.showOnMap));
  await app.searchBy('city', 'Milan');
  await stop('city', app.all('suggestion').first());
  await app.searchBy('postal', '01067');
  await stop('postal code, empty result', app.button(t.results.widen));
  await app.tap(t.results.clearFilters);
  await app.searchBy('street', 'via emilia');
  await stop('street', app.all('suggestion').first());
  await app.searchBy('motorway');
  await stop('motorway', app.all('motorway').first());
  await app.searchBy('position');
  await app.role('textbox', t.search.latitude).fill('9.19, 45.4642');
  await stop('position', app.button(t.search.swap));

  await app.planRoute();
  await stop('route', app.button(t.routes.edit));
  await app.tap(t.routes.edit);
  await stop('planner', app.button(t.routes.calculate));
  await app.button(new RegExp(t.routes.start)).tap();
  await stop('stop', app.button(t.location.use));
  await app.tap(t.location.use);
  await app.tap(t.routes.calculate);
  await app.tap(t.action.save);
  await stop('route name', app.role('textbox', t.routes.name));
  await app.tap(t.action.save);
  await stop('saved route', app.button(t.routes.recalculate));
  await app.tap(t.action.back);
  await stop('routes', app.all('route'));
  await app.menu('filters');
  await stop('filters', app.button(t.filters.reset));
  await app.menu('settings');
  await app.tap(t.settings.updateNow);
  await stop('settings', app.text(t.update.current));
}
