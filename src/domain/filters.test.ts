import { expect, test } from '@jest/globals';

import { hours, station } from '../../test/stations';
import { activeChoices, createFilter, isChosen, keepShown, NO_FILTERS, toggleChoice } from './filters';

const NINE_PM = new Date(2027, 0, 4, 21);
const filterOf = (filters) => createFilter({ ...NO_FILTERS, ...filters }, NINE_PM);
const priced = (gasType) => ({ prices: [{ gasType, amount: 1.5 }] });
const DAYTIME = { hoursStructured: hours('08:00', '20:00') };

const CASES = [
  [{}, { status: 'broken' }, 'shown'],
  [{ hideBroken: true }, { status: 'broken' }, 'hidden'],
  [{ hideBroken: true }, { status: 'limited' }, 'shown'],
  [{ hideBroken: true }, { status: 'unknown' }, 'shown'],
  [{ openNow: true }, DAYTIME, 'hidden'],
  [{ openNow: true }, { hoursStructured: hours('20:00', '02:00') }, 'shown'],
  [{ openNow: true }, { open24h: true }, 'shown'],
  [{ openNow: true }, {}, 'unknown'],
  [{ open24h: true }, { open24h: true }, 'shown'],
  [{ open24h: true }, DAYTIME, 'hidden'],
  [{ open24h: true }, {}, 'unknown'],
  [{ promotionOnly: true }, { promotion: { it: 'Sconto' } }, 'shown'],
  [{ promotionOnly: true }, { promotion: { it: '' } }, 'hidden'],
  [{ promotionOnly: true }, {}, 'hidden'],
  [{ biomethaneOnly: true }, { biomethanePercent: 10 }, 'shown'],
  [{ biomethaneOnly: true }, { hasBiomethane: true }, 'shown'],
  [{ biomethaneOnly: true }, priced('BIO_CNG'), 'shown'],
  [{ biomethaneOnly: true }, { biomethanePercent: 0 }, 'hidden'],
  [{ biomethaneOnly: true }, { hasBiomethane: false }, 'hidden'],
  [{ biomethaneOnly: true }, {}, 'unknown'],
  [{ gasQualities: ['H'] }, { gasQualities: ['L'] }, 'hidden'],
  [{ gasQualities: ['H', 'L'] }, { gasQualities: ['L'] }, 'shown'],
  [{ gasQualities: ['L'] }, priced('CNG_L'), 'shown'],
  [{ gasQualities: ['L'] }, priced('LCNG'), 'unknown'],
  [{ fuelCards: ['DKV', 'UTA'] }, { fuelCards: ['UTA'] }, 'shown'],
  [{ fuelCards: ['DKV'] }, { fuelCards: ['UTA'] }, 'hidden'],
  [{ fuelCards: ['DKV'] }, {}, 'unknown'],
  [{ paymentMethods: ['cash'] }, { paymentMethods: ['app', 'cash'] }, 'shown'],
  [{ paymentMethods: ['cash'] }, { paymentMethods: ['app'] }, 'hidden'],
  [{ openNow: true, fuelCards: ['DKV'] }, { fuelCards: ['UTA'] }, 'hidden'],
  [{ openNow: true, fuelCards: ['DKV'] }, { fuelCards: ['DKV'] }, 'unknown'],
];

test.each(CASES)('%j on %j is %s', (filters, fields, verdict) => {
  expect(filterOf(filters)(station(fields))).toBe(verdict);
  const lenient = filterOf({ ...filters, includeUnknown: true });
  expect(lenient(station(fields))).toBe(verdict === 'hidden' ? 'hidden' : 'shown');
});

test('a filtered list counts what it drops, and how much of that is only unknown', () => {
  const items = [{ open24h: true }, DAYTIME, {}, {}].map((fields) => ({ station: station(fields) }));
  const hidden = { total: 0, unknown: 0 };
  expect(keepShown(items, filterOf({ openNow: true }), hidden)).toEqual([items[0]]);
  expect(hidden).toEqual({ total: 3, unknown: 2 });
});

test('choices toggle on and off, each alone', () => {
  const choices = [
    { name: 'openNow' },
    { name: 'fuelCards', value: 'DKV' },
    { name: 'fuelCards', value: 'UTA' },
  ];
  const all = choices.reduce(toggleChoice, NO_FILTERS);
  expect(activeChoices(all)).toEqual(choices);
  const fewer = toggleChoice(all, choices[1]);
  expect(choices.map((choice) => isChosen(fewer, choice))).toEqual([true, false, true]);
  expect(choices.reduce(toggleChoice, all)).toEqual(NO_FILTERS);
});
