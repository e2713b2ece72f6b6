import type { Bounds, LatLon } from '../../domain/geo';

/** Boxes around Europe's land. They are tight only near Greenwich, where east and west can be confused. */
const LAND: Bounds[] = [
  [6.5, 34.5, 47, 71.5], // From the Alps to the Caucasus
  [0, 42.3, 6.5, 63], // France to Norway
  [0, 40, 3.4, 42.3], // Catalonia
  [0, 38.6, 4.4, 40.1], // The Balearics
  [-9.6, 35.2, 0, 43.8], // Iberia
  [-5.2, 43.8, 0, 49.9], // Western France
  [-6.4, 49.9, 0, 55.4], // England and Wales
  [-10.7, 51.4, -6.4, 55.4], // Ireland
  [-7.8, 55.4, 0, 62.5], // Scotland and the Faroes
  [-24.6, 63.2, -13.4, 66.7], // Iceland
  [-18.3, 27.5, -13.3, 33.2], // The Canaries and Madeira
  [-31.4, 36.8, -24.9, 39.8], // The Azores
];

export function isInEurope({ lat, lon }: LatLon): boolean {
  return LAND.some(
    ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
}
