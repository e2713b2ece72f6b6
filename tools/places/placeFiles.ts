import type { BundleReader } from '../../src/domain/bundle';
import { GAZETTEER_FILES } from '../../src/search/gazetteer';
import type { PostalRowKind } from '../../src/search/postal/postalTable';
import { encodeCountries } from './encodeCountries';
import { encodePostal } from './encodePostal';
import { encodeTowns } from './encodeTowns';
import type { PostalCode } from './postalCodes';
import { europeanTowns } from './towns';
import type { Town } from './towns';

/** The gazetteer's files by name. */
export type PlaceFiles = Record<string, Uint8Array>;

const MIN_BUNDLED_POPULATION = 1000;

/** The towns that ship inside the app. */
export function bundledTowns(): Town[] {
  return europeanTowns().filter((town) => town.population >= MIN_BUNDLED_POPULATION);
}

export function encodePlaces(
  towns: readonly Town[],
  codes: readonly PostalCode[],
  postalKinds: readonly PostalRowKind[] = ['area'],
): PlaceFiles {
  const { keys, names, numbers } = encodeTowns(towns);
  return {
    [GAZETTEER_FILES.townKeys]: Buffer.from(keys),
    [GAZETTEER_FILES.townNames]: Buffer.from(names),
    [GAZETTEER_FILES.townNumbers]: numbers,
    [GAZETTEER_FILES.postal]: Buffer.from(encodePostal(codes, postalKinds)),
    [GAZETTEER_FILES.countries]: Buffer.from(encodeCountries()),
  };
}

/** Reads files that were never written to disk. */
export function memoryReader(files: PlaceFiles): BundleReader {
  return {
    text: async (name) => new TextDecoder().decode(files[name]),
    bytes: async (name) => files[name],
  };
}
