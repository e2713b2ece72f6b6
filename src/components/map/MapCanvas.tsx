import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LatLon } from '../../domain/geo';
import { MAP_COLORS } from '../../theme/mapColors';
import { useScheme } from '../../theme/useColors';
import { Attribution } from './Attribution';
import type { Engine } from './engine';
import { MapEngine } from './MapEngine';
import { TAP_LAYERS, tapBox, tapTarget } from './taps';
import type { MapCanvasProps } from './types';
import { useBaseStyle } from './useBaseStyle';
import { useCamera } from './useCamera';
import { useOverlays } from './useOverlays';
import { uncoveredCenter } from './viewport';
import type { Point } from './viewport';

/** Past the zoom at which a cluster splits, so that its parts stand well apart. */
const EXTRA_CLUSTER_ZOOM = 0.5;

/** The map of stations, filling its parent. `stations` and `priceOf` should keep their identity between renders. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { top = 0, bottom = 0 } = props.covered ?? {};
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const frame = useMemo(() => ({ width, height, covered: { top, bottom } }), [width, height, top, bottom]);
  const engine = useRef<Engine>(null);
  const [ready, setReady] = useState(false);
  const camera = useCamera(props.camera, frame, engine, ready);
  const base = useBaseStyle();
  const overlays = useOverlays(props);

  const revealSelected = useEffectEvent(() => props.selected && camera.reveal(props.selected));
  useEffect(() => void revealSelected(), [props.selected?.id, bottom]);

  async function handleTap(at: LatLon, point: Point): Promise<void> {
    const map = engine.current;
    if (!map) return;
    // A query fails when the style or the stations change under it. The tap is then dropped.
    const found = await Promise.all([map.featuresIn(tapBox(point), TAP_LAYERS), map.zoom()]).catch(
      () => null,
    );
    if (!found) return;
    const [features, zoom] = found;
    const target = tapTarget(features, { at, zoom, selectedId: props.selected?.id });
    if (!target) return props.onPress?.(at);
    if ('stationId' in target) return props.onStationPress(target.stationId);
    const splitsAt = await map.expansionZoom(target.clusterId).catch(() => zoom);
    camera.follow({ center: target.center, zoom: Math.max(splitsAt + EXTRA_CLUSTER_ZOOM, zoom + 1) });
  }

  return (
    <View
      testID="map-frame"
      style={{ flex: 1, backgroundColor: MAP_COLORS[useScheme()].land }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {camera.initialView && (
        <MapEngine
          ref={engine}
          label={props.label}
          initialView={camera.initialView}
          base={base}
          overlays={overlays}
          onReady={() => setReady(true)}
          onTap={(at, point) => void handleTap(at, point)}
          onLongPress={(at) => props.onLongPress?.(at)}
          onRest={(view, byGesture) => {
            const byUser = camera.rested(view, byGesture);
            props.onMoved?.({ center: uncoveredCenter(view, frame), zoom: view.zoom, byUser });
          }}
        />
      )}
      {base.tiled && <Attribution bottom={bottom} />}
    </View>
  );
}
