import { COUNTRY_CODES } from '../../../src/domain/countries';
import { GAS_QUALITIES, STATUSES } from '../../../src/domain/station';
import { readHours } from '../hours';
import { describeHours } from '../hoursText';
import { BadValue } from '../records';
import type { Fields } from '../records';
import { fuelCardName, paymentMethodId } from '../tidy/payment';
import { keyOf, quoted, readNumber, readPhone } from './values';

interface Column {
  read(text: string, earlier: Fields): Fields;
  /** What the word `none` sets. A column without it cannot be cleared. */
  cleared?: Fields;
}

const COUNTRY_ALIASES: Record<string, string> = { UK: 'GB', EL: 'GR' };

export function readCountry(text: string): string {
  const code = COUNTRY_ALIASES[text.toUpperCase()] ?? text.toUpperCase();
  if (COUNTRY_CODES.includes(code)) return code;
  throw new BadValue(
    `countryCode ${quoted(text)} is not the two-letter code of a country that the app covers`,
  );
}

function readChoice<T extends string>(text: string, label: string, choices: readonly T[]): T {
  const choice = choices.find((candidate) => keyOf(candidate) === keyOf(text));
  if (choice) return choice;
  throw new BadValue(`${label} ${quoted(text)} is not one of ${choices.join(', ')}`);
}

function readFlag(text: string, label: string): boolean {
  if (/^(true|yes|y|1|x|wahr|ja|vrai|oui|vero|s[iìí]|verdadero)$/i.test(text)) return true;
  if (/^(false|no|n|0|falsch|nein|faux|non|falso)$/i.test(text)) return false;
  throw new BadValue(`${label} ${quoted(text)} is neither yes nor no`);
}

function readList<T>(text: string, readEntry: (entry: string) => T): T[] {
  return [
    ...new Set(
      text
        .split(/ ?[|,;] ?/)
        .filter(Boolean)
        .map(readEntry),
    ),
  ];
}

function readInRange(text: string, label: string, max: number): number {
  const value = readNumber(text, label);
  if (value >= 0 && value <= max) return value;
  throw new BadValue(`${label} ${quoted(text)} is not between 0 and ${max}`);
}

function textColumn(name: 'operator' | 'street' | 'postalCode'): Column {
  return { read: (text) => ({ [name]: text }), cleared: { [name]: '' } };
}

/** The optional columns that each fill fields of their own. Of two that fill the same, the later wins. */
export const FIELD_COLUMNS: Record<string, Column> = {
  name: { read: (name) => ({ name }) },
  operator: textColumn('operator'),
  street: textColumn('street'),
  postalCode: textColumn('postalCode'),
  // None is also a town near Turin, so a city cannot be cleared.
  city: { read: (city) => ({ city }) },
  motorway: { read: (motorway) => ({ motorway }), cleared: { motorway: null } },
  motorwayDirection: {
    read: (motorwayDirection) => ({ motorwayDirection }),
    cleared: { motorwayDirection: undefined },
  },
  motorwayKm: { read: (text) => ({ motorwayKm: readInRange(text, 'motorwayKm', 9999) }) },
  phone: { read: (text) => ({ phone: readPhone(text) }), cleared: { phone: null } },
  openingHours: { read: readHours, cleared: describeHours([]) },
  open24h: {
    read: (text, earlier) =>
      readFlag(text, 'open24h') ? readHours('24/7') : { open24h: earlier.open24h ?? false },
  },
  gasQualities: {
    read: (text) => ({
      gasQualities: readList(text, (entry) =>
        readChoice(entry.replace(/gas$/i, ''), 'gasQualities', GAS_QUALITIES),
      ),
    }),
    cleared: { gasQualities: [] },
  },
  biomethanePercent: {
    read: (text) => ({ biomethanePercent: readInRange(text.replace(/ ?%$/, ''), 'biomethanePercent', 100) }),
    cleared: { biomethanePercent: null },
  },
  hasBiomethane: { read: (text) => ({ hasBiomethane: readFlag(text, 'hasBiomethane') }) },
  paymentMethods: {
    read: (text) => ({ paymentMethods: readList(text, (entry) => paymentMethodId(entry) ?? entry) }),
    cleared: { paymentMethods: [] },
  },
  fuelCards: {
    read: (text) => ({ fuelCards: readList(text, (entry) => fuelCardName(entry) ?? entry) }),
    cleared: { fuelCards: [] },
  },
  // A new status never keeps the date of the one that it replaces.
  status: { read: (text) => ({ status: readChoice(text, 'status', STATUSES), statusUpdatedAt: null }) },
};
