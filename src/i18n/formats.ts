import { differenceInHours } from 'date-fns/differenceInHours';

import { remembered } from '../domain/remembered';
import { lazy } from '../search/collections';

export interface Formats {
  number(value: number): string;
  percent(share: number): string;
  distance(km: number): string;
  /** A whole number of kilometres, as set on a slider. */
  radius(km: number): string;
  money(amount: number, currency: string): string;
  date(iso: string): string;
  dateTime(iso: string): string;
  /** The time of day, after the weekday unless it comes within a day. */
  upcoming(time: Date, now: Date): string;
}

/** Intl formatters are slow to make and slow to call on phones, so those that cards use are made once. */
export const formatsFor = remembered((tag: string): Formats => {
  const numbers = (options?: Intl.NumberFormatOptions): ((value: number) => string) => {
    const formatter = lazy(() => new Intl.NumberFormat(tag, options));
    return remembered((value) => formatter().format(value));
  };
  // A formatter keeps the time zone that it was made in, so one that is kept is given a date's local fields as UTC.
  const localFields = (options: Intl.DateTimeFormatOptions): ((time: Date) => string) => {
    const formatter = lazy(() => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
    return (time) => formatter().format(time.getTime() - time.getTimezoneOffset() * 60_000);
  };
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  const [time, weekday] = [localFields(clock), localFields({ weekday: 'short' })];
  const number = numbers();
  const tenths = numbers({ minimumFractionDigits: 1 });
  const money = remembered((currency: string) =>
    numbers({ style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 3 }),
  );
  const radius = (km: number): string => `${number(Math.round(km))}\u00a0km`;

  return {
    number,
    percent: numbers({ style: 'percent' }),
    radius,
    distance(km) {
      if (km < 0.995) return `${number(Math.round(km * 100) * 10)}\u00a0m`;
      return km < 99.95 ? `${tenths(Math.round(km * 10) / 10)}\u00a0km` : radius(km);
    },
    money: (amount, currency) => money(currency)(amount),
    date: (iso) => new Date(iso).toLocaleDateString(tag, day),
    dateTime: (iso) => new Date(iso).toLocaleString(tag, { ...day, ...clock }),
    upcoming: (at, now) => (differenceInHours(at, now) < 24 ? time(at) : `${weekday(at)} ${time(at)}`),
  };
});
