import { expect, test } from './support/fixtures';
import { datasetOf, STATIONS } from './support/world';

test('the planner says why it cannot give a route', async ({ app }) => {
  await app.open('/plan');
  await app.tap('Calculate route');
  await expect(app.page.getByRole('alert')).toHaveText('Choose a start and a destination.');

  await app.chooseStop('Destination', 'Roma');
  await app.tap('Calculate route');
  await expect(app.page.getByRole('alert')).toContainText(/no known road near .*Roma/, { timeout: 60_000 });

  await app.goOffline();
  await app.tap('Calculate route');
  await expect(app.page.getByRole('alert')).toHaveText(
    'Route planning needs a connection; saved routes work offline.',
  );
});

test('"Add to route" makes a destination, then a via', async ({ app }) => {
  await app.open('/station/Modena-Emilia');
  await app.tap('Add to route');
  await expect(app.button('Modena Emilia Destination')).toBeVisible();
  await app.tap('Calculate route');
  await app.openStation('Parma Rest');
  await app.tap('Add to route');
  await expect(app.button('Parma Rest Via 1')).toBeVisible();
  await app.tap('Calculate route');
  await expect(app.role('heading', /^164\skm · 3 stations$/)).toBeVisible();
});

test('a saved route outlives an update, counts what it removed, and recalculates', async ({
  app,
  backend,
}) => {
  await app.open();
  await app.planRoute();
  await app.saveRoute('South');
  await backend.offer(datasetOf(STATIONS.filter(({ name }) => name !== 'Parma Rest')));
  await app.tap('Back');
  await app.menu('settings');
  await app.tap('Update now');
  await expect(app.all('station-count')).toHaveText(`Stations${STATIONS.length - 1}`);

  await app.open('/routes');
  await app.text('South').tap();
  await expect(app.text('1 station no longer listed')).toBeVisible();
  await app.expectListed(['Piacenza Rest', 'Modena Emilia']);
  await app.tap('Recalculate');
  await expect(app.text('1 station no longer listed')).toBeHidden();
});

test('a route can be deleted without a swipe, and brought back', async ({ app }) => {
  await app.open();
  await app.planRoute();
  await app.saveRoute('South');
  await app.tap('Back');
  await app.tap('Delete South');
  await expect(app.text('No saved routes')).toBeVisible();
  await app.tap('Undo');
  await expect(app.all('route')).toContainText('South');
});
