import type { Feature } from 'geojson';

import metrics from '../../../generated/map/metrics.json';
import type { LatLon } from '../../domain/geo';
import { PIN_ZOOM, SELECTED_SIZE } from './stationLayers';
import { fromLngLat, project } from './viewport';
import type { Point } from './viewport';

export const TAP_LAYERS = [
  'cluster-bubble',
  'station-dot',
  'station-pin',
  'station-tag',
  'station-selected-pin',
  'station-selected-tag',
];

/** Makes the smallest image, a dot of 29 points, a target of at least 44. */
const TAP_SLACK = 8;
/** Pins closer than this hide each other. */
const STACKED_POINTS = 12;

export type Box = [[number, number], [number, number]];
export type TapTarget = { stationId: string } | { clusterId: number; center: LatLon };

export function tapBox({ x, y }: Point): Box {
  return [
    [x - TAP_SLACK, y - TAP_SLACK],
    [x + TAP_SLACK, y + TAP_SLACK],
  ];
}

const between = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** What a tap means, of the features near it: the nearest, or in a stack of pins the one after the selected. */
export function tapTarget(
  features: readonly Pick<Feature, 'geometry' | 'properties'>[],
  tap: { at: LatLon; zoom: number; selectedId?: string },
): TapTarget | null {
  const finger = project(tap.at, tap.zoom);
  const hits = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point' || !properties) return [];
    const center = fromLngLat(geometry.coordinates);
    const id: string | null = 'cluster_id' in properties ? null : String(properties.id);
    const foot = project(center, tap.zoom);
    const size = id === tap.selectedId ? SELECTED_SIZE : Number(id !== null && tap.zoom >= PIN_ZOOM);
    const head = { x: foot.x, y: foot.y - size * metrics.pinHeadHeight };
    return [{ id, clusterId: Number(properties.cluster_id), center, foot, distance: between(head, finger) }];
  });
  const [nearest] = hits.sort((a, b) => a.distance - b.distance);
  if (!nearest) return null;

  const stack = hits.filter(({ foot }) => between(foot, nearest.foot) < STACKED_POINTS);
  // The selected pin may stand on the cluster that holds it.
  const cluster = stack.find(({ id }) => id === null);
  if (cluster) return { clusterId: cluster.clusterId, center: cluster.center };
  const ids = [...new Set(stack.map(({ id }) => String(id)))];
  if (!tap.selectedId || !ids.includes(tap.selectedId)) return { stationId: ids[0] };
  return { stationId: ids[(ids.sort().indexOf(tap.selectedId) + 1) % ids.length] };
}
