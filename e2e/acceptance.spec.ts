import { writeFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { AROUND_MILAN, datasetOf, STATIONS } from './support/world';

test('1. Offline radius search', async ({ app }) => {
  await app.open();
  await app.goOffline();
  await app.reload();
  await app.menu('search');
  await app.searchBy('radius');

  await expect(app.role('heading', /^5 stations within 25\skm$/)).toBeVisible();
  await app.expectListed(AROUND_MILAN);
  expect(await app.fromTop('distance')).toEqual(['6.0 km', '12.0 km', '19.0 km', '20.3 km', '22.4 km']);
  await expect(app.text(/^Offline – data from \d+ \w+ \d{4}$/)).toBeVisible();
});

test('2. Postal code search', async ({ app }) => {
  await app.open('/search');
  await app.searchBy('postal', '01067');
  await app.expectListed(['Elbe Gas']);
});

test('3. Hide broken stations', async ({ app }) => {
  await app.open();
  await expect.poll(app.pins).toContain('Broken-Pump');
  await app.toggleFilter('Hide broken stations');
  await expect.poll(app.pins).toContain('Half-Pressure');
  await expect.poll(app.pins).not.toContain('Broken-Pump');

  await app.menu('search');
  await app.searchBy('radius');
  await app.expectListed(['Daytime Gas', 'Night Owl', 'Half Pressure', 'Nothing Known']);
});

test('4. Open now', async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-06T21:00:00+01:00' });
  await app.open('/search');
  await app.searchBy('radius');
  await expect(app.card('Daytime Gas')).toContainText('Closed · opens 08:00');

  await app.toggleFilter('Open now');
  await app.expectListed(['Broken Pump', 'Night Owl', 'Half Pressure']);
});

const ON_ROUTE = ['Piacenza Rest', 'Parma Rest', 'Modena Emilia'];

async function expectRoute(app) {
  await expect.poll(async () => (await app.drawn('route-line')).length).toBeGreaterThan(0);
  await app.expectListed(ON_ROUTE);
  expect(await app.fromTop('distance')).toEqual(['59.9 km', '110 km', '164 km']);
  await expect(app.card('Piacenza Rest')).toContainText('€1.549');
}

test('5. Route calculation', async ({ app }) => {
  await app.open();
  await app.planRoute();
  await expectRoute(app);
});

test('6. Saved route offline', async ({ app }) => {
  await app.open();
  await app.planRoute();
  await app.saveRoute('To Bologna');
  await app.goOffline();
  await app.open('/routes');
  await expect(app.all('route')).toHaveText(/To Bologna201\skm · 3 stations/);
  await app.text('To Bologna').tap();
  await expectRoute(app);
  await expect(app.button('Recalculate')).toBeHidden();
});

test('7. Delete a route', async ({ app }) => {
  await app.open();
  await app.planRoute();
  await app.saveRoute('To Bologna');
  await app.tap('Back');
  const { y } = await app.all('route').boundingBox();
  await app.swipe({ x: 280, y: y + 25 }, { x: 60, y: y + 25 });
  await expect(app.text('No saved routes')).toBeVisible();
  await app.reload();
  await expect(app.text('No saved routes')).toBeVisible();
});

test('8. Queued report', async ({ app, backend, context }) => {
  await app.openReport('Night-Owl');
  await app.goOffline();
  await app.role('radio', 'CNG H').tap();
  await app.role('textbox', 'Price per kg (EUR)').fill('1.25');
  await app.tap('Send report');
  await expect(app.text('Thank you')).toBeVisible();
  await app.open('/settings');
  await expect(app.all('queued')).toHaveText('Queued reports1');

  await context.setOffline(false);
  await expect(app.all('queued')).toHaveText('Queued reports0');
  const stored = (await backend.reports()).filter(({ stationId }) => stationId === 'Night-Owl');
  expect(stored).toMatchObject([{ gasType: 'CNG_H', price: '1.25' }]);
});

test('9. Invalid report', async ({ app }) => {
  await app.openReport('Daytime-Gas');
  await app.tap('Send report');
  await expect(app.page.getByRole('alert')).toHaveText('Enter a price or choose a status.');
  await expect(app.text('Thank you')).toBeHidden();
});

test('10. Navigate', async ({ app }) => {
  await app.open();
  const links = await app.recordLinks();
  await app.tap('Near me');
  await app.openStation('Daytime Gas');
  await app.tap('Navigate to Daytime Gas');
  expect(await links()).toEqual(['geo:45.518159,9.19?q=45.518159,9.19(Daytime%20Gas)']);
});

test('11. Interface language', async ({ app }) => {
  await app.open('/settings');
  await app.role('radio', 'Français').tap();
  await expect(app.role('heading', 'Réglages')).toBeVisible();

  await app.open('/station/Daytime-Gas');
  await expect(app.role('heading', 'Horaires d’ouverture')).toBeVisible();
  await expect(app.text('lun.–dim. 08:00–20:00')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toContainText('1,259 €');
  // The promotion has no French text, so the English one shows.
  await expect(app.text('Free coffee with every fill')).toBeVisible();
});

test('12. Failed update', async ({ app, backend, shipped }) => {
  await app.open('/settings');
  await expect(app.text('You have the newest data.')).toBeVisible();
  const offered = await backend.offer(datasetOf(STATIONS.slice(0, 3)));
  await writeFile(backend.fileOf(offered.version), Buffer.alloc(offered.bytes, 'x'));

  await app.tap('Update now');
  await expect(app.page.getByRole('alert')).toHaveText(
    'The update failed: the file was damaged. Your data is unchanged.',
  );
  await app.reload();
  await expect(app.all('version')).toHaveText(`Version${shipped.version}`);
  await expect(app.all('station-count')).toHaveText(`Stations${STATIONS.length}`);
});
