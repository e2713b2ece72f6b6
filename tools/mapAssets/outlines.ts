import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';

const ANTARCTICA = '010';
/** Outside Europe, a corner closer than this many degrees to the one before it is dropped. */
const COARSE_STEP = 1.2;
const FINE_STEP = 0.04;

type Topology = Parameters<typeof feature>[0];

function stepAt([lon, lat]: Position): number {
  return lon > -26 && lon < 51 && lat > 33 && lat < 72 ? FINE_STEP : COARSE_STEP;
}

/** Makes an arc of the topology absolute and drops corners. Neighbours share arcs, so no gap opens between them. */
function thinArc(arc: Position[], { scale, translate }: NonNullable<Topology['transform']>): Position[] {
  const kept: Position[] = [];
  let [x, y] = [0, 0];
  arc.forEach(([dx, dy], index) => {
    [x, y] = [x + dx, y + dy];
    const point = [x * scale[0] + translate[0], y * scale[1] + translate[1]];
    const last = kept[kept.length - 1];
    const isEnd = index === 0 || index === arc.length - 1;
    if (isEnd || Math.hypot(point[0] - last[0], point[1] - last[1]) >= stepAt(point)) kept.push(point);
  });
  return kept;
}

/** Rounds a ring, and carries it on past the date line where it would jump across the whole map. */
function flatten(ring: Position[]): Position[] {
  let previous = ring[0][0];
  return ring.map(([lon, lat]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [Number(previous.toFixed(2)), Number(lat.toFixed(2))];
  });
}

/** The world's countries as the coordinates of one MultiPolygon: Europe in detail, the rest roughly. */
export function countryOutlines(): Position[][][] {
  const { transform, ...world } = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8'),
  ) as Topology;
  if (!transform) throw new Error('Expected a quantized topology in world-atlas.');
  const thinned = { ...world, arcs: world.arcs.map((arc) => thinArc(arc, transform)) };
  const countries = feature(thinned, world.objects.countries) as FeatureCollection<Polygon | MultiPolygon>;
  const hasArea = (ring: Position[]): boolean => new Set(ring.map(String)).size > 2;
  return countries.features
    .filter(({ id }) => id !== ANTARCTICA)
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map((rings) => rings.map(flatten))
    .filter(([outer]) => hasArea(outer))
    .map((rings) => rings.filter(hasArea));
}
