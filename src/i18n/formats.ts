import { differenceInHours } from 'date-fns/differenceInHours';

import { remembered } from '../domain/remembered';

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

/** Intl formatters are slow to make and slow to call on phones, so each is made once and remembers its answers. */
export const formatsFor = remembered((tag: string): Formats => {
  const numbers = (options?: Intl.NumberFormatOptions): ((value: number) => string) => {
    let format: Intl.NumberFormat | undefined;
    return remembered((value) => (format ??= new Intl.NumberFormat(tag, options)).format(value));
  };
  const dates = (options: Intl.DateTimeFormatOptions): ((time: Date | string) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (time) => (format ??= new Intl.DateTimeFormat(tag, options)).format(new Date(time));
  };
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  const [time, weekday] = [dates(clock), dates({ weekday: 'short' })];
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
    date: dates(day),
    dateTime: dates({ ...day, ...clock }),
    upcoming: (at, now) => (differenceInHours(at, now) < 24 ? time(at) : `${weekday(at)} ${time(at)}`),
  };
});
