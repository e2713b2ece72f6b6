import { loadGazetteer } from '../src/search/gazetteer';
import { bundledTowns, encodePlaces, memoryReader } from '../tools/places/placeFiles';

/** The bundled towns of at least some size, with invented postal codes given as `[country, code, town, lat, lon]`. */
export function gazetteerOf({ population = 0, codes = [], postalKinds = ['area'] } = {}) {
  const towns = bundledTowns().filter((town) => town.population >= population);
  const rows = codes.map(([country, code, town, lat, lon]) => ({ country, code, town, lat, lon }));
  return loadGazetteer(memoryReader(encodePlaces(towns, rows, postalKinds)));
}

export const AT = {
  berlin: { lat: 52.52, lon: 13.41 },
  bologna: { lat: 44.49, lon: 11.34 },
  hannover: { lat: 52.37, lon: 9.73 },
  madrid: { lat: 40.42, lon: -3.7 },
  milano: { lat: 45.46, lon: 9.19 },
  modena: { lat: 44.65, lon: 10.93 },
  muenchen: { lat: 48.14, lon: 11.58 },
  paris: { lat: 48.85, lon: 2.35 },
  praha: { lat: 50.09, lon: 14.42 },
  sofia: { lat: 42.7, lon: 23.32 },
  wien: { lat: 48.21, lon: 16.37 },
};

/** The ids of the stations that belong to the first suggestion, sorted. */
export function foundIds(finder, kind, text, options = {}) {
  const [first] = finder.suggest(kind, text, options);
  const result = first && finder.search(first);
  return result?.own ? result.stations.map((hit) => hit.station.id).sort() : [];
}
