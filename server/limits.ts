/** The backend's limits, as docs/backend.md states them. */

export const MAX_BODY_BYTES = 16 * 1024;

/** How long a client may take to send its request. */
export const REQUEST_TIMEOUT_MS = 30_000;

/** Per client address. A mobile carrier puts many phones behind one. */
export const REQUESTS_PER_MINUTE = { meta: 1200, dataset: 6000, places: 3000, reports: 600, route: 300 };

/** Requests that may be waiting for an answer at once, from all clients together. */
export const MAX_WAITING = { places: 1000, route: 500 };

/** How long a place lookup or a route may wait in line and run. */
export const JOB_TIMEOUT_MS = 30_000;

/** How long a route request waits for the road tiles to be built. */
export const TILES_WAIT_MS = 60_000;

/** How far a stop may lie from the nearest road. */
export const SNAP_KM = { streets: 2, approximate: 25 };

/** The longest route, as straight lines from stop to stop. */
export const MAX_ROUTE_KM = 6000;
