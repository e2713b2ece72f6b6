import { expect, test } from '@jest/globals';

import { hours } from '../../test/stations';
import { readHours, readHoursWithLostSemicolons } from './hours';

test('a midday break and a closed day, in five languages', () => {
  const { openingHours, hoursStructured, open24h } = readHours(
    'Mo-Fr 07:00-12:30,15:00-19:00; Sa 8:00-12:00',
  );
  expect(open24h).toBe(false);
  expect(hoursStructured).toHaveLength(11);
  expect(hoursStructured.at(-1)).toEqual({ day: 6, open: '08:00', close: '12:00' });
  expect(openingHours).toEqual({
    de: 'Mo–Fr 07:00–12:30, 15:00–19:00\nSa 08:00–12:00\nSo geschlossen',
    en: 'Mon–Fri 07:00–12:30, 15:00–19:00\nSat 08:00–12:00\nSun closed',
    es: 'Lun–Vie 07:00–12:30, 15:00–19:00\nSáb 08:00–12:00\nDom cerrado',
    fr: 'Lun–Ven 07:00–12:30, 15:00–19:00\nSam 08:00–12:00\nDim fermé',
    it: 'Lun–Ven 07:00–12:30, 15:00–19:00\nSab 08:00–12:00\nDom chiuso',
  });
});

test.each([
  ['05:00-01:00', hours('05:00', '01:00', [1, 2, 3, 4, 5, 6, 0])],
  ['Su 22:00-02:00', hours('22:00', '02:00', [0])],
  ['Mo 00:00-24:00; Tu 00:00-22:00', [...hours('00:00', '24:00', [1]), ...hours('00:00', '22:00', [2])]],
  ['Mo,PH 06:00-22:00; Dec 25 off', hours('06:00', '22:00', [1])],
])('%s', (text, expected) => expect(readHours(text).hoursStructured).toEqual(expected));

test.each(['24/7', 'Mo-Su 00:00-24:00', 'Mo-Su,PH 00:00-00:00', 'Mo-Su 00:00-23:59'])(
  '%s is round the clock',
  (text) => expect(readHours(text)).toMatchObject({ open24h: true, openingHours: { fr: 'Ouvert 24 h/24' } }),
);

test.each([
  ['ask at the gate', 'syntax'],
  ['Apr-Oct 06:00-22:00', 'changes over the year'],
  ['Mo-Fr 08:00+', 'no certain opening times'],
  ['off', 'no certain opening times'],
])('%s is refused', (text, cause) => expect(() => readHours(text)).toThrow(cause));

test('a comma that was a semicolon counts only when both readings agree', () => {
  expect(readHoursWithLostSemicolons('Mo-Fr 06:00-22:00, Sa,Su 08:00-20:00').openingHours.en).toBe(
    'Mon–Fri 06:00–22:00\nSat–Sun 08:00–20:00',
  );
  expect(() => readHoursWithLostSemicolons('Mo-Su 06:00-22:00, Su 08:00-20:00')).toThrow('another with ";"');
});
