import type { Fields } from '../records';
import { titleCase } from './casing';

/** "Km. 208+700" counts metres after the plus. "km 15,75" and "KM 18.723" are decimals. */
const KILOMETRE = /(?<!\p{L})(?:km|км|pk)\.? ?(\d{1,4})(?: ?\+ ?(\d{1,3})|[.,](\d{1,3}))?(?!\d)/iu;
const LONGEST_MOTORWAY_KM = 2000;
const DIRECTION =
  /.*(?<!\p{L})(?:dir\.|direz\.|(?:dir|direzione|direction|dirección|sentido|(?:fahrt)?richtung|richting|směr|kierunek) ) ?([^,()\d]+)/iu;
/** The Italian register may leave the word out: "A1 Milano-Napoli, Km. 15, Nord". */
const DIRECTION_AFTER_KM = /km\.? ?[\d.,+]+, ([^,()\d]+)$/iu;
const COMPASS_AFTER_CODE =
  /\d,? (nord|süd|sud|ost|west|est|ovest|ouest|norte|sur|este|oeste|noord|zuid|oost|(?:north|south|east|west)(?:bound)?)(?=$|,)/iu;

function kilometreIn(text: string): number | undefined {
  const [, whole, metres, decimals = '0'] = KILOMETRE.exec(text) ?? [];
  const km = Number(`${whole}.${metres?.padStart(3, '0') ?? decimals}`);
  return km <= LONGEST_MOTORWAY_KM ? km : undefined;
}

function directionIn(text: string, countryCode: string): string | undefined {
  const match =
    DIRECTION.exec(text) ??
    (countryCode === 'IT' ? DIRECTION_AFTER_KM.exec(text) : null) ??
    COMPASS_AFTER_CODE.exec(text);
  const direction = match?.[1].replace(/\bkm\b.*/i, '').replace(/[ .-]+$/, '');
  // A single letter is what is left of a code, as in "dir. A4".
  return direction && direction.length > 1 ? titleCase(direction, countryCode) : undefined;
}

/** The carriageway and the kilometre that a motorway address gives. */
export function motorwayPosition(
  address: string,
  countryCode: string,
): Pick<Fields, 'motorwayDirection' | 'motorwayKm'> {
  return { motorwayDirection: directionIn(address, countryCode), motorwayKm: kilometreIn(address) };
}
