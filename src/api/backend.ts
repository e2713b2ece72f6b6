import * as v from 'valibot';

import { ManifestSchema } from '../domain/dataset';
import type { Manifest } from '../domain/dataset';
import type { LatLon } from '../domain/geo';
import type { Submission } from '../domain/report';
import { RouteLineSchema, RouteRefusalSchema } from '../domain/routing';
import type { RouteLine, RouteRefusal, RouteRequest } from '../domain/routing';
import { PlacesSchema } from '../search/suggestion';
import type { PlaceLookup } from '../search/types';
import { request } from './request';

const ROUTE_TIMEOUT_MS = 30_000;

async function parsed<S extends v.GenericSchema>(schema: S, response: Response): Promise<v.InferOutput<S>> {
  return v.parse(schema, await response.json());
}

export function fetchManifest(): Promise<Manifest> {
  return request('/dataset/meta', {}, (response) => parsed(ManifestSchema, response));
}

export const remoteLookup: PlaceLookup = {
  lookup: (text, signal) =>
    request(`/places?q=${encodeURIComponent(text)}`, { signal }, (response) =>
      parsed(PlacesSchema, response),
    ),
};

const ReportRefusalSchema = v.object({ message: v.string(), code: v.optional(v.string()) });
export type ReportRefusal = v.InferOutput<typeof ReportRefusalSchema>;

/** Null once the backend has stored the report. Any answer but that and a refusal throws, and is worth a retry. */
export function postReport(submission: Submission): Promise<ReportRefusal | null> {
  return request('/reports', { body: submission }, async (response) => {
    if (response.status === 422) return parsed(ReportRefusalSchema, response);
    if (response.status !== 201) throw new Error(`The backend answered ${response.status}`);
    return null;
  });
}

const bare = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

/** Sends the stops' coordinates and nothing else about them. */
export function fetchRoute({
  start,
  destination,
  vias,
  corridorKm,
}: RouteRequest): Promise<RouteLine | RouteRefusal> {
  const body = { start: bare(start), destination: bare(destination), vias: vias.map(bare), corridorKm };
  return request('/route', { body, timeoutMs: ROUTE_TIMEOUT_MS }, (response) =>
    parsed(response.ok ? RouteLineSchema : RouteRefusalSchema, response),
  );
}
