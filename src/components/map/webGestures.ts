import type { Map } from 'maplibre-gl';

import type { EngineProps } from './engine';
import { fromLngLat } from './viewport';

/** Reports MapLibre GL JS's events in the way that the native library does. */
export function watchGestures(map: Map, on: Pick<EngineProps, 'onTap' | 'onLongPress' | 'onRest'>): void {
  // Some browsers send a click when the finger lifts from a long press.
  let held = false;
  map.getCanvas().addEventListener('pointerdown', () => (held = false));
  map.on('click', ({ lngLat, point }) => {
    if (!held) on.onTap(fromLngLat(lngLat.toArray()), point);
  });
  // A right click, or a long press on a touch screen.
  map.on('contextmenu', ({ lngLat }) => {
    held = true;
    on.onLongPress(fromLngLat(lngLat.toArray()));
  });

  // The end of a wheel zoom names no input event, and a mere resize also ends a "move".
  let wheeled = false;
  let lastRest = '';
  map.on('wheel', () => (wheeled = true));
  map.on('moveend', ({ originalEvent }) => {
    const view = { center: fromLngLat(map.getCenter().toArray()), zoom: map.getZoom() };
    const rest = JSON.stringify(view);
    if (rest !== lastRest) on.onRest(view, wheeled || originalEvent !== undefined);
    wheeled = false;
    lastRest = rest;
  });
}
