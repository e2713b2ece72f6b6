import type { LocalizedText } from '../../src/domain/languages';
import type { GasQuality, GasType, OpeningInterval } from '../../src/domain/station';
import { describeHours } from '../data/hoursText';

/*
 * What the invented stations offer. The generator takes each list's entries in turn, and the lists'
 * lengths share no factor, so a small sample has every entry and a large one has every combination.
 */

function on(days: number[], ...times: [open: string, close: string][]): OpeningInterval[] {
  return days.flatMap((day) => times.map(([open, close]) => ({ day, open, close })));
}

const WEEKDAYS = [1, 2, 3, 4, 5];
const ALL_WEEK = [0, ...WEEKDAYS, 6];

export const HOURS = [
  on(ALL_WEEK, ['00:00', '24:00']),
  on(ALL_WEEK, ['06:00', '22:00']),
  [...on(WEEKDAYS, ['07:00', '12:30'], ['15:00', '19:30']), ...on([6], ['07:00', '12:30'])],
  [],
  on(ALL_WEEK, ['05:00', '01:00']),
].map(describeHours);

export const STATUS_TURNS = [
  'working',
  'broken',
  'working',
  'limited',
  'working',
  'unknown',
  'working',
] as const;

/** Days since the price was reported, or null for a station with no price. */
export const PRICE_AGES = [0, 45, 2, null, 1, 12, 0, 200, 5, null, 20];

export const GASES: { qualities: GasQuality[]; types: GasType[] }[] = [
  { qualities: ['H'], types: ['CNG_H'] },
  { qualities: ['L'], types: ['CNG_L'] },
  { qualities: ['H'], types: ['CNG_H', 'BIO_CNG'] },
  { qualities: ['H', 'L'], types: ['CNG_H', 'CNG_L'] },
  { qualities: [], types: ['LCNG'] },
  ...Array.from({ length: 8 }, () => ({ qualities: ['H' as const], types: ['CNG_H' as const] })),
];

export const PROMOTIONS: (LocalizedText | null)[] = [
  {
    de: 'Erfundenes Angebot: ein Kaffee zu jeder Tankfüllung',
    en: 'Invented offer: a coffee with every fill',
    es: 'Oferta inventada: un café con cada repostaje',
    fr: 'Offre fictive : un café à chaque plein',
    it: 'Offerta inventata: un caffè a ogni pieno',
  },
  ...Array<null>(7).fill(null),
  { en: 'Invented offer: 5% off on Sundays' },
  ...Array<null>(8).fill(null),
];
