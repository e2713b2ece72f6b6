import type { Bounds, LatLon } from '../../domain/geo';
import type { PricedStation } from '../../domain/station';

/** Where the map should look. Each new object moves it, also to the same place. */
export type CameraRequest = { bounds: Bounds } | { center: LatLon; zoom?: number };

export interface PinPrice {
  /** The amount in the driver's number format, with its currency sign or code. */
  text: string;
  old: boolean;
}

export interface MapCanvasProps {
  /** What a screen reader calls the map. */
  label: string;
  stations: readonly PricedStation[];
  priceOf(station: PricedStation): PinPrice | null;
  camera: CameraRequest;
  /** The points at the top and bottom that other views cover. The camera and the attribution stay clear of them. */
  covered?: { top: number; bottom: number };
  selected?: PricedStation | null;
  device?: LatLon | null;
  circle?: { center: LatLon; radiusKm: number } | null;
  /** The line, longitude first, and its start, vias and destination. */
  route?: { geometry: [number, number][]; stops: LatLon[] } | null;
  onStationPress(stationId: string): void;
  /** A tap that hit no pin and no cluster. */
  onPress?(point: LatLon): void;
  onLongPress?(point: LatLon): void;
  /** The map came to rest. `center` is the middle of its uncovered part. */
  onMoved?(view: { center: LatLon; zoom: number; byUser: boolean }): void;
}
