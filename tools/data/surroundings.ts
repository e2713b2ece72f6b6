import { distanceKm } from '../../src/domain/geo';
import type { Station } from '../../src/domain/station';
import { groupBy, lazy } from '../../src/search/collections';
import { europeanTowns } from '../places/towns';
import type { Town } from '../places/towns';
import { indexPoints } from './nearby';

const MIN_POPULATION = 1000;
const MAX_KM_TO_ANY_TOWN = 150;
const MAX_KM_TO_OWN_CITY = 25;
const INNER_CITY = { km: 5, population: 50_000 };

const gazetteer = lazy(() => {
  const towns = europeanTowns().filter((town) => !town.district && town.population >= MIN_POPULATION);
  return { findNearby: indexPoints(towns), byName: groupBy(towns, (town) => town.countryCode + town.name) };
});

/** The closest town in the station's country, or null when none is anywhere near. */
export function closestTown(station: Station): Town | null {
  for (const radiusKm of [5, 25, MAX_KM_TO_ANY_TOWN]) {
    const found = gazetteer()
      .findNearby(station, radiusKm)
      .find(({ item }) => item.countryCode === station.countryCode);
    if (found) return found.item;
  }
  return null;
}

/** A geocoder that misses an address tends to answer with a point in the nearest large city. */
export function liesInInnerCity(station: Station): boolean {
  return gazetteer()
    .findNearby(station, INNER_CITY.km)
    .some(({ item }) => item.population >= INNER_CITY.population);
}

/** Why a station's position does not fit its country or its city, or null when nothing speaks against it. */
export function doubtAboutPosition(station: Station): string | null {
  const { city, countryCode } = station;
  const { byName, findNearby } = gazetteer();
  const namesakes = byName.get(countryCode + city);
  if (!namesakes)
    return closestTown(station) ? null : `no town of ${countryCode} is within ${MAX_KM_TO_ANY_TOWN} km`;

  const km = Math.min(...namesakes.map((town) => distanceKm(station, town)));
  if (km <= MAX_KM_TO_OWN_CITY) return null;
  const knownByOtherName = findNearby(station, MAX_KM_TO_OWN_CITY).some(
    ({ item }) => item.name.includes(city) || item.otherNames.includes(city),
  );
  return knownByOtherName ? null : `${city} is ${Math.round(km)} km away`;
}
