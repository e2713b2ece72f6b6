import { expect, test } from '@jest/globals';

import { launch } from '../../test/phone/app';
import { phone } from '../../test/phone/phone';
import { NO_FILTERS } from '../domain/filters';

const DEFAULTS = { language: 'system', autoUpdate: 'wifi', searchRadiusKm: 25, filters: NO_FILTERS };

function launchWith(text) {
  phone.asyncStorage.set('preferences', text);
  return launch();
}

test.each(['', '{"state":', 'null', '[]', '{"state":7,"version":1}'])(
  'the stored text %j gives the defaults, and choices are kept from then on',
  async (text) => {
    const app = await launchWith(text);
    expect(app.storage()).toBe('ready');
    expect(app.preferences()).toMatchObject(DEFAULTS);
    await app.preferenceStore.setState({ language: 'it' });
    expect((await launch()).preferences().language).toBe('it');
  },
);

test.each([1, 2])('an unreadable value in version %d costs no other', async (version) => {
  const state = {
    language: 'fr',
    searchRadiusKm: 9000,
    filters: { openNow: true, fuelCards: 'DKV' },
    later: 1,
  };
  const app = await launchWith(JSON.stringify({ state, version }));
  expect(app.preferences()).toMatchObject({
    ...DEFAULTS,
    language: 'fr',
    filters: { ...NO_FILTERS, openNow: true },
  });
});

test('a choice made with a full disk holds, and is stored with the next one', async () => {
  const app = await launch();
  phone.diskFull = true;
  await app.preferenceStore.setState({ language: 'de' });
  phone.diskFull = false;
  await app.preferenceStore.setState({ autoUpdate: 'any' });
  expect((await launch()).preferences()).toMatchObject({ language: 'de', autoUpdate: 'any' });
});
