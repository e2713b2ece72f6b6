import { expect, test } from './support/fixtures';
import { AROUND_MILAN, onRoad } from './support/world';

test.describe('offline, with location denied', () => {
  test.use({ permissions: [] });
  test.beforeEach(async ({ app }) => {
    await app.open('/search');
    await app.goOffline();
    await app.reload();
  });

  test('radius: around a point chosen on the map, following a remembered slider', async ({ app }) => {
    await app.searchBy('radius');
    await app.tap('Use my position');
    await expect(app.role('heading', 'Location access is off')).toBeVisible();
    await app.tap('Choose on map');
    await app.all('map').evaluate(({ map }) => map.jumpTo({ center: [10.1, 45], zoom: 9 }));
    await app.tapMap(onRoad(0.45));

    await app.expectListed(['Parma Rest']);
    await expect.poll(async () => (await app.drawn('search-circle')).length).toBeGreaterThan(0);
    await app.tap('Radius: more');
    await app.tap('Radius: more');
    await app.expectListed(['Parma Rest', 'Piacenza Rest']);

    await app.open('/search');
    await app.searchBy('radius');
    await expect(app.role('slider', 'Radius')).toHaveAttribute('aria-valuenow', '35');
  });

  test('city: a foreign name, a typo, and a town with no station', async ({ app }) => {
    await app.searchBy('city', 'Mailand');
    await expect(app.all('suggestion').first()).toHaveText('MailandMilano · Italy3 stations');
    await app.page.keyboard.press('Enter');
    await app.expectListed(AROUND_MILAN);
    await expect(app.role('heading', /^Others within 25\skm$/)).toBeVisible();
    await expect(app.text('Distances from Mailand')).toBeVisible();

    await app.searchBy('city', 'Modnea');
    await expect(app.all('suggestion').first()).toContainText('Did you mean Modena?');
    await app.searchBy('city', 'parma');
    await app.all('suggestion').first().tap();
    await app.expectListed(['Parma Rest']);
  });

  test('postal code: a prefix, and the area of a code that no station has', async ({ app }) => {
    await app.searchBy('postal', 'D-01067');
    await app.expectListed(['Elbe Gas']);
    await app.searchBy('postal', 'I-41122');
    await expect(app.all('suggestion').first()).toContainText('postal area, approximate');
    await app.expectListed(['Modena Emilia']);
  });

  test('street: with a house number and a town', async ({ app }) => {
    await app.searchBy('street', 'via emilia');
    await expect(app.all('suggestion')).toHaveCount(2);
    await app.searchBy('street', 'v. emilia 12, rimini');
    await app.expectListed(['Rimini Emilia']);
  });

  test('street: an address with no station leads to its town', async ({ app }) => {
    await app.searchBy('street', 'Hauptstraße 5, Dresden');
    await app.expectListed(['Elbe Gas']);
    await expect(app.text(/^No station in this street/)).toBeVisible();
  });

  test('motorway: picked or typed, with direction and kilometre', async ({ app }) => {
    await app.searchBy('motorway');
    await app.role('combobox', 'Country').selectOption('IT');
    await expect(app.all('motorway')).toHaveText(['A1(2)', 'A14(1)', 'A15(1)']);
    await app.tap('A1, Italy, 2 stations');
    await app.expectListed(['Piacenza Rest', 'Parma Rest']);
    await expect(app.card('Piacenza Rest')).toContainText('A1 · direction Bologna · km 58');
    await expect(app.text('Distances from the map’s centre')).toBeVisible();

    await app.searchBy('motorway', 'bab 4');
    await app.expectListed(['Elbe Gas']);
  });

  test('position: a pasted pair, a swapped one, and a wrong one', async ({ app }) => {
    await app.searchBy('position');
    const [latitude, longitude] = [app.role('textbox', 'Latitude'), app.role('textbox', 'Longitude')];
    await longitude.fill('9,19; 45,4642');
    await expect(latitude).toHaveValue('9.19');
    await app.tap('Swap latitude and longitude');
    await app.expectListed(AROUND_MILAN);

    await latitude.fill('95');
    await expect(app.page.getByRole('alert')).toHaveText('Latitude must be between −90 and 90.');
    await latitude.clear();
    await latitude.pressSequentially('45,4642');
    await app.expectListed(AROUND_MILAN);
  });

  test('an empty result names the nearest station, and widens past 200 km', async ({ app }) => {
    await app.searchBy('city', 'Berlin');
    await app.all('suggestion').first().tap();
    await expect(app.text('No stations found')).toBeVisible();
    await expect(app.text(/^The nearest match is Elbe Gas, 165\skm away\.$/)).toBeVisible();

    await app.searchBy('city', 'Wrocław');
    await app.all('suggestion').first().tap();
    for (let i = 0; i < 5; i++) await app.tap('Widen radius by 50 km');
    await expect(app.role('heading', /^1 station within 275\skm$/)).toBeVisible();
  });

  test('any text stays text', async ({ app }) => {
    for (const text of ['qqzx <b>%(\\"🚗{{x}}$t(app.name)', 'x'.repeat(10_000)]) {
      await app.searchBy('city', text);
      await expect(app.page.getByText(`Nothing matches “${text.slice(0, 40)}`)).toBeVisible();
    }
  });
});

