import { loadGazetteer } from '../../src/search/gazetteer';
import type { Gazetteer } from '../../src/search/gazetteer';
import { encodePlaces, memoryReader } from './placeFiles';
import { readPostalCodes } from './postalCodes';
import { europeanTowns } from './towns';

/** The backend's gazetteer: villages too, and every whole postal code that the data folder has. */
export async function loadAllPlaces(dataDir: string | null): Promise<Gazetteer> {
  const files = encodePlaces(europeanTowns(), await readPostalCodes(dataDir), ['area', 'code']);
  return loadGazetteer(memoryReader(files));
}
