import { GPUInitializationError, Map, prewarm, setWorkerUrl } from 'maplibre-gl';
import type {
  AddLayerObject,
  FilterSpecification,
  GeoJSONSource,
  GeoJSONSourceSpecification,
  MapOptions,
  StyleSpecification,
} from 'maplibre-gl';

import images from '../../../generated/map/images.json';
import metrics from '../../../generated/map/metrics.json';
import { slotOf, sourceOptions } from './overlays';
import type { Overlay } from './overlays';
import { MAX_ZOOM, MIN_ZOOM, toLngLat } from './viewport';
import type { View } from './viewport';

setWorkerUrl('/maplibre-gl-worker.mjs');
// The worker loads while the app reads its stations.
prewarm();

/** The app's own layers are checked against the style specification by a test, not at each launch. */
const UNCHECKED = { validate: false };

/** Decodes one of the app's images when a layer first needs it. */
async function addImage(map: Map, name: string): Promise<void> {
  const uri = (images as Record<string, string | undefined>)[name];
  if (!uri) return;
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  if (!map.hasImage(name)) map.addImage(name, image, { pixelRatio: metrics.pixelRatio });
}

function mapIfWebGl(options: MapOptions): Map | null {
  try {
    return new Map(options);
  } catch (error) {
    if (!(error instanceof GPUInitializationError)) throw error;
    console.error(error);
    return null;
  }
}

/** A north-up map with no style yet. Null in a browser without WebGL 2, where the rest of the app still works. */
export function createWebMap(container: HTMLElement, { center, zoom }: View): Map | null {
  const map = mapIfWebGl({
    container,
    center: toLngLat(center),
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    fadeDuration: 0,
    validateStyle: false,
  });
  if (!map) return null;
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver((name) => addImage(map, name));
  // This is all that a map without controls needs of MapLibre's style sheet.
  Object.assign(map.getCanvas().style, { position: 'absolute', touchAction: 'none', outlineOffset: '-2px' });
  return map;
}

/** Sending the outlines to the worker takes longer than all else in a style, so they follow the first pins. */
export function setBaseStyle(map: Map, style: StyleSpecification, validate: boolean): void {
  const outlines = style.sources.outlines as GeoJSONSourceSpecification | undefined;
  const empty = outlines && { outlines: { ...outlines, data: { type: 'FeatureCollection', features: [] } } };
  map.setStyle({ ...style, sources: { ...style.sources, ...empty } } as StyleSpecification, {
    diff: false,
    validate,
  });
  if (outlines) void map.once('idle', () => map.getSource<GeoJSONSource>('outlines')?.setData(outlines.data));
}

/** Sends what differs from the overlay drawn before. It joins the style when it first has something to show. */
export function drawOverlay(map: Map, { id, data, layers }: Overlay, before: Overlay | undefined): void {
  if (!before || !map.getSource(id)) {
    if (data.features.length === 0 && id !== 'stations') return;
    map.addSource(id, { type: 'geojson', data, ...sourceOptions(id) });
    layers.forEach((layer) => map.addLayer({ ...layer, source: id } as AddLayerObject, slotOf(id)));
    return;
  }
  if (data !== before.data) void map.getSource<GeoJSONSource>(id)?.setData(data);
  // Colours change only with the base style, which starts afresh.
  if (layers !== before.layers) {
    layers.forEach((layer) => map.setFilter(layer.id, layer.filter as FilterSpecification, UNCHECKED));
  }
}
