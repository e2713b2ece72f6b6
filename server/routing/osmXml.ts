import type { LatLon } from '../../src/domain/geo';

/** Two-way main roads as an OpenStreetMap XML file. Roads meet where they share a point, the same object. */
export function osmXml(roads: readonly (readonly LatLon[])[]): string {
  const ids = new Map([...new Set(roads.flat())].map((point, i) => [point, i + 1]));
  const nodes = [...ids].map(([{ lat, lon }, id]) => `<node id="${id}" lat="${lat}" lon="${lon}"/>`);
  const ways = roads.map((road, i) => {
    const references = road.map((point) => `<nd ref="${ids.get(point)}"/>`).join('');
    return `<way id="${i + 1}">${references}<tag k="highway" v="trunk"/></way>`;
  });
  return ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6">', ...nodes, ...ways, '</osm>'].join(
    '\n',
  );
}
