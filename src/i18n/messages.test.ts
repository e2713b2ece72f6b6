import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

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

test('every key is used', () => {
  const source = ['app', 'src']
    .flatMap((dir) => readdirSync(dir, { recursive: true }).map((name) => path.join(dir, name)))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  // A key that is put together at run time counts when its table is used that way, and its last part is in the code.
  const isUsed = (key) => {
    const [, table, name] = /^(.*)\.(.*?)(?:_one|_other)?$/.exec(key);
    if (source.includes(`'${table}.${name}'`) || ['country', 'payment'].includes(table)) return true;
    return source.includes(`\`${table}.\${`) && new RegExp(`'${name}'|\\b${name}:`).test(source);
  };
  expect(flatten(MESSAGES.en).filter(([key]) => !isUsed(key))).toEqual([]);
});
