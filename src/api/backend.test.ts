import { expect, jest, test } from '@jest/globals';

import { newProcess, until } from '../../test/phone/app';
import { cutAfter, never, relayedBackend } from '../../test/phone/backend';
import { phone } from '../../test/phone/phone';
import { route, stationsNamed } from '../../test/phone/records';

const backend = relayedBackend();

function client() {
  phone.network = 'WIFI';
  newProcess();
  return jest.requireActual('./backend');
}

test('a route request holds coordinates and nothing else, and a refusal comes back with its code', async () => {
  const answer = await client().fetchRoute(route({ vias: [{ label: 'Home', lat: 45.6, lon: 9.1 }] }));
  expect(answer.code).toBe('routingUnavailable');
  expect(backend.log[0].body).toEqual({
    start: { lat: 45.46, lon: 9.19 },
    destination: { lat: 45.81, lon: 9.08 },
    vias: [{ lat: 45.6, lon: 9.1 }],
    corridorKm: 5,
  });
});

test('a lookup can be cancelled, before it starts or while it waits', async () => {
  const { remoteLookup, fetchManifest } = client();
  const cancel = new AbortController();
  await backend.site.publish(stationsNamed('OLD', 1));
  backend.next(/places/, never);
  const waiting = remoteLookup.lookup('Sant’Anna & co', cancel.signal);
  await until(() => backend.log.length === 1);
  cancel.abort();
  await expect(waiting).rejects.toThrow('given up');
  await expect(remoteLookup.lookup('Como', cancel.signal)).rejects.toThrow('given up');
  await fetchManifest();
  expect(backend.log.map(({ url }) => url)).toEqual([
    '/places?q=Sant%E2%80%99Anna%20%26%20co',
    '/dataset/meta',
  ]);
});

test('an answer that is cut is an error', async () => {
  backend.next(/meta/, cutAfter(20));
  await expect(client().fetchManifest()).rejects.toThrow(/connection was lost|JSON/);
});
