import { afterEach, expect, jest, test } from '@jest/globals';

import { wallClock } from './wallClock';

afterEach(() => jest.restoreAllMocks());

const monday = (hours, minutes) => new Date(2027, 0, 4, hours, minutes);

test('within one time zone, it is the time itself', () => {
  for (let hour = 0; hour < 24; hour++) expect(wallClock(monday(hour, 5))).toEqual(monday(hour, 5));
});

test.each([
  ['an hour east', monday(19, 30), '20:30', monday(20, 30)],
  ['east into Tuesday', monday(23, 30), '00:30', monday(24, 30)],
  ['east, with midnight as 24', monday(23, 30), '24:30', monday(24, 30)],
  ['west into Sunday', monday(0, 30), '23:30', monday(-1, 30)],
  ['nowhere, on a 12-hour clock', monday(19, 30), '07:30 pm', monday(19, 30)],
])('it follows a device that has moved %s', (_, stale, shown, expected) => {
  jest.spyOn(Date.prototype, 'toLocaleTimeString').mockReturnValue(shown);
  expect(wallClock(stale)).toEqual(expected);
});
