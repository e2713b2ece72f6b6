import type { FillLayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';

import type { MapColors } from '../../theme/mapColors';
import { iconLayer } from './iconLayer';
import type { IconLayer } from './iconLayer';
import { clusterLayers, selectedLayers, stationLayers } from './stationLayers';

/** The app's sources, from bottom to top. */
export const OVERLAY_IDS = ['circle', 'route', 'stations', 'marks', 'selected'] as const;
export type OverlayId = (typeof OVERLAY_IDS)[number];

export type OverlayLayer =
  IconLayer | Omit<FillLayerSpecification, 'source'> | Omit<LineLayerSpecification, 'source'>;

export interface Overlay {
  id: OverlayId;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

/** Stations that would overlap cluster until they are 10 m apart; closer ones take turns under a tap. */
const CLUSTERING = { cluster: true, clusterRadius: 50, clusterMaxZoom: 17 };

/** With the usual simplification, the circle would show its corners. */
const ROUND = { tolerance: 0.05 };

export function sourceOptions(id: OverlayId): Partial<typeof CLUSTERING & typeof ROUND> {
  if (id === 'circle') return ROUND;
  return id === 'stations' ? CLUSTERING : {};
}

/**
 * The hidden layer of the base style that an overlay's layers go beneath. Android adds sources back in no
 * fixed order after a change of style, so the order has to be part of the style.
 */
export const slotOf = (id: OverlayId): string => `slot-${id}`;

function routeLine(id: string, color: string, width: number): OverlayLayer {
  return {
    id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** All that the app draws over the base style, on phones and on the web. */
export function overlayLayers(colors: MapColors, selectedId: string): Record<OverlayId, OverlayLayer[]> {
  return {
    circle: [
      { id: 'search-circle', type: 'fill', paint: { 'fill-color': colors.accent, 'fill-opacity': 0.08 } },
      { id: 'search-circle-edge', type: 'line', paint: { 'line-color': colors.accent, 'line-width': 1.5 } },
    ],
    route: [routeLine('route-edge', colors.routeEdge, 9), routeLine('route-line', colors.accent, 5)],
    stations: [...clusterLayers(), ...stationLayers(selectedId)],
    marks: [iconLayer('marks', { image: ['get', 'image'] })],
    selected: selectedLayers(),
  };
}
