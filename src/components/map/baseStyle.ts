import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import outlines from '../../../generated/map/outlines.json';
import type { MapColors } from '../../theme/mapColors';
import { OVERLAY_IDS, slotOf } from './overlays';

/** Closer in, the outlines' coasts would show beside the true ones of cached tiles. */
const UNDERLAY_MAX_ZOOM = 8;

const OUTLINES: StyleSpecification['sources'] = {
  outlines: { type: 'geojson', maxzoom: 9, data: { type: 'MultiPolygon', coordinates: outlines } },
};

const SLOTS = OVERLAY_IDS.map((id): LayerSpecification => ({
  id: slotOf(id),
  type: 'background',
  layout: { visibility: 'none' },
}));

function plainLayers({ water, land, border }: MapColors): LayerSpecification[] {
  return [
    { id: 'plain-water', type: 'background', paint: { 'background-color': water } },
    { id: 'plain-land', type: 'fill', source: 'outlines', paint: { 'fill-color': land } },
    {
      id: 'plain-borders',
      type: 'line',
      source: 'outlines',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': border, 'line-width': 0.8 },
    },
  ];
}

/** Land, water and borders. It needs no request. */
export function plainStyle(colors: MapColors): StyleSpecification {
  return { version: 8, sources: OUTLINES, layers: [...plainLayers(colors), ...SLOTS] };
}

/** MapTiler's style, ready for the overlays. With `underlay`, the plain map shows where tiles are missing. */
export function tiledStyle(json: string, underlay: MapColors | null): StyleSpecification {
  const { sources, layers, center, zoom, bearing, pitch, ...style } = JSON.parse(json) as StyleSpecification;
  const plain = underlay
    ? plainLayers(underlay).map((layer) => ({ ...layer, maxzoom: UNDERLAY_MAX_ZOOM }))
    : [];
  const backgrounds = layers[0].type === 'background' ? 1 : 0;
  return {
    ...style,
    sources: { ...sources, ...(underlay && OUTLINES) },
    layers: [...layers.slice(0, backgrounds), ...plain, ...layers.slice(backgrounds), ...SLOTS],
  };
}
