import { expect, test } from '@jest/globals';

import { europeanTowns } from '../../tools/places/towns';
import { inventRoads } from './sampleRoads';

test('invented roads link the big cities of the mainland, and cross no open sea', () => {
  const roads = inventRoads(europeanTowns()).map((road) => [road[0], road.at(-1)]);
  const reached = new Set(roads.flat().filter((town) => town.name === 'Bologna'));
  for (const town of reached) {
    for (const ends of roads) if (ends.includes(town)) for (const end of ends) reached.add(end);
  }
  const names = [...reached].map((town) => town.name);

  const mainland =
    'Lisbon Madrid Barcelona Paris Marseille Brussels Amsterdam Hamburg Berlin Hannover Copenhagen Stockholm Oslo ' +
    'Warsaw Vilnius Riga Tallinn Prague Vienna Budapest Bucharest Sofia Athens Belgrade Zagreb Naples Bari';
  expect(mainland.split(' ').filter((name) => !names.includes(name))).toEqual([]);
  expect(['Cagliari', 'Palma', 'Dublin'].filter((name) => names.includes(name))).toEqual([]);
});
