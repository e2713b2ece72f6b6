import { describe, expect, test } from '@jest/globals';

import { COUNTRY_CODES } from '../domain/countries';
import { LANGUAGES } from '../domain/languages';
import { i18n, MESSAGES } from '.';

function flatten(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholdersOf = (language) =>
  Object.fromEntries(flatten(MESSAGES[language]).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]));

describe.each(LANGUAGES)('%s', (language) => {
  test('has the keys and placeholders of English, and no empty text', () => {
    expect(placeholdersOf(language)).toStrictEqual(placeholdersOf('en'));
    expect(flatten(MESSAGES[language]).filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('names every country', () => {
    expect(Object.keys(MESSAGES[language].country)).toEqual(expect.arrayContaining(COUNTRY_CODES));
  });

  test.each([0, 1, 2, 3000])('counts %d stations in its own words', (count) => {
    const { res, usedLng } = i18n.t('results.count', { count, lng: language, returnDetails: true });
    expect(usedLng).toBe(language);
    expect(res).toContain(count.toLocaleString(language));
  });
});
