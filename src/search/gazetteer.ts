import type { BundleReader } from '../domain/bundle';
import { readCountryNames } from './countryNames';
import type { CountryNames } from './countryNames';
import { readPostalTable } from './postal/postalTable';
import type { PostalTable } from './postal/postalTable';
import { readTownTable } from './towns/townTable';
import type { TownTable } from './towns/townTable';

/** The places that search knows beyond the stations' own fields. */
export interface Gazetteer {
  towns: TownTable;
  postal: PostalTable;
  countries: CountryNames;
}

export const GAZETTEER_FILES = {
  townKeys: 'town-keys.dat',
  townNames: 'town-names.dat',
  townNumbers: 'town-numbers.dat',
  postal: 'postal-areas.dat',
  countries: 'country-names.dat',
} as const;

/** The files are folded and sorted when they are built, so loading only splits lines and views bytes. */
export async function loadGazetteer(reader: BundleReader): Promise<Gazetteer> {
  const [keys, names, numbers, postal, countries] = await Promise.all([
    reader.text(GAZETTEER_FILES.townKeys),
    reader.text(GAZETTEER_FILES.townNames),
    reader.bytes(GAZETTEER_FILES.townNumbers),
    reader.text(GAZETTEER_FILES.postal),
    reader.text(GAZETTEER_FILES.countries),
  ]);
  return {
    towns: readTownTable(keys, names, numbers),
    postal: readPostalTable(postal),
    countries: readCountryNames(countries),
  };
}

/** Stands in until the files have loaded: search then knows the stations' own fields alone. */
export function emptyGazetteer(): Gazetteer {
  return {
    towns: readTownTable('', '', new Uint8Array()),
    postal: readPostalTable(''),
    countries: readCountryNames(),
  };
}
