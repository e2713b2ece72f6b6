import { expect, test } from '@jest/globals';

import { resolveLocale } from './locale';

test.each([
  ['system', ['de-CH'], 'de-CH'],
  ['system', ['cs-CZ', 'it-IT', 'en-US'], 'it-IT'],
  ['system', ['cs-CZ'], 'en-GB'],
  ['system', ['es-419'], 'es-419'],
  ['system', ['fr'], 'fr'],
  ['system', [], 'en-GB'],
  ['fr', ['de-DE', 'fr-BE'], 'fr-BE'],
  ['fr', ['de-DE'], 'fr'],
  ['en', ['de-DE'], 'en-GB'],
])('the choice %s on a phone with %j is %s', (choice, tags, tag) => {
  const device = tags
    .map((each) => each.split('-'))
    .map(([languageCode, regionCode = null]) => ({ languageCode, regionCode }));
  expect(resolveLocale(choice, device)).toEqual({ language: tag.slice(0, 2), tag });
});
