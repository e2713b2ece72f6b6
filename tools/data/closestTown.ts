import type { LatLon } from '../../src/domain/geo';
import { europeanTowns } from '../places/towns';
import type { Town } from '../places/towns';
import { indexPoints } from './nearby';
import type { FindNearby } from './nearby';

const MIN_POPULATION = 1000;
export const MAX_TOWN_DISTANCE_KM = 150;

let findTowns: FindNearby<Town> | undefined;

/** The closest town in the given country, or null when none is within MAX_TOWN_DISTANCE_KM. */
export function closestTown(position: LatLon, countryCode: string): Town | null {
  findTowns ??= indexPoints(
    europeanTowns().filter((town) => !town.district && town.population >= MIN_POPULATION),
  );
  for (const radiusKm of [5, 25, MAX_TOWN_DISTANCE_KM]) {
    const found = findTowns(position, radiusKm).find(({ item }) => item.countryCode === countryCode);
    if (found) return found.item;
  }
  return null;
}
