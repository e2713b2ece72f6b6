import { describe, expect, test } from '@jest/globals';

import { hours, station } from '../../test/stations';
import { openState } from './hours';

// 3 January 2027 is a Sunday.
const at = (weekday, time) => new Date(`2027-01-${String(3 + weekday).padStart(2, '0')}T${time}:00`);
const state = (hoursStructured, now) => openState(station({ hoursStructured }), now);

describe('openState', () => {
  test('opens on the minute and closes on the minute', () => {
    const week = hours('08:00', '20:00');
    expect(state(week, at(1, '08:00'))).toEqual({ kind: 'open', changesAt: at(1, '20:00') });
    expect(state(week, at(1, '20:00'))).toEqual({ kind: 'closed', changesAt: at(2, '08:00') });
  });

  test('an interval past midnight spans two days', () => {
    const friday = hours('22:00', '02:00', [5]);
    expect(state(friday, at(6, '01:30'))).toEqual({ kind: 'open', changesAt: at(6, '02:00') });
    expect(state(friday, at(5, '01:30'))).toEqual({ kind: 'closed', changesAt: at(5, '22:00') });
  });

  test("runs over the week's end", () => {
    const saturday = hours('20:00', '03:00', [6]);
    expect(state(saturday, at(0, '02:59'))).toEqual({ kind: 'open', changesAt: at(0, '03:00') });
    expect(state(saturday, at(6, '23:00'))).toEqual({ kind: 'open', changesAt: at(7, '03:00') });
    expect(state(hours('08:00', '12:00', [1]), at(6, '09:00'))).toEqual({
      kind: 'closed',
      changesAt: at(8, '08:00'),
    });
  });

  test('is closed during a midday break', () => {
    const split = [...hours('07:00', '12:30'), ...hours('15:00', '19:00')];
    expect(state(split, at(3, '13:00'))).toEqual({ kind: 'closed', changesAt: at(3, '15:00') });
    expect(state(split, at(3, '12:00'))).toEqual({ kind: 'open', changesAt: at(3, '12:30') });
  });

  test('joins intervals that touch', () => {
    const weekdays = hours('00:00', '24:00', [1, 2, 3, 4, 5]);
    expect(state(weekdays, at(2, '10:00'))).toEqual({ kind: 'open', changesAt: at(6, '00:00') });
    expect(state(hours('00:00', '24:00'), at(2, '10:00'))).toEqual({ kind: 'always' });
  });

  test('unknown hours are not closed, and open24h outranks the intervals', () => {
    expect(state([], at(1, '03:00'))).toEqual({ kind: 'unknown' });
    const always = station({ open24h: true, hoursStructured: hours('08:00', '20:00') });
    expect(openState(always, at(1, '03:00'))).toEqual({ kind: 'always' });
  });
});
