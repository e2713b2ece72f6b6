import type { CountryNames } from '../countryNames';
import type { Scope } from '../modeIndex';
import { kmToClosest, MATCH } from '../ranking';
import type { Suggestion } from '../suggestion';
import { cityReadings } from '../towns/cityReadings';
import { SAME_NAME_KM } from '../towns/linkTown';
import { TownMatcher } from '../towns/matchTowns';
import type { Places } from '../towns/places';
import { streetWords } from './streetWords';
import { townParts } from './townParts';
import type { TownPart } from './townParts';

/** Four digits alone are as likely a house number. A British code ends in a digit and two letters. */
const HOLDS_CODE = /\d{5}|\d{3}.*\p{L}{3}|\s\d[a-z]{2}\b/iu;

interface Lookup {
  places: Places;
  countries: CountryNames;
  scope: Scope;
  suggest(kind: 'city' | 'postal', text: string): Suggestion[];
}

/** When no station lies in an address's street, adds its town or postal code to what was found. */
export function withAddressTown(
  address: string,
  found: Suggestion[],
  { places, countries, scope, suggest }: Lookup,
): Suggestion[] {
  // `Valencia, ES` is a town in the wrong field, but `Via Emilia, Wien` only resembles one.
  const isAddress = streetWords(address).some(({ role }) => role === 'kind');
  if (found.some(({ kind, corrected }) => !corrected && (kind === 'street' || !isAddress))) return found;

  const namesTown = ({ text }: TownPart): boolean =>
    cityReadings(text, countries).some(
      ({ name, country = scope.country }) =>
        new TownMatcher(places, name, { ...scope, country }).spelled(true)[0]?.match === MATCH.exact,
    );
  const parts = townParts(address);
  const apart = parts.filter(({ setApart }) => setApart);
  const tries = [
    ['postal', apart.find(({ text }) => HOLDS_CODE.test(text))],
    ['city', parts.find(namesTown) ?? apart[apart.length - 1]],
  ] as const;
  for (const [kind, part] of tries) {
    const towns = (part ? suggest(kind, part.text) : []).map((town) => ({ ...town, insteadOfStreet: true }));
    if (!part || towns.length === 0) continue;
    const others = found.filter(({ key }) => !towns.some((town) => town.key === key));
    // `Via Aldo Mora` is a typo, though Mora is a town. After a comma, the town is meant.
    const leads = (other: Suggestion): boolean => !part.setApart || kmToClosest(other, towns) < SAME_NAME_KM;
    return [...others.filter(leads), ...towns, ...others.filter((other) => !leads(other))];
  }
  return found;
}
