import type { GeoJSONSource, Map, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';

import type { EngineProps } from './engine';
import type { Overlay } from './overlays';
import { toLngLat } from './viewport';
import { watchGestures } from './webGestures';
import { createWebMap, drawOverlay, setBaseStyle } from './webMap';

/** Browser tests reach the map through its container. */
type Container = HTMLDivElement & { map?: Map };

/** MapLibre GL JS. */
export function MapEngine({ ref, base, initialView, label, overlays, ...props }: EngineProps): ReactElement {
  const container = useRef<Container>(null);
  /** What the current style holds; null while one is loading. */
  const drawn = useRef<Overlay[] | null>(null);

  const mounted = (): Map => {
    if (!container.current?.map) throw new Error('The map is not mounted.');
    return container.current.map;
  };
  const draw = useEffectEvent(() => {
    if (!drawn.current) return;
    overlays.forEach((overlay, index) => drawOverlay(mounted(), overlay, drawn.current?.[index]));
    drawn.current = overlays;
  });
  const onStyleLoad = useEffectEvent(() => {
    drawn.current = [];
    draw();
    base.onLoaded();
    props.onReady();
  });
  const onError = useEffectEvent(base.onFailed);
  const onTap = useEffectEvent(props.onTap);
  const onLongPress = useEffectEvent(props.onLongPress);
  const onRest = useEffectEvent(props.onRest);

  useEffect(() => {
    const map = container.current && createWebMap(container.current, initialView);
    if (!map) return;
    Object.assign(map.getContainer(), { map });
    map.on('style.load', () => onStyleLoad());
    // Tiles that fail offline come here too, and are no fault once the style has loaded.
    map.on('error', () => onError());
    watchGestures(map, {
      onTap: (at, point) => onTap(at, point),
      onLongPress: (at) => onLongPress(at),
      onRest: (view, byUser) => onRest(view, byUser),
    });
    return () => map.remove();
  }, [initialView]);

  useEffect(() => {
    drawn.current = null;
    if (container.current?.map)
      setBaseStyle(container.current.map, base.style as StyleSpecification, base.tiled);
  }, [base.style, base.tiled]);

  useEffect(() => draw(), [overlays]);
  useEffect(() => container.current?.map?.getCanvas().setAttribute('aria-label', label), [label]);

  useImperativeHandle(ref, () => ({
    zoom: async () => mounted().getZoom(),
    featuresIn: async (box, layers) =>
      mounted().queryRenderedFeatures(box, { layers: layers.filter((id) => mounted().getLayer(id)) }),
    expansionZoom: async (clusterId) =>
      (mounted().getSource('stations') as GeoJSONSource).getClusterExpansionZoom(clusterId),
    moveTo: ({ center, zoom }, duration) => {
      // A map that was hidden has not noticed its size yet.
      if (duration === 0) mounted().resize();
      mounted()[duration > 0 ? 'flyTo' : 'jumpTo']({ center: toLngLat(center), zoom, duration });
    },
  }));

  return (
    <div ref={container} data-testid="map" style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />
  );
}
