import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import OpeningHours from 'opening_hours';

import { remembered } from '../../src/domain/remembered';
import type { OpeningInterval } from '../../src/domain/station';
import { describeHours } from './hoursText';
import type { StationHours } from './hoursText';
import { BadValue } from './records';
import { quoted } from './sources/values';

const DAY = 24 * 60;
const MAX_LENGTH = 255;

/** The library refuses `PH` rules without a country. Holidays are not stored, so any country will do. */
const ANY_COUNTRY = { lat: 50, lon: 10, address: { country_code: 'de', state: '' } };
/** A Monday in each month of 2027 whose week has no holiday in that country, and no change of the clocks. */
const PLAIN_WEEKS = [11, 8, 15, 12, 24, 14, 12, 9, 13, 11, 8, 6].map(
  (day, month) => new Date(2027, month, day),
);

/** Minutes from midnight. */
type Times = { from: number; to: number };

function clock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The open times of each day from `monday` on, or null when the rules leave some time uncertain. */
function timesByDay(rules: OpeningHours, monday: Date): Times[][] | null {
  const minuteOf = (date: Date): number =>
    differenceInCalendarDays(date, monday) * DAY + date.getHours() * 60 + date.getMinutes();
  const intervals = rules.getOpenIntervals(monday, addDays(monday, 7));
  if (intervals.some(([, , uncertain]) => uncertain)) return null;
  const spans = intervals.map(([from, to]) => [minuteOf(from), minuteOf(to)]);
  return Array.from({ length: 7 }, (_, day) =>
    spans
      .map(([from, to]) => ({ from: Math.max(from - day * DAY, 0), to: Math.min(to - day * DAY, DAY) }))
      .filter(({ from, to }) => from < to),
  );
}

/** Gives the small hours back to the evening before, so that 05:00-01:00 stays one interval. */
function toIntervals(days: Times[][]): OpeningInterval[] {
  days.forEach((times, index) => {
    const next = days[(index + 1) % 7];
    const [evening, morning] = [times.at(-1), next.at(0)];
    if (evening?.to !== DAY || morning?.from !== 0 || morning.to > evening.from) return;
    evening.to = morning.to;
    next.shift();
  });
  return days.flatMap((times, index) =>
    times.map(({ from, to }) => ({ day: (index + 1) % 7, open: clock(from), close: clock(to) })),
  );
}

/** The hours, or the reason why they cannot be had. */
function evaluate(text: string): StationHours | string {
  if (text.length > MAX_LENGTH) return `is longer than ${MAX_LENGTH} characters`;
  let weeks: (Times[][] | null)[];
  try {
    const rules = new OpeningHours(text.replaceAll('-23:59', '-24:00'), ANY_COUNTRY);
    weeks = PLAIN_WEEKS.slice(0, rules.isWeekStable() ? 1 : undefined).map((monday) =>
      timesByDay(rules, monday),
    );
  } catch {
    return "is not in OpenStreetMap's syntax, as in Mo-Fr 06:00-22:00; Sa 07:00-15:00";
  }
  const [week] = weeks;
  if (new Set(weeks.map((other) => JSON.stringify(other))).size > 1) return 'changes over the year';
  if (!week?.flat().length) return 'gives no certain opening times';
  return describeHours(toIntervals(week));
}

const evaluated = remembered(evaluate);

/** Reads hours in OpenStreetMap's syntax as an ordinary week. */
export function readHours(text: string): StationHours {
  const hours = evaluated(text);
  if (typeof hours === 'string') throw new BadValue(`openingHours ${quoted(text)} ${hours}`);
  return hours;
}

/** The GPX export turns `;` (this rule replaces) into `,` (this rule adds). Both readings must agree. */
export function readHoursWithLostSemicolons(text: string): StationHours {
  const restored = readHours(text.replace(/(?<=\d|off|closed), ?(?=Mo|Tu|We|Th|Fr|Sa|Su|PH|SH)/g, '; '));
  if (JSON.stringify(restored) === JSON.stringify(readHours(text))) return restored;
  throw new BadValue(`openingHours ${quoted(text)} means one thing with "," and another with ";"`);
}
