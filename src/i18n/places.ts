import type { TFunction } from 'i18next';

import type { Suggestion } from '../search/suggestion';
import { joined } from './describe';
import { nameIn } from './names';

/** A place in a heading, or as a route's stop. */
export function placeName(
  t: TFunction,
  { kind, label, detail, countryCode, postalArea }: Suggestion,
): string {
  if (kind === 'motorway') return `${label} (${nameIn(t, 'country', countryCode)})`;
  if (postalArea) return `${label} (${t('search.postalArea')})`;
  return kind === 'city' ? label : joined([label, detail], kind === 'postal' ? ' ' : ', ');
}

/** What tells a suggestion from its namesakes. */
export function placeDetail(t: TFunction, { detail, nearTown, countryCode, postalArea }: Suggestion): string {
  return joined([
    detail,
    nearTown && t('station.near', { town: nearTown }),
    nameIn(t, 'country', countryCode),
    postalArea && t('search.postalArea'),
  ]);
}
