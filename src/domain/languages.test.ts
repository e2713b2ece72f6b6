import { expect, test } from '@jest/globals';

import { pickText } from './languages';

test.each([
  [{ de: 'zu', en: 'closed', fr: 'fermé' }, 'fermé'],
  [{ de: 'zu', en: 'closed' }, 'closed'],
  [{ fr: '', en: '', cs: 'zavřeno' }, 'zavřeno'],
  [{ fr: '' }, null],
  [null, null],
])('%j reads %j in French', (text, expected) => {
  expect(pickText(text, 'fr')).toBe(expected);
});
