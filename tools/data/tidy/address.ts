import { POSTAL_PATTERNS } from '../../../src/domain/countries';

/** Countries whose codes can start with 0, which a spreadsheet drops. */
const LEADING_ZEROS = ['DE', 'ES', 'FI', 'FR', 'GE', 'IT', 'LT', 'NO', 'RO', 'SK', 'TR', 'UA'];

export function tidyPostalCode(code: string, countryCode: string): string {
  if (!/^\d+$/.test(code) || !LEADING_ZEROS.includes(countryCode)) return code.toUpperCase();
  const whole = new RegExp(`^${POSTAL_PATTERNS[countryCode]}$`);
  // Only Italy has codes with more than one leading zero: Rome's start at 00010.
  const padded = countryCode === 'IT' ? code.padStart(5, '0') : `0${code}`;
  return whole.test(padded) ? padded : code;
}

export interface SplitAddress {
  street: string;
  postalCode: string;
  city?: string;
}

/** Splits "Hauptstraße 5, 30159 Hannover". A short number counts as a code only before a town, after a comma. */
export function splitPostalCode(address: string, countryCode: string): SplitAddress | null {
  const code = `(?:[A-Z]{1,2}-)?(${POSTAL_PATTERNS[countryCode]})`;
  const match = new RegExp(`^(.+?)(,? |,)(?<!km\\.? )${code}(?:,? (\\p{L}{2}[^,]*)(?:,.*)?)?$`, 'iu').exec(
    address,
  );
  if (!match) return null;
  const [, street, separator, postalCode, city] = match;
  const isCertain = postalCode.length >= 5 || (separator.startsWith(',') && city !== undefined);
  return isCertain ? { street, postalCode, city } : null;
}

/** "No number", as Italian and Spanish addresses say it. */
const NO_NUMBER = /(^|[ ,]+)(km\.? )?(s\.?n\.?c?|s\/n)\.?(?=$|[ ,])/gi;
/** A register's street type in front of a street that already has one: "VIA VIALE ROMA", "CALLE C/ RIVAS". */
const DOUBLED_TYPE =
  /^(?:(via|calle|cl|pol[ií]gono) (?=(via|viale|corso|piazza|strada|contrada|calle|avenida|pol[ií]gono) |c\/|s\.?[spr]\b)|(\p{L}+) (?=\3 )|contrada (?=c\.da)|avenida (?=avda))/iu;

export function tidyStreet(street: string, countryCode: string): string {
  if (countryCode !== 'IT' && countryCode !== 'ES') return street;
  return street
    .replace(NO_NUMBER, '')
    .replace(DOUBLED_TYPE, '')
    .replace(/^(\S+) ([^(),]+)(?: \(|, )(del?|dels|(?:de )?(?:la|las|los|el))(?:\)|(?=,|$| km))/i, '$1 $3 $2')
    .replace(/^[ ,-]+|( \.|[ ,/-])+$/g, '');
}

/** Spain's registers put a town's article last: "Roda (La)". */
export function tidyCity(city: string): string {
  return city.replace(
    /^(.+) \((?:(l')|(el|la|els|les|los|las|a|o|as|os|es|sa))\)$/i,
    (_, name, elided, article) => (elided ? `${elided}${name}` : `${article} ${name}`),
  );
}
