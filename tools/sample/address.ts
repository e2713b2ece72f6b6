import { POSTAL_PATTERNS } from '../../src/domain/countries';
import type { Station } from '../../src/domain/station';
import type { Town } from '../places/towns';
import { seededRandom } from './random';
import type { Random } from './random';

/** Street forms by country, where `*` stands for a made-up word. */
const STREET_FORMS: [countries: string, forms: string[]][] = [
  ['DE AT CH LI', ['*straße', '*weg', '*platz', '*er Allee']],
  ['IT SM VA', ['Via *', 'Viale *', 'Corso *', 'Piazza *']],
  ['ES AD', ['Calle *', 'Avenida de *', 'Carretera de *']],
  ['FR BE LU MC', ['Rue de *', 'Avenue de *', 'Boulevard *', 'Route de *']],
  ['NL', ['*straat', '*laan', '*weg']],
  ['PL CZ SK', ['ul. *owa', '*ská']],
];
const OTHER_FORMS = ['* Street', '* Road', '* Avenue'];
const WORD_STARTS = 'Fabu Fikti Mime Noni Pseu Quaxi Simu Vira Zemi Ombra Dremo Luzi Tesmo Uto Kime'.split(
  ' ',
);
const WORD_ENDS = 'lan dor mela rino vint berk tosa nux lume gard pol sette'.split(' ');

const MOTORWAY_LETTERS: [countries: string, prefixes: string[]][] = [
  ['CZ SK', ['D']],
  ['GB HU IE UA BY', ['M']],
  ['SE NO DK FI', ['E']],
  ['AT PL', ['A', 'S']],
  ['IT', ['A', 'A', 'A', 'RA']],
  ['ES', ['A', 'A', 'AP-', 'M-']],
];

function forCountry(table: [string, string[]][], { countryCode }: Town): string[] | undefined {
  return table.find(([countries]) => countries.includes(countryCode))?.[1];
}

export function inventStreet(town: Town, random: Random): string {
  const word = random.pick(WORD_STARTS) + random.pick(WORD_ENDS);
  const form = random.pick(forCountry(STREET_FORMS, town) ?? OTHER_FORMS);
  return `${form.replace('*', word)} ${random.integer(1, 180)}`;
}

/** Fills in the country's pattern. The codes of one town differ only in their last character. */
export function inventPostalCode(town: Town, random: Random): string {
  const shape = POSTAL_PATTERNS[town.countryCode]
    .replace(/\[[^\]]*\]\?|\?/g, '')
    .replace(/\\d|\[\\d[^\]]*\]/g, '#')
    .replace(/\[[^\]]*\]/g, '@')
    .replace(/(.)\{(?:\d,)?(\d)\}/g, (_, symbol: string, count: string) => symbol.repeat(Number(count)));
  const ofTown = seededRandom(town.id);
  return shape.replace(/[#@]/g, (symbol, index: number) =>
    (index === shape.length - 1 ? random : ofTown).pick([...(symbol === '#' ? '0123456789' : 'ABEHLNPRTW')]),
  );
}

export function inventMotorway(
  town: Town,
  random: Random,
): Pick<Station, 'motorway' | 'motorwayDirection' | 'motorwayKm'> {
  const prefix = random.pick(forCountry(MOTORWAY_LETTERS, town) ?? ['A']);
  const number = random.integer(1, 14);
  return {
    motorway: random.chance(0.1) ? `${prefix}${number};${prefix}${number + 1}` : `${prefix}${number}`,
    ...(random.chance(0.6) && { motorwayDirection: town.name, motorwayKm: random.integer(10, 4000) / 10 }),
  };
}
