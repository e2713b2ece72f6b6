import { Camera, GeoJSONSource, Images, Layer, Map } from '@maplibre/maplibre-react-native';
import type { CameraRef, GeoJSONSourceRef, LayerProps, MapRef } from '@maplibre/maplibre-react-native';
import { memo, useImperativeHandle, useMemo, useRef } from 'react';
import type { ReactElement, Ref, RefObject } from 'react';

import images from '../../../generated/map/images.json';
import metrics from '../../../generated/map/metrics.json';
import type { EngineProps } from './engine';
import { slotOf, sourceOptions } from './overlays';
import type { Overlay } from './overlays';
import { fromLngLat, MAX_ZOOM, MIN_ZOOM, toLngLat } from './viewport';

const IMAGES = Object.fromEntries(
  Object.entries(images).map(([name, uri]) => [name, { source: { uri, scale: metrics.pixelRatio } }]),
);

const Source = memo(function Source({ id, data, layers, ref }: Overlay & { ref?: Ref<GeoJSONSourceRef> }) {
  // Given an object, the library would serialize it on every render.
  const json = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource ref={ref} id={id} data={json} {...sourceOptions(id)}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={slotOf(id)} />
      ))}
    </GeoJSONSource>
  );
});

function mounted<T>({ current }: RefObject<T | null>): T {
  if (!current) throw new Error('The map is not mounted.');
  return current;
}

/** MapLibre Native. */
export function MapEngine({ ref, base, initialView, overlays, ...props }: EngineProps): ReactElement {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const stations = useRef<GeoJSONSourceRef>(null);
  const styleJson = useMemo(() => JSON.stringify(base.style), [base.style]);
  const initialViewState = useMemo(
    () => ({ center: toLngLat(initialView.center), zoom: initialView.zoom }),
    [initialView],
  );

  useImperativeHandle(ref, () => ({
    zoom: async () => mounted(map).getZoom(),
    featuresIn: async (box, layers) => mounted(map).queryRenderedFeatures(box, { layers }),
    expansionZoom: async (clusterId) => mounted(stations).getClusterExpansionZoom(clusterId),
    moveTo: ({ center, zoom }, duration) => {
      const stop = { center: toLngLat(center), zoom };
      if (duration > 0) camera.current?.flyTo({ ...stop, duration });
      else camera.current?.jumpTo(stop);
    },
  }));

  return (
    <Map
      ref={map}
      testID="map"
      accessibilityLabel={props.label}
      mapStyle={styleJson}
      // A surface view ignores the drawer's transforms and cannot be blurred by the buttons above it.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => {
        base.onLoaded();
        props.onReady();
      }}
      onDidFailLoadingMap={base.onFailed}
      onPress={({ nativeEvent: { lngLat, point } }) =>
        props.onTap(fromLngLat(lngLat), { x: point[0], y: point[1] })
      }
      onLongPress={({ nativeEvent }) => props.onLongPress(fromLngLat(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) =>
        props.onRest({ center: fromLngLat(center), zoom }, userInteraction)
      }
    >
      <Camera ref={camera} initialViewState={initialViewState} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      <Images images={IMAGES} />
      {overlays.map((overlay) => (
        <Source key={overlay.id} ref={overlay.id === 'stations' ? stations : undefined} {...overlay} />
      ))}
    </Map>
  );
}
