import { foldKey, isAscii } from '../../src/search/text/fold';
import { letterTable } from '../../src/search/text/letters';
import type { Town } from './towns';

const LATIN = /^[\p{sc=Latin}\P{L}]+$/u;
const EUROPEAN = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\P{L}]+$/u;
const GEORGIAN = /^[\p{sc=Georgian}\P{L}]+$/u;
const CODE = /^[A-Z\d]{1,5}$/;

/** Smaller towns keep their Greek and Cyrillic names only where those scripts are at home. */
const WELL_KNOWN_POPULATION = 20_000;
const OTHER_SCRIPT_COUNTRIES = new Set('BA BG BY CY GE GR MD ME MK RS UA XK'.split(' '));

/** Where GeoNames' machine romanisation of Cyrillic differs from our folding. */
const MACHINE_LETTERS = letterTable('х=kh ц=c ю=ju я=ja й=j э=eh ё=jo щ=shh ъ= ї=ji є=je');

export function isInHomeScript(name: string, { countryCode }: Town): boolean {
  return OTHER_SCRIPT_COUNTRIES.has(countryCode) && !LATIN.test(name);
}

function machineKey(name: string): string {
  return foldKey(name.toLowerCase().replace(/./g, (letter) => MACHINE_LETTERS[letter] ?? letter));
}

/**
 * The other names that a driver in Europe might type. That leaves out airport codes, other scripts, and the
 * romanisations that GeoNames made of those, which it writes in lower case.
 */
export function usableNames({ otherNames, countryCode, population }: Town): string[] {
  const names = otherNames.filter((name) => {
    if (countryCode === 'GE' && GEORGIAN.test(name)) return true;
    return (
      EUROPEAN.test(name) &&
      name !== name.toLowerCase() &&
      !CODE.test(name) &&
      /^[a-z\d]+$/.test(foldKey(name))
    );
  });
  if (population >= WELL_KNOWN_POPULATION || OTHER_SCRIPT_COUNTRIES.has(countryCode)) return names;
  const romanised = new Set(names.filter((name) => !LATIN.test(name)).map(machineKey));
  return names.filter((name) => LATIN.test(name) && !(isAscii(name) && romanised.has(foldKey(name))));
}
