import { expect, test } from './support/fixtures';

// Chromium takes a time zone from one client only, and here the test sets it.
test.use({ timezoneId: '' });

test('hours and dates follow the device across a time zone', async ({ app, context, page }) => {
  const device = await context.newCDPSession(page);
  const moveTo = (timezoneId) => device.send('Emulation.setTimezoneOverride', { timezoneId });
  await moveTo('Europe/Madrid');
  await page.clock.install({ time: '2027-01-06T20:15:00+01:00' });
  await app.open('/search');
  await app.searchBy('radius');
  await expect(app.card('Daytime Gas')).toContainText('Closed · opens 08:00');
  await app.openStation('Daytime Gas');
  await expect(app.text(/30 Dec 2026, 10:30/)).toBeVisible();
  await page.goBack();

  await moveTo('Europe/Lisbon');
  await page.clock.fastForward('01:00');
  await expect(app.card('Daytime Gas')).toContainText('Open · closes 20:00');
  await app.openStation('Daytime Gas');
  await expect(app.text(/30 Dec 2026, 09:30/)).toBeVisible();
});
