import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import { formatPosition } from '../domain/geo';
import { isOldPrice } from '../domain/prices';
import { motorwayCodes } from '../domain/station';
import type { Price, Station } from '../domain/station';
import type { Formats } from './formats';
import { nameIn } from './names';

/** Joins the parts that are there. */
export function joined(parts: (string | false | null | undefined)[], separator: string = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function stationName(t: TFunction, station: Pick<Station, 'name'>): string {
  return station.name || t('station.unnamed');
}

export function shortAddress(t: TFunction, { street, postalCode, city, nearTown }: Station): string {
  const town = city || (nearTown && t('station.near', { town: nearTown }));
  return joined([street, joined([postalCode, town], ' ')], ', ');
}

/** What "Copy address" copies. With no street, only the position leads there. */
export function fullAddress(t: TFunction, station: Station): string {
  const address = joined([shortAddress(t, station), nameIn(t, 'country', station.countryCode)], ', ');
  return station.street ? address : `${address} (${formatPosition(station)})`;
}

export function motorwayLine(t: TFunction, formats: Formats, station: Station): string {
  const { motorwayDirection: name, motorwayKm: km } = station;
  return joined([
    motorwayCodes(station).join(' / '),
    name && t('station.direction', { name }),
    km !== undefined && `km ${formats.number(Math.round(km * 10) / 10)}`,
  ]);
}

export function priceAge(t: TFunction, price: Price, now: Date): string {
  const count = differenceInCalendarDays(now, new Date(price.reportedAt));
  return joined([
    isOldPrice(price, now) && t('price.old'),
    count > 0 ? t('price.daysAgo', { count }) : t('price.today'),
  ]);
}
