import type { Feature } from 'geojson';
import type { Ref } from 'react';

import type { LatLon } from '../../domain/geo';
import type { Overlay } from './overlays';
import type { Box } from './taps';
import type { BaseStyle } from './useBaseStyle';
import type { Point, View } from './viewport';

/** What the shared logic asks of MapLibre, native or web. */
export interface Engine {
  zoom(): Promise<number>;
  featuresIn(box: Box, layers: string[]): Promise<Pick<Feature, 'geometry' | 'properties'>[]>;
  /** The zoom at which a cluster of stations falls apart. */
  expansionZoom(clusterId: number): Promise<number>;
  moveTo(view: View, durationMs: number): void;
}

/** The props of the component that wraps MapLibre on each platform. */
export interface EngineProps {
  ref: Ref<Engine>;
  label: string;
  initialView: View;
  base: BaseStyle;
  overlays: Overlay[];
  /** A style has loaded, so the engine takes commands. */
  onReady(): void;
  onTap(at: LatLon, point: Point): void;
  onLongPress(at: LatLon): void;
  onRest(view: View, byUser: boolean): void;
}
