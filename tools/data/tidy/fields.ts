import { knownFields } from '../records';
import type { Fields, ReportProblem, SourceRecord } from '../records';
import { keyOf, quoted } from '../sources/values';
import { splitPostalCode, tidyCity, tidyPostalCode, tidyStreet } from './address';
import { tidyCapitals, townCase } from './casing';
import { findMotorwayCodes, readMotorwayCodes } from './motorwayCodes';
import { motorwayPosition } from './motorwayPosition';

function addressFields({ street, postalCode, city }: Fields, countryCode: string): Fields {
  const given = postalCode && tidyPostalCode(postalCode, countryCode);
  const found = street ? splitPostalCode(street, countryCode) : null;
  const split = found && (!given || keyOf(given) === keyOf(found.postalCode)) ? found : null;
  const town = city ?? split?.city;
  return {
    street: street && tidyCapitals(tidyStreet(split?.street ?? street, countryCode), countryCode),
    postalCode: given ?? split?.postalCode,
    city: town && tidyCapitals(tidyCity(town), countryCode, townCase),
  };
}

function motorwayFields(fields: Fields, countryCode: string, report: (cause: string) => void): Fields {
  const { motorway: cell, street = '', name = '', city = '', operator = '' } = fields;
  if (cell === null) return { motorway: null };
  const stated = cell ? readMotorwayCodes(cell, countryCode) : [];
  if (cell && stated.length === 0)
    report(`motorway ${quoted(cell)} holds no code such as A7; it is left out`);

  const inStreet = findMotorwayCodes(street, 'street', countryCode);
  // A code that is part of the operator's name is a brand, as with Austria's "A1" stations.
  const inNames = [name, city]
    .flatMap((text) => findMotorwayCodes(text, 'name', countryCode))
    .filter((code) => !operator.split(' ').includes(code));
  const codes = stated.length > 0 ? stated : [...inStreet, ...inNames];
  if (codes.length === 0) return {};
  // The kilometre of a street that is not the motorway belongs to another road.
  const address = [cell, stated.length > 0 || inStreet.length > 0 ? street : name].filter(Boolean).join(', ');
  return { motorway: [...new Set(codes)].join(';'), ...knownFields(motorwayPosition(address, countryCode)) };
}

/** A record's fields with their case tidied, and with what its address holds split out. */
export function tidyFields(
  { fields, where }: SourceRecord,
  countryCode: string,
  report: ReportProblem,
): Fields {
  const { name, operator, street, motorway, ...rest } = fields;
  const cleared = Object.entries({ operator, street }).filter(([, value]) => value === '');
  const texts = knownFields({
    name: name && tidyCapitals(name, countryCode),
    operator: operator && tidyCapitals(operator, countryCode),
    ...addressFields(fields, countryCode),
  });
  const onMotorway = motorwayFields({ ...texts, motorway }, countryCode, (cause) => report(where, cause));
  return { ...onMotorway, ...rest, ...Object.fromEntries(cleared), ...texts };
}
