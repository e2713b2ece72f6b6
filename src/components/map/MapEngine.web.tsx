import type { GeoJSONSource, Map, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';

import type { EngineProps } from './engine';
import type { Overlay } from './overlays';
import { fromLngLat, toLngLat } from './viewport';
import type { Point } from './viewport';
import { createWebMap, drawOverlay } from './webMap';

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
  const onError = useEffectEvent(() => base.onFailed());
  const onTap = useEffectEvent((at: number[], point: Point) => props.onTap(fromLngLat(at), point));
  const onLongPress = useEffectEvent((at: number[]) => props.onLongPress(fromLngLat(at)));
  const onRest = useEffectEvent((map: Map, byUser: boolean) =>
    props.onRest({ center: fromLngLat(map.getCenter().toArray()), zoom: map.getZoom() }, byUser),
  );

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const map = (element.map = createWebMap(element, initialView));
    map.on('style.load', () => onStyleLoad());
    // Tiles that fail offline come here too, and are no fault once the style has loaded.
    map.on('error', () => onError());
    map.on('click', ({ lngLat, point }) => onTap(lngLat.toArray(), point));
    // A right click, or a long press on a touch screen.
    map.on('contextmenu', ({ lngLat }) => onLongPress(lngLat.toArray()));
    map.on('moveend', ({ originalEvent }) => onRest(map, originalEvent !== undefined));
    return () => map.remove();
  }, [initialView]);

  useEffect(() => {
    drawn.current = null;
    container.current?.map?.setStyle(base.style as StyleSpecification, { diff: false, validate: base.tiled });
  }, [base.style, base.tiled]);

  useEffect(() => draw(), [overlays]);
  useEffect(() => container.current?.map?.getCanvas().setAttribute('aria-label', label), [label]);

  useImperativeHandle(ref, () => ({
    zoom: async () => mounted().getZoom(),
    featuresIn: async (box, layers) => mounted().queryRenderedFeatures(box, { layers }),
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