test('online, the backend adds the exact place of a postal code', async ({ app }) => {
  await app.open('/search');
  await app.searchBy('postal', 'I-41126');
  await expect(app.all('suggestion').first()).toHaveText('41126Modena Sud · Italy0 stations', {
    timeout: 60_000,
  });
});

test('a backend that does not answer holds up no local suggestion, and is asked once', async ({
  app,
  context,
}) => {
  const asked = [];
  await context.route('**/places?*', (route) => void asked.push(new URL(route.request().url()).search));
  await app.page.clock.install();
  await app.open('/search');
  await app.searchBy('city', 'Wien');
  await expect(app.all('suggestion').first()).toContainText('Austria');
  await app.searchBy('city', '');
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.role('textbox', 'City').pressSequentially('Modena');
  await app.page.clock.resume();
  await expect(app.all('suggestion').first()).toHaveText('ModenaItaly1 station');
  await expect.poll(() => asked.filter((query) => query !== '?q=Wien')).toEqual(['?q=Modena']);
});

test('suggestions wait for the towns, so that a city never lies at one of its stations', async ({
  app,
  context,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await context.route('**/bundle/town-keys.dat', (route) => held.then(() => route.continue()));
  await app.open('/search');
  await app.searchBy('city', 'Milano');
  await expect(app.text('Loading places…')).toBeVisible();
  await expect(app.all('suggestion')).toHaveCount(0);
  await expect(app.text('No stations found')).toBeHidden();

  release();
  await expect(app.all('suggestion').first()).toHaveText('MilanoItaly3 stations');
});

test("when the towns cannot be read, the stations' own cities are still found", async ({ app, context }) => {
  await context.route('**/bundle/town-keys.dat', (route) => route.abort());
  await app.open('/search');
  await app.searchBy('city', 'Dresden');
  await app.expectListed(['Elbe Gas']);
});

test('back from a station restores the query and the scroll position', async ({ app }) => {
  await app.open('/search');
  await app.searchBy('city', 'Roma');
  await app.page.keyboard.press('Enter');
  await expect(app.card('Roma 1')).toBeVisible();
  await app.card('Roma 1').hover();
  await app.page.mouse.wheel(0, 1800);
  await app.card('Roma 16').scrollIntoViewIfNeeded();
  const before = await app.card('Roma 16').boundingBox();
  await app.openStation('Roma 16');
  await app.page.goBack();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.role('textbox', 'City')).toHaveValue('Roma');
  expect(await app.card('Roma 16').boundingBox()).toEqual(before);
});

test('recent searches stay on the device until they are cleared', async ({ app }) => {
  await app.open('/search');
  await app.searchBy('postal', '47921');
  await app.all('suggestion').first().tap();
  await app.reload();
  await app.all('recent').tap();
  await app.expectListed(['Rimini Emilia']);

  await app.tap('Clear text');
  await app.tap('Clear recent searches');
  await app.reload();
  await expect(app.role('heading', 'Or search by')).toBeVisible();
  await expect(app.all('recent')).toHaveCount(0);
});

test('filters persist, show as chips, and say what they hide', async ({ app }) => {
  await app.open('/filters');
  await app.role('checkbox', 'Open 24h').tap();
  await app.open('/search');
  await app.searchBy('radius');
  await expect(app.text('Filters hide 2 stations.')).toBeVisible();
  await app.tap('Show 1 where this is unknown');
  await app.expectListed(AROUND_MILAN.slice(1));
  await app.tap('Remove Open 24h');
  await app.expectListed(AROUND_MILAN);
});

test('"Show on map" fits the results', async ({ app }) => {
  await app.open('/search');
  await app.searchBy('motorway', 'a1');
  await app.tap('Show on map');
  await expect.poll(app.pins).toEqual(['Parma-Rest', 'Piacenza-Rest']);
});
