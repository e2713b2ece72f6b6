import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

test('only the backend is called, and a position goes only to /route', async ({ app, backend, context }) => {
  test.slow();
  const requests = [];
  context.on('request', (request) => requests.push(request));
  app.page.on('websocket', (socket) => requests.push(socket));
  await tour(app, () => {});
  // Coordinates in a field that is meant for names must not be looked up either.
  await app.menu('search');
  for (const position of ['45.4642, 9.19', '45.4 9.2', '45 27 51 N 9 11 24 E']) {
    await app.searchBy('city', position);
    await app.page.waitForTimeout(1000);
  }
  const lookedUp = app.page.waitForRequest('**/places?q=Parma');
  await app.searchBy('city', 'Parma');
  await lookedUp;

  const sent = requests
    .filter((request) => !/^(data|blob):/.test(request.url()))
    .map((request) => ({
      url: new URL(request.url()),
      content:
        decodeURIComponent(request.url()) + JSON.stringify(request.headers()) + (request.postData() ?? ''),
    }));
  const pathsWith = (pattern) => [
    ...new Set(sent.filter(({ content }) => pattern.test(content)).map(({ url }) => url.pathname)),
  ];
  expect([...new Set(sent.map(({ url }) => url.origin))]).toEqual([backend.url]);
  // A report's time may hold `:45.4`.
  expect(pathsWith(/(?<!\d\d:\d\d:)\b45([.,]4| 27)|\b9[.,]19|\b(lat|lon)\b/)).toEqual(['/route']);
  expect(pathsWith(/installId/)).toEqual(['/reports']);
  expect(await context.cookies()).toEqual([]);
});
