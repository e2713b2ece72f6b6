import { distanceKm } from '../../src/domain/geo';
import type { LatLon } from '../../src/domain/geo';
import { indexPoints } from '../../tools/data/nearby';
import type { Town } from '../../tools/places/towns';

const MIN_POPULATION = 20_000;
/** A town this close to a larger one shares its roads. */
const SUBURB_KM = 12;
const MAX_ROAD_KM = 300;
const STEP_KM = 10;

/** A point farther than this from every village is taken for sea. The north is more thinly settled. */
const landKm = ({ lat }: LatLon): number => (lat > 54 ? 25 : 15);

function largeTowns(towns: readonly Town[]): Town[] {
  const large = towns
    .filter((town) => town.population >= MIN_POPULATION && !town.district)
    .sort((a, b) => b.population - a.population || a.id - b.id);
  const around = indexPoints(large);
  const kept = new Set<Town>();
  for (const town of large) {
    if (!around(town, SUBURB_KM).some(({ item }) => kept.has(item))) kept.add(town);
  }
  return [...kept];
}

function pointsBetween(a: LatLon, b: LatLon): LatLon[] {
  const steps = Math.ceil(distanceKm(a, b) / STEP_KM);
  return Array.from({ length: steps - 1 }, (_, i) => {
    const share = (i + 1) / steps;
    return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
  });
}

/**
 * Straight, invented roads for the sample dataset. Two large towns are linked over land
 * when no third lies in the circle between them (a Gabriel graph).
 */
export function inventRoads(towns: readonly Town[]): LatLon[][] {
  const junctions = largeTowns(towns);
  const junctionsAround = indexPoints(junctions);
  const villagesAround = indexPoints(towns);
  const roads: LatLon[][] = [];

  for (const town of junctions) {
    const others = junctionsAround(town, MAX_ROAD_KM).filter(({ item }) => item !== town);
    for (const { item: other, km } of others) {
      if (other.id < town.id) continue;
      const blocked = others.some(
        (third) => third.km < km && Math.hypot(third.km, distanceKm(third.item, other)) < km,
      );
      if (blocked) continue;
      const between = pointsBetween(town, other);
      if (between.every((point) => villagesAround(point, landKm(point)).length > 0))
        roads.push([town, ...between, other]);
    }
  }
  return roads;
}
