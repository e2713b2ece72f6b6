import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Station } from './station';

const DAY = 24 * 60;
const WEEK = 7 * DAY;

type Hours = Pick<Station, 'hoursStructured' | 'open24h'>;

export type OpenState =
  { kind: 'unknown' } | { kind: 'always' } | { kind: 'open' | 'closed'; changesAt: Date };

/** An opening interval in minutes from Sunday 00:00. Its end may lie in the next week. */
type Span = { start: number; length: number };

const spanCache = new WeakMap<Hours['hoursStructured'], Span[]>();

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function spansOf({ hoursStructured }: Hours): Span[] {
  let spans = spanCache.get(hoursStructured);
  if (!spans) {
    spans = hoursStructured.map(({ day, open, close }) => {
      const length = minutesOf(close) - minutesOf(open);
      return { start: day * DAY + minutesOf(open), length: length > 0 ? length : length + DAY };
    });
    spanCache.set(hoursStructured, spans);
  }
  return spans;
}

function minutesFrom(from: number, to: number): number {
  return (((to - from) % WEEK) + WEEK) % WEEK;
}

function spanAt(spans: Span[], minute: number): Span | undefined {
  return spans.find((span) => minutesFrom(span.start, minute) < span.length);
}

/** Minutes since Sunday 00:00 on the device's clock. */
export function minuteOfWeek(now: Date): number {
  return now.getDay() * DAY + now.getHours() * 60 + now.getMinutes();
}

export function hoursKnown(hours: Hours): boolean {
  return hours.open24h || hours.hoursStructured.length > 0;
}

export function isOpenAt(hours: Hours, minute: number): boolean {
  return hours.open24h || spanAt(spansOf(hours), minute) !== undefined;
}

/** Counts on the wall clock, so that a change to or from summer time does not shift the result. */
function wallClockAfter(now: Date, minutes: number): Date {
  const total = (minuteOfWeek(now) % DAY) + minutes;
  const time = { hours: Math.floor((total % DAY) / 60), minutes: total % 60, seconds: 0, milliseconds: 0 };
  return set(addDays(now, Math.floor(total / DAY)), time);
}

/** Whether the station is open on the device's clock, and when that next changes. */
export function openState(hours: Hours, now: Date): OpenState {
  if (!hoursKnown(hours)) return { kind: 'unknown' };
  if (hours.open24h) return { kind: 'always' };
  const spans = spansOf(hours);
  const minute = minuteOfWeek(now);

  let openFor = 0;
  for (let span = spanAt(spans, minute); span; span = spanAt(spans, minute + openFor)) {
    openFor += span.length - minutesFrom(span.start, minute + openFor);
    if (openFor >= WEEK) return { kind: 'always' };
  }
  if (openFor > 0) return { kind: 'open', changesAt: wallClockAfter(now, openFor) };

  const closedFor = Math.min(...spans.map((span) => minutesFrom(minute, span.start)));
  return { kind: 'closed', changesAt: wallClockAfter(now, closedFor) };
}
