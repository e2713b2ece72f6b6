import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

import { launch } from '../../test/phone/app';
import { connect, phone } from '../../test/phone/phone';

const notAndroid = Platform.OS !== 'android';

test.each([
  ['NONE', false, false],
  ['CELLULAR', true, false],
  ['WIFI', true, true],
  ['CAPTIVE', notAndroid, notAndroid],
])('%s is online: %s, unmetered: %s', async (network, online, unmetered) => {
  phone.network = network;
  expect((await launch()).networkStore.getState()).toEqual({ online, unmetered });
});

test('an answer that a change has overtaken is dropped', async () => {
  const app = await launch();
  phone.staleNetwork = 'NONE';
  const asking = app.refreshNetwork();
  connect('CELLULAR');
  await asking;
  expect(app.networkStore.getState().online).toBe(true);
});
