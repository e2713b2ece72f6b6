import * as v from 'valibot';

import { LatitudeSchema, LatLonSchema, LongitudeSchema } from './geo';

export const MAX_VIAS = 5;
export const CORRIDOR_KM = { min: 1, max: 20, initial: 5 } as const;

/** The body of `POST /route`. */
export const RouteRequestSchema = v.object({
  start: LatLonSchema,
  destination: LatLonSchema,
  vias: v.optional(v.pipe(v.array(LatLonSchema), v.maxLength(MAX_VIAS)), () => []),
  corridorKm: v.optional(
    v.pipe(v.number(), v.minValue(CORRIDOR_KM.min), v.maxValue(CORRIDOR_KM.max)),
    CORRIDOR_KM.initial,
  ),
});
export type RouteRequest = v.InferOutput<typeof RouteRequestSchema>;

/** The answer of `POST /route`. */
export const RouteLineSchema = v.object({
  /** Longitude first. */
  geometry: v.pipe(v.array(v.tuple([LongitudeSchema, LatitudeSchema])), v.minLength(2)),
  distanceKm: v.pipe(v.number(), v.minValue(0)),
  /** True on coarse or invented roads. */
  approximate: v.optional(v.boolean(), false),
});
export type RouteLine = v.InferOutput<typeof RouteLineSchema>;

/** Why `POST /route` gave no line: 503 for `routingUnavailable`, 422 for the others. */
export const RouteRefusalSchema = v.object({
  code: v.picklist(['noRoadNearby', 'noRoadConnection', 'tooLong', 'routingUnavailable']),
  message: v.string(),
  /** For `noRoadNearby`, the stop at fault where it is known: 0 is the start, and the destination comes last. */
  stop: v.optional(v.number()),
});
export type RouteRefusal = v.InferOutput<typeof RouteRefusalSchema>;
