import { COUNTRY_CODES } from '../../../src/domain/countries';
import { BadFile } from '../records';
import type { SourceFile } from './files';
import { keyOf } from './values';

const englishNames = new Intl.DisplayNames('en', { type: 'region' });

const COUNTRIES_BY_NAME = new Map([
  ...COUNTRY_CODES.flatMap((code) =>
    [code, englishNames.of(code) ?? code].map(
      (name) => [keyOf(name.replace('&', 'and').normalize('NFD')), code] as const,
    ),
  ),
  ...Object.entries({ czechrepublic: 'CZ', cityofthevatican: 'VA', turkey: 'TR', greatbritain: 'GB' }),
]);

/** The country that a file such as `czech-republic-fuel.gpx` is named after. */
export function countryOfFile({ file, stem }: SourceFile): string {
  const code = COUNTRIES_BY_NAME.get(keyOf(stem.replace(/[-_ ]fuel.*/, '')));
  if (code) return code;
  throw new BadFile(
    { file },
    'is not named after a country that the app covers, as in austria-fuel.gpx or at-fuel.gpx',
  );
}
