import { expect, test } from './support/fixtures';
import { STATIONS } from './support/world';

test('offline, pins draw with their status, badges and price, and open a sheet', async ({ app }) => {
  await app.open();
  await app.goOffline();
  await app.reload();
  const layersOf = async (id) =>
    (await app.drawn('station-')).filter((pin) => pin.id === id).map((pin) => pin.layer);
  await expect
    .poll(() => layersOf('Daytime-Gas'))
    .toEqual(expect.arrayContaining(['station-pin', 'station-promotion', 'station-tag']));
  expect(await layersOf('Broken-Pump')).toContain('station-24h');

  await app.tapMap(STATIONS[1], 20);
  const sheet = app.all('pin-sheet');
  for (const text of ['Broken Pump', '12.0 km from you', 'Broken', '€1.399', 'old price · 45 days ago']) {
    await expect(sheet).toContainText(text);
  }
  // The sheet would have covered this pin, so the map moves it into view.
  const pinY = () =>
    app.all('map').evaluate(({ map }, { lat, lon }) => map.project([lon, lat]).y, STATIONS[1]);
  await expect.poll(async () => (await sheet.boundingBox()).y - (await pinY())).toBeGreaterThan(100);
  await app.tap('Details');
  await expect(app.role('dialog', 'Broken Pump')).toBeVisible();
});

test('a station shows every field, dials, and copies its address', async ({ app, context, page }) => {
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  await app.open('/station/Daytime-Gas');
  const texts = [
    'Example Gas',
    '€1.259/kg · CNG H',
    'Mon–Sun 08:00–20:00',
    'Cash, Credit card',
    'DKV, UTA',
    'H gas',
    '40%',
  ];
  for (const text of [
    ...texts,
    'Working, reported 30 Dec 2026, 10:30',
    'Call +39 02 0000 0000',
    'Test register · CC0',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  await app.tap('Copy address');
  await expect(app.text('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Viale Europa 12, 20161 Milano, Italy',
  );
});

test('a card warns of a position that is in doubt', async ({ app }) => {
  await app.open('/search');
  await app.searchBy('city', 'Gessate');
  await expect(app.card('Nothing Known')).toContainText('Position uncertain');
  await expect(app.card('Night Owl')).not.toContainText('Position uncertain');
});

test('"Search this area" lists the stations around where the map was dragged', async ({ app }) => {
  await app.open();
  await expect.poll(app.pins).toContain('Daytime-Gas');
  await app.all('map').evaluate(({ map }) => map.jumpTo({ center: [12.54, 44.07], zoom: 11 }));
  await app.swipe({ x: 100, y: 500 }, { x: 130, y: 520 });
  await app.tap('Search this area');
  await app.expectListed(['Rimini Emilia']);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('the map starts on Europe, and "Near me" explains and falls back to search', async ({ app }) => {
    await app.open();
    await expect.poll(async () => (await app.drawn('cluster-bubble')).length).toBeGreaterThan(0);
    expect(
      await app.all('map').evaluate(({ map }) =>
        [
          [-3.7, 40.4],
          [18, 59.3],
        ].map((at) => map.getBounds().contains(at)),
      ),
    ).toEqual([true, true]);
    await app.tap('Near me');
    await expect(app.page.getByRole('dialog')).toContainText('Your position is needed');
    await app.tap('Search manually');
    await expect(app.role('textbox', 'City')).toBeFocused();
  });
});

test.describe('with sample data', () => {
  test.use({ shipWith: { sample: true } });

  test('a banner stays, and Navigate warns first', async ({ app }) => {
    await app.open();
    const links = await app.recordLinks();
    await expect(app.text(/^Sample data/)).toBeVisible();
    await app.menu('search');
    await expect(app.text(/^Sample data/)).toBeVisible();
    await app.searchBy('radius');
    await app.tap('Navigate to Daytime Gas');
    await expect(app.role('heading', 'This station is invented')).toBeVisible();
    expect(await links()).toEqual([]);
    await app.tap('Navigate anyway');
    expect(await links()).toHaveLength(1);
  });
});

test('a second tab, which cannot open the database, still finds stations', async ({ app, context }) => {
  await app.open('/settings');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/^Storage is full or in use/)).toBeVisible();
  await second.getByRole('button', { name: 'Near me' }).tap();
  await expect(second.getByText('Daytime Gas')).toBeVisible();
});

test('a sheet keeps its place when the browser scrolls a control into view', async ({ app }) => {
  await app.open();
  await app.button(/^Filters, \d/).tap();
  await app.sheetOpened('Filters');
  const top = async () => (await app.role('dialog', 'Filters').boundingBox()).y;
  const before = await top();
  await app.button('Reset').evaluate((node) => node.scrollIntoView({ block: 'start' }));
  expect(await top()).toBeCloseTo(before, -1);
});
