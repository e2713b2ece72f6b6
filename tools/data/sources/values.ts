import { tz } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { LatLon } from '../../../src/domain/geo';
import { BadValue } from '../records';

const MAX_QUOTED = 60;
const MAX_VALUE_LENGTH = 1000;

/** A value as a message shows it. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text);
}

/** Composed accents and single spaces, with no invisible characters. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function checkLengths(values: readonly (string | undefined)[]): void {
  const long = values.find((value) => value && value.length > MAX_VALUE_LENGTH);
  if (long) throw new BadValue(`${quoted(long)} is longer than ${MAX_VALUE_LENGTH} characters`);
}

/** What is left of a column's or a choice's name without case, spaces and punctuation. */
export function keyOf(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** Reads a decimal point or a decimal comma. No value in a station file needs thousands separators. */
export function readNumber(text: string, label: string): number {
  const plain = text.replace(',', '.').replace(/^[−–]/, '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(plain))
    throw new BadValue(`${label} ${quoted(text)} is not a number`);
  return Number(plain);
}

/** From the Canaries to Svalbard, and from Greenland to the Caspian. */
function isInEurope(lat: number, lon: number): boolean {
  return lat >= 27 && lat <= 82 && lon >= -74 && lon <= 50;
}

export function readPosition(latText: string, lonText: string): LatLon {
  const [lat, lon] = [readNumber(latText, 'lat'), readNumber(lonText, 'lon')];
  if (isInEurope(lat, lon)) return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
  const hint = isInEurope(lon, lat) ? ' (lat and lon seem to be swapped)' : '';
  throw new BadValue(`the position ${lat}, ${lon} is outside Europe${hint}`);
}

/** The first number of a list. */
export function readPhone(text: string): string {
  const [first] = text.replace(/^'/, '').split(/[,;|]/);
  if (/\dE\+\d|^\d[.,]\d+E/i.test(text) || first.replace(/\D/g, '').length < 5)
    throw new BadValue(`phone ${quoted(text)} is not a phone number`);
  return first.trim();
}

const DATE_AND_TIME =
  /^(\d{1,4})([./-])(\d{1,2})\2(\d{1,4})(?:(?:T|,? )(\d{1,2})(:\d\d(?::\d\d(?:[.,]\d+)?)?) ?([AP]M)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i;

export interface DateHabits {
  /** For a time that names no zone. */
  timeZone: string;
  /** Whether 01/02/2026 is known to be in February. */
  dayFirst: boolean;
}

/** Reads an ISO or a numeric date, with or without a time, as an ISO timestamp in UTC. */
export function readTimestamp(text: string, label: string, { timeZone, dayFirst }: DateHabits): string {
  const refuse = (why: string): BadValue =>
    new BadValue(`${label} ${quoted(text)} ${why} (write it as 2026-08-21 or 2026-08-21T08:00+02:00)`);
  const match = DATE_AND_TIME.exec(text);
  if (!match) throw refuse('is not a date');
  const [, first, separator, second, third, hours = '0', rest = ':00', half, zone = ''] = match;

  let [year, month, day] = first.length === 4 ? [first, second, third] : [third, second, first];
  if (year.length !== 4) throw refuse('has no four-digit year');
  if (first.length !== 4 && separator !== '.' && !dayFirst) {
    if (+month > 12) [month, day] = [day, month];
    else if (+day <= 12 && +day !== +month) throw refuse('could have the day or the month first');
  }
  const hour = half ? (+hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  const [mm, dd, hh] = [month, day, hour].map((part) => String(part).padStart(2, '0'));
  const iso = `${year}-${mm}-${dd}T${hh}${rest}${zone.replace(/utc|z/i, 'Z')}`;
  const date =
    zone || timeZone === 'UTC' ? parseISO(zone ? iso : `${iso}Z`) : parseISO(iso, { in: tz(timeZone) });
  if (!isValid(date)) throw refuse('is not a date');
  return new Date(date.getTime()).toISOString();
}

/** The latest of some ISO timestamps in UTC. */
export function newest(timestamps: readonly (string | null | undefined)[]): string | undefined {
  return timestamps.reduce<string | undefined>((a, b) => (b && (!a || b > a) ? b : a), undefined);
}
