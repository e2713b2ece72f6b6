import { useMemo } from 'react';

import { useSameContent } from '../../hooks/useSameContent';
import { MAP_COLORS } from '../../theme/mapColors';
import { useScheme } from '../../theme/useColors';
import { circleFeatures, markFeatures, routeFeatures, stationFeatures } from './features';
import { OVERLAY_IDS, overlayLayers } from './overlays';
import type { Overlay } from './overlays';
import type { MapCanvasProps } from './types';

/** Each source's data and layers. They keep their identity until they change, so nothing is sent twice. */
export function useOverlays(props: MapCanvasProps): Overlay[] {
  const { stations, priceOf, selected } = props;
  const line = props.route?.geometry;
  const selectedId = selected?.id ?? '';
  const colors = MAP_COLORS[useScheme()];

  const layers = useMemo(() => overlayLayers(colors, selectedId), [colors, selectedId]);
  const featuresOf = useMemo(() => stationFeatures(priceOf), [priceOf]);
  const data = {
    circle: useSameContent(circleFeatures(props.circle)),
    route: useMemo(() => routeFeatures(line), [line]),
    marks: useSameContent(markFeatures(props)),
    stations: useMemo(() => featuresOf(stations), [stations, featuresOf]),
    selected: useSameContent(featuresOf(selected ? [selected] : [])),
  };
  return OVERLAY_IDS.map((id) => ({ id, data: data[id], layers: layers[id] }));
}
