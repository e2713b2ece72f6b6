/**
 * Currencies other than the euro: the countries that use each, and its highest plausible price per kg.
 * The caps are fixed, rounded equivalents of ten euros. They do not follow exchange rates.
 */
const CURRENCIES: Record<string, { countries: string[]; cap: number }> = {
  ALL: { countries: ['AL'], cap: 1000 },
  AMD: { countries: ['AM'], cap: 4500 },
  AZN: { countries: ['AZ'], cap: 20 },
  BAM: { countries: ['BA'], cap: 20 },
  BYN: { countries: ['BY'], cap: 35 },
  CHF: { countries: ['CH', 'LI'], cap: 10 },
  CZK: { countries: ['CZ'], cap: 250 },
  DKK: { countries: ['DK', 'FO', 'GL'], cap: 75 },
  GBP: { countries: ['GB', 'GG', 'IM', 'JE'], cap: 9 },
  GEL: { countries: ['GE'], cap: 30 },
  GIP: { countries: ['GI'], cap: 9 },
  HUF: { countries: ['HU'], cap: 4000 },
  ISK: { countries: ['IS'], cap: 1500 },
  MDL: { countries: ['MD'], cap: 200 },
  MKD: { countries: ['MK'], cap: 620 },
  NOK: { countries: ['NO', 'SJ'], cap: 120 },
  PLN: { countries: ['PL'], cap: 45 },
  RON: { countries: ['RO'], cap: 50 },
  RSD: { countries: ['RS'], cap: 1200 },
  RUB: { countries: ['RU'], cap: 1000 },
  SEK: { countries: ['SE'], cap: 110 },
  TRY: { countries: ['TR'], cap: 500 },
  UAH: { countries: ['UA'], cap: 500 },
};

const EURO_CAP = 10;

export function countryCurrency(countryCode: string): string {
  return Object.keys(CURRENCIES).find((code) => CURRENCIES[code].countries.includes(countryCode)) ?? 'EUR';
}

/** The highest price per kg that a report may give. */
export function priceCap(currency: string): number {
  return CURRENCIES[currency]?.cap ?? EURO_CAP;
}
