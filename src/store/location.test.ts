import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

import { launch, MINUTE, until, wait } from '../../test/phone/app';
import { bringToFront, phone } from '../../test/phone/phone';

const HERE = { lat: 45.46, lon: 9.19 };
const EARLIER = { lat: 45.5, lon: 9.2 };

function launchWith(location) {
  Object.assign(phone.location, location);
  return launch();
}

test('permission is asked for only when the driver wants their position', async () => {
  const app = await launchWith({ fix: HERE });
  expect(await app.locateIfAllowed()).toBeNull();
  expect(phone.dialogs).toEqual([]);
  expect(await app.locate()).toEqual(HERE);
  expect(phone.dialogs).toEqual(['permission']);
});

test("a denial is explained, and ends when the phone's settings allow it", async () => {
  const app = await launchWith({ fix: HERE, answer: 'denied' });
  expect(await app.locate()).toBeNull();
  expect(app.locationStore.getState().problem).toBe('denied');
  phone.location.permission = 'granted';
  bringToFront();
  await until(() => app.locationStore.getState().position);
  expect(app.locationStore.getState()).toEqual({ position: HERE, locating: false, problem: null });
});

test.each([
  ['a fresh fix is used at once', HERE, 10_000, EARLIER],
  ['an older one gives way to a new one', HERE, MINUTE, HERE],
  ['an older one serves when no new one comes', null, 9 * MINUTE, EARLIER],
  ['a stale one is never used', null, 11 * MINUTE, null],
])('%s', async (_name, fix, ageMs, position) => {
  const app = await launchWith({ fix, last: { ...EARLIER, ageMs } });
  void app.locate();
  await wait(15_000);
  const problem = position ? null : 'unavailable';
  expect(app.locationStore.getState()).toEqual({ position, locating: false, problem });
});

test('with network location off, satellites serve, and only a request by the driver raises a dialog', async () => {
  const app = await launchWith({ fix: HERE, permission: 'granted', networkProvider: false });
  expect(await app.locateIfAllowed()).toEqual(HERE);
  expect(phone.dialogs).toEqual([]);
  expect(await app.locate()).toEqual(HERE);
  bringToFront();
  await wait(0);
  expect(phone.dialogs).toEqual(Platform.OS === 'android' ? ['locationSettings'] : []);
});
